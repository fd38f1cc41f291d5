import { lightFormat } from 'date-fns/lightFormat';

import type { Vault } from '.';
import { AppError, ignoreError } from '../../lib/errors';
import { copyFile, writeOrDeleteFile } from '../../lib/file-io';
import { sealIndex } from '../../lib/format/sealed-index';
import type { TaskOptions } from '../../lib/task';
import { countOf } from '../../lib/text';
import { isMedia } from '../../lib/tree/category';
import type { FileEntry, Index } from '../../lib/tree/entry';
import {
  type BatchFailure,
  type BatchOptions,
  createFileTasks,
  runBatch,
} from '../../lib/vault/batch';
import { verifyFile } from '../../lib/vault/contents';
import { DATA_DIRECTORY, getBlobPath, HEADER_FILE, INDEX_FILE } from '../../lib/vault/layout';
import { mergeIndexFiles, readHeader, readIndexFiles } from '../../lib/vault/vault-directory';
import type { Directory } from '../../platform/files';
import type { NetworkOptions } from '../connectivity';
import { createUniqueDirectory } from '../files/export-files';
import { toReportItems } from '../notifications';
import { isDamagedOrMissing } from './check';
import { runVaultJob } from './run-job';

/** Copies the encrypted vault into a new dated subdirectory of `parentDirectory`, and verifies it. */
export async function backUpVault(
  vault: Vault,
  parentDirectory: Directory,
  { allowsCellular }: NetworkOptions = {},
): Promise<void> {
  const { platform, database, record, notifications, vaultId } = vault;
  const startedAt = platform.clock.getWallTime();

  const failures = await runVaultJob(vault, 'backup', async (options) => {
    const backupDirectory = await createUniqueDirectory(
      parentDirectory,
      `${record.getRef().name} ${lightFormat(startedAt, 'yyyy-MM-dd')}`,
    );
    try {
      const skippedFiles = await writeBackup(vault, backupDirectory, {
        ...options,
        allowsCellular,
      });
      // The backup is complete, so a failure to record its time must not delete it.
      await database
        .runTransaction((transaction) => record.updateRef(transaction, { lastBackupAt: startedAt }))
        .catch(ignoreError);
      return skippedFiles;
    } catch (error) {
      await backupDirectory.deletePath('').catch(ignoreError);
      throw error;
    }
  });

  if (failures.length === 0) return notifications.showToast('success', 'Backed up and checked.');
  notifications.showReport({
    vaultId,
    title: `Backed up without ${countOf(failures.length, 'file')}`,
    message:
      'These files could not be read from the vault. Keep your older backups, which may still hold them.',
    items: toReportItems(failures),
  });
}

/** Returns the files that are damaged or missing in the vault. Any other failure rejects. */
async function writeBackup(
  vault: Vault,
  backupDirectory: Directory,
  options: BatchOptions & NetworkOptions,
): Promise<BatchFailure[]> {
  const tree = vault.session.getTree();
  await backupDirectory.createDirectory(DATA_DIRECTORY);
  let fatalFailure: { error: unknown } | undefined;
  const tasks = createFileTasks(tree.paths(), async (file, fileOptions) => {
    if (fatalFailure) return;
    try {
      await copyFileBlobs(vault, file, backupDirectory, {
        ...options,
        onProgress: fileOptions.onProgress,
      });
    } catch (error) {
      if (isDamagedOrMissing({ error })) throw error;
      fatalFailure ??= { error };
    }
  });
  const failures = await runBatch(tasks, options);
  if (fatalFailure) throw fatalFailure.error;
  await writeIndexAndHeader(vault, tree.index, backupDirectory);
  return failures;
}

async function copyFileBlobs(
  vault: Vault,
  file: FileEntry,
  backupDirectory: Directory,
  options: TaskOptions & NetworkOptions & { signal: AbortSignal },
): Promise<void> {
  const { platform, blobReader, previewStorage } = vault;
  await blobReader.runWithBlob(
    file,
    { ...options, skipsCache: true },
    async (sourceDirectory, copyOptions) => {
      await copyFile(
        platform.clock,
        sourceDirectory,
        backupDirectory,
        getBlobPath(file.blobName),
        copyOptions,
      );
      try {
        await verifyFile(platform, backupDirectory, file, copyOptions);
      } catch (cause) {
        // This rejects if the source is at fault. Otherwise the destination corrupted the copy.
        await verifyFile(platform, sourceDirectory, file, copyOptions);
        throw new AppError('copy-failed', { cause });
      }
    },
  );

  const previewBlob =
    isMedia(file) &&
    (await previewStorage.readPreviewBlob(file, options.signal).catch(ignoreError));
  if (previewBlob) {
    await writeOrDeleteFile(
      backupDirectory,
      getBlobPath(await previewStorage.getBlobName(file)),
      (sink) => sink.write(previewBlob),
    );
  }
}

/** The header is written last, so an interrupted backup cannot be mistaken for a vault. */
async function writeIndexAndHeader(
  { platform, session, blobs }: Vault,
  index: Index,
  backupDirectory: Directory,
): Promise<void> {
  const sealed = await sealIndex(platform, session.getKey(), index);
  await writeOrDeleteFile(backupDirectory, INDEX_FILE, (sink) => sink.write(sealed));
  const written = await mergeIndexFiles(
    platform,
    session.getKey(),
    await readIndexFiles(backupDirectory),
  );
  if (!written.index) throw new AppError('copy-failed');

  const header = await readHeader(blobs.vaultDirectory);
  await writeOrDeleteFile(backupDirectory, HEADER_FILE, (sink) => sink.write(header));
  const writtenHeader = await readHeader(backupDirectory).catch(ignoreError);
  if (writtenHeader?.join() !== header.join()) throw new AppError('copy-failed');
}
