/** Bytes of a known length, read in ranges so that no file has to fit in memory. */
export interface ByteSource {
  readonly size: number;
  /**
   * Gives fewer than `length` bytes only where the source ends. The result may be a view of
   * `scratch`, which a caller can lend to save an allocation.
   */
  read(offset: number, length: number, scratch?: Uint8Array): Promise<Uint8Array>;
}

export interface ByteSink {
  /** Appends in the order of the calls, which may overlap. Lets go of `bytes` on resolving. */
  write(bytes: Uint8Array): Promise<void>;
}

export interface FileReader extends ByteSource {
  close(): Promise<void>;
}

export interface FileWriter extends ByteSink {
  close(): Promise<void>;
}

export interface FolderItem {
  name: string;
  kind: 'file' | 'folder';
}

export interface FileFacts {
  kind: 'file' | 'folder';
  size: number;
  /** Milliseconds since 1970, or null where the system does not say. */
  modifiedAt: number | null;
}

/**
 * A folder and all that it holds. Paths are relative, with "/" between names, and "" is the folder
 * itself. Names are plain text, never URI-encoded. A write that finds no room rejects with
 * `device-full`.
 */
export interface Folder {
  /** Empty when there is no such folder. */
  list(path: string): Promise<FolderItem[]>;
  /** Null when nothing is there. */
  stat(path: string): Promise<FileFacts | null>;
  /** Rejects with `not-found` when there is no such file. */
  open(path: string): Promise<FileReader>;
  /** Starts an empty file in an existing folder, dated `modifiedAt` where the system allows it. */
  create(path: string, modifiedAt?: number): Promise<FileWriter>;
  /** Makes its parents too. An existing folder is fine. */
  makeFolder(path: string): Promise<void>;
  /** Removes a file, or a folder with its contents. Nothing being there is fine. */
  remove(path: string): Promise<void>;
  /** An address that image, video and PDF views can load until the file is removed. */
  uri(path: string, mime: string): Promise<string>;
}

/** A folder of our own, where files can also be renamed and continued. */
export interface Files extends Folder {
  /** Moves a file, replacing one at `to`. On a phone the replacing is not atomic. */
  move(from: string, to: string): Promise<void>;
  /** Continues a file at its end, creating it if need be. */
  append(path: string): Promise<FileWriter>;
}
