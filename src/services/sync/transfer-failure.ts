import type { Transfer } from '../../lib/db/schema';
import { getErrorKind, hasErrorKind } from '../../lib/errors';
import type { VaultStorage } from '../storage';

/** True if the transfer stays queued after `error`, to be retried without the user's help. */
export function isTransientError(error: unknown): boolean {
  return hasErrorKind(error, 'cancelled', 'offline', 'needs-wifi', 'provider-busy', 'relink');
}

/** Marks `transfer` as failed, unless it has left the `queued` state in the meantime. */
export function markTransferFailed(
  { database, transferQueue }: VaultStorage,
  transfer: Transfer,
  error: unknown,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const current = transferQueue.getTransfer(transfer.direction, transfer.entryId);
    if (current?.state !== 'queued' || current.uploadStage === 'stored') return;
    await transferQueue.updateTransfers(transaction, [current], {
      state: 'failed',
      error: getErrorKind(error),
    });
  });
}
