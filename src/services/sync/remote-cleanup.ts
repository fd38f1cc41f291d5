import type { RemoteConnection } from './remote-vault';
import { groupBy } from '../../lib/collections';
import { getBlobLength } from '../../lib/format/blob';
import type { FileRef, RemoteItem } from '../../lib/providers/vault-store';
import { compareText } from '../../lib/text';
import { type Index, isFile, type Removal } from '../../lib/tree/entry';
import { DATA_DIRECTORY, getBlobPath } from '../../lib/vault/layout';
import type { VaultContext } from '../vault/context';

const SWEEP_INTERVAL_MS = 24 * 60 * 60_000;

/**
 * Deletes the remote blobs of the entries that `publishedIndex` lists as removed. An unreferenced
 * blob is never deleted, because another device may be about to publish its entry.
 */
export async function deleteRemovedBlobs(
  context: VaultContext,
  { store, signal }: RemoteConnection,
  publishedIndex: Index,
): Promise<void> {
  const { platform, database, record } = context;
  const { deletedRemovalCount, lastSweepAt } = record.getCheckpoint();
  const now = platform.clock.getWallTime();
  const isSweepDue = Math.abs(now - lastSweepAt) >= SWEEP_INTERVAL_MS;
  const newRemovals = publishedIndex.removed.slice(deletedRemovalCount);
  if (newRemovals.length === 0 && !isSweepDue) return;

  await store.delete(
    listRemovedPaths(newRemovals).map((path) => ({ path })),
    { signal },
  );
  if (isSweepDue) {
    const remoteBlobs = await store.list(DATA_DIRECTORY, { signal });
    await store.delete(findObsoleteBlobs(remoteBlobs, publishedIndex), { signal });
  }
  await database.runTransaction((transaction) =>
    record.updateCheckpoint(transaction, {
      deletedRemovalCount: publishedIndex.removed.length,
      lastSweepAt: isSweepDue ? now : lastSweepAt,
    }),
  );
}

function listRemovedPaths(removals: readonly Removal[]): string[] {
  return removals.flatMap(({ blobNames }) => blobNames.map(getBlobPath));
}

/** Returns the blobs of removed entries, and the redundant duplicates of live blobs. */
function findObsoleteBlobs(
  remoteBlobs: readonly RemoteItem[],
  { entries, removed }: Index,
): FileRef[] {
  const blobsByPath = groupBy(remoteBlobs, ({ path }) => path);
  const removedBlobs = listRemovedPaths(removed).flatMap((path) => blobsByPath.get(path) ?? []);
  const redundantBlobs = entries.filter(isFile).flatMap((file) => {
    const duplicates = (blobsByPath.get(getBlobPath(file.blobName)) ?? []).sort((a, b) =>
      compareText(a.id, b.id),
    );
    // Every device keeps the same duplicate, so concurrent sweeps cannot delete them all.
    const keptBlob = duplicates.find(({ size }) => size === getBlobLength(file.size));
    return keptBlob && !file.deleted ? duplicates.filter((blob) => blob !== keptBlob) : [];
  });
  return [...removedBlobs, ...redundantBlobs];
}
