/** Random-access bytes of a known size, so that no file has to fit in memory. */
export interface ByteSource {
  readonly size: number;
  /**
   * Returns fewer than `length` bytes only at the end of the source. The result may be a view of
   * `buffer`, which the caller can pass to avoid an allocation.
   */
  read(offset: number, length: number, buffer?: Uint8Array): Promise<Uint8Array>;
}

export interface ByteSink {
  /** Appends `bytes` in call order; calls may overlap. Does not use `bytes` after resolving. */
  write(bytes: Uint8Array): Promise<void>;
}

export interface FileReader extends ByteSource {
  close(): Promise<void>;
}

export interface FileWriter extends ByteSink {
  close(): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  kind: 'file' | 'directory';
}

export interface FileStats {
  kind: 'file' | 'directory';
  size: number;
  /** Unix time in milliseconds, or null if the system reports none. */
  modifiedAt: number | null;
}

/**
 * A directory tree. Each `path` is relative and "/"-separated, never URI-encoded; "" is the
 * directory itself. A write rejects with `device-full` if the volume has no free space.
 */
export interface Directory {
  /** Returns an empty array if `path` does not exist. */
  listEntries(path: string): Promise<DirectoryEntry[]>;
  /** Returns null if `path` does not exist. */
  getStats(path: string): Promise<FileStats | null>;
  /** Rejects with `not-found` if `path` does not exist. */
  openFile(path: string): Promise<FileReader>;
  /** Creates or truncates a file in an existing directory. Sets `modifiedAt` where supported. */
  createFile(path: string, modifiedAt?: number): Promise<FileWriter>;
  /** Creates `path` and its missing parents. Succeeds if it already exists. */
  createDirectory(path: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Succeeds if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI that image, video and PDF views can load until the file is deleted. */
  getUri(path: string, mime: string): Promise<string>;
}

/** A directory that the app owns, which also supports renaming and appending. */
export interface FileSystem extends Directory {
  /** Replaces any file at `targetPath`. On a phone the replacement is not atomic. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Creates the file if it does not exist. */
  openForAppend(path: string): Promise<FileWriter>;
}
