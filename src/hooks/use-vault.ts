import { useMemo } from 'react';

import { useServices } from './use-services';
import type { Vault } from '../services/vault';

/** Keeps returning a vault after it is removed, so its screen can finish its exit transition. */
export function useVault(vaultId: string): Vault {
  const { vaults } = useServices();
  const vault = useMemo(() => vaults.findVault(vaultId), [vaults, vaultId]);
  if (!vault) throw new Error(`No vault with vaultId=${vaultId}`);
  return vault;
}
