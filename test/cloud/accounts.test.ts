import { describe, expect, it } from 'vitest';

import { getBackendUrl, TEST_LOGINS } from '../../dev/stand-in-config';
import { sendFetchRequest } from '../../src/platform/fetch-http';
import { CloudFixture, waitUntil, waitUntilSynced } from '../support/cloud-fixture';
import { launchLocalDevice } from '../support/local-fixture';
import { createCloudVault, importFiles } from '../support/vault-helpers';

const isRefresh = ({ url }) => url.endsWith('/refresh');

function setBackendMode(cloud, mode) {
  const realUrl = getBackendUrl(cloud.baseUrl, 'real');
  cloud.interceptRequest = (request) =>
    sendFetchRequest(request.url.replace(realUrl, getBackendUrl(cloud.baseUrl, mode)), request);
}

describe.each(['gdrive', 'dropbox'])('a %s account', (providerId) => {
  async function setUpVault() {
    const cloud = new CloudFixture(providerId);
    const device = await cloud.launchDevice();
    const vault = await createCloudVault(device, providerId);
    await waitUntilSynced(vault);
    return {
      cloud,
      device,
      vault,
      accounts: device.services.accounts,
      accountId: vault.record.getRef().providerAccountId,
    };
  }

  it('keeps its tokens in the secure store and not in the database', async () => {
    const { device, accountId } = await setUpVault();
    expect(device.secrets.get(`prov_${accountId}`)).toContain('token-');
    expect(Buffer.from(device.sqlite.export()).includes('token-')).toBe(false);
  });

  it('shares one refresh among concurrent requests', async () => {
    const { cloud, accounts, accountId } = await setUpVault();
    cloud.account.accessTokens.clear();
    await Promise.all([1, 2, 3].map(() => accounts.getClient(accountId).getProfile()));
    expect(cloud.requests.filter(isRefresh)).toHaveLength(1);
  });

  it('needs a re-link after its grant is revoked', async () => {
    const { cloud, vault } = await setUpVault();
    cloud.account.revokeTokens();
    await vault.sync.syncNow();
    expect(vault.record.getRef()).toMatchObject({ syncState: 'error', syncError: 'relink' });
  });

  it('recovers by itself after a backend outage', async () => {
    const { cloud, vault } = await setUpVault();
    cloud.account.accessTokens.clear();
    setBackendMode(cloud, '503');
    expect(await vault.sync.syncNow()).toBe('relink');
    setBackendMode(cloud, 'real');
    await waitUntilSynced(vault);
  });

  it('is pending, not in error, while offline', async () => {
    const { device, vault } = await setUpVault();
    device.setNetworkType('none');
    await vault.sync.syncNow();
    expect(vault.record.getRef()).toMatchObject({ syncState: 'pending', syncError: null });
  });

  it('keeps its vaults but no tokens after Unlink', async () => {
    const { device, accounts, accountId } = await setUpVault();
    await accounts.unlinkAccount(accountId);
    expect(device.secrets.has(`prov_${accountId}`)).toBe(false);
    expect(device.services.vaults.listVaults()).toHaveLength(1);
  });

  it('resumes its queue when it is linked again', async () => {
    const { cloud, vault, accounts, accountId } = await setUpVault();
    await accounts.unlinkAccount(accountId);
    await importFiles(vault, ['f']);
    await accounts.linkAccount(providerId);
    await waitUntilSynced(vault);
    expect(cloud.listRemoteBlobs()).toHaveLength(1);
  });

  it('is not replaced by linking another account', async () => {
    const { cloud, vault, accounts, accountId } = await setUpVault();
    await accounts.unlinkAccount(accountId);
    cloud.email = 'other@example.test';
    await accounts.linkAccount(providerId);
    expect(await vault.sync.syncNow()).toBe('relink');
  });

  it('has its tokens deleted on a fresh install', async () => {
    const { device, accountId } = await setUpVault();
    await device.replaceDatabase();
    await device.relaunchApp();
    expect(device.secrets.has(`prov_${accountId}`)).toBe(false);
  });

  it('links with the fixed tokens of the stand-in backend', async () => {
    const { cloud, accounts } = await setUpVault();
    setBackendMode(cloud, 'fixed');
    expect(await accounts.linkAccount(providerId)).toMatchObject({ label: TEST_LOGINS[0] });
  });

  it('fails to link if the backend does not answer within 15 seconds', async () => {
    const { cloud, device, accounts } = await setUpVault();
    setBackendMode(cloud, 'slow');
    cloud.requests.length = 0;
    const linking = accounts.linkAccount(providerId);
    await waitUntil(() => cloud.requests.length > 0);
    device.clock.advanceTime(15_000);
    await expect(linking).rejects.toMatchObject({ kind: 'backend-unavailable' });
  });

  it('cannot be linked in a build without cloud configuration', async () => {
    const { services } = await launchLocalDevice();
    await expect(services.accounts.linkAccount(providerId)).rejects.toMatchObject({
      kind: 'cloud-not-configured',
    });
  });
});
