import type { FileReader, Folder } from './files';

/** A file that the user chose in a picker or shared from another app. */
export interface PickedFile {
  name: string;
  mime: string | null;
  /** The file's own date in milliseconds, or null where the system does not say. */
  modifiedAt: number | null;
  /** What the system reported, for progress only: an import measures the file itself. */
  size: number | null;
  open(): Promise<FileReader>;
  /** An address that the preview maker can load until `release`. */
  uri(): Promise<string>;
  /** Deletes the copy that the system made for us, if it made one. Never the user's original. */
  release(): Promise<void>;
}

export interface PickedFolder extends Folder {
  name: string;
}

/** The system's pickers. Backing out of one gives an empty list, or null. */
export interface Pickers {
  files(): Promise<PickedFile[]>;
  /** Asks for photo access where the system needs it. Resolves to whether `media` may be used. */
  requestMediaAccess(): Promise<boolean>;
  /** Rejects with `original-unavailable` when an original is in the cloud and can't be fetched. */
  media(): Promise<PickedFile[]>;
  folder(): Promise<PickedFolder | null>;
  /** Deletes every plain copy that pickers, incoming shares and the preview maker have left. */
  sweep(): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet for a file of ours. It may resolve before the receiver has read it. */
  send(path: string, mime: string): Promise<void>;
  /** Files that other apps have shared to Tuckaway since the last call. */
  takeReceived(): Promise<PickedFile[]>;
}

/** Makes an upright JPEG of a photo or video, at most `side` pixels a side, with no metadata. */
export type PreviewMaker = (uri: string, mime: string, side: number) => Promise<Uint8Array>;
