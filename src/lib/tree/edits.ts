import { v4 as uuid } from 'uuid';

import { getOrMake } from '../collections';
import { AppError } from '../errors';
import type { Entry, Index, NewEntry, NewFolder, Removal } from './entry';
import { dropMarked } from './merge';
import { acceptName, FolderNames, mendName, nameKey } from './names';
import type { Tree } from './tree';

// Each edit gives the next index, or throws an error that tells the user why not.

export const MAX_ENTRIES = 200_000;

export function newFolder(name: string, parentId: string | null): NewFolder {
  return {
    id: uuid(),
    parentId,
    kind: 'folder',
    name,
    size: 0,
    mime: '',
    blobName: null,
    fileKey: null,
  };
}

export function checkRoom(tree: Tree, newEntries: number): void {
  if (tree.entries.length + newEntries > MAX_ENTRIES) throw new AppError('vault-full');
}

/**
 * Adds imported entries, folders before what they hold. Names are mended and numbered, not
 * refused, and an entry whose folder has gone meanwhile lands in the root.
 */
export function addEntries(tree: Tree, arrivals: readonly NewEntry[], now: number): Index {
  checkRoom(tree, arrivals.length);
  const modifiedAt = new Date(now).toISOString();
  const arrivedIds = new Set<string | null>(arrivals.map(({ id }) => id));
  const namesByFolder = new Map<string | null, FolderNames>();
  const added = arrivals.map((arrival): Entry => {
    const hasParent = tree.hasFolder(arrival.parentId) || arrivedIds.has(arrival.parentId);
    const parentId = hasParent ? arrival.parentId : null;
    const names = getOrMake(
      namesByFolder,
      parentId,
      () => new FolderNames(tree.children(parentId)),
    );
    const name = names.claim({ kind: arrival.kind, name: mendName(arrival) });
    return { ...arrival, parentId, name, modifiedAt, deleted: false };
  });
  const index = dropMarked(tree.index);
  return { ...index, entries: index.entries.concat(added) };
}

export function createFolder(tree: Tree, folder: NewFolder, now: number): Index {
  const name = acceptName(folder.name);
  checkDestination(tree, folder.parentId, [{ ...folder, name }]);
  return addEntries(tree, [folder], now);
}

export function renameEntry(tree: Tree, id: string, typed: string, now: number): Index {
  const entry = existing(tree, id);
  const renamed = { ...entry, name: acceptName(typed), modifiedAt: nextTime(entry, now) };
  checkDestination(tree, entry.parentId, [renamed]);
  return withChanged(tree, [renamed]);
}

export function moveEntries(
  tree: Tree,
  ids: readonly string[],
  parentId: string | null,
  now: number,
): Index {
  const moving = new Set(ids);
  if (tree.pathTo(parentId).some(({ id }) => moving.has(id)))
    throw new AppError('move-into-itself');
  const moved = [...moving]
    .map((id) => existing(tree, id))
    .filter((entry) => entry.parentId !== parentId)
    .map((entry) => ({ ...entry, parentId, modifiedAt: nextTime(entry, now) }));
  checkDestination(tree, parentId, moved);
  return withChanged(tree, moved);
}

/** Marks the entries as deleted and lists them as removed. The next write drops them. */
export function removeEntries(tree: Tree, removals: readonly Removal[]): Index {
  const marked = removals.map(({ id }) => ({ ...existing(tree, id), deleted: true }));
  const index = withChanged(tree, marked);
  return { ...index, removed: index.removed.concat(removals) };
}

/** Leaves entries out without removing them, so a copy that has them would bring them back. */
export function withoutEntries(index: Index, ids: ReadonlySet<string>): Index {
  if (ids.size === 0) return index;
  return { ...index, entries: index.entries.filter(({ id }) => !ids.has(id)) };
}

/** Later than the edit that it replaces, even on a device whose clock is behind. */
function nextTime(entry: Entry, now: number): string {
  return new Date(Math.max(now, Date.parse(entry.modifiedAt) + 1)).toISOString();
}

function existing(tree: Tree, id: string): Entry {
  const entry = tree.get(id);
  if (!entry) throw new AppError('not-found', { message: 'That item is no longer in the vault.' });
  return entry;
}

function checkDestination(
  tree: Tree,
  folderId: string | null,
  incoming: readonly NewEntry[],
): void {
  if (!tree.hasFolder(folderId)) {
    throw new AppError('not-found', { message: 'That folder is no longer in the vault.' });
  }
  const owners = new Map(tree.children(folderId).map(({ id, name }) => [nameKey(name), id]));
  for (const { id, name } of incoming) {
    if (getOrMake(owners, nameKey(name), () => id) !== id) {
      throw new AppError('name-taken', { message: `“${name}” already exists in this folder.` });
    }
  }
}

function withChanged(tree: Tree, changed: readonly Entry[]): Index {
  const byId = new Map(changed.map((entry) => [entry.id, entry]));
  const index = dropMarked(tree.index);
  return { ...index, entries: index.entries.map((entry) => byId.get(entry.id) ?? entry) };
}
