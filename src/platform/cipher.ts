/** Streaming AES-256-GCM encryption of one message. Await each call before making the next. */
export interface Encryptor {
  /** Returns the available ciphertext, which may be empty. `plaintext` may be reused afterwards. */
  update(plaintext: Uint8Array): Promise<Uint8Array>;
  /** Returns the remaining ciphertext, followed by the 16-byte tag. */
  finalize(): Promise<Uint8Array>;
}

/** Streaming AES-256-GCM decryption. Output is unauthenticated until `finalize` accepts the tag. */
export interface Decryptor {
  /** Returns the available plaintext, which may be empty. `ciphertext` may be reused afterwards. */
  update(ciphertext: Uint8Array): Promise<Uint8Array>;
  /** Returns the remaining plaintext, or null if `tag` fails authentication. */
  finalize(tag: Uint8Array): Promise<Uint8Array | null>;
}

/** Native primitives. Every output is a plain `Uint8Array` that the caller owns. */
export interface Cipher {
  getRandomBytes(length: number): Uint8Array;
  /** Derives 32 bytes with PBKDF2-SHA256, off the JavaScript thread. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  computeHmacSha256(key: Uint8Array, message: Uint8Array): Promise<Uint8Array>;
  /** Copies `key` synchronously, so the caller may zero it as soon as this returns. */
  createEncryptor(key: Uint8Array, iv: Uint8Array, associatedData?: Uint8Array): Encryptor;
  createDecryptor(key: Uint8Array, iv: Uint8Array, associatedData?: Uint8Array): Decryptor;
  /** Native UTF-8 decoding. The phone's `TextDecoder` is a polyfill, too slow for a large index. */
  decodeUtf8(bytes: Uint8Array): string;
  encodeBase64(bytes: Uint8Array): string;
  /** Zeroes or deallocates `bytes` without waiting for garbage collection. */
  releaseBuffer(bytes: Uint8Array): void;
}
