import { base64 } from '@scure/base';
import mime from 'mime';
import { v4 as uuid } from 'uuid';

import type { ByteSink, Directory, FileSystem } from '../../platform/files';
import type { PickedFile } from '../../platform/pickers';
import { runWithHandle, writeAndRenameFile } from '../file-io';
import { readCaptureTime } from './capture-time';
import { getBlobPath } from './layout';
import { decryptBlob, encryptBlob } from '../format/blob';
import { KEY_BYTES } from '../format/box';
import type { Engine } from '../format/engine';
import { decodeFileKey } from '../format/file-key';
import type { TaskOptions } from '../task';
import { contentDate, type NewFile } from '../tree/entry';

const DEFAULT_MEDIA_TYPE = 'application/octet-stream';

type SourceFile = Pick<PickedFile, 'name' | 'mime' | 'modifiedAt' | 'openFile'>;

export interface ImportSource {
  file: PickedFile;
  /** Identifies the file in error messages. */
  displayPath: string;
  /** The destination folder in the vault, or null for the root. */
  parentId: string | null;
}

/** Encrypts `file` under a new key into `vaultDirectory`, and returns its uncommitted entry. */
export function encryptFile(
  engine: Engine,
  vaultDirectory: FileSystem,
  { file, parentId }: { file: SourceFile; parentId: string | null },
  blobName: string,
  options?: TaskOptions,
): Promise<NewFile> {
  return runWithHandle(file.openFile(), async (plaintext) => {
    const key = engine.cipher.getRandomBytes(KEY_BYTES);
    await writeAndRenameFile(vaultDirectory, getBlobPath(blobName), (sink) =>
      encryptBlob(engine, key, plaintext, sink, options),
    );
    const mediaType = detectMediaType(file);
    return {
      id: uuid(),
      parentId,
      kind: 'file',
      name: file.name,
      size: plaintext.size,
      mime: mediaType,
      blobName,
      fileKey: base64.encode(key),
      ...contentDate(file.modifiedAt ?? (await readCaptureTime(plaintext, mediaType))),
    };
  });
}

/** The bytes written to `sink` are unauthenticated until this resolves. */
export function decryptFile(
  engine: Engine,
  vaultDirectory: Directory,
  file: NewFile,
  sink: ByteSink,
  options?: TaskOptions,
): Promise<void> {
  return runWithHandle(vaultDirectory.openFile(getBlobPath(file.blobName)), (blob) =>
    decryptBlob(engine, decodeFileKey(file), file.size, blob, sink, options),
  );
}

/** Authenticates the blob of `file`. Rejects with `damaged` or `not-found`. */
export function verifyFile(
  engine: Engine,
  vaultDirectory: Directory,
  file: NewFile,
  options?: TaskOptions,
): Promise<void> {
  return decryptFile(engine, vaultDirectory, file, { write: () => Promise.resolve() }, options);
}

function detectMediaType(file: SourceFile): string {
  const reportedType = file.mime?.split(';')[0]?.trim().toLowerCase();
  if (reportedType && reportedType !== DEFAULT_MEDIA_TYPE && !reportedType.includes('*'))
    return reportedType;
  return mime.getType(file.name) ?? DEFAULT_MEDIA_TYPE;
}
