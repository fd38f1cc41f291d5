import { type ComponentType, memo, type ReactElement, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { UnlockedParamList, UnlockedScreenProps } from './routes';
import { useVault } from '../hooks/use-vault';

/** Wraps a screen so that it receives the current tree, and unmounts the moment its vault locks. */
export function requireUnlockedVault<Name extends keyof UnlockedParamList>(
  ScreenComponent: ComponentType<UnlockedScreenProps<Name>>,
): (props: { route: { params: UnlockedParamList[Name] } }) => ReactElement | null {
  const MemoizedScreen = memo(ScreenComponent);
  return function UnlockedVaultGuard({ route: { params } }): ReactElement | null {
    const vault = useVault(params.vaultId);
    const { tree } = useStore(vault.session.store);
    // A commit re-renders in interruptible slices. A lock still unmounts the screen synchronously.
    const deferredTree = useDeferredValue(tree);
    return tree && <MemoizedScreen vault={vault} tree={deferredTree ?? tree} params={params} />;
  };
}
