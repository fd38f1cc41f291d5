import { createHash, randomFillSync } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { TestDevice } from './test-device';
import { VirtualClock } from './virtual-clock';

const UNCONFIGURED_PROVIDER = { clientId: null, authorizeUrl: '', apiUrl: '', contentUrl: '' };

/** Launches a device whose build has no cloud configuration. */
export function launchLocalDevice(overrides) {
  const cloud = {
    cloudConfig: {
      backendUrl: null,
      gdrive: UNCONFIGURED_PROVIDER,
      dropbox: UNCONFIGURED_PROVIDER,
    },
    sendHttpRequest: (url) => Promise.reject(new Error(`Unexpected request to url=${url}`)),
    requestAuthorization: async () => null,
  };
  return TestDevice.launchNewDevice({ clock: new VirtualClock(), cloud, overrides });
}

export function createTemporaryDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'tuckaway-test-'));
  onTestFinished(() => rmSync(path, { recursive: true, force: true }));
  return path;
}

export function generateBytes(length) {
  return randomFillSync(new Uint8Array(length));
}

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns a copy of `bytes` with one bit inverted. A negative `index` counts from the end. */
export function flipBit(bytes, index) {
  const copy = Uint8Array.from(bytes);
  copy[index < 0 ? copy.length + index : index] ^= 1;
  return copy;
}
