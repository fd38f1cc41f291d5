import type { Cipher } from './cipher';

const TAG_BYTES = 16;
const RANDOM_POOL_BYTES = 4096;

interface GcmContext {
  setAAD(bytes: Uint8Array): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

interface HashContext {
  update(bytes: Uint8Array): { digest(): Uint8Array };
}

/** The subset of `node:crypto` that is used here. react-native-quick-crypto has the same API. */
interface CryptoModule {
  randomFillSync(bytes: Uint8Array): unknown;
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
    length: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createHash(algorithm: 'sha256'): HashContext;
  createHmac(algorithm: 'sha256', key: Uint8Array): HashContext;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmContext & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmContext & { setAuthTag(tag: Uint8Array): unknown };
}

/** Both crypto modules return `Buffer` instances, which Expo's native modules reject. */
function toUint8Array(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

/** Each file needs three short random values, so one native call fills a pool for many files. */
function createRandomSource(crypto: CryptoModule): Cipher['getRandomBytes'] {
  let pool = new Uint8Array(0);
  let offset = 0;
  return (length) => {
    if (offset + length > pool.length) {
      pool = new Uint8Array(Math.max(length, RANDOM_POOL_BYTES));
      crypto.randomFillSync(pool);
      offset = 0;
    }
    const bytes = pool.slice(offset, offset + length);
    // The bytes may become a key, so the caller must hold the only copy.
    pool.fill(0, offset, offset + length);
    offset += length;
    return bytes;
  };
}

export function createNativeCipher(
  crypto: CryptoModule,
  buffers: Pick<Cipher, 'decodeUtf8' | 'encodeBase64' | 'releaseBuffer'>,
): Cipher {
  return {
    ...buffers,

    getRandomBytes: createRandomSource(crypto),

    deriveKey: (password, salt, iterations) =>
      new Promise((resolve, reject) => {
        crypto.pbkdf2(password, salt, iterations, 32, 'sha256', (error, key) => {
          if (key) resolve(toUint8Array(key));
          else reject(new Error(`PBKDF2 failed with iterations=${iterations}`, { cause: error }));
        });
      }),

    computeSha256: async (bytes) =>
      toUint8Array(crypto.createHash('sha256').update(bytes).digest()),

    computeHmacSha256: async (key, message) =>
      toUint8Array(crypto.createHmac('sha256', key).update(message).digest()),

    createEncryptor(key, iv, associatedData) {
      const context = crypto.createCipheriv('aes-256-gcm', key, iv);
      if (associatedData) context.setAAD(associatedData);
      return {
        update: async (plaintext) => toUint8Array(context.update(plaintext)),
        async finalize() {
          context.final();
          return toUint8Array(context.getAuthTag());
        },
      };
    },

    createDecryptor(key, iv, associatedData) {
      const context = crypto.createDecipheriv('aes-256-gcm', key, iv);
      if (associatedData) context.setAAD(associatedData);
      return {
        update: async (ciphertext) => toUint8Array(context.update(ciphertext)),
        async finalize(tag) {
          // Both modules accept a truncated tag, which is easier to forge.
          if (tag.length !== TAG_BYTES) return null;
          context.setAuthTag(tag);
          try {
            return toUint8Array(context.final());
          } catch {
            return null;
          }
        },
      };
    },
  };
}
