import type { VaultRef } from '../../lib/db/schema';
import { getPartialPath, joinPath } from '../../lib/file-io';
import { scopeFileSystem } from '../../lib/subdirectory';
import { DATA_DIRECTORY, getBlobPath } from '../../lib/vault/layout';
import type { Platform } from '../../platform';
import type { FileSystem } from '../../platform/files';
import { BLOB_CACHE_ROOT } from '../paths';

/** The two directories on this device that hold a vault's blobs. Both have the vault layout. */
export class BlobStorage {
  /** All blobs of a local vault. For a cloud vault, those that await upload or are kept offline. */
  readonly vaultDirectory: FileSystem;
  readonly cacheDirectory: FileSystem;

  /** Increases whenever an uploaded blob is deleted to free space. */
  evictionCount = 0;

  private readonly vaultPath: string;
  private readonly cachePath: string;
  private readonly namesInUse: string[] = [];

  constructor(
    private readonly platform: Platform,
    ref: VaultRef,
  ) {
    this.vaultPath = ref.localPath;
    this.cachePath = joinPath(BLOB_CACHE_ROOT, ref.id);
    this.vaultDirectory = scopeFileSystem(platform.fileSystem, this.vaultPath);
    this.cacheDirectory = scopeFileSystem(platform.fileSystem, this.cachePath);
  }

  /** Returns the directory that holds `blobName`, or null if it is not on this device. */
  async locateBlob(blobName: string): Promise<FileSystem | null> {
    for (const directory of [this.vaultDirectory, this.cacheDirectory]) {
      if (await directory.getStats(getBlobPath(blobName))) return directory;
    }
    return null;
  }

  /** The file API has no fsync, so a power loss can truncate a blob whose row was committed. */
  async hasCompleteBlob({
    blobName,
    blobLength,
  }: {
    blobName: string;
    blobLength: number;
  }): Promise<boolean> {
    return (await this.vaultDirectory.getStats(getBlobPath(blobName)))?.size === blobLength;
  }

  /** Prevents `evictBlob` from deleting `blobName` while `operation` runs. */
  async runWithBlobRetained<T>(blobName: string, operation: () => Promise<T>): Promise<T> {
    this.namesInUse.push(blobName);
    try {
      return await operation();
    } finally {
      this.namesInUse.splice(this.namesInUse.indexOf(blobName), 1);
    }
  }

  /** Deletes the persistent copy of a blob that the provider holds, unless it is being read. */
  async evictBlob(blobName: string): Promise<void> {
    await this.platform.clock.yieldIfBusy();
    if (this.namesInUse.includes(blobName)) return;
    await this.vaultDirectory.deletePath(getBlobPath(blobName));
    this.evictionCount++;
  }

  /** Moves `blobName` between the two directories. Returns false if it is being read. */
  async moveBlob(blobName: string, destination: 'vault' | 'cache'): Promise<boolean> {
    if (this.namesInUse.includes(blobName)) return false;
    const [sourceRoot, targetRoot] =
      destination === 'vault' ? [this.cachePath, this.vaultPath] : [this.vaultPath, this.cachePath];
    const { fileSystem } = this.platform;
    await fileSystem.createDirectory(joinPath(targetRoot, DATA_DIRECTORY));
    await fileSystem.moveFile(
      joinPath(sourceRoot, getBlobPath(blobName)),
      joinPath(targetRoot, getBlobPath(blobName)),
    );
    return true;
  }

  /** Deletes every complete or partial copy of `blobNames` on this device. */
  async deleteBlobs(blobNames: readonly string[]): Promise<void> {
    for (const blobName of blobNames) {
      await this.platform.clock.yieldIfBusy();
      for (const directory of [this.vaultDirectory, this.cacheDirectory]) {
        await directory.deletePath(getBlobPath(blobName));
        await directory.deletePath(getPartialPath(getBlobPath(blobName)));
      }
    }
  }

  clearCache(): Promise<void> {
    return this.cacheDirectory.deletePath('');
  }
}
