import type { VaultRef } from '../../lib/db/schema';
import type { ErrorKind } from '../../lib/errors';
import type { VaultStorage } from '../storage';
import { hasUnpublishedChanges } from './publication';
import { isOpenUpload } from '../storage/transfer-queue';

/** These resolve without the user's help, so they are shown as `pending`. */
const WAITING_KINDS: ErrorKind[] = [
  'offline',
  'needs-wifi',
  'stale-listing',
  'cancelled',
  'locked',
];

/** Derives the sync badge. `errorKinds` holds the last error of each sync phase that has one. */
export function computeSyncStatus(
  storage: VaultStorage,
  isRunning: boolean,
  errorKinds: readonly ErrorKind[],
): Pick<VaultRef, 'syncState' | 'syncError'> {
  const transfers = storage.transferQueue.listTransfers();
  const failure =
    errorKinds.find((kind) => !WAITING_KINDS.includes(kind)) ??
    transfers.find((transfer) => isOpenUpload(transfer) && transfer.state === 'failed')?.error;
  // The error stays visible during a retry, so its banner and button do not flicker.
  if (isRunning) return { syncState: 'syncing', syncError: failure ?? null };
  if (failure)
    return { syncState: failure === 'conflict' ? 'conflict' : 'error', syncError: failure };

  const isPending =
    errorKinds.length > 0 ||
    hasUnpublishedChanges(storage) ||
    transfers.some((transfer) => isOpenUpload(transfer) || transfer.state === 'queued');
  return { syncState: isPending ? 'pending' : 'idle', syncError: null };
}
