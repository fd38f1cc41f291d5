/** One AES-256-GCM message being encrypted. Calls are awaited one after another. */
export interface Sealer {
  /** Gives the ciphertext that is ready, which may be none yet. `plain` may be reused afterwards. */
  update(plain: Uint8Array): Promise<Uint8Array>;
  /** Gives the remaining ciphertext, followed by the 16-byte tag. */
  finish(): Promise<Uint8Array>;
}

/** One AES-256-GCM message being decrypted. Its output is unproven until `finish` accepts the tag. */
export interface Opener {
  /** Gives the plaintext that is ready, which may be none yet. `sealed` may be reused afterwards. */
  update(sealed: Uint8Array): Promise<Uint8Array>;
  /** Gives the remaining plaintext, or null when the tag is not the right 16 bytes. */
  finish(tag: Uint8Array): Promise<Uint8Array | null>;
}

/** Native primitives. Every output is a plain `Uint8Array` that the caller owns. */
export interface Cipher {
  randomBytes(length: number): Uint8Array;
  /** PBKDF2-SHA256 to 32 bytes, off the JavaScript thread. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  hmacSha256(key: Uint8Array, message: Uint8Array): Promise<Uint8Array>;
  sealer(key: Uint8Array, iv: Uint8Array, associatedData?: Uint8Array): Sealer;
  opener(key: Uint8Array, iv: Uint8Array, associatedData?: Uint8Array): Opener;
  /** UTF-8 to text. It is here because the phone's `TextDecoder` is too slow for a large index. */
  decodeText(bytes: Uint8Array): string;
  /** Wipes or frees a buffer that nobody will use again, without waiting for the collector. */
  discard(bytes: Uint8Array): void;
}
