import pMap from 'p-map';

import { totalSize } from '../collections';
import { type TaskOptions, throwIfAborted } from '../task';
import { type Entry, type FileEntry, isFile } from '../tree/entry';

export interface BatchFailure {
  name: string;
  error: unknown;
}

export interface BatchProgress {
  filesDone: number;
  filesTotal: number;
  bytesDone: number;
  bytesTotal: number;
}

export interface BatchOptions {
  signal: AbortSignal;
  onProgress: (progress: BatchProgress) => void;
  concurrency?: number;
}

export interface BatchTask {
  /** Identifies the file in a `BatchFailure`. */
  name: string;
  size: number | null;
  processFile: (options: TaskOptions) => Promise<unknown>;
}

/** Creates one task for each file in `pathsByEntry`. Folders are skipped. */
export function createFileTasks(
  pathsByEntry: ReadonlyMap<Entry, string>,
  processFile: (file: FileEntry, options: TaskOptions, path: string) => Promise<unknown>,
): BatchTask[] {
  const tasks: BatchTask[] = [];
  for (const [entry, path] of pathsByEntry) {
    if (!isFile(entry)) continue;
    tasks.push({
      name: path,
      size: entry.size,
      processFile: (options) => processFile(entry, options, path),
    });
  }
  return tasks;
}

/** High enough to keep the cipher busy while other files wait for disk or network I/O. */
const DEFAULT_CONCURRENCY = 3;

/**
 * Runs all `tasks` and returns their failures; one failure does not stop the others. If `signal`
 * aborts, rejects with `cancelled` after the running tasks have cleaned up.
 */
export async function runBatch(
  tasks: readonly BatchTask[],
  { signal, onProgress, concurrency = DEFAULT_CONCURRENCY }: BatchOptions,
): Promise<BatchFailure[]> {
  const progress = {
    filesDone: 0,
    filesTotal: tasks.length,
    bytesDone: 0,
    bytesTotal: totalSize(tasks),
  };
  const failures: BatchFailure[] = [];

  const runTask = async ({ name, size, processFile }: BatchTask): Promise<void> => {
    if (signal.aborted) return;
    let reportedBytes = 0;
    const reportBytes = (bytesDone: number): void => {
      const clampedBytes = Math.max(reportedBytes, Math.min(bytesDone, size ?? 0));
      progress.bytesDone += clampedBytes - reportedBytes;
      reportedBytes = clampedBytes;
      onProgress({ ...progress });
    };
    try {
      await processFile({ signal, onProgress: reportBytes });
    } catch (error) {
      failures.push({ name, error });
    }
    progress.filesDone++;
    reportBytes(Infinity);
  };

  onProgress({ ...progress });
  await pMap(tasks, runTask, { concurrency });
  throwIfAborted(signal);
  return failures;
}
