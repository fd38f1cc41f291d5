import { eq } from 'drizzle-orm';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { syncCheckpoints, type VaultRef, vaultRefs } from '../../lib/db/schema';
import { catchNotFound, ignoreError } from '../../lib/errors';
import { getPartialPath, joinPath, writeOrDeleteFile } from '../../lib/file-io';
import { scopeFileSystem } from '../../lib/subdirectory';
import { DATA_DIRECTORY, HEADER_FILE } from '../../lib/vault/layout';
import type { FileSystem } from '../../platform/files';
import type { ServiceContext } from '../context';
import { VAULTS_ROOT } from '../paths';
import { loadVault, type Vault } from '../vault';
import {
  getDescriptorPath,
  readDescriptor,
  type VaultDescription,
  writeDescriptor,
} from './descriptor';

/** A directory with this file and no header was being created or removed, and is safe to delete. */
const INCOMPLETE_MARKER = getPartialPath(HEADER_FILE);

/** The vaults that this device knows. */
export class VaultRegistry {
  readonly store = createStore<{ vaults: Vault[]; unlockedCount: number }>(() => ({
    vaults: [],
    unlockedCount: 0,
  }));

  constructor(private readonly context: ServiceContext) {}

  /** Loads the registered vaults, and registers each vault directory that has no database row. */
  async loadVaults(): Promise<void> {
    const { database, platform } = this.context;
    const refs = await database.runQuery((orm) =>
      orm.select().from(vaultRefs).orderBy(vaultRefs.createdAt),
    );
    for (const ref of refs) await this.addToStore(ref);
    for (const { name, kind } of await platform.fileSystem.listEntries(VAULTS_ROOT)) {
      // One unrecoverable directory must not prevent the app from starting.
      if (kind === 'directory') await this.reconcileDirectory(name).catch(ignoreError);
    }
  }

  listVaults(): Vault[] {
    return this.store.getState().vaults;
  }

  findVault(vaultId: string): Vault | undefined {
    return this.listVaults().find((vault) => vault.vaultId === vaultId);
  }

  /** Registers a new vault whose directory `writeFiles` fills. It must write the header last. */
  async addVault<T>(
    description: VaultDescription,
    writeFiles: (directory: FileSystem) => Promise<T>,
  ): Promise<{ vault: Vault; result: T }> {
    const vaultId = uuid();
    const directory = this.getDirectory(vaultId);
    try {
      await directory.createDirectory(DATA_DIRECTORY);
      await writeOrDeleteFile(directory, INCOMPLETE_MARKER, () => Promise.resolve());
      await writeDescriptor(this.context, { ...description, localPath: getLocalPath(vaultId) });
      const result = await writeFiles(directory);
      return { vault: await this.registerDirectory(vaultId, description), result };
    } catch (error) {
      await this.deleteVaultData(vaultId).catch(ignoreError);
      throw error;
    }
  }

  /** Deletes the vault's files and rows on this device. Its folder at the provider is untouched. */
  async removeVault(vault: Vault): Promise<void> {
    await Promise.all([vault.sync.stopSync(), vault.lockManager.lockVault()]);
    await vault.blobs.clearCache();
    await vault.blobs.vaultDirectory
      .moveFile(HEADER_FILE, INCOMPLETE_MARKER)
      .catch(catchNotFound(undefined));
    await this.deleteVaultData(vault.vaultId);
    await this.context.accounts.deleteUnusedAccounts();
  }

  async lockAllVaults(): Promise<void> {
    await Promise.all(this.listVaults().map(({ lockManager }) => lockManager.lockVault()));
  }

  async clearCaches(): Promise<void> {
    await Promise.all(this.listVaults().map(({ lockManager }) => lockManager.clearCache()));
  }

  resumeSync(): void {
    for (const { sync } of this.listVaults()) sync.resumeSync();
  }

  private async reconcileDirectory(vaultId: string): Promise<void> {
    const directory = this.getDirectory(vaultId);
    if (await directory.getStats(HEADER_FILE)) {
      if (!this.findVault(vaultId))
        await this.registerDirectory(
          vaultId,
          await readDescriptor(this.context, getLocalPath(vaultId)),
        );
    } else if (await directory.getStats(INCOMPLETE_MARKER)) {
      await this.deleteVaultData(vaultId);
    }
  }

  private async registerDirectory(vaultId: string, description: VaultDescription): Promise<Vault> {
    const { database, platform } = this.context;
    const createdAt = platform.clock.getWallTime();
    const ref: VaultRef = {
      ...description,
      id: vaultId,
      localPath: getLocalPath(vaultId),
      lastSyncAt: null,
      syncState: 'idle',
      syncError: null,
      lastBackupAt: null,
      createdAt,
    };
    await database.runTransaction(async ({ orm }) => {
      await orm.insert(vaultRefs).values(ref);
      await orm.insert(syncCheckpoints).values({
        vaultId,
        commitCount: 0,
        publishedCommitCount: 0,
        deletedRemovalCount: 0,
        lastSweepAt: createdAt,
      });
    });
    return this.addToStore(ref);
  }

  private async addToStore(ref: VaultRef): Promise<Vault> {
    const vault = await loadVault(this.context, ref);
    vault.session.store.subscribe(() => {
      const unlockedCount = this.listVaults().filter(({ session }) => session.isUnlocked()).length;
      if (unlockedCount !== this.store.getState().unlockedCount)
        this.store.setState({ unlockedCount });
    });
    this.store.setState(({ vaults }) => ({ vaults: [...vaults, vault] }));
    return vault;
  }

  /** Blobs go first, to free space for the transaction. The marker goes last, so a kill is resumed. */
  private async deleteVaultData(vaultId: string): Promise<void> {
    const { database, platform } = this.context;
    await this.getDirectory(vaultId).deletePath(DATA_DIRECTORY);
    await database.runTransaction(({ orm }) =>
      orm.delete(vaultRefs).where(eq(vaultRefs.id, vaultId)),
    );
    this.store.setState(({ vaults }) => ({
      vaults: vaults.filter((vault) => vault.vaultId !== vaultId),
    }));
    await platform.fileSystem.deletePath(getDescriptorPath(getLocalPath(vaultId)));
    await platform.fileSystem.deletePath(getLocalPath(vaultId));
  }

  private getDirectory(vaultId: string): FileSystem {
    return scopeFileSystem(this.context.platform.fileSystem, getLocalPath(vaultId));
  }
}

function getLocalPath(vaultId: string): string {
  return joinPath(VAULTS_ROOT, vaultId);
}
