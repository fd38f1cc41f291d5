import { isFile, isFolder } from '../../src/lib/tree/entry';
import {
  createFolder,
  deleteEntries,
  moveEntries,
  renameEntry,
} from '../../src/services/vault/edits';
import { cancelTransfers, retryTransfers } from '../../src/services/vault/transfer-actions';
import { createPickedFile, getOnlyVault, importFiles, PASSWORD } from '../support/vault-helpers';

// Each action is [weight, function]. A user action runs concurrently with everything else. A fault
// action is awaited, and must not depend on a provider request.

const NAMES = ['a', 'A', 'b.txt', 'c.jpg', 'a (conflict)'];

const listTransferIds = (vault) => vault.transferQueue.listTransfers().map(({ id }) => id);
const pickFolderId = (random, tree) =>
  random.pickItem([null, ...tree.entries.filter(isFolder).map(({ id }) => id)]);

/** Actions that need an unlocked vault. */
export const EDIT_ACTIONS = {
  addFiles: [
    8,
    ({ random, vault, tree }) => {
      const files = Array.from({ length: 1 + random.nextInteger(2) }, () =>
        createPickedFile(random.pickItem(NAMES), random.nextId()),
      );
      return importFiles(vault, files, pickFolderId(random, tree));
    },
  ],
  addFolder: [
    4,
    ({ random, vault, tree }) =>
      createFolder(vault, pickFolderId(random, tree), random.pickItem(NAMES)),
  ],
  renameEntry: [
    4,
    ({ random, vault, tree }) =>
      renameEntry(vault, random.pickItem(tree.entries)?.id, random.pickItem(NAMES)),
  ],
  moveEntry: [
    5,
    ({ random, vault, tree }) =>
      moveEntries(vault, [random.pickItem(tree.entries)?.id], pickFolderId(random, tree)),
  ],
  deleteEntry: [
    3,
    ({ random, vault, tree, history, device }) => {
      const entryIds = [random.pickItem(tree.entries)?.id];
      for (const { id } of tree.withDescendants(entryIds)) history.recordDelete(device, id);
      return deleteEntries(vault, entryIds);
    },
  ],
  pinFile: [
    1,
    ({ random, vault, tree }) =>
      vault.offlineFiles.setPinned(
        [random.pickItem(tree.entries.filter(isFile))?.id ?? ''],
        random.nextBoolean(),
      ),
  ],
  lockVault: [2, ({ vault }) => vault.lockManager.lockVault()],
};

export const LOCKED_ACTIONS = {
  unlockVault: [20, ({ vault }) => vault.lockManager.unlockWithPassword(PASSWORD)],
};

export const COMMON_ACTIONS = {
  refreshVault: [3, ({ vault }) => vault.sync.syncNow()],
  cancelTransfer: [
    1,
    ({ random, vault }) => cancelTransfers(vault, [random.pickItem(listTransferIds(vault))]),
  ],
  retryTransfers: [1, ({ vault }) => retryTransfers(vault, listTransferIds(vault))],
  clearCache: [1, ({ device }) => device.services.vaults.clearCaches()],
  changeNetwork: [
    3,
    async ({ random, device }) => device.setNetworkType(random.nextBoolean(0.65) ? 'wifi' : 'none'),
  ],
  advanceClock: [
    4,
    async ({ random, device }) =>
      device.clock.advanceTime(random.pickItem([2000, 60_000, 25 * 3_600_000])),
  ],
};

export const CRASH_FAULTS = {
  killAtWrite: [
    10,
    ({ random, device }) => {
      let remainingWrites = random.nextInteger(30);
      device.onWrite = () => remainingWrites-- === 0 && device.killApp();
    },
  ],
  truncateIndexFile: [
    1,
    ({ device }) => {
      device.killApp();
      device.volume.writeFile(
        `${getOnlyVault(device).record.getRef().localPath}/index.enc`,
        new Uint8Array(40),
      );
    },
  ],
};

export const DEVICE_LOSS_FAULTS = {
  takeBackup: [
    3,
    ({ device }) => {
      device.killApp();
      device.backup = { volume: device.volume.cloneVolume(), database: device.sqlite.export() };
    },
  ],
  restoreBackup: [
    3,
    async ({ device, history }) => {
      if (!device.backup) return;
      history.lossyDevices.add(device);
      await device.replaceDatabase(device.backup.database);
      device.volume = device.backup.volume.cloneVolume();
    },
  ],
  loseDatabase: [
    1,
    async ({ device, history }) => {
      history.lossyDevices.add(device);
      await device.replaceDatabase();
    },
  ],
  truncateQueuedBlob: [
    1,
    ({ device, vault, history }) => {
      const [upload] = vault.transferQueue.listUploads('queued');
      if (!upload) return;
      history.lossyDevices.add(device);
      device.killApp();
      device.volume.writeFile(
        `${vault.record.getRef().localPath}/data/${upload.blobName}.bin`,
        new Uint8Array(3),
      );
    },
  ],
  loseDevice: [
    1,
    ({ cluster, device, history }) => {
      if (cluster.devices.filter(({ isLost }) => !isLost).length === 1) return;
      history.lossyDevices.add(device);
      device.isLost = true;
      device.killApp();
    },
  ],
};

export const PROVIDER_FAULTS = {
  rollBackIndex: [
    3,
    ({ random, cluster: { provider }, history }) => {
      history.hasProviderFault = true;
      provider.overwriteIndex(
        random.pickItem(provider.writeLog.filter(({ path }) => path === 'index.enc')).bytes,
      );
    },
  ],
  corruptIndex: [
    1,
    ({ random, cluster: { provider }, history }) => {
      history.hasProviderFault = true;
      provider.overwriteIndex(random.nextBytes(60));
    },
  ],
};

export function pickAction(random, actions) {
  const weightedNames = Object.entries(actions).flatMap(([name, [weight]]) =>
    Array(weight).fill(name),
  );
  return actions[random.pickItem(weightedNames)][1];
}
