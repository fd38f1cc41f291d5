import { describe, expect, it } from 'vitest';

import { generateBytes, launchLocalDevice } from '../../../test/support/local-fixture';
import {
  createLocalVault,
  createPickedFile,
  getEntry,
  importFiles,
  listPaths,
  readText,
  unlockOnlyVault,
} from '../../../test/support/vault-helpers';
import { MIB } from '../../lib/bytes';

async function setUpVault(files = ['a.jpg']) {
  const device = await launchLocalDevice();
  const vault = await createLocalVault(device);
  await importFiles(vault, files);
  return { device, vault, indexPath: `${vault.record.getRef().localPath}/index.enc` };
}

describe('lockVault', () => {
  it('zeroes the master key synchronously', async () => {
    const { vault } = await setUpVault();
    const keyBytes = vault.session.getKey().borrow();
    void vault.lockManager.lockVault();
    expect(keyBytes).toEqual(new Uint8Array(32));
  });

  it('stops a running decryption and leaves no plaintext', async () => {
    const { device, vault } = await setUpVault([createPickedFile('large', generateBytes(8 * MIB))]);
    const decrypting = vault.plaintextFiles.createFile(getEntry(vault, 'large'), {
      onProgress: () => void vault.lockManager.lockVault(),
    });
    await expect(decrypting).rejects.toMatchObject({ kind: 'cancelled' });
    expect(device.volume.listFilePaths('cache')).toEqual([]);
  });

  it('drops toasts and reports', async () => {
    const { vault } = await setUpVault();
    await vault.lockManager.lockVault();
    expect(vault.notifications.store.getState()).toEqual({ toast: null, reports: [] });
  });

  it('drops decrypted previews', async () => {
    const { vault } = await setUpVault();
    const photo = getEntry(vault, 'a.jpg');
    expect(await vault.previews.loadPreviewUri(photo)).not.toBeNull();
    await vault.lockManager.lockVault();
    expect(vault.previews.getCachedUri(photo.id)).toBeNull();
  });
});

describe('unlockWithPassword', () => {
  it('stays locked after a wrong password', async () => {
    const { vault } = await setUpVault();
    await vault.lockManager.lockVault();
    await expect(vault.lockManager.unlockWithPassword('incorrect password')).rejects.toThrow(
      'Wrong password',
    );
    expect(vault.session.hasKey()).toBe(false);
  });

  it('recovers from a truncated index file', async () => {
    const { device, indexPath } = await setUpVault();
    device.volume.writeFile(indexPath, new Uint8Array(10));
    await device.relaunchApp();
    expect(listPaths(await unlockOnlyVault(device))).toEqual(['a.jpg']);
  });

  it('recovers from a corrupt index in the database', async () => {
    const { device } = await setUpVault();
    device.sqlite.exec('UPDATE sealed_indexes SET sealed = randomblob(100)');
    await device.relaunchApp();
    expect(listPaths(await unlockOnlyVault(device))).toEqual(['a.jpg']);
  });

  it('reports damage and keeps every blob if both index copies are corrupt', async () => {
    const { device, indexPath } = await setUpVault(['a']);
    device.volume.writeFile(indexPath, new Uint8Array(10));
    device.sqlite.exec('UPDATE sealed_indexes SET sealed = randomblob(100)');
    const expectedPaths = device.volume.listFilePaths();
    await device.relaunchApp();
    await expect(unlockOnlyVault(device)).rejects.toMatchObject({ kind: 'index-damaged' });
    expect(device.volume.listFilePaths()).toEqual(expectedPaths);
  });

  it('opens a vault under its own name after the database is lost', async () => {
    const { device } = await setUpVault(['a']);
    await device.replaceDatabase();
    await device.relaunchApp();
    const vault = await unlockOnlyVault(device);
    expect([vault.record.getRef().name, await readText(vault, 'a')]).toEqual([
      'Work',
      'content of a',
    ]);
  });
});
