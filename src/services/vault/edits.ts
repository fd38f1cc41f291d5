import type { Vault } from '.';
import { ignoreError } from '../../lib/errors';
import * as edits from '../../lib/tree/edits';
import type { Index, Removal } from '../../lib/tree/entry';
import type { Tree } from '../../lib/tree/tree';
import { listRemovals } from '../../lib/vault/removals';

// Each edit is one index commit, whatever the number of entries, followed by a background sync.

/** Returns the id of the new folder. */
export async function createFolder(
  vault: Vault,
  parentId: string | null,
  name: string,
): Promise<string> {
  const folder = edits.newFolder(name, parentId);
  await commitEdit(vault, (tree, now) => edits.createFolder(tree, folder, now));
  return folder.id;
}

export function renameEntry(vault: Vault, entryId: string, name: string): Promise<void> {
  return commitEdit(vault, (tree, now) => edits.renameEntry(tree, entryId, name, now));
}

export function moveEntries(
  vault: Vault,
  entryIds: readonly string[],
  parentId: string | null,
): Promise<void> {
  return commitEdit(vault, (tree, now) => edits.moveEntries(tree, entryIds, parentId, now));
}

/** Deletes `entryIds` with their descendants. Local blobs are deleted only after the commit. */
export async function deleteEntries(vault: Vault, entryIds: readonly string[]): Promise<void> {
  let removals: Removal[] = [];
  await commitEdit(vault, async (tree) => {
    removals = await listRemovals(vault.platform, tree, entryIds);
    return edits.removeEntries(tree, removals);
  });
  // If this fails or the app is killed, the next unlock deletes the remaining blobs.
  vault.blobs.deleteBlobs(removals.flatMap(({ blobNames }) => blobNames)).catch(ignoreError);
}

async function commitEdit(
  vault: Vault,
  applyEdit: (tree: Tree, now: number) => Index | Promise<Index>,
): Promise<void> {
  await vault.localIndex.commitChange(async (tree) => ({
    index: await applyEdit(tree, vault.platform.clock.getWallTime()),
  }));
  void vault.sync.syncNow();
}
