import { compareText } from '../text';
import type { Entry, Index } from './entry';

/** Drops the entries that the last write marked as deleted, and makes sure that they stay gone. */
export function dropMarked(index: Index): Index {
  const marked = index.entries.filter((entry) => entry.deleted);
  if (marked.length === 0) return index;
  const listed = new Set(index.removed.map(({ id }) => id));
  const unlisted = marked
    .filter(({ id }) => !listed.has(id))
    .map(({ id, blobName }) => ({ id, blobNames: blobName ? [blobName] : [] }));
  return {
    ...index,
    entries: index.entries.filter((entry) => !entry.deleted),
    removed: [...index.removed, ...unlisted],
  };
}

/**
 * Unites copies of an index. An entry goes only when some copy has removed it, never for being
 * absent. Removals keep the order in which they were first seen. The result needs `repair`.
 */
export function merge(first: Index, ...others: Index[]): Index {
  const copies = [first, ...others].map(dropMarked);

  const removed = new Map<string, Index['removed'][number]>();
  for (const removal of copies.flatMap((copy) => copy.removed)) {
    const known = removed.get(removal.id);
    if (!known || removal.blobNames.length > known.blobNames.length)
      removed.set(removal.id, removal);
  }

  // Going from the lowest version up lets the highest settle ties and the fields that we don't know.
  let fields = first;
  const entries = new Map<string, Entry>();
  for (const copy of copies.sort((a, b) => a.version - b.version)) {
    fields = { ...fields, ...copy };
    for (const entry of copy.entries) {
      const rival = entries.get(entry.id);
      if (rival ? compareEdits(entry, rival) >= 0 : !removed.has(entry.id))
        entries.set(entry.id, entry);
    }
  }
  return { ...fields, entries: [...entries.values()], removed: [...removed.values()] };
}

/**
 * The later edit wins. A repair leaves the time alone, but only ever moves an entry to the root or
 * lengthens its name, so the next two tests make a repaired entry beat its unrepaired self.
 */
function compareEdits(a: Entry, b: Entry): number {
  return (
    compareText(a.modifiedAt, b.modifiedAt) ||
    Number(a.parentId === null) - Number(b.parentId === null) ||
    a.name.length - b.name.length ||
    compareText(a.name, b.name) ||
    compareText(a.parentId ?? '', b.parentId ?? '')
  );
}

/** A line for each thing that merging can change. Equal indexes give the same lines in some order. */
export function contentLines(index: Index): string[] {
  const { entries, removed } = dropMarked(index);
  return [
    ...entries.map(
      ({ id, parentId, modifiedAt, name }) => `${id}/${parentId ?? ''}/${modifiedAt}/${name}`,
    ),
    ...removed.map(({ id }) => id),
  ];
}
