import type { ByteSink, ByteSource } from '../../platform/files';
import type { TaskOptions } from '../task';

/** Identifies a remote file. With only `path`, it matches any file at that path. */
export interface FileRef {
  /** Relative to the store's folder, such as `index.enc` or `data/<blobName>.bin`. */
  path: string;
  id?: string;
  size?: number;
  revision?: string;
}

export interface RemoteItem extends Required<FileRef> {
  name: string;
  kind: 'file' | 'folder';
}

export interface GetOptions extends TaskOptions {
  /** Offset of the first byte to read. `onProgress` still counts from the start of the file. */
  start?: number;
  /** Exclusive end offset, clamped to the file size. */
  end?: number;
}

export interface PutOptions extends TaskOptions {
  /** The revision to replace. Without it, the path must be free or hold identical bytes. */
  expectedRevision?: string;
  /** True if a duplicate left by a retry is harmless, so no request is spent on preventing one. */
  allowsDuplicate?: boolean;
  /** The last value passed to `saveResumeState` by an earlier `put` of the same bytes. */
  resumeState?: string | null;
  saveResumeState?: (resumeState: string) => Promise<void>;
}

/**
 * One folder at a provider. Transient failures are retried internally. Every method can reject with
 * `offline`, `relink`, `provider-full`, `provider-busy`, `provider-refused` or `cancelled`.
 */
export interface VaultStore {
  /**
   * True if `put` always creates a new file, even when one has the same name (Drive). False if a
   * path holds one file and writes are conditional (Dropbox).
   */
  readonly allowsDuplicateNames: boolean;

  /** How many `put` calls to keep in flight. The store throttles and batches them itself. */
  readonly putConcurrency: number;

  /**
   * Returns all direct children of `folderPath`, including duplicates, and never a partial list.
   * `list('')` rejects with `not-found` if the store's folder is deleted or trashed. A missing
   * subfolder is empty. On Drive the result can be minutes out of date.
   */
  list(folderPath: string, options?: TaskOptions): Promise<RemoteItem[]>;

  /**
   * Streams `file` to `sink` in bounded parts, and refetches a truncated part. Among duplicates it
   * reads the lowest id whose size is `file.size`. Rejects with `not-found`, with `conflict` if
   * `file.revision` is outdated, or with `damaged` if the remote size differs from `file.size`.
   */
  get(file: FileRef, sink: ByteSink, options?: GetOptions): Promise<void>;

  /**
   * Uploads `source` and verifies the provider's response against it. `onProgress` is first called
   * when sending starts. Rejects with `conflict` if the precondition on `path` fails.
   */
  put(path: string, source: ByteSource, options?: PutOptions): Promise<RemoteItem>;

  /**
   * Permanently deletes `files`. A ref without `id` also matches duplicates. Skips a file that is
   * already deleted or is no longer at its `revision`.
   */
  delete(files: readonly FileRef[], options?: TaskOptions): Promise<void>;

  /** Creates a direct subfolder. Rejects with `name-taken` if `name` exists, ignoring case. */
  makeFolder(name: string, options?: TaskOptions): Promise<RemoteItem>;
}
