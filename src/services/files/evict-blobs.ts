import type { PreviewStorage } from './preview-storage';
import { isMedia } from '../../lib/tree/category';
import { isOpenUpload } from '../storage/transfer-queue';
import type { VaultContext } from '../vault/context';

/**
 * Frees the space of the blobs in `localNames` that are published and not pinned. A name that no
 * entry refers to is kept, because it may belong to an import that is not yet committed.
 */
export async function evictUploadedBlobs(
  { session, blobs, transferQueue, previewQueue, platform }: VaultContext,
  previewStorage: PreviewStorage,
  localNames: ReadonlySet<string>,
  pinnedIds: ReadonlySet<string>,
): Promise<void> {
  if (localNames.size === 0) return;
  const files = session.getTree().files();
  const localFiles = files.filter(({ blobName }) => localNames.has(blobName));
  for (const { id, blobName } of localFiles) {
    if (!pinnedIds.has(id) && !isOpenUpload(transferQueue.getTransfer('up', id)))
      await blobs.evictBlob(blobName);
  }

  const mayHavePreviews = localNames.size > localFiles.length;
  if (!mayHavePreviews) return;
  for (const file of files.filter(isMedia)) {
    await platform.clock.yieldIfBusy();
    if (pinnedIds.has(file.id)) continue;
    const blobName = await previewStorage.getBlobName(file);
    // Previews are small and likely to be on screen, so they move to the cache instead.
    if (localNames.has(blobName) && !previewQueue.hasUpload(file.id))
      await blobs.moveBlob(blobName, 'cache');
  }
}
