import type { Clock } from './device';

const FRAME_MS = 16;

/** `nextTurn` must let waiting events run, without a timer: Android stops those in the background. */
export function systemClock(nextTurn: () => Promise<unknown>): Clock {
  let lastTurn = 0;
  let turn: Promise<void> | null = null;

  return {
    now: () => Date.now(),
    monotonic: () => performance.now(),

    after(ms, action) {
      const timer = setTimeout(action, ms);
      return () => clearTimeout(timer);
    },

    breathe() {
      if (Math.abs(Date.now() - lastTurn) < FRAME_MS) return Promise.resolve();
      // Jobs share the turn, or each would take a frame of its own before touches got theirs.
      return (turn ??= nextTurn().then(() => {
        lastTurn = Date.now();
        turn = null;
      }));
    },
  };
}
