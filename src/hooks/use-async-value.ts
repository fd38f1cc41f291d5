import { useEffect, useState } from 'react';

type Load<T> = (signal: AbortSignal) => Promise<T>;

export interface AsyncValue<T> {
  /** Both `value` and `error` are undefined while loading. */
  value?: T;
  error?: unknown;
  reloadValue: () => void;
}

/**
 * Calls `load`, which must be memoized, whenever it changes. Its signal aborts when the value is no
 * longer in use, so `load` can also use the signal to release what it returns.
 */
export function useAsyncValue<T>(load: Load<T>): AsyncValue<T> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{
    load: Load<T>;
    signal: AbortSignal;
    value?: T;
    error?: unknown;
  } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      (value) => !signal.aborted && setResult({ load, signal, value }),
      (error: unknown) => !signal.aborted && setResult({ load, signal, error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const reloadValue = (): void => {
    setResult(null);
    setAttempt((previous) => previous + 1);
  };
  const isCurrent = result?.load === load && !result.signal.aborted;
  return isCurrent ? { value: result.value, error: result.error, reloadValue } : { reloadValue };
}
