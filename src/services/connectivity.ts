import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingsService } from './settings';
import { AppError } from '../lib/errors';
import { runWithSignals } from '../lib/task';
import type { NetworkType } from '../platform/device';

/** The reason why provider requests are not allowed. */
export type NetworkBlocker = 'offline' | 'needs-wifi';

export interface NetworkOptions {
  signal?: AbortSignal;
  /** Ignores the Wi-Fi only setting, for an operation that the user explicitly requested. */
  allowsCellular?: boolean;
}

/** Combines the network state with the Wi-Fi only setting. */
export class Connectivity {
  readonly store: StoreApi<{ blocker: NetworkBlocker | null }>;
  private hasCellularOverride = false;

  constructor(
    private networkType: NetworkType,
    private readonly settings: SettingsService,
  ) {
    this.store = createStore(() => ({ blocker: this.getBlocker() }));
    settings.store.subscribe((current, previous) => {
      if (current.wifiOnly !== previous.wifiOnly) this.setCellularOverride(false);
    });
  }

  getBlocker(allowsCellular = false): NetworkBlocker | null {
    if (this.networkType === 'none') return 'offline';
    const isWifiRequired =
      this.settings.store.getState().wifiOnly && !allowsCellular && !this.hasCellularOverride;
    return isWifiRequired && this.networkType !== 'wifi' ? 'needs-wifi' : null;
  }

  setNetworkType(networkType: NetworkType): void {
    if (networkType === this.networkType) return;
    this.networkType = networkType;
    this.setCellularOverride(false);
  }

  /** Suspends Wi-Fi only until the network changes. A VPN over Wi-Fi can be reported as cellular. */
  setCellularOverride(isEnabled: boolean): void {
    this.hasCellularOverride = isEnabled;
    const blocker = this.getBlocker();
    if (blocker !== this.store.getState().blocker) this.store.setState({ blocker });
  }

  /** Rejects with the `NetworkBlocker` if one applies now, or arises while `operation` runs. */
  async runOnline<T>(
    { signal, allowsCellular }: NetworkOptions,
    operation: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const initialBlocker = this.getBlocker(allowsCellular);
    if (initialBlocker) throw new AppError(initialBlocker);

    const controller = new AbortController();
    let interruption: AppError | undefined;
    const unsubscribe = this.store.subscribe(() => {
      const blocker = this.getBlocker(allowsCellular);
      if (!blocker) return;
      interruption = new AppError(blocker);
      controller.abort();
    });
    try {
      return await runWithSignals([signal, controller.signal], operation);
    } catch (error) {
      throw interruption ?? error;
    } finally {
      unsubscribe();
    }
  }
}
