import type { ReactElement } from 'react';

import { Button } from '../components/Buttons';
import { CardGroup } from '../components/CardGroup';
import { LOCATION_ICONS } from '../components/Icon';
import { LinkRow, ListRow } from '../components/ListRow';
import { Screen, ScreenTitle, ScrollContent } from '../components/Screen';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { useLinkedAccounts } from '../components/sync/AccountChooser';
import { useLinkAccount } from '../components/sync/use-link-account';
import { useOverlay } from '../hooks/use-overlay';
import { useServices } from '../hooks/use-services';
import type { ProviderAccount } from '../lib/db/schema';
import { PROVIDER_NAMES } from '../lib/labels';
import { PROVIDER_IDS } from '../lib/providers/provider';

export function ProvidersScreen(): ReactElement {
  const { accounts } = useServices();
  const linkedAccounts = useLinkedAccounts();
  const { linkAccount, linkBanner } = useLinkAccount();
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();

  function confirmUnlink({ id, label }: ProviderAccount): void {
    showOverlay(
      <ConfirmDialog
        title="Unlink this account?"
        message={`This device forgets its sign-in to ${label}. No vault or file is deleted, and syncing resumes when you link it again.`}
        confirmLabel="Unlink"
        isDestructive
        onConfirm={() => accounts.unlinkAccount(id)}
        onClose={closeOverlay}
      />,
    );
  }

  return (
    <Screen isTab isGrouped>
      <ScreenTitle isTab title="Providers" />
      <ScrollContent>
        {linkBanner}
        <CardGroup title="Linked accounts">
          {linkedAccounts.length === 0 && (
            <ListRow
              icon="cloud-off-outline"
              title="None yet"
              description="Link one to keep vaults in your own cloud. Local vaults need no account."
            />
          )}
          {linkedAccounts.map((account) => (
            <ListRow
              key={account.id}
              icon={LOCATION_ICONS[account.provider]}
              tone="accent"
              title={PROVIDER_NAMES[account.provider]}
              description={account.label}
              control={
                <Button
                  label="Unlink"
                  accessibilityLabel={`Unlink ${account.label}`}
                  onPress={() => confirmUnlink(account)}
                />
              }
            />
          ))}
        </CardGroup>
        <CardGroup
          title="Add an account"
          footer="Providers receive only encrypted data. Your password never leaves this device."
        >
          {PROVIDER_IDS.map((providerId) => (
            <LinkRow
              key={providerId}
              icon={LOCATION_ICONS[providerId]}
              title={`Link ${PROVIDER_NAMES[providerId]}`}
              onPress={() => linkAccount(providerId)}
            />
          ))}
        </CardGroup>
      </ScrollContent>
      {overlayElement}
    </Screen>
  );
}
