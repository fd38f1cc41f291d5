import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RemoveVaultDialog } from './RemoveVaultDialog';
import { VaultTools } from './VaultTools';
import { CardGroup } from '../../components/CardGroup';
import { LinkRow, ListRow } from '../../components/ListRow';
import { PropertyRow } from '../../components/PropertyRow';
import { Screen, ScreenTitle, ScrollContent, TopBar } from '../../components/Screen';
import { NameDialog } from '../../components/dialogs/NameDialog';
import { FloatingStack } from '../../components/progress/FloatingStack';
import { SyncErrorBanner } from '../../components/sync/SyncBanners';
import { useOverlay } from '../../hooks/use-overlay';
import { useVault } from '../../hooks/use-vault';
import { totalSize } from '../../lib/collections';
import { formatSize, LOCATION_LABELS } from '../../lib/labels';
import { countOf } from '../../lib/text';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { MAX_VAULT_NAME_LENGTH, renameVault } from '../../services/vaults/vault-name';

export function VaultSettingsScreen({ route }: ScreenProps<'VaultSettings'>): ReactElement {
  const { vaultId } = route.params;
  const navigation = useAppNavigation();
  const vault = useVault(vaultId);
  const { name, location, providerAccountId } = useStore(vault.record.store);
  const { tree } = useStore(vault.session.store);
  const account = useStore(vault.accounts.store, ({ accounts }) =>
    accounts.find(({ id }) => id === providerAccountId),
  );
  const overlay = useOverlay();
  const { overlayElement, showOverlay, closeOverlay } = overlay;

  function showRenameDialog(): void {
    showOverlay(
      <NameDialog
        title="Rename vault"
        message="The name changes on this device only."
        confirmLabel="Rename"
        initialName={name}
        maxLength={MAX_VAULT_NAME_LENGTH}
        onSubmit={(newName) => renameVault(vault, newName)}
        onClose={closeOverlay}
      />,
    );
  }

  return (
    <Screen isGrouped>
      <TopBar onBack={() => navigation.goBack()} />
      <ScreenTitle title={name} />
      <SyncErrorBanner vault={vault} />
      <ScrollContent>
        <CardGroup>
          <PropertyRow label="Location" value={LOCATION_LABELS[location]} />
          {account && <PropertyRow label="Account" value={account.label} />}
          {tree && (
            <PropertyRow
              label="Contents"
              value={`${countOf(tree.files().length, 'file')} · ${formatSize(totalSize(tree.entries))}`}
            />
          )}
        </CardGroup>
        {tree ? (
          <VaultTools vault={vault} tree={tree} overlay={overlay} />
        ) : (
          <CardGroup>
            <LinkRow
              icon="lock"
              tone="accent"
              title="Unlock"
              description="To back up, move, check or export this vault."
              onPress={() => navigation.navigate('Unlock', { vaultId, nextRoute: 'back' })}
            />
          </CardGroup>
        )}
        <CardGroup>
          <ListRow icon="pencil-outline" title="Rename" onPress={showRenameDialog} />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title="Remove from this device"
            onPress={() => showOverlay(<RemoveVaultDialog vault={vault} onClose={closeOverlay} />)}
          />
        </CardGroup>
      </ScrollContent>
      <FloatingStack />
      {overlayElement}
    </Screen>
  );
}
