import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** Subscribes to a variable number of stores. `stores` must be memoized. */
export function useStoreStates<State>(stores: readonly StoreApi<State>[]): State[] {
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = stores.map((store) => store.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  const getStates = useShallow((currentStores: typeof stores) =>
    currentStores.map((store) => store.getState()),
  );
  return useSyncExternalStore(subscribe, () => getStates(stores));
}
