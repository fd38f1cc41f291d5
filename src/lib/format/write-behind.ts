import type { Cipher } from '../../platform/cipher';
import type { ByteSink } from '../../platform/files';

/** Lets the cipher work on the next slice while earlier ones are written, and then frees them. */
export class WriteBehind {
  private readonly pending: { length: number; settled: Promise<void> }[] = [];
  private pendingBytes = 0;
  private failure: { error: unknown } | null = null;

  constructor(
    private readonly cipher: Cipher,
    private readonly sink: ByteSink,
    private readonly maxPendingBytes: number,
  ) {}

  /** Runs `produce`, and waits for its writes even if it fails, so that the sink can be closed. */
  async around(produce: () => Promise<void>): Promise<void> {
    try {
      await produce();
    } finally {
      await this.drainTo(0);
    }
  }

  /** Takes `bytes` over: the caller must not touch them again. */
  async write(bytes: Uint8Array): Promise<void> {
    if (bytes.length === 0) return;
    const settled = this.sink.write(bytes).then(
      () => this.cipher.discard(bytes),
      (error: unknown) => void (this.failure ??= { error }),
    );
    this.pending.push({ length: bytes.length, settled });
    this.pendingBytes += bytes.length;
    if (this.pendingBytes > this.maxPendingBytes) await this.drainTo(this.maxPendingBytes);
  }

  private async drainTo(bytes: number): Promise<void> {
    while (this.pendingBytes > bytes) {
      const oldest = this.pending.shift();
      await oldest?.settled;
      this.pendingBytes -= oldest?.length ?? 0;
    }
    if (this.failure) throw this.failure.error;
  }
}
