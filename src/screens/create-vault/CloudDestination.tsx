import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { CardGroup } from '../../components/CardGroup';
import { LOCATION_ICONS } from '../../components/Icon';
import { LinkRow } from '../../components/ListRow';
import { useLinkAccount } from '../../components/sync/use-link-account';
import { useOverlay } from '../../hooks/use-overlay';
import { useServices } from '../../hooks/use-services';
import type { ProviderAccount } from '../../lib/db/schema';
import { PROVIDER_NAMES } from '../../lib/labels';
import type { ProviderId } from '../../lib/providers/provider';
import { useAppNavigation } from '../../navigation/routes';
import type { CloudFolder } from '../../services/accounts';

interface Props {
  providerId: ProviderId;
  /** The linked accounts of `providerId`. */
  linkedAccounts: ProviderAccount[];
  parentFolder: CloudFolder | null;
}

/** Chooses the account and the parent folder. The choice is stored in the route's params. */
export function CloudDestination({
  providerId,
  linkedAccounts,
  parentFolder,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const { accounts } = useServices();
  const { overlayElement, showOverlay, closeOverlay } = useOverlay();
  const selectAccount = ({ id }: ProviderAccount): void =>
    navigation.setParams({ parentFolder: accounts.getRootFolder(id) });
  const { linkAccount, linkBanner } = useLinkAccount(selectAccount);
  const providerName = PROVIDER_NAMES[providerId];
  const icon = LOCATION_ICONS[providerId];

  function showAccounts(): void {
    const actions = linkedAccounts.map((account): SheetAction => ({
      label: account.label,
      icon,
      isChecked: account.id === parentFolder?.accountId,
      onPress: () => selectAccount(account),
    }));
    actions.push({
      label: 'Link another account',
      icon: 'plus',
      onPress: () => linkAccount(providerId),
    });
    showOverlay(<ActionSheet title={providerName} actions={actions} onClose={closeOverlay} />);
  }

  return (
    <>
      {linkBanner}
      <CardGroup footer={`${providerName} will see the vault's name, but nothing in it.`}>
        {!parentFolder && (
          <LinkRow
            icon={icon}
            tone="accent"
            title={`Link ${providerName}`}
            onPress={() => linkAccount(providerId)}
          />
        )}
        {parentFolder && (
          <LinkRow
            icon={icon}
            title="Account"
            description={accounts.getAccount(parentFolder.accountId).label}
            onPress={showAccounts}
          />
        )}
        {parentFolder && (
          <LinkRow
            icon="folder"
            tone="folder"
            title="Parent folder"
            description={parentFolder.name}
            onPress={() =>
              navigation.navigate('CloudFolderPicker', {
                accountId: parentFolder.accountId,
                purpose: 'create',
              })
            }
          />
        )}
      </CardGroup>
      {overlayElement}
    </>
  );
}
