import fs from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { launchLocalDevice } from './support/local-fixture';
import { PASSWORD, readText } from './support/vault-helpers';
import { nodeEngine } from '../cli/node/engine';

// Each fixture is the storage of a device as a release left it. Every later release must open it.

async function launchFromFixture(fixturePath) {
  const device = await launchLocalDevice({ cipher: nodeEngine.cipher });
  device.setNetworkType('none');
  await device.replaceDatabase(new Uint8Array(fs.readFileSync(join(fixturePath, 'tuckaway.db'))));
  for (const path of fs.readdirSync(fixturePath, { recursive: true })) {
    if (fs.statSync(join(fixturePath, path)).isFile())
      device.volume.writeFile(path, new Uint8Array(fs.readFileSync(join(fixturePath, path))));
  }
  await device.relaunchApp();
  return device.services;
}

describe('a device on database version 1', () => {
  const fixturePath = 'test/fixtures/device-v1';

  it('keeps its settings', async () => {
    expect((await launchFromFixture(fixturePath)).settings.store.getState()).toMatchObject({
      autoLockMinutes: 15,
      wifiOnly: true,
    });
  });

  it.each(['local', 'dropbox'])('opens the files of its %s vault', async (location) => {
    const vault = (await launchFromFixture(fixturePath)).vaults
      .listVaults()
      .find(({ record }) => record.getRef().location === location);
    await vault.lockManager.unlockWithPassword(PASSWORD);
    expect(await readText(vault, 'a.jpg')).toBe('content of a.jpg');
  });

  it('keeps its queued upload', async () => {
    const transfers = (await launchFromFixture(fixturePath)).vaults
      .listVaults()
      .flatMap(({ transferQueue }) => transferQueue.listTransfers());
    expect(transfers).toMatchObject([{ direction: 'up', state: 'queued' }]);
  });
});
