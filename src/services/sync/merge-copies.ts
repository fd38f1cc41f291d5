import type { IndexCopy } from './index-copies';
import { markUploadsStored } from './uploader';
import { AppError } from '../../lib/errors';
import { merge } from '../../lib/tree/merge';
import type { Repair } from '../../lib/tree/repair';
import type { Tree } from '../../lib/tree/tree';
import type { ReportItem } from '../notifications';
import type { VaultContext } from '../vault/context';

/** Merges `copies` into the local index, and reports each entry that the merge renamed or moved. */
export async function mergeIndexCopies(
  context: VaultContext,
  copies: readonly IndexCopy[],
): Promise<void> {
  const { session, localIndex, record, transferQueue } = context;
  const previousTree = session.store.getState().tree;
  const [firstIndex, ...otherIndexes] = copies.flatMap(({ index }) => index ?? []);
  if (!firstIndex) {
    // A device without an index must neither show an empty vault nor publish one.
    if (!previousTree) throw new AppError(copies.length > 0 ? 'index-damaged' : 'index-missing');
    return;
  }

  const remoteIndex = merge(firstIndex, ...otherIndexes);
  await context.platform.clock.yieldIfBusy();
  const repairs = await localIndex.commitMerge(remoteIndex, async (transaction) => {
    // An entry is published only after its blob, so the provider holds these blobs.
    const queuedIds = new Set(transferQueue.listUploads('queued').map(({ entryId }) => entryId));
    const publishedIds = remoteIndex.entries
      .filter(({ id }) => queuedIds.has(id))
      .map(({ id }) => id);
    await markUploadsStored(context, transaction, publishedIds);
    // A new device leaves the removals from before its first open to the daily sweep.
    if (!previousTree)
      await record.updateCheckpoint(transaction, {
        deletedRemovalCount: remoteIndex.removed.length,
      });
  });

  const remoteRepairs = previousTree ? findRemoteRepairs(previousTree, session.getTree()) : [];
  const repairsById = new Map(
    [...repairs, ...remoteRepairs].map((repair) => [repair.after.id, repair]),
  );
  if (repairsById.size === 0 || !session.isUnlocked()) return;
  context.notifications.showReport({
    vaultId: context.vaultId,
    title: 'Changes were merged',
    message: 'Two devices changed this vault at the same time. No file was lost.',
    items: Array.from(repairsById.values(), describeRepair),
  });
}

/** Only a repair changes a name or parent without changing `modifiedAt`. */
function findRemoteRepairs(previousTree: Tree, currentTree: Tree): Repair[] {
  const repairs: Repair[] = [];
  for (const after of currentTree.entries) {
    const before = previousTree.get(after.id);
    if (before?.modifiedAt !== after.modifiedAt) continue;
    if (before.name !== after.name || before.parentId !== after.parentId)
      repairs.push({ before, after });
  }
  return repairs;
}

function describeRepair({ before, after }: Repair): ReportItem {
  const sentences: string[] = [];
  if (before.parentId !== after.parentId) sentences.push('Moved to the top of the vault.');
  if (before.name !== after.name) sentences.push(`Renamed to “${after.name}”.`);
  return { name: before.name, detail: sentences.join(' ') };
}
