import { describe, expect, it } from 'vitest';

import {
  DAY_MS,
  isBlobPut,
  isIndexPut,
  listUploadStates,
  readOnFreshDevice,
  startTwoDevices,
} from './scenario-helpers';
import { createFolder, deleteEntries } from '../../src/services/vault/edits';
import {
  cancelTransfers,
  clearFinishedTransfers,
  retryTransfers,
} from '../../src/services/vault/transfer-actions';
import {
  createPickedFile,
  getLocalBlobPath,
  getOnlyVault,
  importFiles,
  listPaths,
  readText,
  unlockOnlyVault,
} from '../support/vault-helpers';

describe.each(['gdrive', 'dropbox'])('device faults on %s', (providerId) => {
  async function queueFileOffline() {
    const setup = await startTwoDevices(providerId);
    setup.deviceA.setNetworkType('none');
    await importFiles(setup.vaultA, ['f']);
    await setup.cluster.waitForQuiescence();
    return {
      ...setup,
      transferIds: setup.vaultA.transferQueue.listTransfers().map(({ id }) => id),
    };
  }

  it('leaves a file complete or absent after a kill at any write of its import', async () => {
    let wasKilled = true;
    for (let killIndex = 0; wasKilled; killIndex++) {
      const { cluster, deviceA, vaultA } = await startTwoDevices(providerId);
      let writeIndex = 0;
      deviceA.onWrite = () => writeIndex++ === killIndex && deviceA.killApp();
      void importFiles(vaultA, ['f']);
      await cluster.deliverRequests();
      wasKilled = !deviceA.process.isAlive;

      await deviceA.relaunchApp();
      await cluster.syncDevices(deviceA);
      if (listUploadStates(getOnlyVault(deviceA)).includes('done')) {
        expect(await readOnFreshDevice(cluster)).toEqual({ f: 'content of f' });
      }
      const vault = await cluster.runToCompletion(unlockOnlyVault(deviceA));
      expect(await readOnFreshDevice(cluster)).toEqual(
        listPaths(vault).length > 0 ? { f: 'content of f' } : {},
      );
      expect(deviceA.volume.listFilePaths().filter((path) => path.includes('.bin'))).toEqual([]);
    }
  });

  it('uploads and publishes while the vault is locked', async () => {
    const { cluster, deviceA, vaultA } = await queueFileOffline();
    await vaultA.lockManager.lockVault();
    deviceA.setNetworkType('wifi');
    await cluster.deliverRequests();
    expect(vaultA.record.getRef().syncState).toBe('idle');
    expect(await readOnFreshDevice(cluster)).toEqual({ f: 'content of f' });
  });

  it('resumes the queue after a relaunch without an unlock', async () => {
    const { cluster, deviceA } = await queueFileOffline();
    deviceA.killApp();
    deviceA.setNetworkType('wifi');
    await cluster.runToCompletion(deviceA.relaunchApp());
    expect(await readOnFreshDevice(cluster)).toEqual({ f: 'content of f' });
  });

  it('finishes an upload that a restored device backup still lists as queued', async () => {
    const { cluster, deviceA } = await queueFileOffline();
    const backup = { volume: deviceA.volume.cloneVolume(), database: deviceA.sqlite.export() };
    await cluster.syncDevices(deviceA);
    await deviceA.replaceDatabase(backup.database);
    deviceA.volume = backup.volume;
    await deviceA.relaunchApp();
    const vault = await cluster.runToCompletion(unlockOnlyVault(deviceA));
    expect(listUploadStates(vault)).toEqual(['done']);
    expect(await cluster.runToCompletion(readText(vault, 'f'))).toBe('content of f');
  });

  it('uploads a waiting file after the database is lost', async () => {
    const { cluster, deviceA } = await queueFileOffline();
    await deviceA.replaceDatabase();
    await deviceA.relaunchApp();
    await unlockOnlyVault(deviceA);
    await cluster.syncDevices(deviceA);
    expect(await readOnFreshDevice(cluster)).toEqual({ f: 'content of f' });
  });

  it('closes an upload as interrupted if its blob was truncated by a power loss', async () => {
    const { cluster, deviceA, vaultA } = await queueFileOffline();
    deviceA.volume.writeFile(getLocalBlobPath(vaultA, 'f'), new Uint8Array(5));
    await cluster.syncDevices(deviceA);
    expect(vaultA.transferQueue.listTransfers()).toMatchObject([
      { state: 'failed', error: 'interrupted' },
    ]);
    expect(await readOnFreshDevice(cluster)).toEqual({});
  });

  it('keeps a cancelled file readable across a relaunch, and uploads it on Retry', async () => {
    const { cluster, deviceA, vaultA, transferIds } = await queueFileOffline();
    await cancelTransfers(vaultA, transferIds);
    await cluster.syncDevices(deviceA);
    await deviceA.relaunchApp();
    const vault = await cluster.runToCompletion(unlockOnlyVault(deviceA));
    expect(await readText(vault, 'f')).toBe('content of f');
    await cluster.runToCompletion(retryTransfers(vault, transferIds));
    expect(listUploadStates(vault)).toEqual(['done']);
  });

  it('does not publish a cancelled file when finished transfers are cleared', async () => {
    const { cluster, deviceA, vaultA, transferIds } = await queueFileOffline();
    await cancelTransfers(vaultA, transferIds);
    await clearFinishedTransfers(vaultA);
    await cluster.syncDevices(deviceA);
    expect(vaultA.record.getRef().syncState).toBe('pending');
    expect(await readOnFreshDevice(cluster)).toEqual({});
  });

  it('puts a file in the root if its folder is deleted during the import', async () => {
    const { vaultA } = await startTwoDevices(providerId);
    const folderId = await createFolder(vaultA, null, 'D');
    const file = createPickedFile('f');
    await importFiles(
      vaultA,
      [{ ...file, openFile: () => deleteEntries(vaultA, [folderId]).then(file.openFile) }],
      folderId,
    );
    expect(listPaths(vaultA)).toEqual(['f']);
  });

  it('does not publish a file that is imported during a locked pass before its blob', async () => {
    const { cluster, deviceA, deviceB, vaultA, vaultB } = await queueFileOffline();
    await vaultA.lockManager.lockVault();
    deviceA.setNetworkType('wifi');
    await cluster.deliverRequests((request) => !isIndexPut(request));
    await unlockOnlyVault(deviceA);
    await importFiles(vaultA, ['new']);
    await cluster.deliverRequests((request) => !isBlobPut(request));
    void vaultB.sync.syncNow();
    await cluster.deliverRequests(({ device }) => device === deviceB);
    expect(listPaths(vaultB)).toEqual(['f']);
    expect(listUploadStates(vaultA)).toEqual(['done', 'queued']);
  });

  it('sets no timer and sends no request while idle', async () => {
    const { cluster, deviceA } = await queueFileOffline();
    await cluster.syncDevices(deviceA);
    deviceA.clock.advanceTime(DAY_MS);
    await cluster.waitForQuiescence();
    expect([deviceA.clock.getTimerCount(), cluster.pendingRequests.length]).toEqual([0, 0]);
  });

  it('syncs when the app returns to the foreground', async () => {
    const { cluster, deviceA, deviceB, vaultB } = await queueFileOffline();
    await cluster.syncDevices(deviceA);
    deviceB.setLifecycleState('active');
    await cluster.deliverRequests();
    expect(listPaths(vaultB)).toEqual(['f']);
  });
});
