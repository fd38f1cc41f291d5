import type { Cipher } from '../../platform/cipher';
import type { Clock } from '../../platform/device';

/** What reading and writing the format needs from a platform. */
export interface Engine {
  cipher: Cipher;
  clock: Pick<Clock, 'yieldIfBusy'>;
}
