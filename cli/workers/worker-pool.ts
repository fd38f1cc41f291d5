import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import { addAbortListener, type TaskOptions } from '../../src/lib/task';
import type { NewFile } from '../../src/lib/tree/entry';
import type { BatchOptions } from '../../src/lib/vault/batch';
import { runWithProgressBar } from '../terminal';
import { type FileOperation, runFileOperation } from './file-operations';
import type { WorkerRequest, WorkerResponse } from './messages';

/** For fewer files, starting the threads costs more than it saves. */
const MIN_FILES_FOR_WORKERS = 16;
const MAX_WORKER_COUNT = 3;
const OPERATIONS_PER_WORKER = 6;

interface PendingOperation extends Pick<TaskOptions, 'onProgress'> {
  worker: Worker;
  resolve: (entry: NewFile | null) => void;
  reject: (error: Error) => void;
}

/** Runs file operations on worker threads, or on the main thread if there are few files. */
export class WorkerPool {
  private readonly workers: Worker[];
  /** Holds each worker once for every additional operation that it can accept. */
  private readonly freeSlots: Worker[];
  private readonly pendingById = new Map<number, PendingOperation>();
  private nextId = 0;

  /** Construct the pool before deriving the key, so that its threads start in the meantime. */
  constructor(expectedFileCount: number) {
    const workerCount =
      expectedFileCount < MIN_FILES_FOR_WORKERS
        ? 0
        : Math.min(availableParallelism(), MAX_WORKER_COUNT);
    this.workers = Array.from({ length: workerCount }, () => new Worker(process.argv[1] ?? ''));
    this.freeSlots = Array.from({ length: OPERATIONS_PER_WORKER }, () => this.workers).flat();
    for (const worker of this.workers) {
      worker.on('message', (response: WorkerResponse) => this.handleResponse(response)).unref();
    }
  }

  /** Runs `processFiles` with a progress bar. The workers keep the process alive only meanwhile. */
  runBatch<T>(processFiles: (options: BatchOptions) => Promise<T>): Promise<T> {
    for (const worker of this.workers) worker.ref();
    return runWithProgressBar((options) => {
      addAbortListener(options.signal, () => {
        for (const worker of this.workers)
          worker.postMessage({ type: 'abort' } satisfies WorkerRequest);
      });
      return processFiles({ ...options, concurrency: this.freeSlots.length || undefined });
    }).finally(() => {
      for (const worker of this.workers) worker.unref();
    });
  }

  runOperation(operation: FileOperation, options: TaskOptions): Promise<NewFile | null> {
    const worker = this.freeSlots.shift();
    if (!worker) return runFileOperation(operation, options);
    return new Promise((resolve, reject) => {
      const id = this.nextId++;
      this.pendingById.set(id, { worker, resolve, reject, onProgress: options.onProgress });
      worker.postMessage({ type: 'run', id, operation } satisfies WorkerRequest);
    });
  }

  private handleResponse(response: WorkerResponse): void {
    const pending = this.pendingById.get(response.id);
    if (!pending) return;
    if (response.type === 'progress') return pending.onProgress?.(response.bytesDone);
    this.pendingById.delete(response.id);
    this.freeSlots.push(pending.worker);
    if (response.type === 'result') pending.resolve(response.entry);
    else pending.reject(Object.assign(new Error(response.message), { errno: response.errno }));
  }
}
