import fs from 'node:fs';
import { promisify } from 'node:util';

const writevAsync = promisify(fs.writev);

/** A batch up to this size is written faster synchronously than through the thread pool. */
const MAX_SYNC_BYTES = 64 * 1024;

const MAX_BATCH_BYTES = 1024 * 1024;

interface WriteBatch {
  buffers: Uint8Array[];
  byteCount: number;
  completion: Promise<void>;
}

/**
 * Appends to a file descriptor in the thread pool, so writing overlaps with the cipher. One batch
 * is in flight at a time, because concurrent writes to a file spin on its inode lock.
 */
export class BatchingWriter {
  private openBatch: WriteBatch | null = null;
  /** The first batch waits for pending microtasks, so a small file takes a single system call. */
  private lastCompletion = new Promise<void>((resolve) => process.nextTick(resolve));

  constructor(private readonly fd: number) {}

  writeBytes(bytes: Uint8Array): Promise<void> {
    if (!this.openBatch || this.openBatch.byteCount >= MAX_BATCH_BYTES)
      this.openBatch = this.createBatch();
    this.openBatch.buffers.push(bytes);
    this.openBatch.byteCount += bytes.length;
    return this.openBatch.completion;
  }

  private createBatch(): WriteBatch {
    const batch: WriteBatch = {
      buffers: [],
      byteCount: 0,
      completion: this.lastCompletion.then(() => this.writeBatch(batch)),
    };
    this.lastCompletion = batch.completion;
    return batch;
  }

  private async writeBatch(batch: WriteBatch): Promise<void> {
    if (this.openBatch === batch) this.openBatch = null;
    const { buffers, byteCount } = batch;
    const writtenCount =
      byteCount <= MAX_SYNC_BYTES
        ? fs.writevSync(this.fd, buffers)
        : (await writevAsync(this.fd, buffers)).bytesWritten;
    // After a short write, writing the remainder either succeeds or throws the actual error.
    if (writtenCount < byteCount)
      fs.writeFileSync(this.fd, Buffer.concat(buffers).subarray(writtenCount));
  }
}
