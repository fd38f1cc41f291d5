import { describe, expect, it } from 'vitest';

import {
  DAY_MS,
  isBlobPut,
  isIndexPut,
  listUploadStates,
  readOnFreshDevice,
  startTwoDevices,
} from './scenario-helpers';
import { createHeader } from '../../src/lib/format/header';
import { createFolder, deleteEntries } from '../../src/services/vault/edits';
import { retryTransfers } from '../../src/services/vault/transfer-actions';
import { flipBit } from '../support/local-fixture';
import { fastCipher } from '../support/test-device';
import { getEntry, importFiles, listPaths, PASSWORD, readText } from '../support/vault-helpers';

async function loseResponseOf(cluster, predicate) {
  await cluster.deliverRequests((request) => !predicate(request));
  await cluster.deliverRequest(cluster.pendingRequests.find(predicate), 'lost-response');
}

describe.each(['gdrive', 'dropbox'])('provider faults on %s', (providerId) => {
  it('deletes in the daily sweep a blob that lands after its file was deleted', async () => {
    const { cluster, provider, deviceA, vaultA } = await startTwoDevices(providerId);
    await importFiles(vaultA, ['f']);
    await cluster.deliverRequests((request) => !isBlobPut(request));
    await deleteEntries(vaultA, [getEntry(vaultA, 'f').id]);
    await cluster.deliverRequests((request) => !isBlobPut(request));
    await cluster.deliverRequests();
    expect(provider.findFiles('data/')).toHaveLength(1);
    deviceA.clock.advanceTime(DAY_MS);
    await cluster.syncDevices(deviceA);
    expect(provider.findFiles('data/')).toEqual([]);
  });

  it('ends with one entry and one blob if the responses to both uploads are lost', async () => {
    const { cluster, provider, deviceA, vaultA } = await startTwoDevices(providerId);
    await importFiles(vaultA, ['f']);
    await loseResponseOf(cluster, isBlobPut);
    void vaultA.sync.syncNow();
    await loseResponseOf(cluster, isIndexPut);
    deviceA.clock.advanceTime(DAY_MS);
    await cluster.syncDevices(deviceA);
    expect(listUploadStates(vaultA)).toEqual(['done']);
    expect(provider.findFiles('data/')).toHaveLength(1);
    expect(await readOnFreshDevice(cluster)).toEqual({ f: 'content of f' });
  });

  it('publishes other edits but not the file that met a full provider', async () => {
    const { cluster, provider, deviceA, deviceB, vaultA, vaultB } =
      await startTwoDevices(providerId);
    provider.isFullFor = (path) => path.startsWith('data/');
    await importFiles(vaultA, ['f']);
    await createFolder(vaultA, null, 'D');
    await cluster.syncDevices(deviceA, deviceB);
    expect(listPaths(vaultB)).toEqual(['D']);
    expect(vaultA.transferQueue.listTransfers()).toMatchObject([
      { state: 'failed', error: 'provider-full' },
    ]);
    expect(vaultA.record.getRef()).toMatchObject({
      syncState: 'error',
      syncError: 'provider-full',
    });
  });

  it('uploads a failed file on Retry once the provider has space', async () => {
    const { cluster, provider, deviceA, vaultA } = await startTwoDevices(providerId);
    provider.isFullFor = () => true;
    await importFiles(vaultA, ['f']);
    await cluster.syncDevices(deviceA);
    provider.isFullFor = () => false;
    await cluster.runToCompletion(
      retryTransfers(vaultA, [vaultA.transferQueue.listTransfers()[0].id]),
    );
    expect(await readOnFreshDevice(cluster)).toEqual({ f: 'content of f' });
  });

  it('repeats a delete and an add after the provider rolls the index back', async () => {
    const { cluster, provider, deviceA, vaultA } = await startTwoDevices(providerId);
    await importFiles(vaultA, ['f']);
    await cluster.syncDevices(deviceA);
    const oldIndex = provider.findFiles('index')[0].bytes;
    await deleteEntries(vaultA, [getEntry(vaultA, 'f').id]);
    await importFiles(vaultA, ['g']);
    await cluster.syncDevices(deviceA);
    provider.overwriteIndex(oldIndex);
    await cluster.syncDevices(deviceA);
    expect(await readOnFreshDevice(cluster)).toEqual({ g: 'content of g' });
  });

  it('writes nothing to a trashed folder, and keeps the waiting file through Clear cache', async () => {
    const { cluster, provider, deviceA, vaultA } = await startTwoDevices(providerId);
    provider.isTrashed = true;
    const changeCount = provider.getChangeCount();
    await importFiles(vaultA, ['f']);
    await cluster.syncDevices(deviceA);
    await deviceA.services.vaults.clearCaches();
    expect(provider.getChangeCount()).toBe(changeCount);
    expect(vaultA.record.getRef().syncError).toBe('not-a-vault');
    expect(await readText(vaultA, 'f')).toBe('content of f');
  });

  it('loses nothing if a listing shows no index to a device that has one', async () => {
    const { cluster, provider, deviceA, deviceB, vaultA, vaultB } =
      await startTwoDevices(providerId);
    await importFiles(vaultA, ['a']);
    await cluster.syncDevices(deviceA);
    provider.isListingStaleFor = (file) => provider.findFiles('index').includes(file);
    await importFiles(vaultB, ['b']);
    await cluster.syncDevices(deviceB);
    provider.isListingStaleFor = () => false;
    await cluster.syncDevices(deviceB);
    expect(await readOnFreshDevice(cluster)).toEqual({ a: 'content of a', b: 'content of b' });
  });

  it('saves a damaged index as a .bak file and replaces it', async () => {
    const { cluster, provider, deviceA, vaultA } = await startTwoDevices(providerId);
    await importFiles(vaultA, ['f']);
    await cluster.syncDevices(deviceA);
    const damagedIndex = flipBit(provider.findFiles('index')[0].bytes, 20);
    provider.overwriteIndex(damagedIndex);
    await cluster.syncDevices(deviceA);
    expect(provider.findFiles('damaged-').map(({ bytes }) => bytes)).toEqual([damagedIndex]);
    expect(await readOnFreshDevice(cluster)).toEqual({ f: 'content of f' });
  });

  it('reports a damaged index on a first open, and writes nothing', async () => {
    const { cluster, provider } = await startTwoDevices(providerId);
    provider.overwriteIndex(new Uint8Array(100));
    const changeCount = provider.getChangeCount();
    await expect(cluster.addDevice()).rejects.toMatchObject({ kind: 'index-damaged' });
    expect(provider.getChangeCount()).toBe(changeCount);
  });

  it('never replaces the index of another vault that now occupies the folder', async () => {
    const { cluster, provider, deviceA, vaultA } = await startTwoDevices(providerId);
    provider.deleteFile({ path: 'vault.json' });
    provider.addFile('vault.json', (await createHeader(fastCipher, PASSWORD, 0)).bytes);
    provider.overwriteIndex(new Uint8Array(100));
    const changeCount = provider.getChangeCount();
    await cluster.syncDevices(deviceA);
    expect(provider.getChangeCount()).toBe(changeCount);
    expect(vaultA.record.getRef().syncError).toBe('not-a-vault');
  });
});
