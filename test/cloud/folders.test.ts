import { describe, expect, it } from 'vitest';

import { createFolder, renameEntry } from '../../src/services/vault/edits';
import { moveVaultToCloud } from '../../src/services/vaults/move-to-cloud';
import { listCloudFolder } from '../../src/services/vaults/open-cloud-vault';
import {
  CloudFixture,
  createResponse,
  dropResponse,
  isDownload,
  waitUntil,
  waitUntilSynced,
} from '../support/cloud-fixture';
import {
  createCloudVault,
  createLocalVault,
  findVaultFolder,
  getEntry,
  importFiles,
  linkRootFolder,
  listPaths,
  openExistingVault,
  openVaultFolder,
  readText,
  unlockOnlyVault,
} from '../support/vault-helpers';

async function setUpVault(providerId, files = []) {
  const cloud = new CloudFixture(providerId);
  const device = await cloud.launchDevice();
  const vault = await createCloudVault(device, providerId);
  await importFiles(vault, files);
  await waitUntilSynced(vault);
  await vault.sync.syncNow();
  cloud.requests.length = 0;
  return {
    cloud,
    device,
    vault,
    openOnNewDevice: async () => openExistingVault(await cloud.launchDevice(), providerId),
  };
}

describe.each(['gdrive', 'dropbox'])('a vault folder on %s', (providerId) => {
  it('is never shared with a second vault of the same name', async () => {
    const { cloud, device } = await setUpVault(providerId);
    await waitUntilSynced(await createCloudVault(device, providerId));
    expect(cloud.listRemotePaths()).toEqual([
      '/Work (2)/index.enc',
      '/Work (2)/vault.json',
      '/Work/index.enc',
      '/Work/vault.json',
    ]);
  });

  it('is found and marked on the last page of a listing', async () => {
    const cloud = new CloudFixture(providerId);
    cloud.account.faults.pageSize = 2;
    for (const name of ['a', 'b', 'c', 'd']) cloud.account.createNode('root', name, null);
    const device = await cloud.launchDevice();
    await createCloudVault(device, providerId, "Zoë's 東京");
    const { subfolders } = await listCloudFolder(
      device.services,
      await linkRootFolder(device, providerId),
    );
    expect(subfolders.map(({ name, isVault }) => `${name} ${isVault}`)).toEqual([
      'a false',
      'b false',
      'c false',
      'd false',
      "Zoë's 東京 true",
    ]);
  });

  it('is not registered twice', async () => {
    const { device, vault } = await setUpVault(providerId);
    expect(await openExistingVault(device, providerId)).toBe(vault);
  });

  it('keeps syncing after it is moved', async () => {
    const { cloud, vault } = await setUpVault(providerId);
    cloud.account.moveNode(
      cloud.findNode('Work'),
      cloud.account.createNode('root', 'Archive', null).id,
    );
    await importFiles(vault, ['f']);
    await waitUntilSynced(vault);
    expect(cloud.listRemotePaths()).toContain(
      `/Archive/Work/data/${getEntry(vault, 'f').blobName}.bin`,
    );
  });

  it('is not recreated after it is deleted', async () => {
    const { cloud, vault } = await setUpVault(providerId);
    cloud.account.deleteNode(cloud.findNode('Work'));
    await importFiles(vault, ['f']);
    expect(await vault.sync.startUploads()).toBe('not-a-vault');
    expect(cloud.account.listNodes()).toEqual([]);
  });

  it('does not open as an empty vault if its index is missing', async () => {
    const { cloud, openOnNewDevice } = await setUpVault(providerId);
    cloud.account.deleteNode(cloud.findNode('index.enc'));
    await expect(openOnNewDevice()).rejects.toMatchObject({ kind: 'index-missing' });
    expect(cloud.listRemotePaths()).toEqual(['/Work/vault.json']);
  });

  it('receives a moved local vault, even if the app is killed during the move', async () => {
    const cloud = new CloudFixture(providerId);
    const device = await cloud.launchDevice();
    const vault = await createLocalVault(device);
    await importFiles(vault, ['a', 'b']);
    cloud.interceptOnce(
      ({ url }) => url.includes('upload'),
      1,
      (sendRequest) => sendRequest().finally(() => device.killApp()),
    );
    void moveVaultToCloud(vault, await linkRootFolder(device, providerId));
    await waitUntil(() => !device.process.isAlive);
    await device.relaunchApp();

    await waitUntilSynced(await unlockOnlyVault(device));
    const secondVault = await openExistingVault(await cloud.launchDevice(), providerId);
    expect([await readText(secondVault, 'a'), await readText(secondVault, 'b')]).toEqual([
      'content of a',
      'content of b',
    ]);
  });
});

describe.each(['gdrive', 'dropbox'])('the request count on %s', (providerId) => {
  it('is at most 2 for a refresh without changes, with no download', async () => {
    const { cloud, vault } = await setUpVault(providerId, ['f']);
    await vault.sync.syncNow();
    expect(cloud.requests.length).toBeLessThanOrEqual(2);
    expect(cloud.requests.filter(isDownload)).toEqual([]);
  });

  it('is at most 4 for a rename', async () => {
    const { cloud, vault } = await setUpVault(providerId, ['f']);
    await renameEntry(vault, getEntry(vault, 'f').id, 'g');
    await waitUntilSynced(vault);
    expect(cloud.requests.length).toBeLessThanOrEqual(4);
  });

  it('is at most 5 for opening the vault on a new device', async () => {
    const { cloud } = await setUpVault(providerId, ['f']);
    const device = await cloud.launchDevice();
    const folder = await findVaultFolder(device, providerId);
    cloud.requests.length = 0;
    await waitUntilSynced(await openVaultFolder(device, folder));
    expect(cloud.requests.length).toBeLessThanOrEqual(5);
  });
});

describe('Drive', () => {
  it('gets no write into a trashed folder', async () => {
    const { cloud, vault } = await setUpVault('gdrive');
    cloud.findNode('Work').isTrashed = true;
    await importFiles(vault, ['f']);
    expect(await vault.sync.startUploads()).toBe('not-a-vault');
    expect(cloud.listRemoteBlobs()).toEqual([]);
  });

  it('holds one data folder if the response to its creation is lost', async () => {
    const cloud = new CloudFixture('gdrive');
    cloud.interceptOnce(
      ({ body }) => typeof body === 'string' && body.includes('"data"'),
      1,
      dropResponse,
    );
    await createCloudVault(await cloud.launchDevice(), 'gdrive');
    expect(cloud.account.listNodes().filter(({ name }) => name === 'data')).toHaveLength(1);
  });

  it('hides no blob in a duplicate data folder', async () => {
    const { cloud, openOnNewDevice } = await setUpVault('gdrive', ['a', 'b']);
    cloud.account.moveNode(
      cloud.listRemoteBlobs()[0],
      cloud.account.createNode(cloud.findNode('Work').id, 'data', null).id,
    );
    const vault = await openOnNewDevice();
    expect([await readText(vault, 'a'), await readText(vault, 'b')]).toEqual([
      'content of a',
      'content of b',
    ]);
  });

  it('syncs a new vault while its listings lag', async () => {
    const cloud = new CloudFixture('gdrive');
    cloud.account.faults.listingLagMs = 600_000;
    const vault = await createCloudVault(await cloud.launchDevice(), 'gdrive');
    await importFiles(vault, ['f'], await createFolder(vault, null, 'D'));
    await waitUntilSynced(vault);
    cloud.account.faults.listingLagMs = 0;
    expect(listPaths(await openExistingVault(await cloud.launchDevice(), 'gdrive'))).toEqual([
      'D',
      'D/f',
    ]);
  });

  it('does not report a blob as missing if a page of the listing fails', async () => {
    const { cloud, openOnNewDevice } = await setUpVault('gdrive', ['a', 'b', 'c', 'd', 'e']);
    const vault = await openOnNewDevice();
    cloud.account.faults.pageSize = 3;
    cloud.interceptRequest = ({ url }, sendRequest) => {
      if (url.includes('.bin')) return createResponse(200, { files: [] });
      return url.includes('pageToken') ? createResponse(500) : sendRequest();
    };
    await expect(readText(vault, 'e')).rejects.toMatchObject({ kind: 'provider-busy' });
  });
});
