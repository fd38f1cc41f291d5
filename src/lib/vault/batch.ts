import pMap from 'p-map';

import { totalSize } from '../collections';
import { isError } from '../errors';
import { stopIfCancelled, type Task } from '../task';
import { type Entry, type FileEntry, isFile } from '../tree/entry';

/** Something that a job had to leave out, and why. */
export interface Failure {
  name: string;
  error: unknown;
}

export interface BatchProgress {
  filesDone: number;
  filesTotal: number;
  bytesDone: number;
  bytesTotal: number;
}

export interface Batch {
  signal: AbortSignal;
  onProgress: (progress: BatchProgress) => void;
}

export interface Step {
  name: string;
  size: number | null;
  run: (task: Task) => Promise<void>;
}

/** A step for each file among entries with their paths. */
export function stepsFor(
  paths: ReadonlyMap<Entry, string>,
  run: (file: FileEntry, task: Task, path: string) => Promise<void>,
): Step[] {
  return [...paths].flatMap(([entry, path]) =>
    isFile(entry)
      ? { name: path, size: entry.size, run: (task: Task) => run(entry, task, path) }
      : [],
  );
}

/** Enough to keep the cipher busy while other files wait for the disk or the network. */
const FILES_AT_ONCE = 3;

/**
 * Works through many files, where one that fails doesn't stop the rest. Gives the failures. When
 * cancelled, it rejects only after the steps under way have cleaned up.
 */
export async function runBatch(
  steps: readonly Step[],
  { signal, onProgress }: Batch,
): Promise<Failure[]> {
  const progress = {
    filesDone: 0,
    filesTotal: steps.length,
    bytesDone: 0,
    bytesTotal: totalSize(steps),
  };
  const failures: Failure[] = [];

  const runStep = async ({ name, size, run }: Step): Promise<void> => {
    if (signal.aborted) return;
    let counted = 0;
    const countUpTo = (bytes: number): void => {
      const reached = Math.max(counted, Math.min(bytes, size ?? 0));
      progress.bytesDone += reached - counted;
      counted = reached;
      onProgress({ ...progress });
    };
    try {
      await run({ signal, onProgress: countUpTo });
    } catch (error) {
      if (!isError(error, 'cancelled')) failures.push({ name, error });
    }
    progress.filesDone++;
    countUpTo(Infinity);
  };

  onProgress({ ...progress });
  await pMap(steps, runStep, { concurrency: FILES_AT_ONCE });
  stopIfCancelled(signal);
  return failures;
}
