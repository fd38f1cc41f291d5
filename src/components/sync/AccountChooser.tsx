import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/use-services';
import type { ProviderAccount } from '../../lib/db/schema';
import { PROVIDER_NAMES } from '../../lib/labels';
import { PROVIDER_IDS } from '../../lib/providers/provider';
import { CardGroup } from '../CardGroup';
import { LOCATION_ICONS } from '../Icon';
import { LinkRow, ListRow } from '../ListRow';
import { useLinkAccount } from './use-link-account';

export function useLinkedAccounts(): ProviderAccount[] {
  return useStore(useServices().accounts.store).accounts.filter(({ isLinked }) => isLinked);
}

/** Lists the linked accounts, and offers to link another. Linking one also selects it. */
export function AccountChooser({
  title,
  footer,
  onSelect,
}: {
  title: string;
  footer?: string;
  onSelect: (account: ProviderAccount) => void;
}): ReactElement {
  const accounts = useLinkedAccounts();
  const { linkAccount, linkBanner } = useLinkAccount(onSelect);
  return (
    <>
      {linkBanner}
      <CardGroup title={title} footer={footer}>
        {accounts.map((account) => (
          <LinkRow
            key={account.id}
            icon={LOCATION_ICONS[account.provider]}
            tone="accent"
            title={PROVIDER_NAMES[account.provider]}
            description={account.label}
            onPress={() => onSelect(account)}
          />
        ))}
        {PROVIDER_IDS.map((providerId) => (
          <ListRow
            key={providerId}
            icon={LOCATION_ICONS[providerId]}
            title={`Link ${PROVIDER_NAMES[providerId]}`}
            onPress={() => linkAccount(providerId)}
          />
        ))}
      </CardGroup>
    </>
  );
}
