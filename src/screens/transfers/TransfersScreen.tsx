import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { TransferRow } from './TransferRow';
import { STATE_LABELS } from './transfer-labels';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenTitle } from '../../components/Screen';
import { FLOATING_STACK_CLEARANCE, FloatingStack } from '../../components/progress/FloatingStack';
import { TransferCard } from '../../components/progress/TransferCard';
import { NetworkBanner } from '../../components/sync/SyncBanners';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useOverlay } from '../../hooks/use-overlay';
import { useServices } from '../../hooks/use-services';
import { useStoreStates } from '../../hooks/use-store-states';
import type { Vault } from '../../services/vault';
import {
  canCancelTransfer,
  cancelTransfers,
  canRetryTransfer,
  clearFinishedTransfers,
  isTransferFinished,
  retryTransfers,
} from '../../services/vault/transfer-actions';

export function TransfersScreen(): ReactElement {
  const { vaults } = useStore(useServices().vaults.store);
  const snapshots = useStoreStates(
    useMemo(() => vaults.map(({ transferMonitor }) => transferMonitor.store), [vaults]),
  );
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();

  const items = vaults.flatMap((vault, index) =>
    Array.from(snapshots[index]?.transfersById.values() ?? [], (transfer) => ({ vault, transfer })),
  );
  const sortedItems = Object.keys(STATE_LABELS).flatMap((state) =>
    items.filter(({ transfer }) => transfer.state === state),
  );

  const [applyToAll] = useAsyncAction(
    (action: (vault: Vault, transferIds: string[]) => Promise<void>) =>
      Promise.all(
        vaults.map((vault) =>
          action(
            vault,
            vault.transferQueue.listTransfers().map(({ id }) => id),
          ),
        ),
      ),
  );

  function showActions(): void {
    const transfers = items.map(({ transfer }) => transfer);
    showOverlay(
      <ActionSheet
        title="Transfers"
        actions={[
          transfers.some(canRetryTransfer) && {
            label: 'Retry all',
            icon: 'refresh',
            onPress: () => applyToAll(retryTransfers),
          },
          transfers.some(canCancelTransfer) && {
            label: 'Cancel all',
            icon: 'close',
            onPress: () => applyToAll(cancelTransfers),
          },
          transfers.some(isTransferFinished) && {
            label: 'Clear finished',
            icon: 'broom',
            onPress: () => applyToAll(clearFinishedTransfers),
          },
        ]}
        onClose={closeOverlay}
      />,
    );
  }

  return (
    <Screen isTab>
      <ScreenTitle isTab title="Transfers">
        {items.length > 0 && (
          <IconButton label="More options" icon="dots-vertical" onPress={showActions} />
        )}
      </ScreenTitle>
      {items.some(({ transfer }) => transfer.state === 'queued') && <NetworkBanner />}
      <FlatList
        data={sortedItems}
        keyExtractor={({ transfer }) => transfer.id}
        renderItem={({ item }) => <TransferRow {...item} />}
        windowSize={5}
        contentContainerStyle={items.length > 0 ? styles.list : styles.emptyList}
        ListEmptyComponent={
          <EmptyState
            icon="swap-vertical"
            title="No transfers"
            message="Uploads and downloads of your cloud vaults appear here."
          />
        }
      />
      <FloatingStack>
        {vaults.map((vault) => (
          <TransferCard key={vault.vaultId} vault={vault} />
        ))}
      </FloatingStack>
      {overlayElement}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_STACK_CLEARANCE },
  emptyList: { flexGrow: 1 },
});
