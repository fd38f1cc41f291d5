import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LifecycleState, NetworkType } from '../../src/platform/device';
import type { BackendMode } from '../stand-in-config';

interface Switches {
  networkType: NetworkType;
  backendMode: BackendMode;
  isPhotoAccessAllowed: boolean;
}

/** The dev panel's switches. They survive a reload, as a phone's settings survive a relaunch. */
export const switchStore = createStore(
  persist(
    (): Switches => ({ networkType: 'wifi', backendMode: 'real', isPhotoAccessAllowed: true }),
    { name: 'dev-switches' },
  ),
);

interface ProcessState {
  lifecycleState: LifecycleState;
  /** Simulated time asleep, which advances the wall clock but not the monotonic clock. */
  sleptMs: number;
  isCaptureBlocked: boolean;
  isKeptAwake: boolean;
  receivedFiles: File[];
}

export const processStore = createStore<ProcessState>(() => ({
  lifecycleState: 'active',
  sleptMs: 0,
  isCaptureBlocked: false,
  isKeptAwake: false,
  receivedFiles: [],
}));

export function leaveApp(): void {
  processStore.setState({ lifecycleState: 'background' });
}

export function returnToApp(minutesAway: number): void {
  leaveApp();
  processStore.setState(({ sleptMs }) => ({
    sleptMs: sleptMs + minutesAway * 60_000,
    lifecycleState: 'active',
  }));
}

export function shareFilesToApp(receivedFiles: File[]): void {
  processStore.setState({ receivedFiles });
  returnToApp(0);
}
