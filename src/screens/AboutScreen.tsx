import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { CardGroup } from '../components/CardGroup';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { PropertyRow } from '../components/PropertyRow';
import { Screen, ScrollContent, TopBar } from '../components/Screen';
import { useAppNavigation } from '../navigation/routes';

export function AboutScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen isGrouped>
      <TopBar onBack={() => navigation.goBack()} />
      <ScrollContent>
        <EmptyState title="Tuckaway" message="Your files, encrypted before they go anywhere." />
        <CardGroup>
          <ListRow
            icon="advertisements-off"
            tone="accent"
            title="No ads"
            description="Tuckaway shows no ads."
          />
          <ListRow
            icon="incognito"
            tone="accent"
            title="No account, no tracking"
            description="It collects no data and shares none with third parties."
          />
          <ListRow
            icon="key-outline"
            tone="accent"
            title="Only you hold the key"
            description="Your password never leaves this device."
          />
        </CardGroup>
        <CardGroup>
          <PropertyRow label="Version" value={Constants.expoConfig?.version ?? ''} />
          <PropertyRow label="Cipher" value="AES-256-GCM" />
          <PropertyRow label="Key derivation" value="PBKDF2-SHA256" />
        </CardGroup>
      </ScrollContent>
    </Screen>
  );
}
