import { bytesSource, utf8 } from '../../src/lib/bytes';
import type { ProviderId } from '../../src/lib/providers/provider';
import type { Entry, FileEntry } from '../../src/lib/tree/entry';
import type { PickedFile } from '../../src/platform/pickers';
import type { Services } from '../../src/services';
import type { CloudFolder } from '../../src/services/accounts';
import type { ImportResult } from '../../src/services/files/import-report';
import type { Vault } from '../../src/services/vault';
import { createVault } from '../../src/services/vaults/create-vault';
import { listCloudFolder, openCloudVault } from '../../src/services/vaults/open-cloud-vault';

export const PASSWORD = 'correct horse battery';

interface Device {
  services: Services;
}

export function createPickedFile(
  name: string,
  content: string | Uint8Array = `content of ${name}`,
): PickedFile {
  const bytes = typeof content === 'string' ? utf8(content) : content;
  return {
    name,
    mime: null,
    modifiedAt: null,
    size: bytes.length,
    openFile: async () => ({ ...bytesSource(bytes), close: () => Promise.resolve() }),
    getUri: async () => `picked:${name}`,
    deleteTemporaryCopy: () => Promise.resolve(),
  };
}

/** A string in `files` is the name of a file whose content is "content of <name>". */
export function importFiles(
  vault: Vault,
  files: (string | PickedFile)[],
  parentId: string | null = null,
): Promise<ImportResult> {
  return vault.importer.importFromPicker(parentId, async () =>
    files.map((file) => (typeof file === 'string' ? createPickedFile(file) : file)),
  );
}

export function listPaths(vault: Vault): string[] {
  return [...vault.session.getTree().paths().values()].sort();
}

export function getEntry(vault: Vault, path: string): Entry {
  const match = [...vault.session.getTree().paths()].find(([, entryPath]) => entryPath === path);
  if (!match) throw new Error(`No entry at path=${path}`);
  return match[0];
}

export async function readBytes(vault: Vault, path: string): Promise<Uint8Array> {
  const file = getEntry(vault, path) as FileEntry;
  return (await vault.blobReader.readFileHead(file, file.size, {})).plaintext;
}

export async function readText(vault: Vault, path: string): Promise<string> {
  return new TextDecoder().decode(await readBytes(vault, path));
}

/** Returns the path of the blob of `path` on the device's volume. */
export function getLocalBlobPath(vault: Vault, path: string): string {
  return `${vault.record.getRef().localPath}/data/${getEntry(vault, path).blobName ?? ''}.bin`;
}

export function createLocalVault({ services }: Device, name = 'Work'): Promise<Vault> {
  return createVault(services, { name, password: PASSWORD, parentFolder: null });
}

export async function linkRootFolder(
  { services }: Device,
  providerId: ProviderId,
): Promise<CloudFolder> {
  const account = await services.accounts.linkAccount(providerId);
  if (!account) throw new Error(`Linking providerId=${providerId} was cancelled`);
  return services.accounts.getRootFolder(account.id);
}

export async function createCloudVault(
  device: Device,
  providerId: ProviderId,
  name = 'Work',
): Promise<Vault> {
  const vault = await createVault(device.services, {
    name,
    password: PASSWORD,
    parentFolder: await linkRootFolder(device, providerId),
  });
  await vault.sync.syncNow();
  return vault;
}

/** Links the account and returns the first vault folder in its root. */
export async function findVaultFolder(
  device: Device,
  providerId: ProviderId,
): Promise<CloudFolder> {
  const rootFolder = await linkRootFolder(device, providerId);
  const subfolder = (await listCloudFolder(device.services, rootFolder)).subfolders.find(
    ({ isVault }) => isVault,
  );
  if (!subfolder) throw new Error(`No vault folder at providerId=${providerId}`);
  return { ...rootFolder, folderId: subfolder.id, name: subfolder.name };
}

export async function openVaultFolder({ services }: Device, folder: CloudFolder): Promise<Vault> {
  const vault = await openCloudVault(services, folder, await listCloudFolder(services, folder));
  await vault.lockManager.unlockWithPassword(PASSWORD);
  return vault;
}

export async function openExistingVault(device: Device, providerId: ProviderId): Promise<Vault> {
  return openVaultFolder(device, await findVaultFolder(device, providerId));
}

export function getOnlyVault({ services }: Device): Vault {
  const [vault, ...otherVaults] = services.vaults.listVaults();
  if (!vault || otherVaults.length > 0) throw new Error('Expected exactly 1 vault');
  return vault;
}

export async function unlockOnlyVault(device: Device): Promise<Vault> {
  const vault = getOnlyVault(device);
  await vault.lockManager.unlockWithPassword(PASSWORD);
  return vault;
}
