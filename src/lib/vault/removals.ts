import { ignoreError } from '../errors';
import type { Engine } from '../format/engine';
import { getPreviewBlobName } from '../format/preview';
import { type Entry, isFile, type Removal } from '../tree/entry';
import type { Tree } from '../tree/tree';

/** Returns the tombstones that delete `entryIds` and their descendants. */
export async function listRemovals(
  engine: Engine,
  tree: Tree,
  entryIds: readonly string[],
): Promise<Removal[]> {
  const removals: Removal[] = [];
  for (const entry of tree.withDescendants(entryIds)) {
    await engine.clock.yieldIfBusy();
    removals.push({ id: entry.id, blobNames: await listEntryBlobNames(engine, entry) });
  }
  return removals;
}

async function listEntryBlobNames({ cipher }: Engine, entry: Entry): Promise<string[]> {
  if (!isFile(entry)) return [];
  // A file with a malformed key has no preview name, and must still be deletable.
  const previewBlobName = await getPreviewBlobName(cipher, entry).catch(ignoreError);
  return previewBlobName ? [entry.blobName, previewBlobName] : [entry.blobName];
}
