import { onTestFinished } from 'vitest';

import { Cluster } from './cluster';
import { getOnlyVault, listPaths, readText } from '../support/vault-helpers';

export const DAY_MS = 24 * 3_600_000;

export const isIndexPut = ({ verb, path }) => verb === 'put' && path === 'index.enc';
export const isBlobPut = ({ verb, path }) => verb === 'put' && path.startsWith('data/');

/** Two synced devices. The clock of B is one minute ahead, so its edits are the later ones. */
export async function startTwoDevices(providerId) {
  const cluster = new Cluster(providerId);
  onTestFinished(() => cluster.closeDatabases());
  const deviceA = await cluster.addDevice();
  const deviceB = await cluster.addDevice();
  deviceB.clock.wallOffsetMs += 60_000;
  return {
    cluster,
    provider: cluster.provider,
    deviceA,
    deviceB,
    vaultA: getOnlyVault(deviceA),
    vaultB: getOnlyVault(deviceB),
  };
}

export function disconnectDevices(cluster) {
  for (const device of cluster.devices) device.setNetworkType('none');
}

/** Opens the vault on a new device, and returns the content of each file by path. */
export async function readOnFreshDevice(cluster) {
  const vault = getOnlyVault(await cluster.addDevice());
  const contentsByPath = {};
  for (const path of listPaths(vault))
    contentsByPath[path] = await cluster.runToCompletion(readText(vault, path));
  return contentsByPath;
}

export function listUploadStates(vault) {
  return vault.transferQueue
    .listTransfers()
    .filter(({ direction }) => direction === 'up')
    .map(({ state }) => state);
}
