import { base64 } from '@scure/base';

import { yieldToEventLoop } from './event-loop';
import { concatBytes } from '../../src/lib/bytes';
import type { Cipher } from '../../src/platform/cipher';

type Bytes = Uint8Array<ArrayBuffer>;

const { subtle } = crypto;

/** WebCrypto cannot stream, so this buffers the whole message and processes it in `runCipher`. */
function createBufferedGcm(
  operation: 'encrypt' | 'decrypt',
  key: Uint8Array,
  iv: Uint8Array,
  associatedData: Uint8Array = new Uint8Array(0),
): {
  update: (bytes: Uint8Array) => Promise<Uint8Array>;
  runCipher: (...trailingParts: Uint8Array[]) => Promise<Uint8Array>;
} {
  const importedKey = subtle.importKey('raw', key as Bytes, 'AES-GCM', false, [operation]);
  const algorithm = { name: 'AES-GCM', iv: iv.slice(), additionalData: associatedData as Bytes };
  const parts: Uint8Array[] = [];
  return {
    async update(bytes) {
      parts.push(bytes.slice());
      return new Uint8Array(0);
    },
    async runCipher(...trailingParts) {
      const message = concatBytes([...parts, ...trailingParts]) as Bytes;
      // WebCrypto copies the message synchronously, so that gets a task of its own.
      await yieldToEventLoop();
      return new Uint8Array(await subtle[operation](algorithm, await importedKey, message));
    },
  };
}

export const webCipher: Cipher = {
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),

  async deriveKey(password, salt, iterations) {
    const key = await subtle.importKey('raw', password as Bytes, 'PBKDF2', false, ['deriveBits']);
    return new Uint8Array(
      await subtle.deriveBits(
        { name: 'PBKDF2', hash: 'SHA-256', salt: salt as Bytes, iterations },
        key,
        256,
      ),
    );
  },

  computeSha256: async (bytes) => new Uint8Array(await subtle.digest('SHA-256', bytes as Bytes)),

  async computeHmacSha256(key, message) {
    const importedKey = await subtle.importKey(
      'raw',
      key as Bytes,
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign'],
    );
    return new Uint8Array(await subtle.sign('HMAC', importedKey, message as Bytes));
  },

  createEncryptor(key, iv, associatedData) {
    const { update, runCipher } = createBufferedGcm('encrypt', key, iv, associatedData);
    return { update, finalize: () => runCipher() };
  },

  createDecryptor(key, iv, associatedData) {
    const { update, runCipher } = createBufferedGcm('decrypt', key, iv, associatedData);
    return { update, finalize: (tag) => runCipher(tag).catch(() => null) };
  },

  decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
  encodeBase64: (bytes) => base64.encode(bytes),
  releaseBuffer: (bytes) => bytes.fill(0),
};
