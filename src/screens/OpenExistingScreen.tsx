import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CardGroup } from '../components/CardGroup';
import { LinkRow } from '../components/ListRow';
import { Screen, ScreenTitle, ScrollContent, TopBar } from '../components/Screen';
import { FloatingStack } from '../components/progress/FloatingStack';
import { AccountChooser } from '../components/sync/AccountChooser';
import { useAsyncAction } from '../hooks/use-async-action';
import { useServices } from '../hooks/use-services';
import { navigateToVault, useAppNavigation } from '../navigation/routes';
import { restoreVault } from '../services/vaults/restore-vault';

export function OpenExistingScreen(): ReactElement {
  const navigation = useAppNavigation();
  const services = useServices();
  const localVaults = useStore(services.vaults.store).vaults.filter(
    ({ record }) => !record.isCloud(),
  );

  const [importVault] = useAsyncAction(async () => {
    const sourceDirectory = await services.platform.pickers.pickDirectory();
    if (!sourceDirectory) return;
    const vault = await restoreVault(services, sourceDirectory);
    if (navigation.isFocused()) navigateToVault(navigation, vault);
  });

  return (
    <Screen isGrouped>
      <TopBar onBack={() => navigation.goBack()} />
      <ScreenTitle title="Open existing" />
      <ScrollContent>
        <AccountChooser
          title="In the cloud"
          onSelect={({ id }) =>
            navigation.navigate('CloudFolderPicker', { accountId: id, purpose: 'open' })
          }
        />
        <CardGroup title="On this device">
          <LinkRow
            icon="folder-download-outline"
            title="Import a vault folder"
            description="A backup, or a vault from a computer. It is copied into the app."
            onPress={importVault}
          />
          {localVaults.map((vault) => (
            <LinkRow
              key={vault.vaultId}
              icon="lock"
              title={vault.record.getRef().name}
              description="Already in your list"
              onPress={() => navigateToVault(navigation, vault)}
            />
          ))}
        </CardGroup>
      </ScrollContent>
      <FloatingStack />
    </Screen>
  );
}
