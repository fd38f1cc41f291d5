import { describe, expect, it } from 'vitest';

import { exportEntries, exportVault, shareFile } from './export-files';
import { flipBit, launchLocalDevice } from '../../../test/support/local-fixture';
import { MemoryVolume } from '../../../test/support/memory-file-system';
import {
  createLocalVault,
  getEntry,
  getLocalBlobPath,
  importFiles,
} from '../../../test/support/vault-helpers';
import { utf8 } from '../../lib/bytes';
import { createFolder } from '../vault/edits';

async function setUpVault() {
  const device = await launchLocalDevice();
  const vault = await createLocalVault(device);
  await importFiles(vault, ['a.txt']);
  await importFiles(vault, ['b.txt'], await createFolder(vault, null, 'Tax'));
  return { device, vault, output: new MemoryVolume() };
}

describe('an export', () => {
  it('writes the whole vault with its structure into a directory named after it', async () => {
    const { vault, output } = await setUpVault();
    await exportVault(vault, output.mountFileSystem());
    expect(output.listFilePaths()).toEqual(['Work/Tax/b.txt', 'Work/a.txt']);
    expect(output.readFile('Work/Tax/b.txt')).toEqual(utf8('content of b.txt'));
  });

  it('does not overwrite an existing file', async () => {
    const { vault, output } = await setUpVault();
    output.writeFile('a.txt', utf8('existing'));
    await exportEntries(vault, [getEntry(vault, 'a.txt')], output.mountFileSystem());
    expect([output.readFile('a.txt'), output.readFile('a (2).txt')]).toEqual([
      utf8('existing'),
      utf8('content of a.txt'),
    ]);
  });

  it('writes no byte of a damaged file', async () => {
    const { device, vault, output } = await setUpVault();
    const blobPath = getLocalBlobPath(vault, 'a.txt');
    device.volume.writeFile(blobPath, flipBit(device.volume.readFile(blobPath), -1));
    let writeCount = 0;
    await exportEntries(
      vault,
      [getEntry(vault, 'a.txt')],
      output.mountFileSystem(async () => void writeCount++),
    );
    expect(writeCount).toBe(0);
  });
});

describe('a shared file', () => {
  it('has its real name and content', async () => {
    const { device, vault } = await setUpVault();
    await shareFile(vault, getEntry(vault, 'a.txt'));
    expect(device.sharedPaths).toEqual([expect.stringMatching(/^cache\/.*\/a\.txt$/)]);
    expect(device.volume.readFile(device.sharedPaths[0])).toEqual(utf8('content of a.txt'));
  });

  it('is deleted after ten minutes', async () => {
    const { device, vault } = await setUpVault();
    await shareFile(vault, getEntry(vault, 'a.txt'));
    device.clock.advanceTime(10 * 60_000);
    await expect.poll(() => device.volume.listFilePaths('cache')).toEqual([]);
  });

  it('is deleted at the next launch', async () => {
    const { device, vault } = await setUpVault();
    await shareFile(vault, getEntry(vault, 'a.txt'));
    await device.relaunchApp();
    expect(device.volume.listFilePaths('cache')).toEqual([]);
  });
});
