import { describe, expect, it } from 'vitest';

import { PART_BYTES } from '../../src/lib/providers/parts';
import { deleteEntries } from '../../src/services/vault/edits';
import {
  CloudFixture,
  createResponse,
  dropResponse,
  isPartUpload,
  waitUntil,
  waitUntilSynced,
} from '../support/cloud-fixture';
import { generateBytes, hashBytes } from '../support/local-fixture';
import {
  createCloudVault,
  createPickedFile,
  getEntry,
  getOnlyVault,
  importFiles,
  listPaths,
  openExistingVault,
  readBytes,
} from '../support/vault-helpers';

const PART_COUNT = 5;
const VIDEO = generateBytes(PART_COUNT * PART_BYTES - 1000);

const waitForever = () => new Promise(() => undefined);

describe.each(['gdrive', 'dropbox'])('uploads to %s', (providerId) => {
  async function setUpVault() {
    const cloud = new CloudFixture(providerId);
    const device = await cloud.launchDevice();
    const vault = await createCloudVault(device, providerId);
    return {
      cloud,
      device,
      vault,
      importVideo: () => importFiles(vault, [createPickedFile('video', VIDEO)]),
      countSentParts: () => cloud.requests.filter(isPartUpload).length,
    };
  }

  async function expectVideoOnSecondDevice(cloud) {
    const vault = await openExistingVault(await cloud.launchDevice(), providerId);
    expect(hashBytes(await readBytes(vault, 'video'))).toBe(hashBytes(VIDEO));
  }

  it.each([3, PART_COUNT])(
    'resends at most one part if the response to part %i is lost',
    async (ordinal) => {
      const { cloud, vault, importVideo, countSentParts } = await setUpVault();
      cloud.interceptOnce(isPartUpload, ordinal, dropResponse);
      await importVideo();
      await waitUntilSynced(vault);
      expect(countSentParts()).toBeLessThanOrEqual(PART_COUNT + 1);
      await expectVideoOnSecondDevice(cloud);
    },
  );

  it('resends at most one part after a kill', async () => {
    const { cloud, device, importVideo, countSentParts } = await setUpVault();
    cloud.interceptOnce(isPartUpload, 3, (sendRequest) =>
      sendRequest().finally(() => device.killApp()),
    );
    await importVideo();
    await waitUntil(() => !device.process.isAlive);
    await device.relaunchApp();
    await waitUntilSynced(getOnlyVault(device));
    expect(countSentParts()).toBeLessThanOrEqual(PART_COUNT + 1);
    await expectVideoOnSecondDevice(cloud);
  });

  it('keeps its offset when the access token expires', async () => {
    const { cloud, vault, importVideo, countSentParts } = await setUpVault();
    cloud.interceptOnce(isPartUpload, 2, (sendRequest) =>
      sendRequest().finally(() => cloud.account.accessTokens.clear()),
    );
    await importVideo();
    await waitUntilSynced(vault);
    expect(countSentParts()).toBe(PART_COUNT + 1);
  });

  it('restarts if the provider has expired the session', async () => {
    const { cloud, vault, importVideo } = await setUpVault();
    const expiredResponse =
      providerId === 'gdrive'
        ? createResponse(404)
        : createResponse(409, { error: { '.tag': 'not_found' } });
    cloud.interceptOnce(isPartUpload, 3, () => expiredResponse);
    await importVideo();
    await waitUntilSynced(vault);
    await expectVideoOnSecondDevice(cloud);
  });

  it('retries a request that times out', async () => {
    const { cloud, device, vault, importVideo, countSentParts } = await setUpVault();
    cloud.interceptOnce(isPartUpload, 2, waitForever);
    await importVideo();
    await waitUntil(() => countSentParts() === 2);
    device.clock.advanceTime(120_000);
    await waitUntilSynced(vault);
    expect(countSentParts()).toBe(PART_COUNT + 1);
  });

  it('aborts the request on cellular under Wi-Fi only, and resumes on Wi-Fi', async () => {
    const { cloud, device, vault, importVideo, countSentParts } = await setUpVault();
    await device.services.settings.updateSettings({ wifiOnly: true });
    cloud.interceptOnce(isPartUpload, 2, waitForever);
    await importVideo();
    await waitUntil(() => countSentParts() === 2);
    device.setNetworkType('cellular');
    await waitUntil(() => vault.record.getRef().syncState === 'pending');
    expect(cloud.requests.at(-1).signal.aborted).toBe(true);
    device.setNetworkType('wifi');
    await waitUntilSynced(vault);
    expect(countSentParts()).toBe(PART_COUNT + 1);
  });

  it('stops and leaves no blob if the file is deleted midway', async () => {
    const { cloud, vault, importVideo, countSentParts } = await setUpVault();
    cloud.interceptOnce(isPartUpload, 2, waitForever);
    await importVideo();
    await waitUntil(() => countSentParts() === 2);
    await deleteEntries(vault, [getEntry(vault, 'video').id]);
    await waitUntilSynced(vault);
    expect([countSentParts(), listPaths(vault), cloud.listRemoteBlobs()]).toEqual([2, [], []]);
  });

  it('keeps the screen awake only while uploading', async () => {
    const { cloud, device, vault, importVideo } = await setUpVault();
    let wasAwake = false;
    cloud.interceptOnce(isPartUpload, 2, (sendRequest) =>
      sendRequest().finally(() => (wasAwake = device.display.isAwake)),
    );
    await importVideo();
    await waitUntilSynced(vault);
    expect([wasAwake, device.display.isAwake]).toEqual([true, false]);
  });

  it('stores one blob if the response to its commit is lost', async () => {
    const { cloud, vault } = await setUpVault();
    cloud.interceptOnce(({ url }) => /multipart|finish_batch/.test(url), 1, dropResponse);
    await importFiles(vault, ['f']);
    await waitUntilSynced(vault);
    expect(cloud.listRemoteBlobs()).toHaveLength(1);
  });

  it('stores 50 files once each if every third write is rate limited', async () => {
    const { cloud, vault } = await setUpVault();
    let writeCount = 0;
    cloud.interceptRequest = ({ url }, sendRequest) =>
      url.includes('upload') && ++writeCount % 3 === 0
        ? createResponse(429, {}, { 'Retry-After': '2' })
        : sendRequest();
    await importFiles(
      vault,
      Array.from({ length: 50 }, (_, index) => `file ${index}`),
    );
    await waitUntilSynced(vault);
    expect(cloud.listRemoteBlobs()).toHaveLength(50);
  });

  it('waits for the duration of Retry-After', async () => {
    const { cloud, device, vault } = await setUpVault();
    const uploadTimes = [];
    cloud.interceptRequest = ({ url }, sendRequest) =>
      url.includes('upload') && uploadTimes.push(device.clock.getMonotonicTime()) === 1
        ? createResponse(429, {}, { 'Retry-After': '9' })
        : sendRequest();
    await importFiles(vault, ['f']);
    await waitUntilSynced(vault);
    expect(uploadTimes[1] - uploadTimes[0]).toBeGreaterThanOrEqual(9000);
  });

  it('recovers by itself from more server errors than one request retries', async () => {
    const { cloud, vault } = await setUpVault();
    let requestCount = 0;
    cloud.interceptRequest = (_request, sendRequest) =>
      ++requestCount <= 11 ? createResponse(500) : sendRequest();
    await importFiles(vault, ['f']);
    await waitUntilSynced(vault);
    expect(cloud.listRemoteBlobs()).toHaveLength(1);
  });

  it('fails the transfer if the provider is full', async () => {
    const { cloud, vault } = await setUpVault();
    cloud.account.faults.isFull = true;
    await importFiles(vault, ['f']);
    await waitUntil(() => vault.record.getRef().syncState === 'error');
    expect(vault.transferQueue.listTransfers()).toMatchObject([
      { state: 'failed', error: 'provider-full' },
    ]);
  });
});
