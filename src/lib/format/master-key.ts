import { AppError } from '../errors';

/** The only owner of a vault's key. Once wiped it refuses, so nothing is ever sealed under zeros. */
export class MasterKey {
  #bytes: Uint8Array | null;

  constructor(bytes: Uint8Array) {
    this.#bytes = bytes;
  }

  /** Hand the result to the cipher at once: it may be wiped during any `await`. */
  borrow(): Uint8Array {
    if (!this.#bytes) throw new AppError('locked');
    return this.#bytes;
  }

  wipe(): void {
    this.#bytes?.fill(0);
    this.#bytes = null;
  }
}
