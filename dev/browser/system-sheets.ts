import { createStore } from 'zustand/vanilla';

import type { PickedDirectory } from '../../src/platform/pickers';

type SystemSheet =
  | { type: 'sign-in'; url: string; onClose: (returnUrl: string | null) => void }
  | { type: 'directory'; onClose: (directory: PickedDirectory | null) => void };

/** The simulated system UI that the dev page shows over the app. */
export const sheetStore = createStore<{ sheet: SystemSheet | null }>(() => ({ sheet: null }));

function openSheet<Result>(
  createSheet: (onClose: (result: Result) => void) => SystemSheet,
): Promise<Result> {
  return new Promise<Result>((resolve) =>
    sheetStore.setState({ sheet: createSheet(resolve) }),
  ).finally(() => sheetStore.setState({ sheet: null }));
}

export function openSignInSheet(url: string): Promise<string | null> {
  return openSheet((onClose) => ({ type: 'sign-in', url, onClose }));
}

export function openDirectorySheet(): Promise<PickedDirectory | null> {
  return openSheet((onClose) => ({ type: 'directory', onClose }));
}
