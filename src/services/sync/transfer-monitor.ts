import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transfer } from '../../lib/db/schema';
import type { BatchProgress } from '../../lib/vault/batch';
import { PROGRESS_INTERVAL_MS } from '../jobs';
import type { VaultStorage } from '../storage';

export type TransferView = Omit<Transfer, 'state'> & { state: Transfer['state'] | 'running' };

export interface TransferSnapshot {
  transfersById: ReadonlyMap<string, TransferView>;
  /** Covers the transfers since the queue was last empty. Null while it is empty. */
  batchProgress: BatchProgress | null;
}

/** Publishes throttled snapshots of a vault's transfers, so progress cannot flood the UI. */
export class TransferMonitor {
  readonly store: StoreApi<TransferSnapshot>;
  private readonly batchIds = new Set<string>();
  private isUpdateScheduled = false;

  constructor(private readonly storage: VaultStorage) {
    this.store = createStore(() => this.takeSnapshot());
    storage.transferQueue.addChangeListener(() => this.scheduleUpdate());
  }

  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    // A new batch is captured at once, because its first transfers can finish within the interval.
    if (this.batchIds.size === 0) this.store.setState(this.takeSnapshot());
    this.storage.platform.clock.setTimer(PROGRESS_INTERVAL_MS, () => {
      this.isUpdateScheduled = false;
      this.store.setState(this.takeSnapshot());
    });
  }

  private takeSnapshot(): TransferSnapshot {
    const { transferQueue } = this.storage;
    const runningProgress = transferQueue.getRunningProgress();
    const transfersById = new Map<string, TransferView>();
    let isQueueEmpty = true;
    for (const transfer of transferQueue.listTransfers()) {
      const bytesDone = transfer.state === 'queued' ? runningProgress.get(transfer.id) : undefined;
      transfersById.set(
        transfer.id,
        bytesDone === undefined ? transfer : { ...transfer, state: 'running', bytesDone },
      );
      if (transfer.state !== 'queued') continue;
      this.batchIds.add(transfer.id);
      isQueueEmpty = false;
    }
    if (isQueueEmpty) this.batchIds.clear();
    return {
      transfersById,
      batchProgress: isQueueEmpty ? null : this.sumBatchProgress(transfersById),
    };
  }

  private sumBatchProgress(transfersById: ReadonlyMap<string, TransferView>): BatchProgress {
    const progress = { filesDone: 0, filesTotal: 0, bytesDone: 0, bytesTotal: 0 };
    for (const id of this.batchIds) {
      const transfer = transfersById.get(id);
      if (!transfer || transfer.state === 'failed' || transfer.state === 'cancelled') continue;
      const isTransferred = transfer.state === 'done' || transfer.uploadStage === 'stored';
      progress.filesTotal++;
      progress.filesDone += Number(isTransferred);
      progress.bytesTotal += transfer.blobLength;
      progress.bytesDone += isTransferred ? transfer.blobLength : transfer.bytesDone;
    }
    return progress;
  }
}
