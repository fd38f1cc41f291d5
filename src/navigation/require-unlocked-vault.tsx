import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { UnlockedParamList, UnlockedScreenProps } from './routes';
import { useVault } from '../hooks/use-vault';

/** Wraps a screen so that it receives the current tree, and unmounts the moment its vault locks. */
export function requireUnlockedVault<Name extends keyof UnlockedParamList>(
  ScreenComponent: ComponentType<UnlockedScreenProps<Name>>,
): (props: { route: { params: UnlockedParamList[Name] } }) => ReactElement | null {
  return function UnlockedVaultGuard({ route: { params } }): ReactElement | null {
    const vault = useVault(params.vaultId);
    const { tree } = useStore(vault.session.store);
    return tree && <ScreenComponent vault={vault} tree={tree} params={params} />;
  };
}
