import { expect } from 'vitest';

import { openIndex } from '../../src/lib/format/sealed-index';
import { repair } from '../../src/lib/tree/repair';
import { getBlobPath } from '../../src/lib/vault/layout';
import { getOnlyVault } from '../support/vault-helpers';

/** What happened during a simulation, as far as the invariants depend on it. */
export class History {
  /** Devices that vanished, were restored from a backup, or lost their database or a blob. */
  lossyDevices = new Set();
  hasProviderFault = false;
  doneDevicesByEntryId = new Map();
  deletingDevicesByEntryId = new Map();

  recordDelete(device, entryId) {
    this.deletingDevicesByEntryId.set(entryId, [
      ...(this.deletingDevicesByEntryId.get(entryId) ?? []),
      device,
    ]);
  }

  recordDoneUploads(device) {
    for (const { direction, state, entryId } of getOnlyVault(
      device,
    ).transferQueue.listTransfers()) {
      if (direction === 'up' && state === 'done' && !this.doneDevicesByEntryId.has(entryId))
        this.doneDevicesByEntryId.set(entryId, device);
    }
  }

  /** A write can be lost only if both the provider and the device that made it lost their copy. */
  canLoseWritesOf(device) {
    return this.hasProviderFault && this.lossyDevices.has(device);
  }

  canLoseDeleteOf(entryId) {
    return (
      this.deletingDevicesByEntryId.get(entryId)?.some((device) => this.canLoseWritesOf(device)) ??
      false
    );
  }
}

export async function expectInvariants(cluster, history) {
  const freshVault = getOnlyVault(await cluster.addDevice());
  const tree = freshVault.session.getTree();
  const publications = await readPublications(cluster.provider, freshVault);

  expectDoneFilesToExist(tree, history);
  await expectLiveFilesToDecrypt(cluster, freshVault, history);
  expectBlobsToPrecedeEntries(publications, history);
  expectPublishedDeletesToHold(tree, publications, history);
  expectEqualValidTrees(cluster, tree);
  expect(
    cluster.provider.findFiles('index').map(({ path }) => path),
    'index copies',
  ).toEqual(['index.enc']);
  await expectNoOrphanBlobs(cluster.provider, freshVault, history);
}

async function readPublications(provider, vault) {
  const files = provider.writeLog.filter(({ path, device }) => path === 'index.enc' && device);
  return Promise.all(
    files.map(async (file) => ({
      ...file,
      index: await openIndex(vault.platform, vault.session.getKey(), file.bytes),
    })),
  );
}

function expectDoneFilesToExist(tree, history) {
  for (const [entryId, device] of history.doneDevicesByEntryId) {
    if (history.deletingDevicesByEntryId.has(entryId) || history.canLoseWritesOf(device)) continue;
    expect(tree.get(entryId), `entry of done upload ${entryId}`).toBeDefined();
  }
}

async function expectLiveFilesToDecrypt(cluster, vault, history) {
  for (const file of vault.session
    .getTree()
    .files()
    .filter(({ id }) => !history.canLoseDeleteOf(id))) {
    const { plaintext } = await cluster.runToCompletion(
      vault.blobReader.readFileHead(file, file.size, { skipsCache: true }),
    );
    expect(plaintext, `content of live entry ${file.id}`).toHaveLength(file.size);
  }
}

function expectBlobsToPrecedeEntries(publications, history) {
  for (const { index, existingPaths } of publications) {
    const files = index.entries.filter(
      ({ id, blobName }) => blobName && !history.deletingDevicesByEntryId.has(id),
    );
    expect(
      files.filter(({ blobName }) => !existingPaths.has(getBlobPath(blobName))),
      'entries published before their blob',
    ).toEqual([]);
  }
}

function expectPublishedDeletesToHold(tree, publications, history) {
  const removedIds = publications.flatMap(({ index }) => index.removed.map(({ id }) => id));
  expect(
    removedIds.filter((id) => tree.get(id) && !history.canLoseDeleteOf(id)),
    'resurrected entries',
  ).toEqual([]);
}

function expectEqualValidTrees(cluster, expectedTree) {
  const serializeTree = (tree) =>
    Array.from(tree.paths(), ([{ id }, path]) => `${id} ${path}`).sort();
  expect(repair(expectedTree.index).repairs, 'repairs left to make').toEqual([]);
  const lowerCasePaths = Array.from(expectedTree.paths().values(), (path) => path.toLowerCase());
  expect(new Set(lowerCasePaths).size, 'reachable entries with unique paths').toBe(
    expectedTree.entries.length,
  );
  for (const device of cluster.devices.filter(({ isLost }) => !isLost)) {
    const vault = getOnlyVault(device);
    expect(serializeTree(vault.session.getTree()), 'tree of a device').toEqual(
      serializeTree(expectedTree),
    );
    expect(vault.record.getRef().syncState, 'sync state of a device').toBe('idle');
  }
}

async function expectNoOrphanBlobs(provider, vault, history) {
  const referencedPaths = new Set();
  for (const file of vault.session.getTree().files()) {
    referencedPaths
      .add(getBlobPath(file.blobName))
      .add(getBlobPath(await vault.previewStorage.getBlobName(file)));
    expect(
      provider.findFiles(getBlobPath(file.blobName)).length,
      'copies of a blob',
    ).toBeLessThanOrEqual(1);
  }
  const orphans = provider
    .findFiles('data/')
    .filter(({ path, device }) => !referencedPaths.has(path) && !history.lossyDevices.has(device));
  expect(
    orphans.map(({ path }) => path),
    'orphan blobs',
  ).toEqual([]);
}
