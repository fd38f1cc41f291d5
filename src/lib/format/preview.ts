import type { Cipher } from '../../platform/cipher';
import { MIB, utf8 } from '../bytes';
import { openBox, sealBox } from './box';
import { decodeFileKey, toBlobName } from './file-key';
import type { FileEntry } from '../tree/entry';

export const PREVIEW_SIDE = 384;

/** No JPEG of that size comes near this, so anything longer is not a preview. */
export const MAX_PREVIEW_BYTES = MIB;

const LABEL = utf8('preview');

type Keyed = Pick<FileEntry, 'fileKey'>;

/** The name follows from the file's key, so any device can add or find a preview later. */
export async function getPreviewBlobName(cipher: Cipher, file: Keyed): Promise<string> {
  return toBlobName(await cipher.computeHmacSha256(decodeFileKey(file), LABEL));
}

export function sealPreview(cipher: Cipher, file: Keyed, jpeg: Uint8Array): Promise<Uint8Array> {
  return sealBox(cipher, decodeFileKey(file), jpeg, LABEL);
}

export function openPreview(
  cipher: Cipher,
  file: Keyed,
  blob: Uint8Array,
): Promise<Uint8Array | null> {
  return openBox(cipher, decodeFileKey(file), blob, LABEL);
}
