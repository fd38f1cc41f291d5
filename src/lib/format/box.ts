import type { Cipher } from '../../platform/cipher';
import { concatBytes } from '../bytes';

// A sealed box is iv ‖ ciphertext ‖ tag, under AES-256-GCM with a fresh random IV.

export const KEY_BYTES = 32;
export const IV_BYTES = 12;
export const TAG_BYTES = 16;
export const BOX_OVERHEAD = IV_BYTES + TAG_BYTES;

export async function sealBox(
  cipher: Cipher,
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData?: Uint8Array,
): Promise<Uint8Array> {
  const iv = cipher.getRandomBytes(IV_BYTES);
  const encryptor = cipher.createEncryptor(key, iv, associatedData);
  return concatBytes([iv, await encryptor.update(plaintext), await encryptor.finalize()]);
}

/** Gives null if the box is not what `key` sealed. The caller knows what that means. */
export async function openBox(
  cipher: Cipher,
  key: Uint8Array,
  box: Uint8Array,
  associatedData?: Uint8Array,
): Promise<Uint8Array | null> {
  if (box.length < BOX_OVERHEAD) return null;
  const decryptor = cipher.createDecryptor(key, box.subarray(0, IV_BYTES), associatedData);
  const head = await decryptor.update(box.subarray(IV_BYTES, -TAG_BYTES));
  const rest = await decryptor.finalize(box.subarray(-TAG_BYTES));
  if (!rest) return null;
  return rest.length === 0 ? head : concatBytes([head, rest]);
}
