import type { Clock } from '../../../platform/device';
import { sleep } from '../../task';

/** Google documents a limit of 3 sustained writes per second for each account. */
const WRITE_INTERVAL_MS = 1000 / 3;
const BURST_SIZE = 6;

/** A token bucket that limits the rate of write requests. */
export class WriteThrottle {
  private nextSlotAt = -Infinity;

  constructor(private readonly clock: Clock) {}

  async waitForSlot(signal?: AbortSignal): Promise<void> {
    const now = this.clock.getMonotonicTime();
    const slotAt = Math.max(this.nextSlotAt, now - (BURST_SIZE - 1) * WRITE_INTERVAL_MS);
    this.nextSlotAt = slotAt + WRITE_INTERVAL_MS;
    if (slotAt > now) await sleep(this.clock, slotAt - now, signal);
  }
}
