import type { Services } from '..';
import { deriveVaultName } from './vault-name';
import { ignoreError } from '../../lib/errors';
import { writeFileBytes, writeOrDeleteFile } from '../../lib/file-io';
import { parseHeader } from '../../lib/format/header';
import type { FolderListing } from '../../lib/providers/provider';
import { HEADER_FILE } from '../../lib/vault/layout';
import { readHeader } from '../../lib/vault/vault-directory';
import type { CloudFolder } from '../accounts';
import { downloadHeader } from '../sync/remote-vault';
import type { Vault } from '../vault';

export function listCloudFolder(
  { accounts, connectivity }: Services,
  { accountId, folderId }: CloudFolder,
  callerSignal?: AbortSignal,
): Promise<FolderListing> {
  return connectivity.runOnline({ signal: callerSignal, allowsCellular: true }, (signal) =>
    accounts.getClient(accountId).listFolder(folderId, { signal }),
  );
}

/** Registers the vault in `folder`, whose listing is `listing`. A known vault is returned as it is. */
export async function openCloudVault(
  { accounts, connectivity, vaults }: Services,
  folder: CloudFolder,
  listing: FolderListing,
): Promise<Vault> {
  const { accountId, folderId, name } = folder;
  const store = accounts.getClient(accountId).openStore(folderId);
  const header = await connectivity.runOnline({ allowsCellular: true }, (signal) =>
    downloadHeader({ store, signal }, listing.header),
  );

  for (const vault of vaults.listVaults()) {
    const { providerAccountId, remoteFolderId } = vault.record.getRef();
    if (providerAccountId !== accountId || remoteFolderId !== folderId) continue;
    const localHeader = await readHeader(vault.blobs.vaultDirectory).catch(ignoreError);
    // A lost local header is restored, which makes the vault's queued uploads readable again.
    if (!localHeader)
      await writeOrDeleteFile(vault.blobs.vaultDirectory, HEADER_FILE, (sink) =>
        sink.write(header),
      );
    if (parseHeader(localHeader ?? header).vaultId === parseHeader(header).vaultId) return vault;
  }

  const description = {
    name: deriveVaultName(name),
    location: accounts.getAccount(accountId).provider,
    providerAccountId: accountId,
    remoteFolderId: folderId,
  };
  return (
    await vaults.addVault(description, (directory) =>
      writeFileBytes(directory, HEADER_FILE, header),
    )
  ).vault;
}
