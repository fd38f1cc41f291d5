import type { Vault } from '.';
import { totalSize } from '../../lib/collections';
import type { FileEntry } from '../../lib/tree/entry';
import { listBlobNames } from '../../lib/vault/vault-directory';
import { isOpenUpload } from '../storage/transfer-queue';
import { hasUnpublishedChanges } from '../sync/publication';

/** What exists only on this device, and so is lost when a cloud vault is removed from it. */
export function getUnsyncedChanges(vault: Vault): { fileCount: number; hasEdits: boolean } {
  return {
    fileCount: vault.transferQueue.listTransfers().filter(isOpenUpload).length,
    hasEdits: hasUnpublishedChanges(vault),
  };
}

/** Returns the total size of the `files` that are not on this device. */
export async function measureDownloadSize(
  { blobs, record }: Vault,
  files: readonly FileEntry[],
): Promise<number> {
  if (!record.isCloud()) return 0;
  const localNames = new Set([
    ...(await listBlobNames(blobs.vaultDirectory)),
    ...(await listBlobNames(blobs.cacheDirectory)),
  ]);
  return totalSize(files.filter(({ blobName }) => !localNames.has(blobName)));
}
