import { describe, expect, it } from 'vitest';

import {
  DAY_MS,
  disconnectDevices,
  isIndexPut,
  listUploadStates,
  readOnFreshDevice,
  startTwoDevices,
} from './scenario-helpers';
import {
  createFolder,
  deleteEntries,
  moveEntries,
  renameEntry,
} from '../../src/services/vault/edits';
import { getEntry, importFiles, listPaths } from '../support/vault-helpers';

describe.each(['gdrive', 'dropbox'])('concurrent edits on %s', (providerId) => {
  async function addClashingNames() {
    const setup = await startTwoDevices(providerId);
    disconnectDevices(setup.cluster);
    await importFiles(setup.vaultA, ['a']);
    await importFiles(setup.vaultB, ['A']);
    await setup.cluster.syncDevices(setup.deviceB, setup.deviceA, setup.deviceB);
    return setup;
  }

  it('renames the later of two clashing names with " (conflict)"', async () => {
    const { vaultA, vaultB } = await addClashingNames();
    expect(listPaths(vaultA)).toEqual(['A (conflict)', 'a']);
    expect(listPaths(vaultB)).toEqual(['A (conflict)', 'a']);
  });

  it('reports a conflict rename on both devices and returns to idle', async () => {
    const { vaultA, vaultB } = await addClashingNames();
    for (const vault of [vaultA, vaultB]) {
      expect(vault.notifications.store.getState().reports.at(-1).items).toEqual([
        { name: 'A', detail: 'Renamed to “A (conflict)”.' },
      ]);
      expect(vault.record.getRef().syncState).toBe('idle');
    }
  });

  it('keeps both files if both devices list first, and one vanishes after publishing', async () => {
    const { cluster, deviceA, deviceB, vaultA, vaultB } = await startTwoDevices(providerId);
    await importFiles(vaultA, ['a']);
    await importFiles(vaultB, ['b']);
    await cluster.deliverRequests((request) => !isIndexPut(request));
    await cluster.deliverRequests(({ device }) => device === deviceA);
    expect(listUploadStates(vaultA)).toEqual(['done']);
    deviceA.killApp();
    await cluster.syncDevices(deviceB);
    expect(await readOnFreshDevice(cluster)).toEqual({ a: 'content of a', b: 'content of b' });
  });

  it.each([
    ['unlocked', false],
    ['locked', true],
  ])('lets a delete published while %s beat a later rename', async (_state, isLocked) => {
    const { cluster, provider, deviceA, deviceB, vaultA, vaultB } =
      await startTwoDevices(providerId);
    await importFiles(vaultA, ['f']);
    await cluster.syncDevices(deviceA, deviceB);
    disconnectDevices(cluster);
    await deleteEntries(vaultA, [getEntry(vaultA, 'f').id]);
    if (isLocked) await vaultA.lockManager.lockVault();
    await renameEntry(vaultB, getEntry(vaultB, 'f').id, 'g');
    await cluster.syncDevices(deviceA, deviceB);
    expect(listPaths(vaultB)).toEqual([]);
    expect(provider.findFiles('data/')).toEqual([]);
  });

  it('moves a file to the root if another device deleted its folder', async () => {
    const { cluster, deviceA, deviceB, vaultA, vaultB } = await startTwoDevices(providerId);
    const folderId = await createFolder(vaultA, null, 'D');
    await importFiles(vaultA, ['old'], folderId);
    await cluster.syncDevices(deviceA, deviceB);
    disconnectDevices(cluster);
    await deleteEntries(vaultA, [folderId]);
    await importFiles(vaultB, ['new'], folderId);
    await cluster.syncDevices(deviceA, deviceB);
    expect(await readOnFreshDevice(cluster)).toEqual({ new: 'content of new' });
  });

  it('keeps the later of two crossed moves', async () => {
    const { cluster, deviceA, deviceB, vaultA, vaultB } = await startTwoDevices(providerId);
    const [x, y] = [await createFolder(vaultA, null, 'X'), await createFolder(vaultA, null, 'Y')];
    await cluster.syncDevices(deviceA, deviceB);
    disconnectDevices(cluster);
    await moveEntries(vaultA, [x], y);
    await moveEntries(vaultB, [y], x);
    await cluster.syncDevices(deviceA, deviceB, deviceA);
    expect(listPaths(vaultA)).toEqual(['X', 'X/Y']);
  });

  it('lets a rename on a clock that is two days behind beat a repair', async () => {
    const { cluster, deviceA, deviceB, vaultA, vaultB } = await startTwoDevices(providerId);
    disconnectDevices(cluster);
    await importFiles(vaultA, ['F']);
    await importFiles(vaultB, ['f']);
    await cluster.syncDevices(deviceB, deviceA);
    deviceB.clock.wallOffsetMs -= 2 * DAY_MS;
    await renameEntry(vaultB, getEntry(vaultB, 'f').id, 'g');
    await cluster.syncDevices(deviceB, deviceA);
    expect(listPaths(vaultA)).toEqual(['F', 'g']);
  });

  it('does not resurrect a deleted file from a device that was offline', async () => {
    const { cluster, deviceA, deviceB, vaultA, vaultB } = await startTwoDevices(providerId);
    await importFiles(vaultA, ['x']);
    await cluster.syncDevices(deviceA, deviceB);
    deviceB.setNetworkType('none');
    await importFiles(vaultB, ['b']);
    await deleteEntries(vaultA, [getEntry(vaultA, 'x').id]);
    await importFiles(vaultA, ['a']);
    await cluster.syncDevices(deviceA, deviceB, deviceA);
    expect([listPaths(vaultA), listPaths(vaultB)]).toEqual([
      ['a', 'b'],
      ['a', 'b'],
    ]);
  });

  it('stops writing within three rounds if both devices always list before either publishes', async () => {
    const { cluster, provider, vaultA, vaultB } = await startTwoDevices(providerId);
    const runLockstepRound = async () => {
      await cluster.deliverRequests(({ verb }) => verb === 'list' || verb === 'get');
      await cluster.deliverRequests();
      for (const vault of [vaultA, vaultB]) void vault.sync.syncNow();
    };
    await createFolder(vaultA, null, 'a');
    await createFolder(vaultB, null, 'b');
    for (let round = 0; round < 3; round++) await runLockstepRound();
    const changeCount = provider.getChangeCount();
    await runLockstepRound();
    expect(provider.getChangeCount()).toBe(changeCount);
    expect(provider.findFiles('index')).toHaveLength(1);
  });

  it('merges and deletes a conflicted copy that a desktop client made', async () => {
    const { cluster, provider, deviceA, deviceB, vaultA, vaultB } =
      await startTwoDevices(providerId);
    const emptyIndex = provider.findFiles('index')[0].bytes;
    await importFiles(vaultA, ['a']);
    await cluster.syncDevices(deviceA);
    const newerIndex = provider.findFiles('index')[0].bytes;
    provider.overwriteIndex(emptyIndex);
    provider.addFile('index (conflicted copy).enc', newerIndex);
    await cluster.syncDevices(deviceB);
    expect(listPaths(vaultB)).toEqual(['a']);
    expect(provider.findFiles('index').map(({ path }) => path)).toEqual(['index.enc']);
  });
});
