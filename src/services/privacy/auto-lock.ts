import type { Clock, LifecycleState, Unsubscribe } from '../../platform/device';
import type { SettingsService } from '../settings';

/** Wall time may trail monotonic time by this much before the clock counts as set back. */
const CLOCK_TOLERANCE_MS = 5000;

interface BackgroundPeriod {
  wallTime: number;
  monotonicTime: number;
  cancelTimer: Unsubscribe;
}

/** Detects that the app has been in the background for longer than `autoLockMinutes`. */
export class AutoLock {
  private readonly expiryListeners: (() => void)[] = [];
  private backgroundPeriod: BackgroundPeriod | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly settings: SettingsService,
  ) {}

  addExpiryListener(listener: () => void): void {
    this.expiryListeners.push(listener);
  }

  /** `inactive` does not start the period, because iOS reports it for every system prompt. */
  handleLifecycleState(state: LifecycleState): void {
    this.enforceDeadline();
    if (state === 'background') {
      this.backgroundPeriod ??= {
        wallTime: this.clock.getWallTime(),
        monotonicTime: this.clock.getMonotonicTime(),
        cancelTimer: this.clock.setTimer(this.getTimeoutMs(), () => this.notifyExpiry()),
      };
    } else if (state === 'active') {
      this.backgroundPeriod?.cancelTimer();
      this.backgroundPeriod = null;
    }
  }

  /** Timers can be suspended in the background, so this is also called before each use of a key. */
  enforceDeadline(): void {
    if (!this.backgroundPeriod) return;
    const wallElapsedMs = this.clock.getWallTime() - this.backgroundPeriod.wallTime;
    const monotonicElapsedMs = this.clock.getMonotonicTime() - this.backgroundPeriod.monotonicTime;
    const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
    if (isClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= this.getTimeoutMs())
      this.notifyExpiry();
  }

  private getTimeoutMs(): number {
    return this.settings.store.getState().autoLockMinutes * 60_000;
  }

  private notifyExpiry(): void {
    for (const listener of this.expiryListeners) listener();
  }
}
