import { base64 } from '@scure/base';
import mime from 'mime';
import { v4 as uuid } from 'uuid';

import type { PickedFile } from '../../platform/exchange';
import type { ByteSink, Files, Folder } from '../../platform/files';
import { closing, writeWhole } from '../file-io';
import { openBlob, sealBlob } from '../format/blob';
import { KEY_BYTES } from '../format/box';
import type { Engine } from '../format/engine';
import { keyOf } from '../format/file-key';
import type { Task } from '../task';
import { contentDate, type NewFile } from '../tree/entry';
import { blobPath } from './layout';

const UNKNOWN_TYPE = 'application/octet-stream';

/** A file on its way into a vault's folder `parentId`. */
export interface Arrival {
  source: PickedFile;
  /** What to call it in a message. */
  path: string;
  parentId: string | null;
}

/** Encrypts a file into the vault's folder under a new key, and gives its entry for the index. */
export function sealFile(
  engine: Engine,
  folder: Files,
  { source, parentId }: Arrival,
  blobName: string,
  task?: Task,
): Promise<NewFile> {
  return closing(source.open(), async (plain) => {
    const key = engine.cipher.randomBytes(KEY_BYTES);
    await writeWhole(folder, blobPath(blobName), (sink) =>
      sealBlob(engine, key, plain, sink, task),
    );
    return {
      id: uuid(),
      parentId,
      kind: 'file',
      name: source.name,
      size: plain.size,
      mime: mediaType(source),
      blobName,
      fileKey: base64.encode(key),
      ...contentDate(source.modifiedAt),
    };
  });
}

/** Decrypts a file from a vault's folder. What `sink` receives is unproven until this resolves. */
export function openFile(
  engine: Engine,
  folder: Folder,
  file: NewFile,
  sink: ByteSink,
  task?: Task,
): Promise<void> {
  return closing(folder.open(blobPath(file.blobName)), (blob) =>
    openBlob(engine, keyOf(file), file.size, blob, sink, task),
  );
}

/** Rejects with `damaged` or `not-found` unless the file's blob is whole. */
export function checkFile(
  engine: Engine,
  folder: Folder,
  file: NewFile,
  task?: Task,
): Promise<void> {
  return openFile(engine, folder, file, { write: () => Promise.resolve() }, task);
}

function mediaType(source: PickedFile): string {
  const reported = source.mime?.split(';')[0]?.trim().toLowerCase();
  if (reported && reported !== UNKNOWN_TYPE && !reported.includes('*')) return reported;
  return mime.getType(source.name) ?? UNKNOWN_TYPE;
}
