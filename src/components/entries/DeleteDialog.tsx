import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { countOf } from '../../lib/text';
import { type Entry, isFolder } from '../../lib/tree/entry';
import type { Vault } from '../../services/vault';
import { deleteEntries } from '../../services/vault/edits';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';

interface Props {
  vault: Vault;
  entries: readonly Entry[];
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteDialog({ vault, entries, onDeleted, onClose }: Props): ReactElement {
  const { tree } = useStore(vault.session.store);
  const entryIds = entries.map(({ id }) => id);
  // The count follows the live tree, because a sync can add files while the dialog is open.
  const descendantCount = Math.max(
    0,
    (tree?.withDescendants(entryIds).length ?? 0) - entries.length,
  );
  const subject =
    entries.length === 1 ? `“${entries[0]?.name ?? ''}”` : countOf(entries.length, 'item');
  const contents = entries.some(isFolder)
    ? `This includes ${countOf(descendantCount, 'item')} inside. `
    : '';

  async function confirmDelete(): Promise<void> {
    await deleteEntries(vault, entryIds);
    vault.notifications.showToast('success', 'Deleted.');
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={`Delete ${subject}?`}
      message={`${contents}Deleting is permanent, on every device.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDelete}
      onClose={onClose}
    />
  );
}
