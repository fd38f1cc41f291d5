import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/Buttons';
import { IconTile, LOCATION_ICONS } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { SyncErrorBanner } from '../../components/sync/SyncBanners';
import { useOverlay } from '../../hooks/use-overlay';
import { formatLastBackup, formatLastSync, LOCATION_LABELS } from '../../lib/labels';
import { navigateToVault, useAppNavigation } from '../../navigation/routes';
import type { Vault } from '../../services/vault';

export function VaultRow({ vault, now }: { vault: Vault; now: number }): ReactElement {
  const navigation = useAppNavigation();
  const ref = useStore(vault.record.store);
  const isUnlocked = useStore(vault.session.store, ({ tree }) => tree !== null);
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();
  const isCloud = ref.location !== 'local';
  const summary = `${LOCATION_LABELS[ref.location]} · ${isUnlocked ? 'Unlocked' : 'Locked'}`;

  function showActions(): void {
    showOverlay(
      <ActionSheet
        title={ref.name}
        subtitle={summary}
        leading={<IconTile icon={LOCATION_ICONS[ref.location]} />}
        actions={[
          isUnlocked && {
            label: 'Lock',
            icon: 'lock-outline',
            onPress: () => void vault.lockManager.lockVault(),
          },
          isCloud && {
            label: 'Refresh',
            icon: 'refresh',
            onPress: () => void vault.sync.syncNow(),
          },
          {
            label: 'Vault settings',
            icon: 'cog-outline',
            onPress: () => navigation.navigate('VaultSettings', { vaultId: ref.id }),
          },
        ]}
        onClose={closeOverlay}
      />,
    );
  }

  return (
    <>
      <ListRow
        leading={
          <IconTile
            size={52}
            icon={isUnlocked ? 'lock-open-variant' : 'lock'}
            tone={isUnlocked ? 'accent' : 'neutral'}
          />
        }
        title={ref.name}
        description={`${summary}\n${isCloud ? formatLastSync(ref, now) : formatLastBackup(ref, now)}`}
        accessory={<SyncBadge vault={vault} />}
        control={
          <IconButton
            label={`Actions for ${ref.name}`}
            icon="dots-vertical"
            onPress={showActions}
          />
        }
        onPress={() => navigateToVault(navigation, vault)}
        onLongPress={showActions}
      />
      <SyncErrorBanner vault={vault} />
      {overlayElement}
    </>
  );
}
