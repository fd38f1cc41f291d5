import { useStore } from 'zustand';

import type { Vault } from '../../services/vault';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export interface EntryStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

const STATUSES = {
  damaged: { label: 'Damaged', icon: 'alert-circle', tone: 'error' },
  notUploaded: { label: 'Not uploaded', icon: 'cloud-off-outline', tone: 'error' },
  uploading: { label: 'Waiting to upload', icon: 'cloud-upload-outline', tone: 'neutral' },
  downloading: { label: 'Waiting to download', icon: 'progress-download', tone: 'neutral' },
  available: { label: 'Available offline', icon: 'check-circle', tone: 'success' },
} satisfies Record<string, EntryStatus>;

/** Each selector returns a primitive, so transfer progress does not re-render the row. */
export function useEntryStatus(vault: Vault, entryId: string): EntryStatus | null {
  const isDamaged = useStore(vault.flags.store, ({ damaged }) => damaged.has(entryId));
  const offlineStatus = useStore(vault.offlineFiles.store, ({ statusById }) =>
    statusById.get(entryId),
  );
  const uploadStatus = useStore(vault.transferMonitor.store, ({ transfersById }) => {
    const upload = transfersById.get(vault.transferQueue.getTransferId('up', entryId));
    if (!upload || upload.uploadStage === 'closed') return undefined;
    return upload.state === 'failed' || upload.state === 'cancelled' ? 'notUploaded' : 'uploading';
  });
  const statusKey = isDamaged ? 'damaged' : (uploadStatus ?? offlineStatus);
  return statusKey ? STATUSES[statusKey] : null;
}
