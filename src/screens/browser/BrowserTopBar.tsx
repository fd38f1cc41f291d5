import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/Buttons';
import type { IconName } from '../../components/Icon';
import { TopBar } from '../../components/Screen';
import { playHaptic } from '../../components/haptics';
import { useOverlay } from '../../hooks/use-overlay';
import { useUpdateSettings } from '../../hooks/use-update-settings';
import type { SortOrder } from '../../lib/tree/sort';
import { useAppNavigation } from '../../navigation/routes';
import type { Vault } from '../../services/vault';

const SORT_OPTIONS: { label: string; icon: IconName; order: SortOrder }[] = [
  {
    label: 'Name, A to Z',
    icon: 'sort-alphabetical-ascending',
    order: { sortBy: 'name', sortDescending: false },
  },
  {
    label: 'Name, Z to A',
    icon: 'sort-alphabetical-descending',
    order: { sortBy: 'name', sortDescending: true },
  },
  {
    label: 'Date, newest first',
    icon: 'sort-calendar-descending',
    order: { sortBy: 'date', sortDescending: true },
  },
  {
    label: 'Date, oldest first',
    icon: 'sort-calendar-ascending',
    order: { sortBy: 'date', sortDescending: false },
  },
  {
    label: 'Size, largest first',
    icon: 'sort-descending',
    order: { sortBy: 'size', sortDescending: true },
  },
  {
    label: 'Size, smallest first',
    icon: 'sort-ascending',
    order: { sortBy: 'size', sortDescending: false },
  },
];

export function BrowserTopBar({
  vault,
  onStartSelection,
}: {
  vault: Vault;
  onStartSelection: () => void;
}): ReactElement {
  const { vaultId } = vault;
  const navigation = useAppNavigation();
  const { layout, sortBy, sortDescending } = useStore(vault.settings.store);
  const updateSettings = useUpdateSettings();
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();

  function showSortOptions(): void {
    const actions = SORT_OPTIONS.map(({ order, ...option }) => ({
      ...option,
      isChecked: order.sortBy === sortBy && order.sortDescending === sortDescending,
      onPress: () => updateSettings(order),
    }));
    showOverlay(<ActionSheet title="Sort by" actions={actions} onClose={closeOverlay} />);
  }

  function showMoreOptions(): void {
    showOverlay(
      <ActionSheet
        title={vault.record.getRef().name}
        actions={[
          { label: 'Select', icon: 'check-circle-outline', onPress: onStartSelection },
          {
            label: 'Vault settings',
            icon: 'cog-outline',
            onPress: () => navigation.navigate('VaultSettings', { vaultId }),
          },
        ]}
        onClose={closeOverlay}
      />,
    );
  }

  function lockVault(): void {
    playHaptic('medium');
    navigation.popTo('Tabs', { screen: 'Vaults' });
    void vault.lockManager.lockVault();
  }

  return (
    <TopBar onBack={() => navigation.goBack()}>
      <IconButton
        label="Search"
        icon="magnify"
        onPress={() => navigation.navigate('Search', { vaultId })}
      />
      {layout === 'list' ? (
        <IconButton
          label="Show as grid"
          icon="view-grid-outline"
          onPress={() => updateSettings({ layout: 'grid' })}
        />
      ) : (
        <IconButton
          label="Show as list"
          icon="view-list-outline"
          onPress={() => updateSettings({ layout: 'list' })}
        />
      )}
      <IconButton label="Sort" icon="sort" onPress={showSortOptions} />
      <IconButton label="Lock" icon="lock-outline" onPress={lockVault} />
      <IconButton label="More options" icon="dots-vertical" onPress={showMoreOptions} />
      {overlayElement}
    </TopBar>
  );
}
