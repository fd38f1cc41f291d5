import type { ReactElement } from 'react';
import { useState } from 'react';

import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../hooks/use-services';
import type { ProviderAccount } from '../../lib/db/schema';
import { getErrorMessage, hasErrorKind } from '../../lib/errors';
import { PROVIDER_NAMES } from '../../lib/labels';
import type { ProviderId } from '../../lib/providers/provider';
import { Banner } from '../Banner';
import { Button } from '../Buttons';

interface AccountLinking {
  linkAccount: (providerId: ProviderId) => void;
  /** Shows the progress or the failure of linking, with Retry. The caller must render it. */
  linkBanner: ReactElement | null;
}

export function useLinkAccount(onLinked?: (account: ProviderAccount) => void): AccountLinking {
  const { accounts } = useServices();
  const [attempt, setAttempt] = useState<{ providerId: ProviderId; error?: unknown } | null>(null);

  const [linkAccount] = useAsyncAction(
    async (providerId: ProviderId) => {
      setAttempt({ providerId });
      const account = await accounts.linkAccount(providerId);
      setAttempt(null);
      if (account) onLinked?.(account);
    },
    (error) => setAttempt((current) => current && { ...current, error }),
  );

  if (!attempt) return { linkAccount, linkBanner: null };
  const { providerId, error } = attempt;
  const linkBanner = error ? (
    <Banner icon="alert-circle-outline" tone="error" message={getErrorMessage(error)}>
      {!hasErrorKind(error, 'cloud-not-configured') && (
        <Button label="Retry" onPress={() => linkAccount(providerId)} />
      )}
    </Banner>
  ) : (
    <Banner
      icon="progress-clock"
      tone="neutral"
      message={`Linking ${PROVIDER_NAMES[providerId]}…`}
    />
  );
  return { linkAccount, linkBanner };
}
