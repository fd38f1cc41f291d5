import type { Services } from '..';
import type { Vault } from '../vault';
import { describeLocalVault } from './descriptor';
import type { CloudFolder } from '../accounts';
import { moveVaultToCloud } from './move-to-cloud';
import { MAX_VAULT_NAME_LENGTH } from './vault-name';
import { acceptName } from '../../lib/tree/names';
import { createVaultDirectory } from '../../lib/vault/vault-directory';

interface NewVault {
  name: string;
  password: string;
  /** The parent folder at a provider, or null for a local vault. */
  parentFolder: CloudFolder | null;
}

/** Returns the new vault unlocked. A cloud vault is created locally and then moved. */
export async function createVault(
  { vaults, platform }: Services,
  { name, password, parentFolder }: NewVault,
): Promise<Vault> {
  const { vault, result: key } = await vaults.addVault(
    describeLocalVault(acceptName(name, MAX_VAULT_NAME_LENGTH)),
    (directory) =>
      createVaultDirectory(platform, directory, password, platform.clock.getWallTime()),
  );
  try {
    await vault.lockManager.unlockWithKey(key);
    if (parentFolder) await moveVaultToCloud(vault, parentFolder);
  } catch (error) {
    await vaults.removeVault(vault);
    throw error;
  }
  return vault;
}
