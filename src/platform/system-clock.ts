import type { Clock } from './device';

const FRAME_MS = 16;

/** `yieldToEventLoop` must not use a timer, because Android suspends timers in the background. */
export function createSystemClock(yieldToEventLoop: () => Promise<unknown>): Clock {
  let lastYieldAt = 0;
  let pendingYield: Promise<void> | null = null;

  return {
    getWallTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),

    setTimer(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },

    yieldIfBusy() {
      if (Math.abs(Date.now() - lastYieldAt) < FRAME_MS) return Promise.resolve();
      // Concurrent callers share one yield, so together they block for one frame, not one each.
      pendingYield ??= yieldToEventLoop().then(() => {
        lastYieldAt = Date.now();
        pendingYield = null;
      });
      return pendingYield;
    },
  };
}
