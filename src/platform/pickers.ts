import type { Directory, FileReader } from './files';

/** A file that the user selected in a picker or shared from another app. */
export interface PickedFile {
  name: string;
  mime: string | null;
  /** Unix time in milliseconds, or null if the system reports none. */
  modifiedAt: number | null;
  /** The reported size, used for progress only. An import measures the file itself. */
  size: number | null;
  openFile(): Promise<FileReader>;
  /** Returns a URI for `CreatePreview`, valid until `deleteTemporaryCopy`. */
  getUri(): Promise<string>;
  /** Deletes the copy that the system made for this app, if any. Never deletes the original. */
  deleteTemporaryCopy(): Promise<void>;
}

export interface PickedDirectory extends Directory {
  name: string;
}

/** The system pickers. A cancelled picker returns an empty array or null. */
export interface Pickers {
  pickFiles(): Promise<PickedFile[]>;
  /** Requests photo library permission where it is required. Returns true if `pickMedia` may run. */
  requestMediaPermission(): Promise<boolean>;
  /** Rejects with `original-unavailable` if an original is in cloud storage and cannot be fetched. */
  pickMedia(): Promise<PickedFile[]>;
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Deletes every plaintext copy left by the pickers and by `CreatePreview`. */
  deleteTemporaryCopies(): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet for the file at `path`. May resolve before the receiver has read it. */
  shareFile(path: string, mime: string): Promise<void>;
  /** Returns the files that other apps have shared to this app since the previous call. */
  takeReceivedFiles(): Promise<PickedFile[]>;
}

/** Renders a photo or video as an upright JPEG without metadata, at most `maxSide` pixels a side. */
export type CreatePreview = (uri: string, mime: string, maxSide: number) => Promise<Uint8Array>;
