import { acceptName, mendName } from '../../lib/tree/names';
import type { Vault } from '../vault';
import { writeDescriptor } from './descriptor';

export const MAX_VAULT_NAME_LENGTH = 60;

/** The header holds no name, so an existing vault is named after its folder. */
export function deriveVaultName(folderName: string): string {
  return Array.from(mendName({ kind: 'folder', name: folderName }))
    .slice(0, MAX_VAULT_NAME_LENGTH)
    .join('')
    .trim();
}

/** Renames the vault on this device only. */
export async function renameVault(vault: Vault, name: string): Promise<void> {
  const changes = { name: acceptName(name, MAX_VAULT_NAME_LENGTH) };
  await vault.database.runTransaction((transaction) =>
    vault.record.updateRef(transaction, changes),
  );
  await writeDescriptor(vault, vault.record.getRef());
}
