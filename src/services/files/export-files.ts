import { writeOrDeleteFile } from '../../lib/file-io';
import { scopeDirectory } from '../../lib/subdirectory';
import { countOf } from '../../lib/text';
import { dateOf, type Entry, type FileEntry } from '../../lib/tree/entry';
import { outsideName, outsideNames, planExport } from '../../lib/tree/outside';
import { decryptFile, verifyFile } from '../../lib/vault/contents';
import { exportTree } from '../../lib/vault/export-tree';
import type { Directory } from '../../platform/files';
import type { NetworkOptions } from '../connectivity';
import { toReportItems } from '../notifications';
import type { Vault } from '../vault';
import { runVaultJob } from '../vault/run-job';

/** Android resolves the share sheet before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

/** Creates a subdirectory of `parent` named after `name`, numbered if that name is taken. */
export async function createUniqueDirectory(parent: Directory, name: string): Promise<Directory> {
  const safeName = outsideName({ kind: 'folder', name });
  const uniqueName = outsideNames(await parent.listEntries('')).claim({
    kind: 'folder',
    name: safeName,
  });
  await parent.createDirectory(uniqueName);
  return scopeDirectory(parent, uniqueName);
}

/** Decrypts `entries` and their descendants into `outputDirectory`. Overwrites nothing. */
export async function exportEntries(
  vault: Vault,
  entries: readonly Entry[],
  outputDirectory: Directory,
  { allowsCellular }: NetworkOptions = {},
): Promise<void> {
  const { platform, session, blobReader, notifications, vaultId } = vault;
  const { exportedCount, failures } = await runVaultJob(vault, 'export', async (batchOptions) => {
    const existingEntries = await outputDirectory.listEntries('');
    const pathsByEntry = planExport(session.getTree(), entries, existingEntries);
    return exportTree(pathsByEntry, outputDirectory, batchOptions, (file, fileOptions, path) =>
      blobReader.runWithBlob(
        file,
        { ...fileOptions, allowsCellular, skipsCache: true },
        async (directory, options) => {
          // Other apps can read `outputDirectory`, so no byte goes there before it is authenticated.
          await verifyFile(platform, directory, file, { signal: options.signal });
          await writeOrDeleteFile(
            outputDirectory,
            path,
            (sink) => decryptFile(platform, directory, file, sink, options),
            Date.parse(dateOf(file)),
          );
        },
      ),
    );
  });

  const summary = `Exported ${countOf(exportedCount, 'file')}.`;
  if (failures.length === 0) return notifications.showToast('success', summary);
  notifications.showReport({
    vaultId,
    title: `${countOf(failures.length, 'item')} not exported`,
    message: summary,
    items: toReportItems(failures),
  });
}

/** Exports every entry into a new subdirectory of `parentDirectory` that is named after the vault. */
export async function exportVault(
  vault: Vault,
  parentDirectory: Directory,
  options?: NetworkOptions,
): Promise<void> {
  const rootEntries = vault.session.getTree().children(null);
  await exportEntries(
    vault,
    rootEntries,
    await createUniqueDirectory(parentDirectory, vault.record.getRef().name),
    options,
  );
}

export async function shareFile(
  vault: Vault,
  file: FileEntry,
  { allowsCellular }: NetworkOptions = {},
): Promise<void> {
  const { platform, plaintextFiles } = vault;
  const { path, deleteFile } = await runVaultJob(vault, 'share', ({ signal, onProgress }) => {
    const reportBytes = (bytesDone: number): void =>
      onProgress({ filesDone: 0, filesTotal: 1, bytesDone, bytesTotal: file.size });
    return plaintextFiles.createFile(
      file,
      { signal, allowsCellular, onProgress: reportBytes },
      outsideName(file),
    );
  });
  try {
    await platform.sharing.shareFile(path, file.mime);
  } finally {
    platform.clock.setTimer(SHARED_FILE_LIFETIME_MS, () => void deleteFile());
  }
}
