import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';

import { ProgressCard } from './ProgressCard';
import type { Vault } from '../../services/vault';

/** The combined progress of a vault's transfers. Hidden unless they are running. */
export function TransferCard({
  vault,
  children,
}: PropsWithChildren<{ vault: Vault }>): ReactElement | null {
  const { name, syncState } = useStore(vault.record.store);
  const progress = useStore(vault.transferMonitor.store, ({ batchProgress }) => batchProgress);
  if (!progress || syncState !== 'syncing') return null;
  return (
    <ProgressCard title={`Syncing ${name}`} progress={progress}>
      {children}
    </ProgressCard>
  );
}
