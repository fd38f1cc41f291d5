import { describe, expect, it, vi } from 'vitest';

import { CloudFixture, waitUntil, waitUntilSynced } from '../../../test/support/cloud-fixture';
import { generateBytes, launchLocalDevice } from '../../../test/support/local-fixture';
import { MemoryVolume } from '../../../test/support/memory-file-system';
import { PICKER_COPIES_PATH } from '../../../test/support/test-device';
import {
  createCloudVault,
  createLocalVault,
  createPickedFile,
  getEntry,
  importFiles,
  listPaths,
  readText,
  unlockOnlyVault,
} from '../../../test/support/vault-helpers';
import { utf8 } from '../../lib/bytes';
import { AppError } from '../../lib/errors';

async function setUpVault(overrides) {
  const device = await launchLocalDevice(overrides);
  return { device, vault: await createLocalVault(device) };
}

const listReports = ({ notifications }) => notifications.store.getState().reports;
const listBlobFiles = (device) =>
  device.volume.listFilePaths().filter((path) => path.includes('/data/'));

describe('an import', () => {
  it("keeps the source file's date", async () => {
    const { vault } = await setUpVault();
    await importFiles(vault, [{ ...createPickedFile('a'), modifiedAt: Date.UTC(2019, 4, 1) }]);
    expect(getEntry(vault, 'a').contentDate).toBe('2019-05-01T00:00:00.000Z');
  });

  it('adds a directory with all of its descendants', async () => {
    const { vault } = await setUpVault();
    const volume = new MemoryVolume();
    volume.writeFile('2026/a.txt', utf8('text'));
    await vault.importer.importFromPicker(null, async () => ({
      ...volume.mountFileSystem(),
      name: 'Tax',
    }));
    expect(listPaths(vault)).toEqual(['Tax', 'Tax/2026', 'Tax/2026/a.txt']);
  });

  it('names an unreadable file and adds the others', async () => {
    const { vault } = await setUpVault();
    await importFiles(vault, [
      'a',
      { ...createPickedFile('bad'), openFile: () => Promise.reject(new Error('EIO')) },
      'c',
    ]);
    expect(listPaths(vault)).toEqual(['a', 'c']);
    expect(listReports(vault)[0]).toMatchObject({
      title: '1 item not added',
      items: [{ name: 'bad' }],
    });
  });

  it('keeps the finished files and no partial blob when it is cancelled', async () => {
    const { device, vault } = await setUpVault();
    const slowFile = createPickedFile('slow');
    const openAfterCancel = async () => {
      await waitUntil(() => listBlobFiles(device).some((path) => path.endsWith('.bin')));
      vault.jobs.store.getState().jobs[0].cancelJob();
      return slowFile.openFile();
    };
    await importFiles(vault, ['a', { ...slowFile, openFile: openAfterCancel }]);
    expect(listPaths(vault)).toEqual(['a']);
    expect(listBlobFiles(device)).toHaveLength(1);
  });

  it('mentions the unencrypted originals only the first time', async () => {
    const { vault } = await setUpVault();
    await importFiles(vault, ['a']);
    await importFiles(vault, ['b']);
    expect(listReports(vault)).toMatchObject([
      { message: expect.stringContaining('still where they were, unencrypted') },
    ]);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Unsupported codec'))],
    ['hangs', () => new Promise(() => undefined)],
  ])('completes if rendering the preview %s', async (_outcome, createPreview) => {
    const { vault } = await setUpVault({ createPreview });
    expect(await importFiles(vault, ['a.jpg'])).toMatchObject({ addedCount: 1, failures: [] });
  });
});

describe('an import whose vault locks while the picker is open', () => {
  async function importAcrossLock() {
    const { device, vault } = await setUpVault();
    const copyPath = `${PICKER_COPIES_PATH}/a`;
    const importing = vault.importer.importFromPicker(null, async () => {
      device.volume.writeFile(copyPath, utf8('picked'));
      await vault.lockManager.lockVault();
      return [
        { ...createPickedFile('a'), openFile: () => vault.platform.fileSystem.openFile(copyPath) },
      ];
    });
    await waitUntil(() => listBlobFiles(device).some((path) => path.endsWith('.bin')));
    return { device, importing };
  }

  it('deletes the picker copy without waiting for an unlock', async () => {
    const { device } = await importAcrossLock();
    await vi.waitFor(() => expect(device.volume.listFilePaths('cache')).toEqual([]));
  });

  it('commits the file at the next unlock', async () => {
    const { device, importing } = await importAcrossLock();
    const vault = await unlockOnlyVault(device);
    await importing;
    expect(await readText(vault, 'a')).toBe('picked');
  });

  it('reports how many files to add again if the app is killed first', async () => {
    const { device } = await importAcrossLock();
    await device.relaunchApp();
    expect(listReports(await unlockOnlyVault(device))).toMatchObject([
      { title: '1 file not added' },
    ]);
    expect(listBlobFiles(device)).toEqual([]);
  });
});

describe('a fault at any write of an import', () => {
  const throwDeviceFull = () => {
    throw new AppError('device-full');
  };

  it.each([
    ['a kill', (device) => device.killApp()],
    ['a full device', throwDeviceFull],
  ])(
    'leaves earlier files intact and the new file complete or absent: %s',
    async (_fault, injectFault) => {
      let wasInjected = true;
      for (let faultIndex = 0; wasInjected; faultIndex++) {
        const { device, vault } = await setUpVault();
        await importFiles(vault, ['a', 'b', 'c']);
        let writeCount = 0;
        device.onWrite = () => writeCount++ === faultIndex && injectFault(device);
        await Promise.race([
          Promise.allSettled([importFiles(vault, ['d'])]),
          new Promise(setImmediate),
        ]);
        wasInjected = writeCount > faultIndex;

        await device.relaunchApp();
        const reopenedVault = await unlockOnlyVault(device);
        const paths = listPaths(reopenedVault);
        expect(paths.slice(0, 3)).toEqual(['a', 'b', 'c']);
        expect(listBlobFiles(device)).toHaveLength(paths.length);
        for (const path of paths)
          expect(await readText(reopenedVault, path)).toBe(`content of ${path}`);
      }
    },
  );
});

describe('an import that is larger than the free space', () => {
  const files = Array.from({ length: 30 }, (_, index) =>
    createPickedFile(`file ${index}`, generateBytes(100_000)),
  );

  it('completes in a cloud vault by uploading to free space', async () => {
    const device = await new CloudFixture('dropbox').launchDevice();
    const vault = await createCloudVault(device, 'dropbox');
    device.volume.capacityBytes = 550_000;
    expect(await importFiles(vault, files)).toMatchObject({ addedCount: 30, failures: [] });
    await waitUntilSynced(vault);
  });

  it('names each file that did not fit in a local vault', async () => {
    const { device, vault } = await setUpVault();
    device.volume.capacityBytes = 550_000;
    await importFiles(vault, files);
    expect(listReports(vault)[0].items).toEqual(
      Array(25).fill({
        name: expect.any(String),
        detail: expect.stringContaining('device is full'),
      }),
    );
  });
});
