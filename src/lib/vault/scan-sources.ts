import type { Directory, FileStats } from '../../platform/files';
import type { PickedFile } from '../../platform/pickers';
import { AppError } from '../errors';
import { joinPath } from '../file-io';
import type { BatchFailure } from './batch';
import type { Engine } from '../format/engine';
import { throwIfAborted } from '../task';
import type { ImportSource } from './contents';
import { MAX_ENTRIES, newFolder } from '../tree/edits';
import { contentDate, type NewFolder } from '../tree/entry';

export interface ImportPlan {
  /** Ordered so that each parent precedes its children. */
  folders: NewFolder[];
  sources: ImportSource[];
  failures: BatchFailure[];
}

export interface ScanRoot {
  path: string;
  name: string;
  parentId: string | null;
}

/** Walks `roots` in `inputDirectory` breadth first, and returns everything there is to import. */
export async function scanSources(
  { clock }: Engine,
  inputDirectory: Directory,
  roots: readonly ScanRoot[],
  signal?: AbortSignal,
): Promise<ImportPlan> {
  const plan: ImportPlan = { folders: [], sources: [], failures: [] };
  const queue = [...roots];
  for (const { path, name, parentId } of queue) {
    await clock.yieldIfBusy();
    throwIfAborted(signal);
    if (queue.length > MAX_ENTRIES) throw new AppError('vault-full');
    try {
      const stats = await inputDirectory.getStats(path);
      if (!stats) throw new AppError('not-found', { message: 'There is no such file or folder.' });
      if (stats.kind === 'file') {
        plan.sources.push({
          file: toPickedFile(inputDirectory, path, name, stats),
          displayPath: path,
          parentId,
        });
        continue;
      }
      const children = await inputDirectory.listEntries(path);
      const folder = { ...newFolder(name, parentId), ...contentDate(stats.modifiedAt) };
      plan.folders.push(folder);
      for (const child of children) {
        queue.push({ path: joinPath(path, child.name), name: child.name, parentId: folder.id });
      }
    } catch (error) {
      plan.failures.push({ name: path || name, error });
    }
  }
  return plan;
}

function toPickedFile(
  directory: Directory,
  path: string,
  name: string,
  { size, modifiedAt }: FileStats,
): PickedFile {
  return {
    name,
    size,
    modifiedAt,
    mime: null,
    openFile: () => directory.openFile(path),
    getUri: () => directory.getUri(path, ''),
    deleteTemporaryCopy: () => Promise.resolve(),
  };
}
