import { hex } from '@scure/base';
import { Mutex } from 'async-mutex';
import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../../lib/db/database';
import { sealedIndexes } from '../../lib/db/schema';
import { AppError, ignoreError } from '../../lib/errors';
import { writeFileBytes } from '../../lib/file-io';
import { openIndex, sealIndex } from '../../lib/format/sealed-index';
import { type Index, isFile } from '../../lib/tree/entry';
import { merge } from '../../lib/tree/merge';
import { type Repair, repair } from '../../lib/tree/repair';
import { Tree } from '../../lib/tree/tree';
import { INDEX_FILE } from '../../lib/vault/layout';
import { type IndexFile, mergeIndexFiles, readIndexFiles } from '../../lib/vault/vault-directory';
import type { VaultStorage } from '../storage';
import type { Session } from './session';

type WriteRows = (transaction: Transaction) => Promise<void>;

interface IndexChange {
  index: Index;
  /** Runs in the transaction that stores `index`. */
  writeRows?: WriteRows;
  maxSealedBytes?: number;
}

/**
 * This device's copy of the index. A commit is one SQLite transaction; `index.enc` in the vault
 * directory is rewritten afterwards as a second copy. The mutex is never held during a request.
 */
export class LocalIndex {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: VaultStorage,
    private readonly session: Session,
  ) {}

  /** Sets the session's tree from both copies. A cloud vault with no readable copy gets no tree. */
  loadIndex(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { platform, database, record, blobs } = this.storage;
      const key = this.session.getKey();
      const sealed = await database.runTransaction((transaction) =>
        this.readSealedIndex(transaction),
      );
      const databaseCopy = sealed && (await openIndex(platform, key, sealed));
      const files = await readIndexFiles(blobs.vaultDirectory);
      if (databaseCopy && (await this.isOnlyMirror(files, sealed))) {
        this.session.setTree(key, new Tree(databaseCopy));
        return;
      }

      if (!databaseCopy) {
        // The remembered remote copy was merged into the lost index, so it must be downloaded again.
        await database.runTransaction((transaction) =>
          record.updateCheckpoint(transaction, { mergedCopy: null }),
        );
      }
      const { index: directoryCopy } = await mergeIndexFiles(platform, key, files);
      const baseCopy = databaseCopy ?? directoryCopy;
      if (baseCopy)
        await this.commitRecoveredIndex(
          merge(baseCopy, directoryCopy ?? baseCopy),
          databaseCopy,
          files,
        );
      else if (!record.isCloud())
        throw new AppError(sealed || files.length > 0 ? 'index-damaged' : 'index-missing');
    });
  }

  /** Applies an edit to the current tree. `buildChange` must return a valid tree. */
  commitChange(buildChange: (tree: Tree) => IndexChange | Promise<IndexChange>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const change = await buildChange(this.session.getTree());
      await this.writeIndex({
        ...change,
        index: { ...change.index, version: change.index.version + 1 },
      });
    });
  }

  /** Merges `remoteIndex` into the current index, if there is one, and returns the repairs made. */
  commitMerge(remoteIndex: Index, writeRows: WriteRows): Promise<Repair[]> {
    return this.mutex.runExclusive(async () => {
      const merged = this.session.isUnlocked()
        ? merge(this.session.getTree().index, remoteIndex)
        : remoteIndex;
      await this.storage.platform.clock.yieldIfBusy();
      const { index, repairs } = repair(merged);
      await this.writeIndex({ index, writeRows });
      return repairs;
    });
  }

  async readSealedIndex({ orm }: Transaction): Promise<Uint8Array | null> {
    const [row] = await orm
      .select()
      .from(sealedIndexes)
      .where(eq(sealedIndexes.vaultId, this.storage.vaultId));
    return row?.sealed ?? null;
  }

  /** True if `files` is exactly one copy that is identical to `sealed`, so no merge is needed. */
  private async isOnlyMirror(
    [file, ...otherFiles]: IndexFile[],
    sealed: Uint8Array,
  ): Promise<boolean> {
    if (!file?.sealed || otherFiles.length > 0) return false;
    const { cipher } = this.storage.platform;
    return (
      hex.encode(await cipher.computeSha256(file.sealed)) ===
      hex.encode(await cipher.computeSha256(sealed))
    );
  }

  private async commitRecoveredIndex(
    merged: Index,
    databaseCopy: Index | null,
    files: IndexFile[],
  ): Promise<void> {
    const { record, transferQueue, blobs } = this.storage;
    const { index } = repair(merged);
    // A file that the database does not know has no upload row, and may never have been uploaded.
    const knownIds = new Set(databaseCopy?.entries.map(({ id }) => id));
    const unknownFiles = record.isCloud()
      ? index.entries.filter(isFile).filter(({ id }) => !knownIds.has(id))
      : [];
    await this.writeIndex({
      index,
      writeRows: (transaction) => transferQueue.enqueueFiles(transaction, 'up', unknownFiles),
    });
    for (const { name } of files) {
      if (name !== INDEX_FILE) await blobs.vaultDirectory.deletePath(name);
    }
  }

  private async writeIndex({ index, writeRows, maxSealedBytes }: IndexChange): Promise<void> {
    const { platform, database, record, blobs, vaultId } = this.storage;
    const key = this.session.getKey();
    await platform.clock.yieldIfBusy();
    const sealed = await sealIndex(platform, key, index, maxSealedBytes);
    await platform.clock.yieldIfBusy();
    const tree = new Tree(index);

    await database.runTransaction(async (transaction) => {
      await transaction.orm
        .insert(sealedIndexes)
        .values({ vaultId, sealed })
        .onConflictDoUpdate({
          target: sealedIndexes.vaultId,
          set: { sealed: sql`excluded.sealed` },
        });
      await record.updateCheckpoint(transaction, {
        commitCount: record.getCheckpoint().commitCount + 1,
      });
      await writeRows?.(transaction);
      await this.deleteRemovedTransfers(transaction, index);
      transaction.onCommit(() => this.session.setTree(key, tree));
    });
    // The change is already durable. If this write fails, the next unlock or commit repeats it.
    await writeFileBytes(blobs.vaultDirectory, INDEX_FILE, sealed).catch(ignoreError);
  }

  private deleteRemovedTransfers(transaction: Transaction, { removed }: Index): Promise<void> {
    const { transferQueue } = this.storage;
    const removedIds = new Set(removed.map(({ id }) => id));
    return transferQueue.deleteTransfers(
      transaction,
      transferQueue.listTransfers().filter(({ entryId }) => removedIds.has(entryId)),
    );
  }
}
