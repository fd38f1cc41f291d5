import { type PropsWithChildren, type ReactElement, useCallback } from 'react';

import { useAsyncValue } from '../../hooks/use-async-value';
import { ServicesContext } from '../../hooks/use-services';
import { getOrMake } from '../../lib/collections';
import { getErrorMessage } from '../../lib/errors';
import type { Platform } from '../../platform';
import { createServices, type Services } from '../../services';
import { Button } from '../Buttons';
import { EmptyState } from '../EmptyState';

export function ServicesProvider({
  platform,
  children,
}: PropsWithChildren<{ platform: Platform }>): ReactElement | null {
  const {
    value: services,
    error,
    reloadValue,
  } = useAsyncValue(useCallback(() => getServices(platform), [platform]));
  if (services) return <ServicesContext value={services}>{children}</ServicesContext>;
  if (!error) return null;
  return (
    <EmptyState
      title="Tuckaway could not start"
      message={`Your vaults are untouched. ${getErrorMessage(error)}`}
    >
      <Button label="Retry" variant="primary" onPress={reloadValue} />
    </EmptyState>
  );
}

const servicesByPlatform = new WeakMap<Platform, Promise<Services>>();

/** Android remounts the app when it recreates the activity. The services must not start twice. */
function getServices(platform: Platform): Promise<Services> {
  return getOrMake(servicesByPlatform, platform, createServices).catch((error: unknown) => {
    servicesByPlatform.delete(platform);
    throw error;
  });
}
