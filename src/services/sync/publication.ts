import type { SyncCheckpoint, Transfer } from '../../lib/db/schema';
import type { VaultStorage } from '../storage';

/** The local state that an index upload covers. Later commits and uploads remain unpublished. */
interface Publication {
  commitCount: number;
  storedUploads: Transfer[];
}

export function hasUnpublishedChanges({ record, transferQueue }: VaultStorage): boolean {
  const { commitCount, publishedCommitCount } = record.getCheckpoint();
  return commitCount !== publishedCommitCount || transferQueue.listUploads('stored').length > 0;
}

export function capturePublication({ record, transferQueue }: VaultStorage): Publication {
  return {
    commitCount: record.getCheckpoint().commitCount,
    storedUploads: transferQueue.listUploads('stored'),
  };
}

/** Marks the uploads of `publication` as done, and remembers `mergedCopy`. */
export function recordPublication(
  { platform, database, record, transferQueue }: VaultStorage,
  { commitCount, storedUploads }: Publication,
  mergedCopy: SyncCheckpoint['mergedCopy'],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transferQueue.updateTransfers(transaction, storedUploads, {
      uploadStage: 'closed',
      state: 'done',
      error: null,
    });
    await record.updateCheckpoint(transaction, { publishedCommitCount: commitCount, mergedCopy });
    await record.updateRef(transaction, { lastSyncAt: platform.clock.getWallTime() });
  });
}
