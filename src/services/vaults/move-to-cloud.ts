import { AppError, hasErrorKind, ignoreError } from '../../lib/errors';
import { sealIndex } from '../../lib/format/sealed-index';
import { isMedia } from '../../lib/tree/category';
import { EMPTY_INDEX, type FileEntry } from '../../lib/tree/entry';
import { outsideName, outsideNames } from '../../lib/tree/outside';
import { listBlobNames } from '../../lib/vault/vault-directory';
import type { CloudFolder } from '../accounts';
import type { Vault } from '../vault';
import { writeDescriptor } from './descriptor';

const MAX_NAME_ATTEMPTS = 100;

/**
 * Converts a local vault into a cloud vault in a new subfolder of `parentFolder`. One transaction
 * changes the location and queues every blob, so the rest is an ordinary, resumable sync.
 */
export async function moveVaultToCloud(vault: Vault, parentFolder: CloudFolder): Promise<void> {
  const { platform, accounts, session, localIndex, record, transferQueue, previewQueue, remote } =
    vault;
  const account = accounts.getAccount(parentFolder.accountId);
  const initialIndex = await sealIndex(platform, session.getKey(), EMPTY_INDEX);
  const remoteFolderId = await createRemoteFolder(vault, parentFolder);

  await localIndex.commitChange(async (tree) => {
    if (record.isCloud()) throw new Error(`vaultId=${vault.vaultId} is already a cloud vault`);
    const previewUploads = await listLocalPreviews(vault, tree.files());
    return {
      index: tree.index,
      async writeRows(transaction) {
        await record.updateRef(transaction, {
          location: account.provider,
          providerAccountId: account.id,
          remoteFolderId,
          syncState: 'pending',
        });
        await record.updateCheckpoint(transaction, {
          initialIndex,
          deletedRemovalCount: tree.index.removed.length,
        });
        await transferQueue.enqueueFiles(transaction, 'up', tree.files());
        await previewQueue.enqueueUploads(transaction, previewUploads);
      },
    };
  });
  await writeDescriptor(vault, record.getRef());

  // Sync repeats the initialization if it fails here.
  await remote
    .runOnline({ allowsCellular: true }, (connection) => remote.initializeFolder(connection))
    .catch(ignoreError);
  void vault.sync.syncNow();
}

/** Always creates a new folder, numbering its name if necessary, so no existing vault is written to. */
function createRemoteFolder(
  { accounts, connectivity, record }: Vault,
  { accountId, folderId }: CloudFolder,
): Promise<string> {
  const parentStore = accounts.getClient(accountId).openStore(folderId);
  const preferred = {
    kind: 'folder',
    name: outsideName({ kind: 'folder', name: record.getRef().name }),
  } as const;
  const candidateNames = outsideNames([]);
  return connectivity.runOnline({ allowsCellular: true }, async (signal) => {
    for (let attempt = 0; attempt < MAX_NAME_ATTEMPTS; attempt++) {
      try {
        return (await parentStore.makeFolder(candidateNames.claim(preferred), { signal })).id;
      } catch (error) {
        if (hasErrorKind(error, 'not-found'))
          throw new AppError('not-found', {
            message: 'That folder no longer exists. Choose another.',
          });
        if (!hasErrorKind(error, 'name-taken')) throw error;
      }
    }
    throw new AppError('name-taken');
  });
}

async function listLocalPreviews(
  { blobs, previewStorage }: Vault,
  files: readonly FileEntry[],
): Promise<{ entryId: string; blobName: string }[]> {
  const localNames = new Set(await listBlobNames(blobs.vaultDirectory));
  const previews = await Promise.all(
    files.filter(isMedia).map(async (file) => ({
      entryId: file.id,
      blobName: await previewStorage.getBlobName(file),
    })),
  );
  return previews.filter(({ blobName }) => localNames.has(blobName));
}
