import { Batcher } from '../../lib/batcher';
import { hasErrorKind } from '../../lib/errors';
import { MAX_INDEX_BYTES_ON_IMPORT } from '../../lib/format/sealed-index';
import { addEntries, MAX_ENTRIES } from '../../lib/tree/edits';
import { isFile, type NewEntry } from '../../lib/tree/entry';
import type { SyncScheduler } from '../sync/scheduler';
import type { VaultContext } from '../vault/context';

const COMMIT_INTERVAL_MS = 1000;

/** Commits imported entries in batches. While the vault is locked they wait in memory. */
export class EntryCommitter {
  private readonly batcher: Batcher<NewEntry, NewEntry>;

  constructor(
    private readonly context: VaultContext,
    private readonly sync: SyncScheduler,
  ) {
    this.batcher = new Batcher(context.platform.clock, {
      maxBatchSize: MAX_ENTRIES,
      maxDelayMs: COMMIT_INTERVAL_MS,
      processBatch: async (entries) => {
        await this.commitWhenUnlocked(entries).catch((error: unknown) =>
          this.retryAfterUploading(entries, error),
        );
        void sync.startUploads();
        return entries;
      },
    });
  }

  commitEntry(entry: NewEntry): Promise<unknown> {
    return this.batcher.addInput(entry);
  }

  flushEntries(): Promise<void> {
    return this.batcher.flushBatches();
  }

  /** Uploading the files of earlier batches frees the space that this commit needs. */
  private async retryAfterUploading(entries: NewEntry[], error: unknown): Promise<void> {
    if (!hasErrorKind(error, 'device-full')) throw error;
    await this.sync.uploadAndPublish();
    await this.commitWhenUnlocked(entries);
  }

  private async commitWhenUnlocked(entries: NewEntry[]): Promise<void> {
    const { session, localIndex, record, importJournal, transferQueue, platform } = this.context;
    const files = entries.filter(isFile);
    await session.waitUntilUnlocked();
    try {
      await localIndex.commitChange((tree) => ({
        index: addEntries(tree, entries, platform.clock.getWallTime()),
        maxSealedBytes: MAX_INDEX_BYTES_ON_IMPORT,
        async writeRows(transaction) {
          await importJournal.clearRecords(
            transaction,
            files.map(({ blobName }) => blobName),
          );
          if (record.isCloud()) await transferQueue.enqueueFiles(transaction, 'up', files);
        },
      }));
    } catch (error) {
      if (!hasErrorKind(error, 'locked')) throw error;
      await this.commitWhenUnlocked(entries);
    }
  }
}
