import { useRef, useState } from 'react';

import { useServices } from './use-services';

/**
 * Returns a function that runs `action`, and whether it is running. Calls made while it runs are
 * ignored, so a double tap acts once. A rejection goes to `onError`, which defaults to a toast.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const { notifications } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...args)
      .catch((error: unknown) => (onError ? onError(error) : notifications.showError(error)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }
  return [runAction, isRunning];
}
