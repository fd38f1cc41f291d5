import { concatBytes } from '../../lib/bytes';
import { AppError, hasErrorKind } from '../../lib/errors';
import { runWithHandle } from '../../lib/file-io';
import { getBlobLength } from '../../lib/format/blob';
import type { VaultStore } from '../../lib/providers/vault-store';
import type { TaskOptions } from '../../lib/task';
import type { FileEntry } from '../../lib/tree/entry';
import { decryptFile } from '../../lib/vault/contents';
import { getBlobPath } from '../../lib/vault/layout';
import type { Directory } from '../../platform/files';
import type { NetworkOptions } from '../connectivity';
import { isOpenUpload } from '../storage/transfer-queue';
import type { Downloader } from '../sync/downloader';
import type { SyncScheduler } from '../sync/scheduler';
import type { VaultContext } from '../vault/context';

export type ReadStage = 'downloading' | 'decrypting';

export interface ReadOptions extends NetworkOptions {
  onProgress?: (bytesDone: number, stage: ReadStage) => void;
  /** For bulk operations: a download gets no transfer row, and is deleted after the read. */
  skipsCache?: boolean;
}

type BlobOperation<T> = (directory: Directory, options: TaskOptions) => Promise<T>;

/** The single path by which file content is read. It downloads on demand and stops at a lock. */
export class BlobReader {
  constructor(
    private readonly context: VaultContext,
    private readonly downloader: Downloader,
    private readonly sync: SyncScheduler,
  ) {}

  /**
   * Runs `operation` on a directory that holds the blob of `file`. `operation` must authenticate
   * the blob: its outcome sets or clears the file's `damaged` flag.
   */
  runWithBlob<T>(file: FileEntry, options: ReadOptions, operation: BlobOperation<T>): Promise<T> {
    const { session, blobs, flags } = this.context;
    return session.runTask(options.signal, async (signal) => {
      try {
        const result = await blobs.runWithBlobRetained(file.blobName, () =>
          this.readBlob(file, { ...options, signal }, operation),
        );
        await flags.setFlag('damaged', [file.id], false);
        return result;
      } catch (error) {
        if (hasErrorKind(error, 'damaged')) await this.handleDamagedBlob(file);
        throw error;
      }
    });
  }

  /** Returns the first `byteCount` bytes of `file` and of its blob, after authenticating all of it. */
  readFileHead(
    file: FileEntry,
    byteCount: number,
    options: ReadOptions,
  ): Promise<{ plaintext: Uint8Array; ciphertext: Uint8Array }> {
    return this.runWithBlob(file, options, async (directory, taskOptions) => {
      const parts: Uint8Array[] = [];
      let remainingBytes = byteCount;
      const write = (bytes: Uint8Array): Promise<void> => {
        if (remainingBytes > 0) parts.push(bytes.slice(0, remainingBytes));
        remainingBytes -= bytes.length;
        return Promise.resolve();
      };
      await decryptFile(this.context.platform, directory, file, { write }, taskOptions);
      const ciphertext = await runWithHandle(
        directory.openFile(getBlobPath(file.blobName)),
        (blob) => blob.read(0, byteCount),
      );
      return { plaintext: concatBytes(parts), ciphertext };
    });
  }

  /** Deletes the local copy if the provider has one, which may be intact, for the next read. */
  private async handleDamagedBlob(file: FileEntry): Promise<void> {
    const { record, transferQueue, blobs, flags } = this.context;
    if (record.isCloud() && !isOpenUpload(transferQueue.getTransfer('up', file.id)))
      await blobs.deleteBlobs([file.blobName]);
    await flags.setFlag('damaged', [file.id], true);
  }

  private async readBlob<T>(
    file: FileEntry,
    options: ReadOptions,
    operation: BlobOperation<T>,
  ): Promise<T> {
    const { blobs } = this.context;
    const taskOptions: TaskOptions = {
      signal: options.signal,
      onProgress: (bytesDone) => options.onProgress?.(bytesDone, 'decrypting'),
    };
    const localDirectory = await blobs.locateBlob(file.blobName);
    if (localDirectory) return operation(localDirectory, taskOptions);

    const downloadDirectory = await this.downloadBlob(file, options);
    try {
      return await operation(downloadDirectory, taskOptions);
    } finally {
      if (options.skipsCache) await blobs.cacheDirectory.deletePath(getBlobPath(file.blobName));
    }
  }

  private async downloadBlob(file: FileEntry, options: ReadOptions): Promise<Directory> {
    const { record, remote, blobs, wakeLock } = this.context;
    if (!record.isCloud()) throw new AppError('not-found');
    try {
      await remote.runOnline(options, ({ store, signal }) => {
        const taskOptions: TaskOptions = {
          signal,
          onProgress: (bytesDone) => options.onProgress?.(bytesDone, 'downloading'),
        };
        if (!options.skipsCache)
          return wakeLock.runAwake(() => this.downloadAsTransfer(store, file, taskOptions));
        const target = {
          blobName: file.blobName,
          blobLength: getBlobLength(file.size),
          isPinned: false,
        };
        return this.downloader.downloadBlob(store, target, taskOptions);
      });
    } catch (cause) {
      await this.cancelOrResumeDownload(file, options.signal);
      throw hasErrorKind(cause, 'offline') ? new AppError('file-offline', { cause }) : cause;
    }
    const directory = await blobs.locateBlob(file.blobName);
    if (!directory) throw new AppError('cancelled');
    return directory;
  }

  private async downloadAsTransfer(
    store: VaultStore,
    file: FileEntry,
    options: TaskOptions,
  ): Promise<void> {
    const { database, transferQueue } = this.context;
    const previous = transferQueue.getTransfer('down', file.id);
    const isPinned = previous !== undefined && previous.isPinned && previous.state !== 'done';
    await database.runTransaction((transaction) =>
      transferQueue.enqueueFiles(transaction, 'down', [file], isPinned),
    );
    await this.downloader.runDownloadTransfer(store, file.id, options);
    await this.sync.updateStatus();
  }

  /** A download that its reader aborted is cancelled. Any other continues in the background. */
  private async cancelOrResumeDownload(
    file: FileEntry,
    signal: AbortSignal | undefined,
  ): Promise<void> {
    const { database, transferQueue } = this.context;
    const download = transferQueue.getTransfer('down', file.id);
    if (download?.state !== 'queued') return;
    if (signal?.aborted && !download.isPinned) {
      await database.runTransaction((transaction) =>
        transferQueue.updateTransfers(transaction, [download], { state: 'cancelled' }),
      );
    }
    this.sync.startDownloads();
  }
}
