import type { ByteSink, ByteSource } from '../../platform/files';
import type { Task } from '../task';

/** A file at a provider. With only a path, it means whichever file has that path. */
export interface FileRef {
  /** Relative to the store's folder, such as `index.enc` or `data/<blobName>.bin`. */
  path: string;
  id?: string;
  size?: number;
  revision?: string;
}

export interface StoredItem extends Required<FileRef> {
  name: string;
  kind: 'file' | 'folder';
}

export interface GetOptions extends Task {
  /** The first byte wanted. Progress counts from the start of the file all the same. */
  start?: number;
  /** The byte to stop before, where the file is longer than that. */
  end?: number;
}

export interface PutOptions extends Task {
  /** The revision to replace. Without it the path must be free, or hold these very bytes. */
  expectedRevision?: string;
  /** A twin left by a retry does no harm, so the store need spend no request on preventing one. */
  repeatable?: boolean;
  /** Lets a later `put` of the same bytes go on where this one stopped, also after a restart. */
  resume?: { saved: string | null; save(state: string): Promise<void> };
}

/**
 * One folder at a provider. Passing faults are retried inside. What remains rejects with `offline`,
 * `relink`, `provider-full`, `provider-busy`, `provider-refused` or `cancelled`, or as noted below.
 */
export interface VaultStore {
  /**
   * True where `put` never replaces and never conflicts, but adds a file beside any namesake, as
   * on Drive. False where a path holds one file and writes are conditional, as on Dropbox.
   */
  readonly allowsEqualNames: boolean;

  /** How many `put`s to keep waiting on the store. It paces and batches them itself. */
  readonly putsAtOnce: number;

  /**
   * Everything directly in a folder, namesakes included, or a rejection: never a part. `list('')`
   * rejects with `not-found` if the store's folder is gone or in the trash. A missing subfolder is
   * empty. On Drive a listing can be minutes behind.
   */
  list(folder: string, task?: Task): Promise<StoredItem[]>;

  /**
   * Writes a file to `sink`, a bounded part at a time; a part that was cut short is fetched again.
   * Of namesakes it reads the lowest id that has `file.size`. Rejects with `not-found`, with
   * `conflict` if `file.revision` is no longer current, and with `damaged` if the provider itself
   * reports another length than `file.size`.
   */
  get(file: FileRef, sink: ByteSink, options?: GetOptions): Promise<void>;

  /**
   * Stores a file, and checks the provider's answer against what was sent. Progress is first
   * reported when sending begins. Rejects with `conflict` if the path is not as expected.
   */
  put(path: string, bytes: ByteSource, options?: PutOptions): Promise<StoredItem>;

  /**
   * Deletes files for good. A bare path takes its namesakes too. One that is already gone, or is no
   * longer at the given revision, is passed over.
   */
  delete(files: readonly FileRef[], task?: Task): Promise<void>;

  /** Makes a folder directly in the store's folder. Rejects with `name-taken` if one is there. */
  makeFolder(name: string, task?: Task): Promise<StoredItem>;
}
