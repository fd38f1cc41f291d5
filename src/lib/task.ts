import { AppError } from './errors';
import type { Clock, Unsubscribe } from '../platform/device';

/** Progress and cancellation for a long operation. An aborted operation rejects with `cancelled`. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (bytesDone: number) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled');
}

/** Runs `listener` when `signal` aborts, or immediately if it is already aborted. */
export function addAbortListener(
  signal: AbortSignal | undefined,
  listener: () => void,
): Unsubscribe {
  if (signal?.aborted) listener();
  else signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Runs `operation` with a signal that aborts when any of `signals` does. Leaks no listeners. */
export async function runWithSignals<T>(
  signals: (AbortSignal | undefined)[],
  operation: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const subscriptions = signals.map((signal) => addAbortListener(signal, () => controller.abort()));
  try {
    return await operation(controller.signal);
  } finally {
    for (const unsubscribe of subscriptions) unsubscribe();
  }
}

/** Settles like `promise`, or rejects with `cancelled` as soon as `signal` aborts. */
export function raceWithSignal<T>(
  promise: Promise<T>,
  signal: AbortSignal | undefined,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const unsubscribe = addAbortListener(signal, () => reject(new AppError('cancelled')));
    promise.finally(unsubscribe).then(resolve, reject);
  });
}

/** Aborts `operation` after `timeoutMs`, and rejects then even if it ignores its signal. */
export async function runWithTimeout<T>(
  clock: Pick<Clock, 'setTimer'>,
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  operation: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const timeout = new AbortController();
  const cancelTimer = clock.setTimer(timeoutMs, () => timeout.abort());
  try {
    return await runWithSignals([signal, timeout.signal], (combined) =>
      raceWithSignal(operation(combined), combined),
    );
  } catch (cause) {
    throw timeout.signal.aborted ? new Error(`Timed out after ${timeoutMs} ms`, { cause }) : cause;
  } finally {
    cancelTimer();
  }
}

export function sleep(
  clock: Pick<Clock, 'setTimer'>,
  durationMs: number,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(durationMs, () => {
      unsubscribe();
      resolve();
    });
    const unsubscribe = addAbortListener(signal, () => {
      cancelTimer();
      reject(new AppError('cancelled'));
    });
  });
}
