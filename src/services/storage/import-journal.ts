import { and, eq, inArray } from 'drizzle-orm';

import type { BlobStorage } from './blob-storage';
import { inBatches } from '../../lib/collections';
import { type Database, MAX_ROWS_PER_STATEMENT, type Transaction } from '../../lib/db/database';
import { uncommittedBlobs } from '../../lib/db/schema';
import type { Tree } from '../../lib/tree/tree';

/** Records the blob names of an import before they are written, so a kill leaves no orphan blob. */
export class ImportJournal {
  /** The recorded names that belong to an import in this process. */
  private readonly activeBlobNames = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly blobs: BlobStorage,
    private readonly vaultId: string,
  ) {}

  async recordBlobs(blobNames: readonly string[]): Promise<void> {
    for (const blobName of blobNames) this.activeBlobNames.add(blobName);
    await this.database.runTransaction(async ({ orm }) => {
      for (const batch of inBatches(blobNames, MAX_ROWS_PER_STATEMENT)) {
        await orm
          .insert(uncommittedBlobs)
          .values(batch.map((blobName) => ({ vaultId: this.vaultId, blobName })));
      }
    });
  }

  async clearRecords(transaction: Transaction, blobNames: readonly string[]): Promise<void> {
    for (const batch of inBatches(blobNames, MAX_ROWS_PER_STATEMENT)) {
      await transaction.orm
        .delete(uncommittedBlobs)
        .where(
          and(
            eq(uncommittedBlobs.vaultId, this.vaultId),
            inArray(uncommittedBlobs.blobName, batch),
          ),
        );
    }
    transaction.onCommit(() => {
      for (const blobName of blobNames) this.activeBlobNames.delete(blobName);
    });
  }

  /** Deletes the blobs and records of files that will never be committed. */
  async discardBlobs(blobNames: readonly string[]): Promise<void> {
    if (blobNames.length === 0) return;
    await this.blobs.deleteBlobs(blobNames);
    await this.database.runTransaction((transaction) => this.clearRecords(transaction, blobNames));
  }

  /** Discards what a killed process left that `tree` does not refer to. Returns the file count. */
  async discardAbandonedBlobs(tree: Tree): Promise<number> {
    const abandonedNames = await this.database.runQuery(async (orm) => {
      const rows = await orm
        .select()
        .from(uncommittedBlobs)
        .where(eq(uncommittedBlobs.vaultId, this.vaultId));
      return new Set(
        rows
          .map(({ blobName }) => blobName)
          .filter((blobName) => !this.activeBlobNames.has(blobName)),
      );
    });
    if (abandonedNames.size === 0) return 0;
    for (const { blobName } of tree.files()) abandonedNames.delete(blobName);
    await this.discardBlobs([...abandonedNames]);
    return abandonedNames.size;
  }
}
