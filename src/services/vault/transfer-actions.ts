import type { Vault } from '.';
import type { Transfer } from '../../lib/db/schema';
import { isOpenUpload } from '../storage/transfer-queue';
import type { TransferView } from '../sync/transfer-monitor';

export function canCancelTransfer({ state, uploadStage }: TransferView): boolean {
  return (state === 'queued' || state === 'running') && uploadStage !== 'stored';
}

/** An interrupted upload is closed: its blob is lost, so there is nothing to retry. */
export function canRetryTransfer({ state, uploadStage }: TransferView): boolean {
  return (state === 'failed' || state === 'cancelled') && uploadStage !== 'closed';
}

/** A failed or cancelled upload is not finished, because its row keeps the entry unpublished. */
export function isTransferFinished(transfer: TransferView): boolean {
  return transfer.state !== 'queued' && transfer.state !== 'running' && !isOpenUpload(transfer);
}

/** Stops the transfers and deletes nothing. A cancelled upload's file stays on this device. */
export async function cancelTransfers(vault: Vault, transferIds: readonly string[]): Promise<void> {
  await setTransferState(vault, transferIds, canCancelTransfer, 'cancelled');
  await vault.sync.updateStatus();
}

export async function retryTransfers(vault: Vault, transferIds: readonly string[]): Promise<void> {
  await setTransferState(vault, transferIds, canRetryTransfer, 'queued');
  void vault.sync.syncNow();
}

/** Leaves the uploads that the user cancelled as they are. */
export function retryFailedUploads(vault: Vault): Promise<void> {
  const failedUploads = vault.transferQueue
    .listUploads('queued')
    .filter(({ state }) => state === 'failed');
  return retryTransfers(
    vault,
    failedUploads.map(({ id }) => id),
  );
}

export function clearFinishedTransfers({ database, transferQueue }: Vault): Promise<void> {
  return database.runTransaction((transaction) =>
    transferQueue.deleteTransfers(
      transaction,
      transferQueue.listTransfers().filter(isTransferFinished),
    ),
  );
}

function setTransferState(
  { database, transferQueue }: Vault,
  transferIds: readonly string[],
  isAllowed: (transfer: Transfer) => boolean,
  state: Transfer['state'],
): Promise<void> {
  const selectedIds = new Set(transferIds);
  return database.runTransaction((transaction) => {
    const transfers = transferQueue
      .listTransfers()
      .filter((transfer) => selectedIds.has(transfer.id) && isAllowed(transfer));
    return transferQueue.updateTransfers(transaction, transfers, { state, error: null });
  });
}
