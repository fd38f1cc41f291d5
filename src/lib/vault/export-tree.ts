import type { Folder } from '../../platform/files';
import { stopIfCancelled, type Task } from '../task';
import type { Entry, FileEntry } from '../tree/entry';
import { type Batch, type Failure, runBatch, stepsFor } from './batch';

export interface ExportResult {
  exported: number;
  failures: Failure[];
}

/** Makes the folders of an export plan in `destination`, and has `writeFile` fill them. */
export async function exportTree(
  plan: ReadonlyMap<Entry, string>,
  destination: Folder,
  batch: Batch,
  writeFile: (file: FileEntry, task: Task, path: string) => Promise<void>,
): Promise<ExportResult> {
  const unmade: Failure[] = [];
  for (const [{ kind }, path] of plan) {
    if (kind === 'file') continue;
    stopIfCancelled(batch.signal);
    await destination
      .makeFolder(path)
      .catch((error: unknown) => unmade.push({ name: path, error }));
  }
  const steps = stepsFor(plan, writeFile);
  const unwritten = await runBatch(steps, batch);
  return { exported: steps.length - unwritten.length, failures: unmade.concat(unwritten) };
}
