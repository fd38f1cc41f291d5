import { describe, expect, it } from 'vitest';

import { backUpVault } from './backup';
import { checkVault } from './check';
import { CloudFixture, waitUntilSynced } from '../../../test/support/cloud-fixture';
import { flipBit, launchLocalDevice } from '../../../test/support/local-fixture';
import { MemoryVolume } from '../../../test/support/memory-file-system';
import {
  createCloudVault,
  createLocalVault,
  getLocalBlobPath,
  importFiles,
  listPaths,
  PASSWORD,
  readText,
} from '../../../test/support/vault-helpers';
import { scopeDirectory } from '../../lib/subdirectory';
import { restoreVault } from '../vaults/restore-vault';

async function setUpVault() {
  const device = await launchLocalDevice();
  device.clock.wallOffsetMs = new Date(2027, 0, 7, 12).getTime();
  const vault = await createLocalVault(device);
  await importFiles(vault, ['a', 'b', 'c']);
  return { device, vault, target: new MemoryVolume() };
}

async function restoreFrom(device, target) {
  const [{ name }] = await target.mountFileSystem().listEntries('');
  const vault = await restoreVault(device.services, {
    ...scopeDirectory(target.mountFileSystem(), name),
    name,
  });
  await vault.lockManager.unlockWithPassword(PASSWORD);
  return vault;
}

function corruptBlob(device, vault, path) {
  const blobPath = getLocalBlobPath(vault, path);
  device.volume.writeFile(blobPath, flipBit(device.volume.readFile(blobPath), 13));
}

const getLastReport = ({ notifications }) => notifications.store.getState().reports.at(-1);

describe('backUpVault', () => {
  it('writes each backup to a new dated directory', async () => {
    const { vault, target } = await setUpVault();
    await backUpVault(vault, target.mountFileSystem());
    await backUpVault(vault, target.mountFileSystem());
    expect(await target.mountFileSystem().listEntries('')).toMatchObject([
      { name: 'Work 2027-01-07' },
      { name: 'Work 2027-01-07 (2)' },
    ]);
  });

  it('records the time of the backup', async () => {
    const { device, vault, target } = await setUpVault();
    await backUpVault(vault, target.mountFileSystem());
    expect(vault.record.getRef().lastBackupAt).toBe(device.clock.getWallTime());
  });

  it('names a damaged file and backs up the others', async () => {
    const { device, vault, target } = await setUpVault();
    corruptBlob(device, vault, 'b');
    await backUpVault(vault, target.mountFileSystem());
    expect(getLastReport(vault).items).toMatchObject([{ name: 'b' }]);
    expect(await readText(await restoreFrom(device, target), 'c')).toBe('content of c');
  });

  it('leaves no incomplete backup if the destination is full', async () => {
    const { vault, target } = await setUpVault();
    target.capacityBytes = 100;
    await expect(backUpVault(vault, target.mountFileSystem())).rejects.toMatchObject({
      kind: 'device-full',
    });
    expect([target.listFilePaths(), vault.record.getRef().lastBackupAt]).toEqual([[], null]);
  });

  it('says so and leaves no incomplete backup if the vault locks', async () => {
    const { vault, target } = await setUpVault();
    const directory = target.mountFileSystem(
      async () => void (target.listFilePaths().length > 0 && vault.lockManager.lockVault()),
    );
    await expect(backUpVault(vault, directory)).rejects.toThrow(
      'The vault was locked before this finished.',
    );
    expect(target.listFilePaths()).toEqual([]);
  });

  it('detects a destination that corrupts what is written', async () => {
    const { vault, target } = await setUpVault();
    const directory = target.mountFileSystem();
    const createFile = (path) =>
      directory
        .createFile(path)
        .then((writer) => ({ ...writer, write: (bytes) => writer.write(flipBit(bytes, 0)) }));
    await expect(backUpVault(vault, { ...directory, createFile })).rejects.toMatchObject({
      kind: 'copy-failed',
    });
  });

  it('downloads the blobs of a cloud vault', async () => {
    const device = await new CloudFixture('gdrive').launchDevice();
    const vault = await createCloudVault(device, 'gdrive');
    await importFiles(vault, ['a']);
    await waitUntilSynced(vault);
    const target = new MemoryVolume();
    await backUpVault(vault, target.mountFileSystem());
    expect(await readText(await restoreFrom(await launchLocalDevice(), target), 'a')).toBe(
      'content of a',
    );
  });
});

describe('restoreVault', () => {
  it('opens the backup of a known vault as a separate vault', async () => {
    const { device, vault, target } = await setUpVault();
    await backUpVault(vault, target.mountFileSystem());
    await importFiles(vault, ['d']);
    expect(listPaths(await restoreFrom(device, target))).toEqual(['a', 'b', 'c']);
    expect(listPaths(vault)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('rejects a directory without a header', async () => {
    const { device, target } = await setUpVault();
    target.writeFile('Photos/a.jpg', new Uint8Array(1));
    await expect(restoreFrom(device, target)).rejects.toThrow('Not a vault or unsupported format.');
  });

  it('leaves no files if the app is killed while copying', async () => {
    const { vault, target } = await setUpVault();
    await backUpVault(vault, target.mountFileSystem());
    const newDevice = await launchLocalDevice();
    newDevice.onWrite = () =>
      newDevice.volume.listFilePaths().some((path) => path.endsWith('.bin')) && newDevice.killApp();
    void restoreFrom(newDevice, target);
    await expect.poll(() => newDevice.process.isAlive).toBe(false);
    await newDevice.relaunchApp();
    expect(newDevice.volume.listFilePaths()).toEqual([]);
  });
});

describe('checkVault', () => {
  it('names each damaged or missing file', async () => {
    const { device, vault } = await setUpVault();
    corruptBlob(device, vault, 'a');
    device.volume.deletePath(getLocalBlobPath(vault, 'c'));
    await checkVault(vault);
    expect(getLastReport(vault).title).toBe('2 files damaged or missing');
    expect(
      getLastReport(vault)
        .items.map(({ name }) => name)
        .sort(),
    ).toEqual(['a', 'c']);
  });
});
