import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { nodeEngine } from './node/engine';
import { createNodeFileSystem, flushToDisk } from './node/file-system';
import { readPassword } from './password';
import { reportError } from './terminal';
import { AppError } from '../src/lib/errors';
import { getPartialPath, writeOrDeleteFile } from '../src/lib/file-io';
import type { MasterKey } from '../src/lib/format/master-key';
import { MAX_INDEX_BYTES_ON_IMPORT, sealIndex } from '../src/lib/format/sealed-index';
import { addEntries } from '../src/lib/tree/edits';
import type { NewEntry } from '../src/lib/tree/entry';
import { repair } from '../src/lib/tree/repair';
import { Tree } from '../src/lib/tree/tree';
import { DATA_DIRECTORY, getDamagedCopyName, INDEX_FILE } from '../src/lib/vault/layout';
import {
  mergeIndexFiles,
  readHeader,
  readIndexFiles,
  readMasterKey,
} from '../src/lib/vault/vault-directory';
import type { FileSystem } from '../src/platform/files';

export const LOCK_FILE = '.lock';

export interface DiskVault {
  vaultPath: string;
  directory: FileSystem;
  key: MasterKey;
  tree: Tree;
}

/** Reads the password and merges every index copy in `vaultPath`. Writes nothing. */
export async function openVault(vaultPath: string): Promise<DiskVault> {
  const directory = createNodeFileSystem(vaultPath);
  // Validate the header before prompting for a password.
  await readHeader(directory);
  const key = await readMasterKey(nodeEngine, directory, await readPassword());
  const { tree, damagedNames } = await readTree(directory, key);
  for (const name of damagedNames) {
    reportError(new Error('This copy of the file list is damaged. The others were used.'), name);
  }
  return { vaultPath, directory, key, tree };
}

/** Estimates the number of files in the vault without its password. */
export async function countBlobs(vaultPath: string): Promise<number> {
  return (await createNodeFileSystem(vaultPath).listEntries(DATA_DIRECTORY)).length;
}

/** Rereads the index under the lock file before adding `entries`, so concurrent runs lose nothing. */
export async function commitEntries(
  { vaultPath, directory, key }: DiskVault,
  entries: NewEntry[],
): Promise<void> {
  const releaseLock = await acquireLockFile(vaultPath);
  try {
    const { tree, damagedNames } = await readTree(directory, key);
    const index = { ...addEntries(tree, entries, Date.now()), version: tree.index.version + 1 };
    const sealed = await sealIndex(nodeEngine, key, index, MAX_INDEX_BYTES_ON_IMPORT);
    if (damagedNames.includes(INDEX_FILE)) {
      copyFileSync(join(vaultPath, INDEX_FILE), join(vaultPath, getDamagedCopyName(Date.now())));
    }
    const partialPath = getPartialPath(INDEX_FILE);
    await writeOrDeleteFile(directory, partialPath, (sink) => sink.write(sealed));
    flushToDisk(vaultPath, [partialPath], '');
    await directory.moveFile(partialPath, INDEX_FILE);
    flushToDisk(vaultPath, [], '');
  } finally {
    await releaseLock();
  }
}

async function readTree(
  directory: FileSystem,
  key: MasterKey,
): Promise<{ tree: Tree; damagedNames: string[] }> {
  const { index, damagedNames } = await mergeIndexFiles(
    nodeEngine,
    key,
    await readIndexFiles(directory),
  );
  if (index) return { tree: new Tree(repair(index).index), damagedNames };
  if (damagedNames.length > 0) throw new AppError('index-damaged');
  throw new AppError('index-missing', {
    message: `The vault's file list, ${INDEX_FILE}, is missing.`,
  });
}

/** Returns the release function. The lock of a killed process becomes stale after 10 seconds. */
export async function acquireLockFile(vaultPath: string): Promise<() => Promise<void>> {
  const { default: lockfile } = await import('proper-lockfile');
  return lockfile.lock(vaultPath, {
    lockfilePath: join(vaultPath, LOCK_FILE),
    retries: { retries: 600, minTimeout: 20, maxTimeout: 100 },
    onCompromised() {
      reportError(new Error("Another program took the vault's lock. Run the command again."));
      process.exit();
    },
  });
}
