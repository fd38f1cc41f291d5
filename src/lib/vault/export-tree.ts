import type { Directory } from '../../platform/files';
import { type TaskOptions, throwIfAborted } from '../task';
import { type BatchFailure, type BatchOptions, createFileTasks, runBatch } from './batch';
import type { Entry, FileEntry } from '../tree/entry';

export interface ExportResult {
  exportedCount: number;
  failures: BatchFailure[];
}

/** Creates the directories of `pathsByEntry` in `outputDirectory`, then calls `writeFile` per file. */
export async function exportTree(
  pathsByEntry: ReadonlyMap<Entry, string>,
  outputDirectory: Directory,
  options: BatchOptions,
  writeFile: (file: FileEntry, options: TaskOptions, path: string) => Promise<unknown>,
): Promise<ExportResult> {
  const directoryFailures: BatchFailure[] = [];
  for (const [{ kind }, path] of pathsByEntry) {
    if (kind === 'file') continue;
    throwIfAborted(options.signal);
    await outputDirectory
      .createDirectory(path)
      .catch((error: unknown) => directoryFailures.push({ name: path, error }));
  }
  const tasks = createFileTasks(pathsByEntry, writeFile);
  const fileFailures = await runBatch(tasks, options);
  return {
    exportedCount: tasks.length - fileFailures.length,
    failures: directoryFailures.concat(fileFailures),
  };
}
