import crypto from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { MessageChannel } from 'node:worker_threads';

import type { Engine } from '../../src/lib/format/engine';
import { systemClock } from '../../src/platform/system-clock';
import { nativeCipher } from '../../src/platform/native-cipher';

const WORTH_FREEING = 64 * 1024;

// A buffer that is transferred to a closed port is freed on the spot.
const { port1: closedPort } = new MessageChannel();
closedPort.close();

export const nodeEngine = {
  cipher: nativeCipher(crypto, {
    decodeText: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(),
    discard({ buffer, length }) {
      if (length >= WORTH_FREEING && buffer instanceof ArrayBuffer)
        closedPort.postMessage(null, [buffer]);
    },
  }),
  clock: systemClock(setImmediate),
} satisfies Engine;
