import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { AddButton } from './AddButton';
import { BrowserTopBar } from './BrowserTopBar';
import { EntryGrid } from './EntryGrid';
import { type EntryCollectionProps, EntryList } from './EntryList';
import { SelectionToolbar } from './SelectionToolbar';
import { Breadcrumb } from '../../components/Breadcrumb';
import { Button, IconButton } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenTitle, TopBar } from '../../components/Screen';
import { useEntryActions } from '../../components/entries/use-entry-actions';
import { FloatingStack } from '../../components/progress/FloatingStack';
import { TransferCard } from '../../components/progress/TransferCard';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { NetworkBanner, SyncErrorBanner } from '../../components/sync/SyncBanners';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useBackButton } from '../../hooks/use-back-button';
import { useOverlay } from '../../hooks/use-overlay';
import { useSortedChildren } from '../../hooks/use-sorted-children';
import { toggleItem } from '../../lib/collections';
import type { Entry } from '../../lib/tree/entry';
import {
  navigateToEntry,
  navigateToFolder,
  type UnlockedScreenProps,
  useAppNavigation,
} from '../../navigation/routes';

const EMPTY_VAULT = (
  <EmptyState
    icon="shield-lock-outline"
    tone="accent"
    title="This vault is empty"
    message="Tap + to add files, photos or a folder. They are encrypted on this device."
  />
);
const EMPTY_FOLDER = (
  <EmptyState
    icon="folder-outline"
    tone="folder"
    title="This folder is empty"
    message="Tap + to add something, or move files here."
  />
);

export function BrowserScreen({
  vault,
  tree,
  params: { folderId },
}: UnlockedScreenProps<'Browser'>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const overlay = useOverlay();
  const entryActions = useEntryActions(vault, overlay);
  const vaultName = useStore(vault.record.store, ({ name }) => name);
  const isCloud = useStore(vault.record.store, ({ location }) => location !== 'local');
  const { layout, sortBy } = useStore(vault.settings.store);
  const entries = useSortedChildren(tree, folderId);
  const [refreshVault, isRefreshing] = useAsyncAction(() => vault.sync.syncNow());

  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedEntries = selectedIds ? entries.filter(({ id }) => selectedIds.has(id)) : [];
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(isFocused && selectedIds !== null, endSelection);

  // Another device can delete the open folder.
  const isFolderDeleted = !tree.hasFolder(folderId);
  useEffect(() => {
    if (isFocused && isFolderDeleted) navigation.goBack();
  }, [navigation, isFocused, isFolderDeleted]);

  const collectionProps: EntryCollectionProps = {
    vault,
    entries,
    selectedIds,
    listProps: {
      refreshing: isRefreshing,
      onRefresh: isCloud ? refreshVault : undefined,
      ListEmptyComponent: folderId === null ? EMPTY_VAULT : EMPTY_FOLDER,
    },
    onPress: useLatestCallback((entry: Entry) =>
      selectedIds
        ? setSelectedIds(toggleItem(selectedIds, entry.id))
        : navigateToEntry(navigation, vault, entry),
    ),
    onShowActions: useLatestCallback((entry: Entry) =>
      entryActions.showActionSheet(entry, {
        label: 'Select',
        icon: 'check-circle-outline',
        onPress: () => setSelectedIds(new Set(selectedIds).add(entry.id)),
      }),
    ),
  };

  const ancestors = tree.pathTo(folderId);
  const isAllSelected = selectedEntries.length === entries.length;
  return (
    <Screen>
      {selectedIds ? (
        <TopBar>
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() =>
              setSelectedIds(new Set(isAllSelected ? [] : entries.map(({ id }) => id)))
            }
          />
          <Button label="Done" onPress={endSelection} />
        </TopBar>
      ) : (
        <BrowserTopBar vault={vault} onStartSelection={() => setSelectedIds(new Set())} />
      )}
      <ScreenTitle
        title={
          selectedIds
            ? `${selectedEntries.length} selected`
            : (tree.get(folderId)?.name ?? vaultName)
        }
      >
        <SyncBadge vault={vault} />
        {isCloud && <IconButton label="Refresh" icon="refresh" onPress={refreshVault} />}
      </ScreenTitle>
      <Breadcrumb
        names={[vaultName, ...ancestors.map(({ name }) => name)]}
        onSelect={(index) => navigateToFolder(navigation, vault, ancestors[index - 1]?.id ?? null)}
      />
      {isCloud && <NetworkBanner />}
      <SyncErrorBanner vault={vault} />
      {layout === 'grid' ? (
        <EntryGrid {...collectionProps} hasMonthHeadings={sortBy === 'date'} />
      ) : (
        <EntryList {...collectionProps} />
      )}
      {selectedIds ? (
        <SelectionToolbar
          entries={selectedEntries}
          entryActions={entryActions}
          isCloud={isCloud}
          onEndSelection={endSelection}
        />
      ) : (
        <FloatingStack>
          <TransferCard vault={vault}>
            <IconButton
              label="Show transfers"
              icon="chevron-right"
              onPress={() => navigation.popTo('Tabs', { screen: 'Transfers' })}
            />
          </TransferCard>
          <AddButton vault={vault} folderId={folderId} />
        </FloatingStack>
      )}
      {overlay.overlayElement}
    </Screen>
  );
}
