import type { Decryptor, Encryptor } from '../../platform/cipher';
import type { ByteSink, ByteSource } from '../../platform/files';
import { AppError, type ErrorKind } from '../errors';
import { type TaskOptions, throwIfAborted } from '../task';
import type { Engine } from './engine';

/** Bytes per cipher call, independent of the box size. */
const SLICE_BYTES = 1024 * 1024;

const MAX_PENDING_BYTES = 2 * SLICE_BYTES;

/**
 * Streams `source` through a cipher into `sink` in constant memory. Writes overlap with the next
 * slice's cipher call, and each output buffer is released as soon as it has been written.
 */
export class CipherPipeline {
  private readonly readBuffer: Uint8Array;
  private readonly pendingWrites: { length: number; completion: Promise<void> }[] = [];
  private pendingBytes = 0;
  private writeFailure: { error: unknown } | null = null;
  private readOffset = 0;
  private transformedBytes = 0;

  /** `truncationError` is the error kind for a `source` that ends before a requested range. */
  constructor(
    private readonly engine: Engine,
    private readonly source: ByteSource,
    private readonly sink: ByteSink,
    private readonly options: TaskOptions,
    private readonly truncationError: ErrorKind,
  ) {
    this.readBuffer = new Uint8Array(Math.min(source.size, SLICE_BYTES));
  }

  /** Returns exactly the next `length` bytes of the source. */
  async readBytes(length: number, buffer?: Uint8Array): Promise<Uint8Array> {
    const bytes = await this.source.read(this.readOffset, length, buffer);
    if (bytes.length !== length) throw new AppError(this.truncationError);
    this.readOffset += length;
    return bytes;
  }

  /** Passes the next `length` bytes of the source through `transform` to the sink. */
  async transformBytes(length: number, transform: Encryptor | Decryptor): Promise<void> {
    const end = this.transformedBytes + length;
    while (this.transformedBytes < end) {
      await this.engine.clock.yieldIfBusy();
      const sliceLength = Math.min(end - this.transformedBytes, SLICE_BYTES);
      await this.writeBytes(
        await transform.update(await this.readBytes(sliceLength, this.readBuffer)),
      );
      this.transformedBytes += sliceLength;
      this.options.onProgress?.(this.transformedBytes);
    }
  }

  /** Takes ownership of `bytes`: the caller must not use them again. */
  async writeBytes(bytes: Uint8Array): Promise<void> {
    throwIfAborted(this.options.signal);
    if (bytes.length === 0) return;
    const completion = this.sink.write(bytes).then(
      () => this.engine.cipher.releaseBuffer(bytes),
      (error: unknown) => {
        this.writeFailure ??= { error };
      },
    );
    this.pendingWrites.push({ length: bytes.length, completion });
    this.pendingBytes += bytes.length;
    if (this.pendingBytes > MAX_PENDING_BYTES) await this.drainWrites(MAX_PENDING_BYTES);
  }

  /** Waits for all pending writes. Must be called before closing the sink, also after an error. */
  close(): Promise<void> {
    this.engine.cipher.releaseBuffer(this.readBuffer);
    return this.drainWrites(0);
  }

  private async drainWrites(maxPendingBytes: number): Promise<void> {
    while (this.pendingBytes > maxPendingBytes) {
      const oldestWrite = this.pendingWrites.shift();
      await oldestWrite?.completion;
      this.pendingBytes -= oldestWrite?.length ?? 0;
    }
    if (this.writeFailure) throw this.writeFailure.error;
  }
}
