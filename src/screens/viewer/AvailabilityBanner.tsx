import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import type { FileProps } from './use-plaintext-uri';
import { Banner } from '../../components/Banner';
import { useAsyncValue } from '../../hooks/use-async-value';
import { getKindMessage } from '../../lib/errors';

/** Says in advance that `file` cannot be read, if it is known to be damaged or is unreachable. */
export function AvailabilityBanner({
  vault,
  file: { id, blobName },
}: FileProps): ReactElement | null {
  const isDamaged = useStore(vault.flags.store, ({ damaged }) => damaged.has(id));
  const isOffline = useStore(vault.connectivity.store, ({ blocker }) => blocker === 'offline');
  const { value: blobDirectory } = useAsyncValue(
    useCallback(() => vault.blobs.locateBlob(blobName), [vault, blobName]),
  );

  if (isDamaged)
    return <Banner icon="alert-circle-outline" tone="error" message={getKindMessage('damaged')} />;
  const isUnreachable = isOffline && blobDirectory === null && vault.record.isCloud();
  return isUnreachable ? (
    <Banner icon="cloud-off-outline" tone="neutral" message={getKindMessage('file-offline')} />
  ) : null;
}
