import type { Clock, Unsubscribe } from '../../src/platform/device';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when a test advances it. */
export class VirtualClock implements Clock {
  /** Wall time minus monotonic time. Changing it models device sleep or a clock adjustment. */
  wallOffsetMs = Date.UTC(2027, 0, 1);
  protected monotonicTime = 0;
  protected readonly timers = new Set<Timer>();

  getWallTime(): number {
    return Math.floor(this.monotonicTime + this.wallOffsetMs);
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  yieldIfBusy(): Promise<void> {
    return Promise.resolve();
  }

  setTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = this.addTimer(Math.ceil(delayMs), callback);
    return () => this.timers.delete(timer);
  }

  getTimerCount(): number {
    return this.timers.size;
  }

  clearTimers(): void {
    this.timers.clear();
  }

  advanceTime(durationMs: number): void {
    this.monotonicTime += durationMs;
    for (const timer of [...this.timers].filter(({ dueAt }) => dueAt <= this.monotonicTime))
      this.fireTimer(timer);
  }

  protected addTimer(delayMs: number, callback: () => void): Timer {
    const timer = { dueAt: this.monotonicTime + delayMs, callback };
    this.timers.add(timer);
    return timer;
  }

  protected fireTimer(timer: Timer): void {
    if (!this.timers.delete(timer)) return;
    this.monotonicTime = Math.max(this.monotonicTime, timer.dueAt);
    timer.callback();
  }
}

const SPEEDUP = 100;
const MAX_AUTOMATIC_DELAY_MS = 14_000;

/**
 * For tests with real HTTP. Short timers, such as backoff, fire by themselves at 100 times their
 * speed. Long ones, such as request timeouts, fire only through `advanceTime`.
 */
export class AcceleratedClock extends VirtualClock {
  protected override addTimer(delayMs: number, callback: () => void): Timer {
    const timer = super.addTimer(delayMs, callback);
    if (delayMs <= MAX_AUTOMATIC_DELAY_MS)
      setTimeout(() => this.fireTimer(timer), delayMs / SPEEDUP);
    return timer;
  }
}
