import pMap from 'p-map';
import { createStore } from 'zustand/vanilla';

import { evictUploadedBlobs } from './evict-blobs';
import type { PreviewStorage } from './preview-storage';
import { ignoreError } from '../../lib/errors';
import { getPartialPath } from '../../lib/file-io';
import { SingleFlight } from '../../lib/single-flight';
import { isMedia } from '../../lib/tree/category';
import { type Entry, type FileEntry, isFile } from '../../lib/tree/entry';
import type { Tree } from '../../lib/tree/tree';
import { getBlobPath } from '../../lib/vault/layout';
import { listBlobNames } from '../../lib/vault/vault-directory';
import { ROOT_ENTRY_ID } from '../storage/entry-flags';
import type { SyncScheduler } from '../sync/scheduler';
import type { VaultContext } from '../vault/context';

const RECONCILE_DELAY_MS = 1000;
const PREVIEW_CONCURRENCY = 4;

export type OfflineStatus = 'downloading' | 'available';

/** Keeps the blobs of pinned entries in the vault directory, and evicts the other uploaded blobs. */
export class OfflineFiles {
  /** Holds a status for each entry that is pinned itself or through an ancestor. */
  readonly store = createStore<{ statusById: ReadonlyMap<string, OfflineStatus> }>(() => ({
    statusById: new Map(),
  }));
  private readonly reconciler = new SingleFlight(() => this.reconcileBlobs().catch(ignoreError));
  private readonly previewPinner = new SingleFlight(() => this.pinPreviews().catch(ignoreError));
  private isReconcileScheduled = false;

  constructor(
    private readonly context: VaultContext,
    private readonly sync: SyncScheduler,
    private readonly previewStorage: PreviewStorage,
  ) {
    sync.addPassListener(() => this.reconciler.requestRun());
    context.transferQueue.addChangeListener(() => this.scheduleReconcile());
    context.session.store.subscribe(({ tree }, previous) => {
      if (!tree) this.store.setState({ statusById: new Map() });
      else if (previous.tree) this.scheduleReconcile();
      else void this.reconciler.requestRun();
    });
  }

  /** `siblings` must share a parent. `inherited` means that an ancestor of theirs is pinned. */
  getPinState(siblings: readonly Entry[]): 'unpinned' | 'pinned' | 'inherited' {
    const pinnedIds = this.context.flags.getEntryIds('pinned');
    const [firstEntry] = siblings;
    if (!firstEntry) return 'unpinned';
    if (
      pinnedIds.has(ROOT_ENTRY_ID) ||
      this.store.getState().statusById.has(firstEntry.parentId ?? ROOT_ENTRY_ID)
    )
      return 'inherited';
    return siblings.every(({ id }) => pinnedIds.has(id)) ? 'pinned' : 'unpinned';
  }

  /** `entryIds` may include `ROOT_ENTRY_ID`. Unpinning a folder also unpins its descendants. */
  async setPinned(entryIds: readonly string[], isPinned: boolean): Promise<void> {
    const { flags, session } = this.context;
    const descendantIds = isPinned
      ? []
      : expandEntryIds(session.getTree(), new Set(entryIds)).map(({ id }) => id);
    await flags.setFlag('pinned', [...entryIds, ...descendantIds], isPinned);
    await this.reconciler.requestRun();
  }

  private scheduleReconcile(): void {
    const { flags, platform } = this.context;
    if (this.isReconcileScheduled || flags.getEntryIds('pinned').size === 0) return;
    this.isReconcileScheduled = true;
    platform.clock.setTimer(RECONCILE_DELAY_MS, () => {
      this.isReconcileScheduled = false;
      void this.reconciler.requestRun();
    });
  }

  private async reconcileBlobs(): Promise<void> {
    const { record, session, blobs, flags } = this.context;
    if (!record.isCloud() || !session.isUnlocked()) return;
    const localNames = new Set(await listBlobNames(blobs.vaultDirectory));
    const tree = session.getTree();
    const pinnedEntries = expandEntryIds(tree, flags.getEntryIds('pinned'));
    const pinnedIds = new Set(pinnedEntries.map(({ id }) => id));

    const missingFiles = await this.moveCachedBlobs(
      pinnedEntries.filter(isFile).filter(({ blobName }) => !localNames.has(blobName)),
    );
    await this.updateDownloads(missingFiles, pinnedIds);
    await evictUploadedBlobs(this.context, this.previewStorage, localNames, pinnedIds);

    const statusById = new Map<string, OfflineStatus>(
      pinnedEntries.map(({ id }) => [id, 'available']),
    );
    for (const { id } of missingFiles.flatMap((file) => tree.pathTo(file.id))) {
      if (pinnedIds.has(id)) statusById.set(id, 'downloading');
    }
    if (session.isUnlocked()) this.store.setState({ statusById });
    if (pinnedIds.size > 0) void this.previewPinner.requestRun();
  }

  /** Moves the cached blobs of `files` into the vault directory, and returns the other files. */
  private async moveCachedBlobs(files: FileEntry[]): Promise<FileEntry[]> {
    const { blobs } = this.context;
    if (files.length === 0) return files;
    const cachedNames = new Set(await listBlobNames(blobs.cacheDirectory));
    const missingFiles: FileEntry[] = [];
    for (const file of files) {
      const isMoved =
        cachedNames.has(file.blobName) && (await blobs.moveBlob(file.blobName, 'vault'));
      if (!isMoved) missingFiles.push(file);
    }
    return missingFiles;
  }

  private async updateDownloads(
    missingFiles: FileEntry[],
    pinnedIds: ReadonlySet<string>,
  ): Promise<void> {
    const { database, transferQueue, blobs } = this.context;
    const filesToEnqueue = missingFiles.filter(({ id }) => {
      const download = transferQueue.getTransfer('down', id);
      // A pinned download that failed or was cancelled waits for the user's Retry.
      return download?.isPinned ? download.state === 'done' : download?.state !== 'queued';
    });
    const obsoleteDownloads = transferQueue
      .listTransfers()
      .filter(
        ({ isPinned, state, entryId }) => isPinned && state !== 'done' && !pinnedIds.has(entryId),
      );
    if (filesToEnqueue.length + obsoleteDownloads.length === 0) return;

    await database.runTransaction(async (transaction) => {
      await transferQueue.enqueueFiles(transaction, 'down', filesToEnqueue, true);
      await transferQueue.deleteTransfers(transaction, obsoleteDownloads);
    });
    for (const { blobName } of obsoleteDownloads)
      await blobs.vaultDirectory.deletePath(getPartialPath(getBlobPath(blobName)));
    this.sync.startDownloads();
  }

  private pinPreviews(): Promise<void> {
    const { session, blobs, flags } = this.context;
    return session.runTask(undefined, async (signal) => {
      const localNames = new Set(await listBlobNames(blobs.vaultDirectory));
      const mediaFiles = expandEntryIds(session.getTree(), flags.getEntryIds('pinned'))
        .filter(isFile)
        .filter(isMedia);
      const pinPreview = async (file: FileEntry): Promise<void> => {
        if (!localNames.has(await this.previewStorage.getBlobName(file)))
          await this.previewStorage.pinPreviewBlob(file, signal);
      };
      await pMap(mediaFiles, pinPreview, { concurrency: PREVIEW_CONCURRENCY });
    });
  }
}

function expandEntryIds(tree: Tree, entryIds: ReadonlySet<string>): readonly Entry[] {
  return entryIds.has(ROOT_ENTRY_ID) ? tree.entries : tree.withDescendants(entryIds);
}
