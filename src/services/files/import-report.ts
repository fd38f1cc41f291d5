import { countOf } from '../../lib/text';
import type { BatchFailure } from '../../lib/vault/batch';
import { toReportItems } from '../notifications';
import type { VaultContext } from '../vault/context';

export interface ImportResult {
  addedCount: number;
  failures: BatchFailure[];
  isCancelled: boolean;
}

/** Waits for an unlock first, because the report can contain file names. */
export async function reportImport(
  { session, notifications, settings, vaultId }: VaultContext,
  result: ImportResult,
): Promise<void> {
  const { addedCount, failures, isCancelled } = result;
  await session.waitUntilUnlocked();

  const summary = `Added ${countOf(addedCount, 'file')}.`;
  if (failures.length > 0) {
    const title = `${countOf(failures.length, 'item')} not added`;
    notifications.showReport({ vaultId, title, message: summary, items: toReportItems(failures) });
  } else if (isCancelled) {
    notifications.showToast('info', `Stopped. ${summary}`);
  } else {
    notifications.showToast('success', summary);
  }

  if (addedCount === 0 || settings.store.getState().hasSeenOriginalsNotice) return;
  notifications.showReport({
    vaultId,
    title: 'Your originals are untouched',
    message:
      'The vault holds encrypted copies. The originals are still where they were, unencrypted. Delete them there if you want them only in the vault.',
  });
  await settings.updateSettings({ hasSeenOriginalsNotice: true });
}
