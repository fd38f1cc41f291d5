import { ignoreError } from '../lib/errors';
import type { Display } from '../platform/device';

/** Keeps the screen on during long operations, because the system suspends a backgrounded app. */
export class WakeLock {
  private holderCount = 0;

  constructor(private readonly display: Display) {}

  async runAwake<T>(operation: () => Promise<T>): Promise<T> {
    this.holderCount++;
    if (this.holderCount === 1) this.display.setKeepAwake(true).catch(ignoreError);
    try {
      return await operation();
    } finally {
      this.holderCount--;
      if (this.holderCount === 0) this.display.setKeepAwake(false).catch(ignoreError);
    }
  }
}
