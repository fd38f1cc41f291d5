import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { Button } from '../components/Buttons';
import { CardGroup } from '../components/CardGroup';
import { EmptyState } from '../components/EmptyState';
import { LOCATION_ICONS } from '../components/Icon';
import { LinkRow } from '../components/ListRow';
import { Screen, ScreenTitle, ScrollContent, TopBar } from '../components/Screen';
import { useServices } from '../hooks/use-services';
import { LOCATION_LABELS } from '../lib/labels';
import { countOf } from '../lib/text';
import { useAppNavigation } from '../navigation/routes';
import type { Vault } from '../services/vault';

/** Chooses the vault for files that another app has shared. */
export function ReceiveFilesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { inbox, vaults: registry } = useServices();
  const { files } = useStore(inbox.store);
  const { vaults } = useStore(registry.store);

  // Leaving without choosing a destination must not leave plaintext copies behind.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void inbox.discardFiles()),
    [navigation, inbox],
  );

  function selectVault({ vaultId, session }: Vault): void {
    if (session.isUnlocked()) navigation.navigate('ReceiveFolder', { vaultId });
    else navigation.navigate('Unlock', { vaultId, nextRoute: 'ReceiveFolder' });
  }

  return (
    <Screen isGrouped>
      <TopBar>
        <Button label="Cancel" onPress={() => navigation.goBack()} />
      </TopBar>
      <ScreenTitle title={`Add ${countOf(files.length, 'file')}`} />
      <ScrollContent>
        {vaults.length === 0 ? (
          <EmptyState
            title="No vaults yet"
            message="Create a vault first, then share the files again."
          >
            <Button
              label="Create vault"
              variant="primary"
              onPress={() => navigation.replace('CreateVault')}
            />
          </EmptyState>
        ) : (
          <CardGroup title="Choose a vault">
            {vaults.map((vault) => {
              const { id, name, location } = vault.record.getRef();
              return (
                <LinkRow
                  key={id}
                  icon={LOCATION_ICONS[location]}
                  title={name}
                  description={LOCATION_LABELS[location]}
                  onPress={() => selectVault(vault)}
                />
              );
            })}
          </CardGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
