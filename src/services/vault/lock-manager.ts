import { Mutex } from 'async-mutex';

import type { VaultContext } from './context';
import { AppError, ignoreError } from '../../lib/errors';
import type { MasterKey } from '../../lib/format/master-key';
import { sleep } from '../../lib/task';
import { countOf } from '../../lib/text';
import { DATA_DIRECTORY } from '../../lib/vault/layout';
import { listBlobNames, readMasterKey } from '../../lib/vault/vault-directory';
import type { PlaintextFiles } from '../files/plaintext-files';
import type { SyncScheduler } from '../sync/scheduler';

/** Drive can omit a new index from listings, so a first open retries after each of these delays. */
const FIRST_OPEN_RETRY_DELAYS_MS = [1000, 3000];

export class LockManager {
  /** Prevents an unlock from overlapping another unlock or the cleanup after a lock. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: VaultContext,
    private readonly sync: SyncScheduler,
    private readonly plaintextFiles: PlaintextFiles,
  ) {}

  async unlockWithPassword(password: string): Promise<void> {
    const { platform, blobs } = this.context;
    await this.unlockWithKey(await readMasterKey(platform, blobs.vaultDirectory, password));
  }

  /** Takes ownership of `key`, and zeroes it if the unlock fails. */
  unlockWithKey(key: MasterKey): Promise<void> {
    const { session, localIndex, blobs } = this.context;
    return this.mutex.runExclusive(async () => {
      if (session.hasKey()) return key.wipe();
      session.startSession(key);
      try {
        await blobs.vaultDirectory.createDirectory(DATA_DIRECTORY);
        await localIndex.loadIndex();
        if (session.isUnlocked()) void this.sync.syncNow();
        else await this.downloadFirstIndex();
      } catch (error) {
        await session.endSession();
        throw error;
      }
      await this.deleteOrphanedBlobs().catch(ignoreError);
    });
  }

  /** Zeroes the key synchronously. Resolves when the vault's cache has been deleted. */
  async lockVault(): Promise<void> {
    const { session, notifications, vaultId } = this.context;
    if (!session.hasKey()) return;
    const tasksSettled = session.endSession();
    notifications.clearForVault(vaultId);
    await this.mutex.runExclusive(async () => {
      await tasksSettled;
      await this.clearCache();
    });
    this.sync.resumeSync();
  }

  /** Deletes only plaintext and blobs that the provider also holds. */
  async clearCache(): Promise<void> {
    const { platform, database, transferQueue, blobs, pickerCopies } = this.context;
    const cacheDownloads = transferQueue
      .listTransfers()
      .filter(
        ({ direction, isPinned, state }) => direction === 'down' && !isPinned && state !== 'done',
      );
    // Each step must run even if another fails.
    await Promise.allSettled([
      this.plaintextFiles.deleteAllFiles(),
      pickerCopies.deleteUnusedCopies(),
      platform.display.clearImageCaches(),
      database
        .runTransaction((transaction) => transferQueue.deleteTransfers(transaction, cacheDownloads))
        .finally(() => blobs.clearCache()),
    ]);
  }

  private async downloadFirstIndex(): Promise<void> {
    const { session, platform } = this.context;
    let errorKind = await this.sync.syncFirstIndex();
    for (const delayMs of FIRST_OPEN_RETRY_DELAYS_MS) {
      if (session.isUnlocked() || (errorKind !== 'index-missing' && errorKind !== 'stale-listing'))
        break;
      await sleep(platform.clock, delayMs);
      errorKind = await this.sync.syncFirstIndex();
    }
    if (!session.isUnlocked()) throw new AppError(errorKind ?? 'locked');
  }

  /** Finishes the deletes and discards the imports that a killed process left incomplete. */
  private async deleteOrphanedBlobs(): Promise<void> {
    const { session, blobs, importJournal, notifications, vaultId } = this.context;
    const tree = session.getTree();
    if (tree.index.removed.length > 0) {
      const removedNames = new Set(tree.index.removed.flatMap(({ blobNames }) => blobNames));
      const localNames = await listBlobNames(blobs.vaultDirectory);
      await blobs.deleteBlobs(localNames.filter((blobName) => removedNames.has(blobName)));
    }
    const abandonedCount = await importJournal.discardAbandonedBlobs(tree);
    if (abandonedCount === 0) return;
    notifications.showReport({
      vaultId,
      title: `${countOf(abandonedCount, 'file')} not added`,
      message:
        'Tuckaway was closed while it was adding files. The originals are untouched, so you can add them again.',
    });
  }
}
