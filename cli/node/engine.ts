import crypto from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { MessageChannel } from 'node:worker_threads';

import { MIB } from '../../src/lib/bytes';
import type { Engine } from '../../src/lib/format/engine';
import { createNativeCipher } from '../../src/platform/native-cipher';
import { createSystemClock } from '../../src/platform/system-clock';

/** Smaller buffers are cheaper to leave to the garbage collector. */
const MIN_RELEASE_BYTES = 64 * 1024;

// Transferring an ArrayBuffer to a closed port deallocates it immediately.
const { port1: closedPort } = new MessageChannel();
closedPort.close();

function releaseBuffer({ buffer, length }: Uint8Array): void {
  if (length >= MIN_RELEASE_BYTES && buffer instanceof ArrayBuffer)
    closedPort.postMessage(null, [buffer]);
}

// Freeing one large block raises glibc's dynamic trim threshold; see mallopt(3). Otherwise each
// released slice is returned to the kernel, and the next one has to be page-faulted in again.
releaseBuffer(new Uint8Array(8 * MIB));

export const nodeEngine = {
  cipher: createNativeCipher(crypto, {
    decodeUtf8: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(),
    encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
    releaseBuffer,
  }),
  clock: createSystemClock(setImmediate),
} satisfies Engine;
