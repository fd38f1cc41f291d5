import { inArray } from 'drizzle-orm';

import { inBatches } from '../../lib/collections';
import { MAX_ROWS_PER_STATEMENT, type Transaction } from '../../lib/db/database';
import { type Transfer, transfers } from '../../lib/db/schema';
import { getBlobLength } from '../../lib/format/blob';
import { runWithSignals, type TaskOptions } from '../../lib/task';
import type { NewFile } from '../../lib/tree/entry';
import type { Clock } from '../../platform/device';

type Direction = Transfer['direction'];

interface RunningTransfer {
  transferId: string;
  controller: AbortController;
  /** Null while the store has not started sending. */
  bytesDone: number | null;
}

/** An open upload's local blob may be the only copy, so it must not be deleted. */
export function isOpenUpload(transfer: Pick<Transfer, 'uploadStage'> | undefined): boolean {
  return transfer?.uploadStage === 'queued' || transfer?.uploadStage === 'stored';
}

/** The `transfers` rows of one vault, mirrored in memory, and the progress of the running ones. */
export class TransferQueue {
  private readonly transfersById: Map<string, Transfer>;
  private readonly runningTransfers = new Set<RunningTransfer>();
  private readonly changeListeners: (() => void)[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly vaultId: string,
    rows: readonly Transfer[],
  ) {
    this.transfersById = new Map(rows.map((row) => [row.id, row]));
  }

  addChangeListener(listener: () => void): void {
    this.changeListeners.push(listener);
  }

  /** An entry has at most one transfer per direction. */
  getTransferId(direction: Direction, entryId: string): string {
    return `${this.vaultId}/${direction}/${entryId}`;
  }

  getTransfer(direction: Direction, entryId: string): Transfer | undefined {
    return this.transfersById.get(this.getTransferId(direction, entryId));
  }

  listTransfers(): Transfer[] {
    return [...this.transfersById.values()];
  }

  /** The `queued` stage includes running, failed and cancelled uploads. */
  listUploads(uploadStage: 'queued' | 'stored'): Transfer[] {
    return this.listTransfers().filter((transfer) => transfer.uploadStage === uploadStage);
  }

  /** Returns `bytesDone` by transfer id, for the transfers that are sending or receiving now. */
  getRunningProgress(): Map<string, number> {
    const progressById = new Map<string, number>();
    for (const { transferId, bytesDone } of this.runningTransfers) {
      if (bytesDone !== null) progressById.set(transferId, bytesDone);
    }
    return progressById;
  }

  /** Replaces any existing transfer of the same file and `direction`. */
  async enqueueFiles(
    transaction: Transaction,
    direction: Direction,
    files: readonly NewFile[],
    isPinned = false,
  ): Promise<void> {
    const rows = files.map((file): Transfer => ({
      id: this.getTransferId(direction, file.id),
      vaultId: this.vaultId,
      entryId: file.id,
      direction,
      state: 'queued',
      uploadStage: direction === 'up' ? 'queued' : null,
      isPinned,
      blobName: file.blobName,
      blobLength: getBlobLength(file.size),
      bytesDone: 0,
      resumeState: null,
      error: null,
      createdAt: this.clock.getWallTime(),
    }));
    await this.deleteRows(
      transaction,
      rows.filter(({ id }) => this.transfersById.has(id)),
    );
    for (const batch of inBatches(rows, MAX_ROWS_PER_STATEMENT))
      await transaction.orm.insert(transfers).values(batch);
    this.applyOnCommit(transaction, rows, (row) => this.transfersById.set(row.id, row));
  }

  /** Aborts a running transfer if `changes` cancels or closes it. */
  async updateTransfers(
    transaction: Transaction,
    rows: readonly Transfer[],
    changes: Partial<Transfer>,
  ): Promise<void> {
    for (const batch of inBatches(rows, MAX_ROWS_PER_STATEMENT)) {
      await transaction.orm
        .update(transfers)
        .set(changes)
        .where(
          inArray(
            transfers.id,
            batch.map(({ id }) => id),
          ),
        );
    }
    this.applyOnCommit(transaction, rows, ({ id }) => {
      const current = this.transfersById.get(id);
      if (current) this.transfersById.set(id, { ...current, ...changes });
      if (changes.state === 'cancelled' || changes.uploadStage === 'closed') this.abortTransfer(id);
    });
  }

  async deleteTransfers(transaction: Transaction, rows: readonly Transfer[]): Promise<void> {
    await this.deleteRows(transaction, rows);
    this.applyOnCommit(transaction, rows, ({ id }) => {
      this.transfersById.delete(id);
      this.abortTransfer(id);
    });
  }

  /** Tracks the progress of `operation`, and aborts it if the transfer is cancelled or deleted. */
  async runTransfer(
    transferId: string,
    options: TaskOptions,
    operation: (options: TaskOptions) => Promise<unknown>,
  ): Promise<void> {
    const running: RunningTransfer = {
      transferId,
      controller: new AbortController(),
      bytesDone: null,
    };
    const onProgress = (bytesDone: number): void => {
      running.bytesDone = bytesDone;
      options.onProgress?.(bytesDone);
      this.notifyChange();
    };
    this.runningTransfers.add(running);
    try {
      await runWithSignals([options.signal, running.controller.signal], (signal) =>
        operation({ signal, onProgress }),
      );
    } finally {
      this.runningTransfers.delete(running);
      const row = this.transfersById.get(transferId);
      if (row && running.bytesDone !== null)
        this.transfersById.set(transferId, { ...row, bytesDone: running.bytesDone });
      this.notifyChange();
    }
  }

  private async deleteRows({ orm }: Transaction, rows: readonly Transfer[]): Promise<void> {
    for (const batch of inBatches(rows, MAX_ROWS_PER_STATEMENT)) {
      await orm.delete(transfers).where(
        inArray(
          transfers.id,
          batch.map(({ id }) => id),
        ),
      );
    }
  }

  private applyOnCommit(
    transaction: Transaction,
    rows: readonly Transfer[],
    applyRow: (row: Transfer) => void,
  ): void {
    if (rows.length === 0) return;
    transaction.onCommit(() => {
      for (const row of rows) applyRow(row);
      this.notifyChange();
    });
  }

  private abortTransfer(transferId: string): void {
    for (const running of this.runningTransfers) {
      if (running.transferId === transferId) running.controller.abort();
    }
  }

  private notifyChange(): void {
    for (const listener of this.changeListeners) listener();
  }
}
