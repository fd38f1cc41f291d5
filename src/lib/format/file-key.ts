import { base64, hex } from '@scure/base';

import type { Cipher } from '../../platform/cipher';
import { AppError } from '../errors';
import { KEY_BYTES } from './box';
import type { FileEntry } from '../tree/entry';

const BLOB_NAME_LENGTH = 21;

/** Blob names are lower-case hex, since Dropbox ignores letter case. */
export function toBlobName(bytes: Uint8Array): string {
  return hex.encode(bytes).slice(0, BLOB_NAME_LENGTH);
}

export function generateBlobName(cipher: Cipher): string {
  return toBlobName(cipher.getRandomBytes(Math.ceil(BLOB_NAME_LENGTH / 2)));
}

/** Keys are checked here, when used, so that one bad key costs one file and not the index. */
export function decodeFileKey(file: Pick<FileEntry, 'fileKey'>): Uint8Array {
  try {
    const key = base64.decode(file.fileKey);
    if (key.length !== KEY_BYTES) throw new RangeError('A file key has the wrong length');
    return key;
  } catch (cause) {
    throw new AppError('damaged', { cause });
  }
}
