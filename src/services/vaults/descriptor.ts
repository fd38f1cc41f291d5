import * as z from 'zod/mini';

import { utf8 } from '../../lib/bytes';
import type { VaultRef } from '../../lib/db/schema';
import { readFileBytes, writeFileBytes } from '../../lib/file-io';
import { PROVIDER_IDS } from '../../lib/providers/provider';
import type { ServiceContext } from '../context';

// A descriptor is a JSON file beside a vault's directory. It duplicates the vault's name and
// location, so that the vault can be registered again if the database is lost.

const MAX_DESCRIPTOR_BYTES = 4096;

const descriptorSchema = z.object({
  name: z.string(),
  remote: z.nullable(
    z.object({
      provider: z.enum(PROVIDER_IDS),
      folderId: z.string(),
      remoteId: z.string(),
      label: z.string(),
    }),
  ),
});

export type VaultDescription = Pick<
  VaultRef,
  'name' | 'location' | 'providerAccountId' | 'remoteFolderId'
>;

export function describeLocalVault(name: string): VaultDescription {
  return { name, location: 'local', providerAccountId: null, remoteFolderId: null };
}

export function getDescriptorPath(localPath: string): string {
  return `${localPath}.json`;
}

export function writeDescriptor(
  { platform, accounts }: ServiceContext,
  ref: VaultDescription & Pick<VaultRef, 'localPath'>,
): Promise<void> {
  const descriptor: z.infer<typeof descriptorSchema> = { name: ref.name, remote: null };
  if (ref.remoteFolderId !== null) {
    const { provider, remoteId, label } = accounts.getAccount(ref.providerAccountId);
    descriptor.remote = { provider, remoteId, label, folderId: ref.remoteFolderId };
  }
  return writeFileBytes(
    platform.fileSystem,
    getDescriptorPath(ref.localPath),
    utf8(JSON.stringify(descriptor)),
  );
}

/** A vault without a readable descriptor is described as local. */
export async function readDescriptor(
  { platform, accounts }: ServiceContext,
  localPath: string,
): Promise<VaultDescription> {
  let descriptor: z.infer<typeof descriptorSchema>;
  try {
    const bytes = await readFileBytes(
      platform.fileSystem,
      getDescriptorPath(localPath),
      MAX_DESCRIPTOR_BYTES,
    );
    descriptor = descriptorSchema.parse(bytes && JSON.parse(platform.cipher.decodeUtf8(bytes)));
  } catch {
    return describeLocalVault('Recovered vault');
  }
  const { name, remote } = descriptor;
  if (!remote) return describeLocalVault(name);
  const providerAccountId = await accounts.ensureAccount(remote.provider, {
    remoteId: remote.remoteId,
    label: remote.label,
  });
  return { name, location: remote.provider, providerAccountId, remoteFolderId: remote.folderId };
}
