import pMap from 'p-map';

import type { Services } from '.';
import { joinPath } from '../lib/file-io';
import { throwIfAborted } from '../lib/task';
import { DATA_DIRECTORY } from '../lib/vault/layout';
import type { Platform } from '../platform';
import { BLOB_CACHE_ROOT, PLAINTEXT_ROOT } from './paths';

const STAT_CONCURRENCY = 16;

interface StorageUsage {
  cacheBytes: number;
  /** Blobs of cloud vaults that are kept offline or are waiting to upload. */
  offlineBytes: number;
}

export async function measureStorageUsage(
  { platform, vaults }: Services,
  signal: AbortSignal,
): Promise<StorageUsage> {
  const cloudVaults = vaults.listVaults().filter(({ record }) => record.isCloud());
  const dataPaths = cloudVaults.map(({ record }) =>
    joinPath(record.getRef().localPath, DATA_DIRECTORY),
  );
  return {
    cacheBytes: await measureDirectories(platform, [BLOB_CACHE_ROOT, PLAINTEXT_ROOT], signal),
    offlineBytes: await measureDirectories(platform, dataPaths, signal),
  };
}

async function measureDirectories(
  { fileSystem, clock }: Platform,
  rootPaths: readonly string[],
  signal: AbortSignal,
): Promise<number> {
  const directoryPaths = [...rootPaths];
  const filePaths: string[] = [];
  for (const directoryPath of directoryPaths) {
    for (const { name, kind } of await fileSystem.listEntries(directoryPath)) {
      (kind === 'file' ? filePaths : directoryPaths).push(joinPath(directoryPath, name));
    }
  }
  const getFileSize = async (path: string): Promise<number> => {
    await clock.yieldIfBusy();
    throwIfAborted(signal);
    return (await fileSystem.getStats(path))?.size ?? 0;
  };
  const sizes = await pMap(filePaths, getFileSize, { concurrency: STAT_CONCURRENCY });
  return sizes.reduce((sum, size) => sum + size, 0);
}
