import type { Services } from '.';
import { joinPath } from '../lib/file-io';
import { DATA_DIRECTORY } from '../lib/vault/layout';
import type { Platform } from '../platform';
import { BLOB_CACHE_ROOT, PLAINTEXT_ROOT } from './paths';

export interface StorageUsage {
  cacheBytes: number;
  /** Blobs of cloud vaults that are kept offline or are waiting to upload. */
  offlineBytes: number;
}

export async function measureStorageUsage({ platform, vaults }: Services): Promise<StorageUsage> {
  const cloudVaults = vaults.listVaults().filter(({ record }) => record.isCloud());
  const dataPaths = cloudVaults.map(({ record }) =>
    joinPath(record.getRef().localPath, DATA_DIRECTORY),
  );
  return {
    cacheBytes: await measureDirectories(platform, [BLOB_CACHE_ROOT, PLAINTEXT_ROOT]),
    offlineBytes: await measureDirectories(platform, dataPaths),
  };
}

async function measureDirectories(
  { fileSystem, clock }: Platform,
  rootPaths: readonly string[],
): Promise<number> {
  let totalBytes = 0;
  const directoryPaths = [...rootPaths];
  for (const directoryPath of directoryPaths) {
    for (const { name, kind } of await fileSystem.listEntries(directoryPath)) {
      await clock.yieldIfBusy();
      const path = joinPath(directoryPath, name);
      if (kind === 'directory') directoryPaths.push(path);
      else totalBytes += (await fileSystem.getStats(path))?.size ?? 0;
    }
  }
  return totalBytes;
}
