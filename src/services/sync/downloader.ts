import { QueueWorker } from './queue-worker';
import type { RemoteConnection } from './remote-vault';
import { isTransientError, markTransferFailed } from './transfer-failure';
import type { Transfer } from '../../lib/db/schema';
import { hasErrorKind, ignoreError } from '../../lib/errors';
import { getPartialPath, runWithHandle } from '../../lib/file-io';
import type { VaultStore } from '../../lib/providers/vault-store';
import { raceWithSignal, type TaskOptions, throwIfAborted } from '../../lib/task';
import { DATA_DIRECTORY, getBlobPath } from '../../lib/vault/layout';
import type { VaultContext } from '../vault/context';

const DOWNLOAD_CONCURRENCY = 3;

type BlobTarget = Pick<Transfer, 'blobName' | 'blobLength' | 'isPinned'>;

/** Downloads blobs. An interrupted download resumes from the size of its partial file. */
export class Downloader {
  private readonly worker = new QueueWorker();
  private readonly downloadsByBlobName = new Map<string, Promise<void>>();

  constructor(private readonly context: VaultContext) {}

  hasQueuedDownloads(): boolean {
    return this.listQueuedDownloads().length > 0;
  }

  scheduleNewDownloads(): void {
    this.worker.scheduleNewTasks();
  }

  downloadQueuedBlobs({ store, signal }: RemoteConnection): Promise<void> {
    const runQueuedDownload = (entryId: string): Promise<void> =>
      this.runDownloadTransfer(store, entryId, { signal }).catch((error: unknown) => {
        // A permanent failure or a cancellation by the user is shown on the transfer itself.
        if (hasErrorKind(error, 'cancelled') ? signal.aborted : isTransientError(error))
          throw error;
      });
    return this.worker.drainQueue(DOWNLOAD_CONCURRENCY, () =>
      this.listQueuedDownloads().map(({ entryId }) => ({
        key: entryId,
        runTask: () => runQueuedDownload(entryId),
      })),
    );
  }

  /** Runs the queued download of `entryId`, if any, and records the outcome on its transfer. */
  async runDownloadTransfer(
    store: VaultStore,
    entryId: string,
    options: TaskOptions,
  ): Promise<void> {
    const { database, transferQueue } = this.context;
    const download = transferQueue.getTransfer('down', entryId);
    if (download?.state !== 'queued') return;
    try {
      await transferQueue.runTransfer(download.id, options, (transferOptions) =>
        this.downloadBlob(store, download, transferOptions),
      );
    } catch (error) {
      if (!isTransientError(error)) await markTransferFailed(this.context, download, error);
      throw error;
    }
    await database.runTransaction((transaction) =>
      transferQueue.updateTransfers(transaction, [download], { state: 'done' }),
    );
  }

  /** Downloads without a transfer row. Concurrent calls for one blob download it once. */
  async downloadBlob(store: VaultStore, target: BlobTarget, options: TaskOptions): Promise<void> {
    const { blobName } = target;
    const concurrentDownload = this.downloadsByBlobName.get(blobName);
    if (concurrentDownload) {
      await raceWithSignal(concurrentDownload.catch(ignoreError), options.signal);
      return this.downloadBlob(store, target, options);
    }
    const download = this.fetchBlob(store, target, options).finally(() =>
      this.downloadsByBlobName.delete(blobName),
    );
    this.downloadsByBlobName.set(blobName, download);
    return download;
  }

  private listQueuedDownloads(): Transfer[] {
    return this.context.transferQueue
      .listTransfers()
      .filter(({ direction, state }) => direction === 'down' && state === 'queued');
  }

  private async fetchBlob(
    store: VaultStore,
    { blobName, blobLength, isPinned }: BlobTarget,
    options: TaskOptions,
  ): Promise<void> {
    const { blobs } = this.context;
    if (await blobs.locateBlob(blobName)) return;
    throwIfAborted(options.signal);

    const directory = isPinned ? blobs.vaultDirectory : blobs.cacheDirectory;
    const path = getBlobPath(blobName);
    const partialPath = getPartialPath(path);
    await directory.createDirectory(DATA_DIRECTORY);
    const start = (await directory.getStats(partialPath))?.size ?? 0;
    options.onProgress?.(start);
    await runWithHandle(directory.openForAppend(partialPath), (sink) =>
      store.get({ path, size: blobLength }, sink, { ...options, start }),
    );
    await directory.moveFile(partialPath, path);
  }
}
