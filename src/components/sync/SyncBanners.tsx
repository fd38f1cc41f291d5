import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../hooks/use-services';
import { type ErrorKind, getKindMessage } from '../../lib/errors';
import type { Vault } from '../../services/vault';
import { retryFailedUploads } from '../../services/vault/transfer-actions';
import { Banner } from '../Banner';
import { Button } from '../Buttons';

const ERROR_HINTS: Partial<Record<ErrorKind, string>> = {
  'provider-full':
    'Free some space at the provider, then retry. Your files are safe on this device.',
  'not-a-vault': "The vault's folder was deleted or changed. Restore it from the provider's trash.",
  conflict: 'The changes are merged as soon as the vault is unlocked.',
};

export function NetworkBanner(): ReactElement | null {
  const { connectivity } = useServices();
  const { blocker } = useStore(connectivity.store);
  if (!blocker) return null;
  if (blocker === 'offline')
    return (
      <Banner
        isInset
        icon="cloud-off-outline"
        tone="neutral"
        message="You are offline. Changes will sync later."
      />
    );
  return (
    <Banner isInset icon="wifi-off" tone="neutral" message={getKindMessage('needs-wifi')}>
      <Button label="Sync anyway" onPress={() => connectivity.setCellularOverride(true)} />
    </Banner>
  );
}

export function SyncErrorBanner({ vault }: { vault: Vault }): ReactElement | null {
  const { accounts, notifications } = useServices();
  const syncError = useStore(vault.record.store, (ref) => ref.syncError);
  const [retrySync] = useAsyncAction(() => retryFailedUploads(vault));
  const [relinkAccount, isLinking] = useAsyncAction(async () => {
    const expectedAccount = accounts.getAccount(vault.record.getRef().providerAccountId);
    const linkedAccount = await accounts.linkAccount(expectedAccount.provider);
    if (linkedAccount && linkedAccount.id !== expectedAccount.id) {
      notifications.showToast(
        'error',
        `That is another account. This vault is in ${expectedAccount.label}.`,
      );
    }
  });

  if (!syncError) return null;
  const needsRelink = syncError === 'relink';
  const hint = needsRelink
    ? accounts.getAccount(vault.record.getRef().providerAccountId).label
    : ERROR_HINTS[syncError];
  return (
    <Banner
      isInset
      icon="alert-circle-outline"
      tone="error"
      message={getKindMessage(syncError)}
      hint={hint}
    >
      {needsRelink ? (
        <Button label="Re-link" isBusy={isLinking} onPress={relinkAccount} />
      ) : (
        <Button label="Retry" onPress={retrySync} />
      )}
    </Banner>
  );
}
