import type { Clock, Unsubscribe } from '../platform/device';
import { AppError } from './errors';

/** How a caller follows and stops long work. Stopped work rejects with `cancelled`. */
export interface Task {
  signal?: AbortSignal;
  /** Called with the bytes done so far. */
  onProgress?: (bytesDone: number) => void;
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled');
}

/** Runs `action` when the signal aborts, or at once if it already has. */
export function onAbort(signal: AbortSignal | undefined, action: () => void): Unsubscribe {
  if (signal?.aborted) action();
  else signal?.addEventListener('abort', action);
  return () => signal?.removeEventListener('abort', action);
}

/** Runs `work` with a signal that aborts when any of `signals` does, and leaves no listener. */
export async function withAnySignal<T>(
  signals: (AbortSignal | undefined)[],
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const any = new AbortController();
  const listeners = signals.map((signal) => onAbort(signal, () => any.abort()));
  try {
    return await work(any.signal);
  } finally {
    listeners.forEach((stop) => stop());
  }
}

export function sleep(
  clock: Pick<Clock, 'after'>,
  ms: number,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const stopTimer = clock.after(ms, () => {
      stopListening();
      resolve();
    });
    const stopListening = onAbort(signal, () => {
      stopTimer();
      reject(new AppError('cancelled'));
    });
  });
}
