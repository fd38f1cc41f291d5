import { groupBy } from '../collections';
import { compareText } from '../text';
import { type Entry, type Index, isFolder } from './entry';
import { FolderNames, nameKey } from './names';

export interface Repair {
  before: Entry;
  after: Entry;
}

/**
 * Makes a valid tree of merged entries. It depends on nothing but the entries and leaves their
 * times alone, so every device makes the same repairs and none beats a user's edit.
 */
export function repair(index: Index): { index: Index; repairs: Repair[] } {
  const live = index.entries.filter((entry) => !entry.deleted);
  const folders = new Map<string | null, Entry>(
    live.filter(isFolder).map((folder) => [folder.id, folder]),
  );
  const mended = new Map<string, Entry>();
  const current = (entry: Entry): Entry => mended.get(entry.id) ?? entry;

  const orphans = live.filter(({ parentId }) => parentId !== null && !folders.has(parentId));
  for (const entry of [...orphans, ...oldestOfEachCycle(folders)]) {
    mended.set(entry.id, { ...entry, parentId: null });
  }

  const placed = mended.size === 0 ? live : live.map(current);
  for (const siblings of groupBy(placed, (entry) => entry.parentId).values()) {
    for (const renamed of settleClashes(siblings)) mended.set(renamed.id, renamed);
  }

  if (mended.size === 0) return { index, repairs: [] };
  return {
    index: { ...index, entries: index.entries.map(current) },
    repairs: live
      .filter(({ id }) => mended.has(id))
      .map((before) => ({ before, after: current(before) })),
  };
}

function oldestFirst(a: Entry, b: Entry): number {
  return compareText(a.modifiedAt, b.modifiedAt) || compareText(a.id, b.id);
}

function oldestOfEachCycle(folders: Map<string | null, Entry>): Entry[] {
  const seen = new Set<Entry>();
  return [...folders.values()].flatMap((start) => {
    const trail: Entry[] = [];
    let folder: Entry | undefined = start;
    for (; folder && !seen.has(folder); folder = folders.get(folder.parentId)) {
      seen.add(folder);
      trail.push(folder);
    }
    const loopStart = folder ? trail.indexOf(folder) : -1;
    return loopStart < 0 ? [] : trail.slice(loopStart).sort(oldestFirst).slice(0, 1);
  });
}

/** The oldest of each clash keeps its name. Gives the others, renamed. */
function settleClashes(siblings: Entry[]): Entry[] {
  if (new Set(siblings.map(({ name }) => nameKey(name))).size === siblings.length) return [];
  const names = new FolderNames(
    siblings,
    // Never shortened, since a merge knows a repaired name by its being longer.
    (stem, ending) => stem + ending,
    (attempt) => (attempt === 1 ? ' (conflict)' : ` (conflict ${attempt})`),
  );
  return [...groupBy(siblings, ({ name }) => nameKey(name)).values()]
    .flatMap((namesakes) => namesakes.sort(oldestFirst).slice(1))
    .sort(oldestFirst)
    .map((entry) => ({ ...entry, name: names.claim(entry) }));
}
