import { capturePublication, hasUnpublishedChanges, recordPublication } from './publication';
import type { RemoteConnection } from './remote-vault';
import { bytesSource } from '../../lib/bytes';
import { INDEX_FILE } from '../../lib/vault/layout';
import type { VaultContext } from '../vault/context';

/** Publishes the sealed local index as it is. Without the key nothing can be merged or deleted. */
export async function runLockedPass(
  context: VaultContext,
  connection: RemoteConnection,
): Promise<void> {
  const { database, record, transferQueue, localIndex, flags, blobs } = context;
  await context.remote.listRoot(connection);

  const snapshot = await database.runTransaction(async (transaction) => {
    // The sealed index includes the queued entries, which must not be published before their blobs.
    if (!hasUnpublishedChanges(context) || transferQueue.listUploads('queued').length > 0)
      return null;
    const sealed = await localIndex.readSealedIndex(transaction);
    return sealed && { sealed, publication: capturePublication(context) };
  });
  if (!snapshot) return;

  await connection.store.put(INDEX_FILE, bytesSource(snapshot.sealed), {
    signal: connection.signal,
    expectedRevision: record.getCheckpoint().mergedCopy?.revision,
    allowsDuplicate: true,
  });
  await recordPublication(context, snapshot.publication, null);

  // Only the decrypted tree shows which files a pinned folder contains.
  if (flags.getEntryIds('pinned').size > 0) return;
  for (const { blobName } of snapshot.publication.storedUploads) await blobs.evictBlob(blobName);
}
