import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { VaultRow } from './VaultRow';
import { ActionSheet } from '../../components/ActionSheet';
import { type Action, Button, FloatingButton } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenTitle, ScrollContent } from '../../components/Screen';
import { FLOATING_STACK_CLEARANCE, FloatingStack } from '../../components/progress/FloatingStack';
import { NetworkBanner } from '../../components/sync/SyncBanners';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useOverlay } from '../../hooks/use-overlay';
import { useServices } from '../../hooks/use-services';
import { useStoreStates } from '../../hooks/use-store-states';
import { useAppNavigation } from '../../navigation/routes';

export function VaultListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const registry = useServices().vaults;
  const { vaults, unlockedCount } = useStore(registry.store);
  const refs = useStoreStates(useMemo(() => vaults.map(({ record }) => record.store), [vaults]));
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();
  const now = useCurrentTime();
  const [lockAllVaults] = useAsyncAction(() => registry.lockAllVaults());
  const [refreshVaults, isRefreshing] = useAsyncAction(() =>
    Promise.all(vaults.map(({ sync }) => sync.syncNow())),
  );

  const createAction: Action = {
    label: 'Create vault',
    icon: 'plus',
    onPress: () => navigation.navigate('CreateVault'),
  };
  const openAction: Action = {
    label: 'Open existing',
    icon: 'folder-open-outline',
    onPress: () => navigation.navigate('OpenExisting'),
  };

  return (
    <Screen isTab>
      <ScreenTitle isTab title="Vaults">
        {unlockedCount > 0 && (
          <Button label="Lock all" icon="lock-outline" onPress={lockAllVaults} />
        )}
      </ScreenTitle>
      {refs.some(({ location }) => location !== 'local') && <NetworkBanner />}
      {vaults.length === 0 ? (
        <ScrollContent>
          <EmptyState
            title="No vaults yet"
            message="A vault encrypts your files on this device. Keep it here, in Google Drive or in Dropbox."
          >
            <Button variant="primary" {...createAction} />
            <Button variant="outlined" {...openAction} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FlatList
          data={vaults}
          keyExtractor={({ vaultId }) => vaultId}
          renderItem={({ item }) => <VaultRow vault={item} now={now} />}
          refreshing={isRefreshing}
          onRefresh={refreshVaults}
          contentContainerStyle={styles.list}
        />
      )}
      <FloatingStack>
        {vaults.length > 0 && (
          <FloatingButton
            label="Add vault"
            onPress={() =>
              showOverlay(
                <ActionSheet
                  title="Add vault"
                  actions={[createAction, openAction]}
                  onClose={closeOverlay}
                />,
              )
            }
          />
        )}
      </FloatingStack>
      {overlayElement}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_STACK_CLEARANCE },
});
