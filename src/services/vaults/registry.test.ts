import { expect, it } from 'vitest';

import { createVault } from './create-vault';
import { CloudFixture, waitUntilSynced } from '../../../test/support/cloud-fixture';
import { launchLocalDevice } from '../../../test/support/local-fixture';
import {
  createCloudVault,
  createLocalVault,
  importFiles,
  linkRootFolder,
  PASSWORD,
  readText,
  unlockOnlyVault,
} from '../../../test/support/vault-helpers';

it('removes one vault and leaves the other intact', async () => {
  const device = await launchLocalDevice();
  const [removedVault, keptVault] = [
    await createLocalVault(device),
    await createLocalVault(device),
  ];
  await importFiles(keptVault, ['a']);
  await device.services.vaults.removeVault(removedVault);
  await device.relaunchApp();
  expect(await readText(await unlockOnlyVault(device), 'a')).toBe('content of a');
  expect(device.volume.listFilePaths(removedVault.record.getRef().localPath)).toEqual([]);
});

it('leaves a removed cloud vault at its provider', async () => {
  const cloud = new CloudFixture('dropbox');
  const device = await cloud.launchDevice();
  const vault = await createCloudVault(device, 'dropbox');
  await importFiles(vault, ['a']);
  await waitUntilSynced(vault);
  await device.services.vaults.removeVault(vault);
  expect(cloud.listRemotePaths()).toHaveLength(3);
});

it('leaves no local vault behind if creating a cloud vault fails', async () => {
  const device = await new CloudFixture('gdrive').launchDevice();
  const parentFolder = await linkRootFolder(device, 'gdrive');
  device.setNetworkType('none');
  await expect(
    createVault(device.services, { name: 'Work', password: PASSWORD, parentFolder }),
  ).rejects.toMatchObject({ kind: 'offline' });
  expect([device.services.vaults.listVaults(), device.volume.listFilePaths()]).toEqual([[], []]);
});

it('keeps the files of a vault whose header is missing', async () => {
  const device = await launchLocalDevice();
  const vault = await createLocalVault(device);
  await importFiles(vault, ['a']);
  device.volume.deletePath(`${vault.record.getRef().localPath}/vault.json`);
  const expectedPaths = device.volume.listFilePaths();
  await device.relaunchApp();
  await expect(unlockOnlyVault(device)).rejects.toThrow('Not a vault or unsupported format.');
  expect(device.volume.listFilePaths()).toEqual(expectedPaths);
});
