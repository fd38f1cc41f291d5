import { collectBytes } from '../../lib/bytes';
import { getOrMake } from '../../lib/collections';
import { catchNotFound } from '../../lib/errors';
import { readFileBytes, writeFileBytes } from '../../lib/file-io';
import { getPreviewBlobName, MAX_PREVIEW_BYTES } from '../../lib/format/preview';
import type { NewFile } from '../../lib/tree/entry';
import { DATA_DIRECTORY, getBlobPath } from '../../lib/vault/layout';
import type { SyncScheduler } from '../sync/scheduler';
import type { VaultContext } from '../vault/context';

/** Previews that are saved within this interval are uploaded together. */
const UPLOAD_DELAY_MS = 1000;

/** Reads and writes encrypted preview blobs, on this device and at the provider. */
export class PreviewStorage {
  private readonly blobNamesByEntryId = new Map<string, Promise<string>>();
  /** Entries whose preview the provider lacked. Cleared by each sync, since a device may add one. */
  private readonly missingEntryIds = new Set<string>();
  private isUploadScheduled = false;

  constructor(
    private readonly context: VaultContext,
    private readonly sync: SyncScheduler,
  ) {
    sync.addPassListener(() => this.missingEntryIds.clear());
  }

  getBlobName(file: NewFile): Promise<string> {
    return getOrMake(this.blobNamesByEntryId, file.id, () =>
      getPreviewBlobName(this.context.platform.cipher, file),
    );
  }

  /** Returns null if `file` has no preview. A downloaded preview is added to the cache. */
  async readPreviewBlob(file: NewFile, signal: AbortSignal): Promise<Uint8Array | null> {
    const { blobs, record, remote } = this.context;
    const blobName = await this.getBlobName(file);
    const path = getBlobPath(blobName);
    const directory = await blobs.locateBlob(blobName);
    if (directory) return readFileBytes(directory, path, MAX_PREVIEW_BYTES);
    if (!record.isCloud() || this.missingEntryIds.has(file.id)) return null;

    const blob = await remote
      .runOnline({ signal }, (connection) =>
        collectBytes((sink) =>
          connection.store.get({ path }, sink, {
            signal: connection.signal,
            end: MAX_PREVIEW_BYTES,
          }),
        ),
      )
      .catch(catchNotFound(null));
    if (!blob) {
      this.missingEntryIds.add(file.id);
      return null;
    }
    await blobs.cacheDirectory.createDirectory(DATA_DIRECTORY);
    await writeFileBytes(blobs.cacheDirectory, path, blob);
    return blob;
  }

  /** Stores a new preview, and queues its upload if the vault is in the cloud. */
  async savePreviewBlob(file: NewFile, blob: Uint8Array): Promise<void> {
    const { blobs, record, database, previewQueue } = this.context;
    const blobName = await this.getBlobName(file);
    await blobs.runWithBlobRetained(blobName, async () => {
      await writeFileBytes(blobs.vaultDirectory, getBlobPath(blobName), blob);
      if (!record.isCloud()) return;
      await database.runTransaction((transaction) =>
        previewQueue.enqueueUploads(transaction, [{ entryId: file.id, blobName }]),
      );
      this.scheduleUpload();
    });
  }

  /** Copies the existing preview of `file`, if any, into the vault directory. */
  async pinPreviewBlob(file: NewFile, signal: AbortSignal): Promise<void> {
    const blob = await this.readPreviewBlob(file, signal);
    if (blob)
      await writeFileBytes(
        this.context.blobs.vaultDirectory,
        getBlobPath(await this.getBlobName(file)),
        blob,
      );
  }

  private scheduleUpload(): void {
    if (this.isUploadScheduled) return;
    this.isUploadScheduled = true;
    this.context.platform.clock.setTimer(UPLOAD_DELAY_MS, () => {
      this.isUploadScheduled = false;
      void this.sync.startUploads();
    });
  }
}
