import type { Cipher } from './cipher';

const TAG_BYTES = 16;

interface Gcm {
  setAAD(bytes: Uint8Array): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

interface Digest {
  update(bytes: Uint8Array): { digest(): Uint8Array };
}

/** The part of `node:crypto` that we use, which react-native-quick-crypto also offers. */
export interface CryptoModule {
  randomFillSync(bytes: Uint8Array): unknown;
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
    length: number,
    digest: 'sha256',
    done: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createHash(algorithm: 'sha256'): Digest;
  createHmac(algorithm: 'sha256', key: Uint8Array): Digest;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): Gcm & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): Gcm & { setAuthTag(tag: Uint8Array): unknown };
}

/** Both modules give Buffers, which Expo's native modules refuse. */
function plain(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export function nativeCipher(
  crypto: CryptoModule,
  memory: Pick<Cipher, 'decodeText' | 'discard'>,
): Cipher {
  return {
    ...memory,

    randomBytes(length) {
      const bytes = new Uint8Array(length);
      crypto.randomFillSync(bytes);
      return bytes;
    },

    deriveKey: (password, salt, iterations) =>
      new Promise((resolve, reject) => {
        crypto.pbkdf2(password, salt, iterations, 32, 'sha256', (error, key) => {
          if (key) resolve(plain(key));
          else reject(new Error('Key derivation failed', { cause: error }));
        });
      }),

    sha256: async (bytes) => plain(crypto.createHash('sha256').update(bytes).digest()),

    hmacSha256: async (key, message) =>
      plain(crypto.createHmac('sha256', key).update(message).digest()),

    sealer(key, iv, associatedData) {
      const gcm = crypto.createCipheriv('aes-256-gcm', key, iv);
      if (associatedData) gcm.setAAD(associatedData);
      return {
        update: async (bytes) => plain(gcm.update(bytes)),
        async finish() {
          gcm.final();
          return plain(gcm.getAuthTag());
        },
      };
    },

    opener(key, iv, associatedData) {
      const gcm = crypto.createDecipheriv('aes-256-gcm', key, iv);
      if (associatedData) gcm.setAAD(associatedData);
      return {
        update: async (bytes) => plain(gcm.update(bytes)),
        async finish(tag) {
          // Both modules would accept a shorter tag, which is easier to forge.
          if (tag.length !== TAG_BYTES) return null;
          gcm.setAuthTag(tag);
          try {
            return plain(gcm.final());
          } catch {
            return null;
          }
        },
      };
    },
  };
}
