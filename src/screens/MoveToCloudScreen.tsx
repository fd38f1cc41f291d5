import type { ReactElement } from 'react';

import { Screen, ScreenTitle, ScrollContent, TopBar } from '../components/Screen';
import { SecondaryText } from '../components/Typography';
import { AccountChooser } from '../components/sync/AccountChooser';
import { totalSize } from '../lib/collections';
import { formatSize } from '../lib/labels';
import { type UnlockedScreenProps, useAppNavigation } from '../navigation/routes';

export function MoveToCloudScreen({
  tree,
  params: { vaultId },
}: UnlockedScreenProps<'MoveToCloud'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen isGrouped>
      <TopBar onBack={() => navigation.goBack()} />
      <ScreenTitle title="Move to cloud" />
      <ScrollContent>
        <SecondaryText variant="bodyMedium">
          This uploads {formatSize(totalSize(tree.entries))}, still encrypted and with the same
          password. Each file stays on this device until it is safely stored.
        </SecondaryText>
        <AccountChooser
          title="Choose an account"
          footer="The provider will see the vault's name, but nothing in it."
          onSelect={({ id }) =>
            navigation.navigate('CloudFolderPicker', { accountId: id, purpose: 'move', vaultId })
          }
        />
      </ScrollContent>
    </Screen>
  );
}
