import type { RemoteConnection } from './remote-vault';
import { markUploadsStored } from './uploader';
import type { Transfer } from '../../lib/db/schema';
import { withoutEntries } from '../../lib/tree/edits';
import { DATA_DIRECTORY, getBlobPath } from '../../lib/vault/layout';
import { isOpenUpload } from '../storage/transfer-queue';
import type { VaultContext } from '../vault/context';

/**
 * Resolves the uploads that can never finish, as left by a power loss or a restored device backup.
 * An upload without a complete local blob is stored if the provider has it, and interrupted if not.
 */
export async function resolveLostBlobs(
  context: VaultContext,
  { store, signal }: RemoteConnection,
): Promise<void> {
  const { platform, database, transferQueue, blobs } = context;
  const lostUploads: Transfer[] = [];
  for (const upload of transferQueue.listUploads('queued')) {
    await platform.clock.yieldIfBusy();
    if (!(await blobs.hasCompleteBlob(upload))) lostUploads.push(upload);
  }

  if (lostUploads.length > 0) {
    const remoteBlobs = new Set(
      (await store.list(DATA_DIRECTORY, { signal })).map(({ path, size }) => `${path}:${size}`),
    );
    const storedUploads = lostUploads.filter(({ blobName, blobLength }) =>
      remoteBlobs.has(`${getBlobPath(blobName)}:${blobLength}`),
    );
    await database.runTransaction((transaction) =>
      markUploadsStored(
        context,
        transaction,
        storedUploads.map(({ entryId }) => entryId),
      ),
    );
  }
  await interruptUploads(context, new Set(lostUploads.map(({ id }) => id)));
}

/** Also interrupts the uploads whose entry was lost together with both local index copies. */
async function interruptUploads(
  { session, localIndex, transferQueue }: VaultContext,
  lostUploadIds: ReadonlySet<string>,
): Promise<void> {
  const tree = session.getTree();
  const uploads = transferQueue
    .listTransfers()
    .filter(isOpenUpload)
    .filter(
      ({ id, entryId, uploadStage }) =>
        !tree.get(entryId) || (lostUploadIds.has(id) && uploadStage === 'queued'),
    );
  if (uploads.length === 0) return;

  // The entries are not listed as removed, so a remote copy that has them can still restore them.
  await localIndex.commitChange(({ index }) => ({
    index: withoutEntries(index, new Set(uploads.map(({ entryId }) => entryId))),
    writeRows: (transaction) =>
      transferQueue.updateTransfers(transaction, uploads, {
        uploadStage: 'closed',
        state: 'failed',
        error: 'interrupted',
      }),
  }));
}
