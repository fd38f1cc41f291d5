import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WakeLock } from './wake-lock';
import { runWithSignals } from '../lib/task';
import type { BatchOptions, BatchProgress } from '../lib/vault/batch';
import type { Clock } from '../platform/device';

export const PROGRESS_INTERVAL_MS = 200;

export type JobKind = 'import' | 'export' | 'share' | 'backup' | 'restore' | 'check';

export interface Job {
  id: number;
  kind: JobKind;
  /** A separate store, so that a progress update re-renders only this job's card. */
  progress: StoreApi<BatchProgress>;
  cancelJob: () => void;
}

/** The long foreground operations that are running, with their progress. */
export class Jobs {
  readonly store = createStore<{ jobs: Job[] }>(() => ({ jobs: [] }));
  private nextJobId = 1;

  constructor(
    private readonly clock: Clock,
    private readonly wakeLock: WakeLock,
  ) {}

  async runJob<T>(
    kind: JobKind,
    parentSignal: AbortSignal | undefined,
    operation: (options: BatchOptions) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    const job: Job = {
      id: this.nextJobId++,
      kind,
      progress: createStore(() => ({ filesDone: 0, filesTotal: 0, bytesDone: 0, bytesTotal: 0 })),
      cancelJob: () => controller.abort(),
    };
    let lastUpdateAt = -Infinity;
    const onProgress = (progress: BatchProgress): void => {
      if (this.clock.getMonotonicTime() - lastUpdateAt < PROGRESS_INTERVAL_MS) return;
      lastUpdateAt = this.clock.getMonotonicTime();
      job.progress.setState(progress);
    };

    this.store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
    try {
      return await this.wakeLock.runAwake(() =>
        runWithSignals([parentSignal, controller.signal], (signal) =>
          operation({ signal, onProgress }),
        ),
      );
    } finally {
      this.store.setState(({ jobs }) => ({ jobs: jobs.filter((other) => other !== job) }));
    }
  }
}
