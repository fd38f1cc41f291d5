import { hex } from '@scure/base';

import type { Cipher } from '../../../platform/cipher';
import type { ByteSource } from '../../../platform/files';
import { concatBytes, MIB } from '../../bytes';

const BLOCK_BYTES = 4 * MIB;

/** Dropbox's `content_hash`: the SHA-256 of the concatenated SHA-256 digests of 4 MiB blocks. */
export async function computeContentHash(cipher: Cipher, source: ByteSource): Promise<string> {
  const blockDigests: Uint8Array[] = [];
  for (let offset = 0; offset < source.size; offset += BLOCK_BYTES) {
    const block = await source.read(offset, Math.min(BLOCK_BYTES, source.size - offset));
    blockDigests.push(await cipher.computeSha256(block));
  }
  return hex.encode(await cipher.computeSha256(concatBytes(blockDigests)));
}
