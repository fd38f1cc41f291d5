import { and, eq } from 'drizzle-orm';

import { inBatches } from '../../lib/collections';
import { MAX_ROWS_PER_STATEMENT, type Transaction } from '../../lib/db/database';
import { type PreviewUpload, previewUploads } from '../../lib/db/schema';

/** The `preview_uploads` rows of one vault, mirrored in memory. */
export class PreviewQueue {
  private readonly uploadsByEntryId: Map<string, PreviewUpload>;

  constructor(
    private readonly vaultId: string,
    rows: readonly PreviewUpload[],
  ) {
    this.uploadsByEntryId = new Map(rows.map((row) => [row.entryId, row]));
  }

  listUploads(): PreviewUpload[] {
    return [...this.uploadsByEntryId.values()];
  }

  hasUpload(entryId: string): boolean {
    return this.uploadsByEntryId.has(entryId);
  }

  async enqueueUploads(
    transaction: Transaction,
    uploads: readonly Omit<PreviewUpload, 'vaultId'>[],
  ): Promise<void> {
    const rows = uploads.map((upload) => ({ ...upload, vaultId: this.vaultId }));
    for (const batch of inBatches(rows, MAX_ROWS_PER_STATEMENT)) {
      await transaction.orm.insert(previewUploads).values(batch).onConflictDoNothing();
    }
    transaction.onCommit(() => {
      for (const row of rows) this.uploadsByEntryId.set(row.entryId, row);
    });
  }

  async deleteUpload(transaction: Transaction, entryId: string): Promise<void> {
    await transaction.orm
      .delete(previewUploads)
      .where(and(eq(previewUploads.vaultId, this.vaultId), eq(previewUploads.entryId, entryId)));
    transaction.onCommit(() => this.uploadsByEntryId.delete(entryId));
  }
}
