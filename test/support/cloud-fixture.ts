import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';

import { createStandInAuthorizer } from './stand-in-sign-in';
import { TestDevice } from './test-device';
import { AcceleratedClock } from './virtual-clock';
import { getStandInCloudConfig } from '../../dev/stand-in-config';
import { startStandIns } from '../../dev/stand-ins/server';
import { utf8 } from '../../src/lib/bytes';
import { sendFetchRequest } from '../../src/platform/fetch-http';

// Importing this module starts the stand-ins for the duration of the test file.

// Every concurrent upload listens on one AbortSignal, which Node would report as a leak.
setMaxListeners(1000);

let standIns;
let dataDirectory;

beforeAll(async () => {
  dataDirectory = mkdtempSync(join(tmpdir(), 'tuckaway-stand-ins-'));
  standIns = await startStandIns({ port: 0, dataDirectory });
});

afterAll(async () => {
  await standIns.stopServer();
  rmSync(dataDirectory, { recursive: true });
});

/** A new account at one stand-in provider, and the devices that sign in to it. */
export class CloudFixture {
  baseUrl = standIns.baseUrl;
  email = `${randomUUID()}@example.test`;
  requests = [];
  /** Replace this to inject a fault. `sendRequest` forwards the request to the stand-in. */
  interceptRequest = (_request, sendRequest) => sendRequest();

  constructor(providerId) {
    this.account = standIns.registries[providerId].getOrCreateAccount(this.email);
  }

  async launchDevice(overrides) {
    const cloud = {
      cloudConfig: getStandInCloudConfig(this.baseUrl),
      requestAuthorization: createStandInAuthorizer(() => this.email),
      sendHttpRequest: async (url, options) => {
        const request = { url, ...options };
        this.requests.push(request);
        return this.interceptRequest(request, () => sendFetchRequest(url, options));
      },
    };
    const device = await TestDevice.launchNewDevice({
      clock: new AcceleratedClock(),
      cloud,
      overrides,
    });
    onTestFinished(() => device.killApp());
    return device;
  }

  listRemotePaths() {
    return this.account
      .listNodes()
      .filter(({ content }) => content)
      .map((node) => this.account.getPath(node))
      .sort();
  }

  listRemoteBlobs() {
    return this.account.listNodes().filter(({ name }) => name.endsWith('.bin'));
  }

  findNode(name) {
    return this.account.listNodes().find((node) => node.name === name);
  }

  /** Calls `handleRequest` for the `ordinal`-th request, counted from 1, that matches `predicate`. */
  interceptOnce(predicate, ordinal, handleRequest) {
    let matchCount = 0;
    this.interceptRequest = (request, sendRequest) =>
      predicate(request) && ++matchCount === ordinal
        ? handleRequest(sendRequest, request)
        : sendRequest();
  }
}

export function isPartUpload({ body }) {
  return body?.length > 1_000_000;
}

export function isDownload({ headers }) {
  return headers.Range !== undefined;
}

/** The request takes effect at the provider, but the client sees a network failure. */
export async function dropResponse(sendRequest) {
  await sendRequest();
  throw new TypeError('Network request failed');
}

export function createResponse(status, body = {}, headers = {}) {
  return { status, headers: new Headers(headers), body: utf8(JSON.stringify(body)) };
}

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 60_000, interval: 5 });
}

export async function waitUntilSynced(vault) {
  await vi.waitFor(
    () => {
      expect(vault.transferQueue.listTransfers().filter(({ state }) => state !== 'done')).toEqual(
        [],
      );
      expect(vault.previewQueue.listUploads()).toEqual([]);
      expect(vault.record.getCheckpoint().publishedCommitCount).toBe(
        vault.record.getCheckpoint().commitCount,
      );
      expect(vault.record.getRef().syncState).toBe('idle');
    },
    { timeout: 60_000, interval: 5 },
  );
}
