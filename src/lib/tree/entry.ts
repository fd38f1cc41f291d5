interface EntryBase {
  readonly id: string;
  /** Null in the vault's root. */
  readonly parentId: string | null;
  readonly name: string;
  readonly size: number;
  readonly mime: string;
  /** The merge clock: a rename or a move changes it. */
  readonly modifiedAt: string;
  /** The source file's own date. Where present it is the one shown, sorted on and exported. */
  readonly contentDate?: string;
  readonly deleted: boolean;
}

export interface FileEntry extends EntryBase {
  readonly kind: 'file';
  readonly blobName: string;
  /** Base64 of the 32-byte key that seals the blob and its preview. */
  readonly fileKey: string;
}

export interface FolderEntry extends EntryBase {
  readonly kind: 'folder';
  readonly blobName: null;
  readonly fileKey: null;
}

export type Entry = FileEntry | FolderEntry;

/** Entries on their way in: `addEntries` settles their names and stamps them. */
export type NewFile = Omit<FileEntry, 'modifiedAt' | 'deleted'>;
export type NewFolder = Omit<FolderEntry, 'modifiedAt' | 'deleted'>;
export type NewEntry = NewFile | NewFolder;

/** The lasting record of a delete. A file's `blobNames` are its blob's and then its preview's. */
export interface Removal {
  readonly id: string;
  readonly blobNames: readonly string[];
}

/** Never changed in place. Edits spread it and its entries, which keeps fields that we don't know. */
export interface Index {
  readonly version: number;
  readonly entries: readonly Entry[];
  readonly removed: readonly Removal[];
}

export const EMPTY_INDEX: Index = { version: 1, entries: [], removed: [] };

export function isFile<T extends NewEntry>(entry: T): entry is Extract<T, { kind: 'file' }> {
  return entry.kind === 'file';
}

export function isFolder(entry: Entry): entry is FolderEntry {
  return entry.kind === 'folder';
}

/** The date that users see. */
export function dateOf(entry: Entry): string {
  return entry.contentDate ?? entry.modifiedAt;
}

/** The field that keeps a source's own date, or nothing if it has none that we can store. */
export function contentDate(time: number | null): Pick<Entry, 'contentDate'> {
  const date = new Date(time ?? NaN);
  return Number.isNaN(date.getTime()) ? {} : { contentDate: date.toISOString() };
}
