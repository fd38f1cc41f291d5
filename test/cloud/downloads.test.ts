import { writeFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { PART_BYTES } from '../../src/lib/providers/parts';
import { ROOT_ENTRY_ID } from '../../src/services/storage/entry-flags';
import { createFolder, deleteEntries } from '../../src/services/vault/edits';
import { CloudFixture, isDownload, waitUntil, waitUntilSynced } from '../support/cloud-fixture';
import { generateBytes, hashBytes } from '../support/local-fixture';
import {
  createCloudVault,
  createPickedFile,
  getEntry,
  getLocalBlobPath,
  getOnlyVault,
  importFiles,
  openExistingVault,
  readBytes,
  readText,
  unlockOnlyVault,
} from '../support/vault-helpers';

const PART_COUNT = 3;
const VIDEO = generateBytes(PART_COUNT * PART_BYTES - 1000);
const PREVIEW_URI = `data:image/jpeg;base64,${btoa('preview pixels')}`;

describe.each(['gdrive', 'dropbox'])('on a second device with %s', (providerId) => {
  async function openOnSecondDevice(files) {
    const cloud = new CloudFixture(providerId);
    const firstVault = await createCloudVault(await cloud.launchDevice(), providerId);
    await importFiles(firstVault, files);
    await waitUntil(
      () =>
        cloud.listRemoteBlobs().length ===
        files.length + files.filter((file) => file === 'a.jpg').length,
    );
    await waitUntilSynced(firstVault);
    const device = await cloud.launchDevice();
    const vault = await openExistingVault(device, providerId);
    cloud.requests.length = 0;
    return { cloud, firstVault, device, vault };
  }

  const waitUntilAvailable = (vault, path) =>
    waitUntil(
      () =>
        vault.offlineFiles.store.getState().statusById.get(getEntry(vault, path).id) ===
        'available',
    );

  describe('a download', () => {
    it('refetches a truncated part instead of reporting damage', async () => {
      const { cloud, vault } = await openOnSecondDevice([createPickedFile('video', VIDEO)]);
      cloud.interceptOnce(isDownload, 2, (sendRequest) =>
        sendRequest().then((response) => ({ ...response, body: response.body.slice(0, 99) })),
      );
      expect(hashBytes(await readBytes(vault, 'video'))).toBe(hashBytes(VIDEO));
      expect(cloud.requests.filter(isDownload)).toHaveLength(PART_COUNT + 1);
    });

    it('accepts a whole file without a Content-Length in answer to a range request', async () => {
      const { cloud, vault } = await openOnSecondDevice(['f']);
      cloud.interceptRequest = async (_request, sendRequest) => ({
        ...(await sendRequest()),
        status: 200,
        headers: new Headers(),
      });
      expect(await readText(vault, 'f')).toBe('content of f');
    });

    it('resumes after a kill and refetches at most one part', async () => {
      const { cloud, device, vault } = await openOnSecondDevice([createPickedFile('video', VIDEO)]);
      cloud.interceptOnce(isDownload, 3, (sendRequest) =>
        sendRequest().finally(() => device.killApp()),
      );
      void readBytes(vault, 'video');
      await waitUntil(() => !device.process.isAlive);
      await device.relaunchApp();
      await waitUntilSynced(getOnlyVault(device));
      expect(hashBytes(await readBytes(await unlockOnlyVault(device), 'video'))).toBe(
        hashBytes(VIDEO),
      );
      expect(cloud.requests.filter(isDownload)).toHaveLength(PART_COUNT + 1);
    });

    it('rejects with file-offline without a connection', async () => {
      const { device, vault } = await openOnSecondDevice(['f']);
      device.setNetworkType('none');
      await expect(readText(vault, 'f')).rejects.toThrow('Offline — file not available.');
    });

    it('uses cellular under Wi-Fi only if it is explicitly allowed', async () => {
      const { device, vault } = await openOnSecondDevice(['f']);
      await device.services.settings.updateSettings({ wifiOnly: true });
      device.setNetworkType('cellular');
      await expect(readText(vault, 'f')).rejects.toMatchObject({ kind: 'needs-wifi' });
      const { plaintext } = await vault.blobReader.readFileHead(getEntry(vault, 'f'), 7, {
        allowsCellular: true,
      });
      expect(new TextDecoder().decode(plaintext)).toBe('content');
    });

    it('flags the file if its blob fails authentication', async () => {
      const { cloud, vault } = await openOnSecondDevice(['f']);
      const [{ content }] = cloud.listRemoteBlobs();
      writeFileSync(cloud.account.contentStore.getPath(content), new Uint8Array(content.size));
      await expect(readText(vault, 'f')).rejects.toMatchObject({ kind: 'damaged' });
      expect([...vault.flags.getEntryIds('damaged')]).toEqual([getEntry(vault, 'f').id]);
    });
  });

  describe('Keep offline', () => {
    it('survives a lock and Clear cache', async () => {
      const { device, vault } = await openOnSecondDevice(['f']);
      await vault.offlineFiles.setPinned([getEntry(vault, 'f').id], true);
      await waitUntilAvailable(vault, 'f');
      device.setNetworkType('none');
      await vault.lockManager.lockVault();
      await device.services.vaults.clearCaches();
      expect(await readText(await unlockOnlyVault(device), 'f')).toBe('content of f');
    });

    it('follows later additions to a pinned folder', async () => {
      const { firstVault, device, vault } = await openOnSecondDevice([]);
      const folderId = await createFolder(firstVault, null, 'D');
      await waitUntilSynced(firstVault);
      await vault.sync.syncNow();
      await vault.offlineFiles.setPinned([folderId], true);
      await importFiles(firstVault, ['later'], folderId);
      await waitUntilSynced(firstVault);
      await vault.sync.syncNow();
      await waitUntilAvailable(vault, 'D/later');
      device.setNetworkType('none');
      expect(await readText(vault, 'D/later')).toBe('content of later');
    });

    it('replaces a corrupt local blob with the copy at the provider', async () => {
      const { device, vault } = await openOnSecondDevice(['f']);
      await vault.offlineFiles.setPinned([ROOT_ENTRY_ID], true);
      await waitUntilAvailable(vault, 'f');
      device.volume.writeFile(getLocalBlobPath(vault, 'f'), new Uint8Array(5));
      await expect(readText(vault, 'f')).rejects.toMatchObject({ kind: 'damaged' });
      expect(await readText(vault, 'f')).toBe('content of f');
    });

    it('frees the space when it is turned off', async () => {
      const { device, vault } = await openOnSecondDevice(['f']);
      await vault.offlineFiles.setPinned([ROOT_ENTRY_ID], true);
      await waitUntilAvailable(vault, 'f');
      await vault.offlineFiles.setPinned([ROOT_ENTRY_ID], false);
      expect(device.volume.listFilePaths().filter((path) => path.includes('.bin'))).toEqual([]);
    });
  });

  describe('a preview', () => {
    it('loads without the original or a transfer', async () => {
      const { cloud, vault } = await openOnSecondDevice(['a.jpg']);
      expect(await vault.previews.loadPreviewUri(getEntry(vault, 'a.jpg'))).toBe(PREVIEW_URI);
      expect(cloud.requests.filter(isDownload)).toHaveLength(1);
      expect(vault.transferQueue.listTransfers()).toEqual([]);
    });

    it('is deleted with its file', async () => {
      const { cloud, vault } = await openOnSecondDevice(['a.jpg']);
      await deleteEntries(vault, [getEntry(vault, 'a.jpg').id]);
      await waitUntilSynced(vault);
      expect(cloud.listRemoteBlobs()).toEqual([]);
    });
  });
});
