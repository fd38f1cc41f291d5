import { createStore } from 'zustand/vanilla';

import { ignoreError } from '../../lib/errors';
import type { Display, LifecycleState, Unsubscribe } from '../../platform/device';
import type { VaultRegistry } from '../vaults/registry';

/** Keeps vault contents out of screenshots and the app switcher. */
export class ScreenGuard {
  readonly store = createStore(() => ({ isOverlayVisible: false }));
  private captureBlockCount = 0;

  constructor(
    private readonly display: Display,
    private readonly vaults: VaultRegistry,
  ) {
    vaults.store.subscribe(() => this.applyCaptureBlock());
  }

  handleLifecycleState(state: LifecycleState): void {
    this.store.setState({ isOverlayVisible: state !== 'active' });
    // Android clears FLAG_SECURE when it recreates the activity.
    if (state === 'active') this.applyCaptureBlock();
  }

  /** Blocks screen capture until the returned function is called. */
  acquireCaptureBlock(): Unsubscribe {
    this.captureBlockCount++;
    this.applyCaptureBlock();
    return () => {
      this.captureBlockCount--;
      this.applyCaptureBlock();
    };
  }

  private applyCaptureBlock(): void {
    const isSwitcherExposed =
      this.display.snapshotPrecedesOverlay && this.vaults.store.getState().unlockedCount > 0;
    this.display
      .setCaptureBlocked(this.captureBlockCount > 0 || isSwitcherExposed)
      .catch(ignoreError);
  }
}
