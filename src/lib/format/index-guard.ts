import type { Entry, Index, Removal } from '../tree/entry';

// Plain checks, since a schema library takes several times as long as parsing a large index does.

type Fields = Partial<Record<string, unknown>>;

/** A blob name becomes part of a path, so nothing else may pass. */
const BLOB_NAME = /^[\w-]{21}$/;

/** Gives null if parsed JSON is not an index. Fields that we don't know are kept. */
export function toIndex(value: unknown): Index | null {
  if (!isObject(value)) return null;
  const { version, entries, removed = [] } = value;
  if (!isCount(version) || !isListOf(entries, isEntry) || !isListOf(removed, isRemoval))
    return null;
  return { ...value, version, entries, removed };
}

export function isBlobName(value: unknown): value is string {
  return typeof value === 'string' && BLOB_NAME.test(value);
}

function isEntry(entry: unknown): entry is Entry {
  return (
    isObject(entry) &&
    typeof entry.id === 'string' &&
    (entry.parentId === null || typeof entry.parentId === 'string') &&
    typeof entry.name === 'string' &&
    typeof entry.mime === 'string' &&
    typeof entry.deleted === 'boolean' &&
    isCount(entry.size) &&
    isDate(entry.modifiedAt) &&
    (entry.contentDate === undefined || isDate(entry.contentDate)) &&
    (entry.kind === 'file'
      ? isBlobName(entry.blobName) && typeof entry.fileKey === 'string'
      : entry.kind === 'folder' && entry.blobName === null && entry.fileKey === null)
  );
}

function isRemoval(removal: unknown): removal is Removal {
  return (
    isObject(removal) && typeof removal.id === 'string' && isListOf(removal.blobNames, isBlobName)
  );
}

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function isListOf<T>(value: unknown, isItem: (item: unknown) => item is T): value is T[] {
  return Array.isArray(value) && value.every(isItem);
}

function isCount(value: unknown): value is number {
  return typeof value === 'number' && Number.isSafeInteger(value) && value >= 0;
}

function isDate(value: unknown): value is string {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}
