import type { VaultRef } from '../../lib/db/schema';
import { getKindMessage } from '../../lib/errors';
import type { NetworkBlocker } from '../../services/connectivity';
import type { TransferView } from '../../services/sync/transfer-monitor';

export const STATE_LABELS: Record<TransferView['state'], string> = {
  running: 'Running',
  failed: 'Failed',
  queued: 'Queued',
  cancelled: 'Cancelled',
  done: 'Done',
};

/** Returns why `transfer` is not progressing, or null if that needs no explanation. */
export function explainTransferState(
  transfer: TransferView,
  { syncState, syncError }: VaultRef,
  blocker: NetworkBlocker | null,
): string | null {
  const { state, direction, error, uploadStage } = transfer;
  if (state === 'failed') return getKindMessage(error ?? 'unexpected');
  if (state === 'cancelled' && direction === 'up') return 'The file is only on this device.';
  if (state !== 'queued') return null;
  if (blocker) return blocker === 'offline' ? 'Waiting for a connection.' : getKindMessage(blocker);
  if (syncState !== 'syncing')
    return syncError ? getKindMessage(syncError) : 'Trying again shortly.';
  return uploadStage === 'stored' ? 'Uploaded. Finishing up.' : 'Waiting for its turn.';
}
