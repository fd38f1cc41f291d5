import type { PickedFile } from '../../platform/exchange';
import type { FileFacts, Folder } from '../../platform/files';
import { AppError } from '../errors';
import { joinPath } from '../file-io';
import type { Engine } from '../format/engine';
import { stopIfCancelled } from '../task';
import { MAX_ENTRIES, newFolder } from '../tree/edits';
import { contentDate, type NewFolder } from '../tree/entry';
import type { Failure } from './batch';
import type { Arrival } from './contents';

/** What an import is to add. Folders come before the folders that they hold. */
export interface Selection {
  folders: NewFolder[];
  files: Arrival[];
  unreadable: Failure[];
}

export interface Starting {
  path: string;
  name: string;
  parentId: string | null;
}

/** Lists files and folders outside the vault, with all that they hold. */
export async function gather(
  { clock }: Engine,
  outside: Folder,
  starts: readonly Starting[],
  signal?: AbortSignal,
): Promise<Selection> {
  const selection: Selection = { folders: [], files: [], unreadable: [] };
  const queue = [...starts];
  for (const { path, name, parentId } of queue) {
    await clock.breathe();
    stopIfCancelled(signal);
    if (queue.length > MAX_ENTRIES) throw new AppError('vault-full');
    try {
      const facts = await outside.stat(path);
      if (!facts) throw new AppError('not-found', { message: 'There is no such file or folder.' });
      if (facts.kind === 'file') {
        selection.files.push({ source: fileIn(outside, path, name, facts), path, parentId });
        continue;
      }
      const items = await outside.list(path);
      const folder = { ...newFolder(name, parentId), ...contentDate(facts.modifiedAt) };
      selection.folders.push(folder);
      for (const item of items) {
        queue.push({ path: joinPath(path, item.name), name: item.name, parentId: folder.id });
      }
    } catch (error) {
      selection.unreadable.push({ name: path || name, error });
    }
  }
  return selection;
}

function fileIn(
  folder: Folder,
  path: string,
  name: string,
  { size, modifiedAt }: FileFacts,
): PickedFile {
  return {
    name,
    size,
    modifiedAt,
    mime: null,
    open: () => folder.open(path),
    uri: () => folder.uri(path, ''),
    release: () => Promise.resolve(),
  };
}
