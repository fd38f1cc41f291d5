import { Mutex } from 'async-mutex';

/** Runs `operation` one at a time. All calls made during a run share the single next run. */
export class SingleFlight<T> {
  private readonly mutex = new Mutex();
  private nextRun: Promise<T> | null = null;

  constructor(private readonly operation: () => Promise<T>) {}

  /** Resolves with the result of a run that starts after this call. */
  requestRun(): Promise<T> {
    this.nextRun ??= this.mutex.runExclusive(() => {
      this.nextRun = null;
      return this.operation();
    });
    return this.nextRun;
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }
}
