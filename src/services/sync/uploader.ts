import { type QueueTask, QueueWorker } from './queue-worker';
import type { RemoteConnection } from './remote-vault';
import { isTransientError, markTransferFailed } from './transfer-failure';
import { bytesSource } from '../../lib/bytes';
import type { Transaction } from '../../lib/db/database';
import type { PreviewUpload, Transfer } from '../../lib/db/schema';
import { AppError, catchNotFound, hasErrorKind, ignoreError } from '../../lib/errors';
import { createFileSource, readFileBytes } from '../../lib/file-io';
import { MAX_PREVIEW_BYTES } from '../../lib/format/preview';
import { getBlobPath } from '../../lib/vault/layout';
import type { VaultStorage } from '../storage';
import type { VaultContext } from '../vault/context';

/** Advances the uploads of `entryIds` from the `queued` stage to `stored`. */
export function markUploadsStored(
  { transferQueue }: VaultStorage,
  transaction: Transaction,
  entryIds: readonly string[],
): Promise<void> {
  const uploads = entryIds
    .flatMap((entryId) => transferQueue.getTransfer('up', entryId) ?? [])
    .filter(({ uploadStage }) => uploadStage === 'queued');
  return transferQueue.updateTransfers(transaction, uploads, {
    uploadStage: 'stored',
    state: 'queued',
    error: null,
    resumeState: null,
  });
}

/** Uploads queued blobs and previews. They are ciphertext, so this also runs while locked. */
export class Uploader {
  private readonly worker = new QueueWorker();
  /** The shortest blob that the provider had no space for. Longer ones fail without being sent. */
  private rejectedBlobLength = Infinity;

  constructor(
    private readonly context: VaultContext,
    private readonly onBlobStored: () => void,
  ) {}

  hasQueuedUploads(): boolean {
    return this.listBlobUploads().length > 0 || this.listPreviewUploads().length > 0;
  }

  scheduleNewUploads(): void {
    this.rejectedBlobLength = Infinity;
    this.worker.scheduleNewTasks();
  }

  async uploadQueuedBlobs(connection: RemoteConnection): Promise<void> {
    await this.context.remote.listRoot(connection);
    await this.worker.drainQueue(connection.store.putConcurrency, (): QueueTask[] => [
      ...this.listBlobUploads().map(({ blobName, entryId }) => ({
        key: blobName,
        runTask: () => this.uploadBlob(connection, entryId),
      })),
      ...this.listPreviewUploads().map((upload) => ({
        key: upload.blobName,
        runTask: () => this.uploadPreview(connection, upload),
      })),
    ]);
  }

  private listBlobUploads(): Transfer[] {
    return this.context.transferQueue
      .listUploads('queued')
      .filter(({ state }) => state === 'queued');
  }

  /** The preview of a failed or cancelled upload waits until that upload is retried. */
  private listPreviewUploads(): PreviewUpload[] {
    const { previewQueue, transferQueue } = this.context;
    return previewQueue.listUploads().filter(({ entryId }) => {
      const state = transferQueue.getTransfer('up', entryId)?.state;
      return state !== 'failed' && state !== 'cancelled';
    });
  }

  private async uploadBlob(connection: RemoteConnection, entryId: string): Promise<void> {
    const { database, transferQueue, blobs } = this.context;
    const upload = transferQueue.getTransfer('up', entryId);
    // An incomplete blob is resolved by the next index sync.
    if (upload?.uploadStage !== 'queued' || !(await blobs.hasCompleteBlob(upload))) return;
    if (transferQueue.getTransfer('up', entryId)?.state !== 'queued') return;
    try {
      await this.putBlob(connection, upload);
    } catch (error) {
      // The user cancelled this upload or deleted its file.
      if (hasErrorKind(error, 'cancelled') && !connection.signal.aborted) return;
      if (isTransientError(error)) throw error;
      if (hasErrorKind(error, 'provider-full'))
        this.rejectedBlobLength = Math.min(this.rejectedBlobLength, upload.blobLength);
      return markTransferFailed(this.context, upload, error);
    }
    await database.runTransaction((transaction) =>
      markUploadsStored(this.context, transaction, [entryId]),
    );
    this.onBlobStored();
  }

  private putBlob({ store, signal }: RemoteConnection, upload: Transfer): Promise<void> {
    const { database, transferQueue, blobs } = this.context;
    if (upload.blobLength >= this.rejectedBlobLength) throw new AppError('provider-full');
    const path = getBlobPath(upload.blobName);
    const source = createFileSource(blobs.vaultDirectory, path, upload.blobLength);
    const saveResumeState = async (resumeState: string): Promise<void> => {
      const bytesDone = transferQueue.getRunningProgress().get(upload.id) ?? 0;
      // Uploading frees space on a full device, so a failure to save must not stop it.
      await database
        .runTransaction((transaction) =>
          transferQueue.updateTransfers(transaction, [upload], { resumeState, bytesDone }),
        )
        .catch(ignoreError);
    };
    return transferQueue.runTransfer(upload.id, { signal }, (options) =>
      store.put(path, source, { ...options, resumeState: upload.resumeState, saveResumeState }),
    );
  }

  /** A preview is optional, so a permanent failure drops it from the queue without an error. */
  private async uploadPreview(
    { store, signal }: RemoteConnection,
    { entryId, blobName }: PreviewUpload,
  ): Promise<void> {
    const { database, previewQueue, blobs } = this.context;
    const path = getBlobPath(blobName);
    const sealed = await readFileBytes(blobs.vaultDirectory, path, MAX_PREVIEW_BYTES).catch(
      catchNotFound(null),
    );
    if (sealed) {
      await store.put(path, bytesSource(sealed), { signal }).catch((error: unknown) => {
        if (isTransientError(error)) throw error;
      });
    }
    await database.runTransaction((transaction) => previewQueue.deleteUpload(transaction, entryId));
  }
}
