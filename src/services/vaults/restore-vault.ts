import type { Services } from '..';
import { AppError } from '../../lib/errors';
import { copyFile, writeFileBytes } from '../../lib/file-io';
import { type BatchOptions, type BatchTask, runBatch } from '../../lib/vault/batch';
import { getBlobPath, HEADER_FILE, isIndexCopy } from '../../lib/vault/layout';
import { listBlobNames, readHeader } from '../../lib/vault/vault-directory';
import type { Clock } from '../../platform/device';
import type { Directory } from '../../platform/files';
import type { PickedDirectory } from '../../platform/pickers';
import type { Vault } from '../vault';
import { describeLocalVault } from './descriptor';
import { deriveVaultName } from './vault-name';

/**
 * Copies the vault in `sourceDirectory` into the app as a new local vault, which is never merged
 * with a known one. It is copied because iOS does not keep access to a picked directory.
 */
export async function restoreVault(
  { vaults, jobs, platform }: Services,
  sourceDirectory: PickedDirectory,
): Promise<Vault> {
  const header = await readHeader(sourceDirectory);
  const indexPaths = (await sourceDirectory.listEntries(''))
    .filter(isIndexCopy)
    .map(({ name }) => name);
  if (indexPaths.length === 0) {
    throw new AppError('index-missing', {
      message:
        "This folder lacks the vault's file list. Copy the whole vault folder and try again.",
    });
  }
  const paths = [...indexPaths, ...(await listBlobNames(sourceDirectory)).map(getBlobPath)];

  const { vault } = await vaults.addVault(
    describeLocalVault(deriveVaultName(sourceDirectory.name)),
    async (vaultDirectory) => {
      await jobs.runJob('restore', undefined, (options) =>
        copyAllFiles(platform.clock, sourceDirectory, vaultDirectory, paths, options),
      );
      await writeFileBytes(vaultDirectory, HEADER_FILE, header);
    },
  );
  return vault;
}

async function copyAllFiles(
  clock: Clock,
  source: Directory,
  target: Directory,
  paths: readonly string[],
  options: BatchOptions,
): Promise<void> {
  const tasks: BatchTask[] = [];
  for (const path of paths) {
    await clock.yieldIfBusy();
    const size = (await source.getStats(path))?.size ?? null;
    tasks.push({
      name: path,
      size,
      processFile: (fileOptions) => copyFile(clock, source, target, path, fileOptions),
    });
  }
  const [firstFailure] = await runBatch(tasks, options);
  if (firstFailure) throw firstFailure.error;
}
