import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { AppError } from '../src/lib/errors';
import { partPath, writeOrRemove } from '../src/lib/file-io';
import type { MasterKey } from '../src/lib/format/master-key';
import { MAX_INDEX_BYTES_ON_IMPORT, sealIndex } from '../src/lib/format/sealed-index';
import { addEntries } from '../src/lib/tree/edits';
import type { NewEntry } from '../src/lib/tree/entry';
import { repair } from '../src/lib/tree/repair';
import { Tree } from '../src/lib/tree/tree';
import { damagedCopyName, INDEX_FILE } from '../src/lib/vault/layout';
import {
  mergeIndexFiles,
  readHeader,
  readIndexFiles,
  readKey,
} from '../src/lib/vault/vault-folder';
import type { Files } from '../src/platform/files';
import { nodeEngine } from './node/engine';
import { flushToDisk, nodeFiles } from './node/files';
import { readPassword } from './password';
import { reportError } from './terminal';

export const LOCK_NAME = '.lock';

export interface DiskVault {
  root: string;
  folder: Files;
  key: MasterKey;
  tree: Tree;
}

/** Asks for the password and merges every copy of the index. It writes nothing. */
export async function openVault(root: string): Promise<DiskVault> {
  const folder = nodeFiles(root);
  // Nobody should type a password only to hear that this is no vault.
  await readHeader(folder);
  const key = await readKey(nodeEngine, folder, await readPassword());
  const { tree, damaged } = await readTree(folder, key);
  for (const name of damaged) {
    reportError(new Error('This copy of the file list is damaged. The others were used.'), name);
  }
  return { root, folder, key, tree };
}

/** Adds entries to the index as it is by now, so that two runs at once lose nothing. */
export async function commitEntries(
  { root, folder, key }: DiskVault,
  entries: NewEntry[],
): Promise<void> {
  const release = await lockVault(root);
  try {
    const { tree, damaged } = await readTree(folder, key);
    const index = { ...addEntries(tree, entries, Date.now()), version: tree.index.version + 1 };
    const sealed = await sealIndex(nodeEngine, key, index, MAX_INDEX_BYTES_ON_IMPORT);
    if (damaged.includes(INDEX_FILE)) {
      copyFileSync(join(root, INDEX_FILE), join(root, damagedCopyName(Date.now())));
    }
    await writeOrRemove(folder, partPath(INDEX_FILE), (sink) => sink.write(sealed));
    flushToDisk(root, [partPath(INDEX_FILE)], '');
    await folder.move(partPath(INDEX_FILE), INDEX_FILE);
    flushToDisk(root, [], '');
  } finally {
    await release();
  }
}

async function readTree(folder: Files, key: MasterKey): Promise<{ tree: Tree; damaged: string[] }> {
  const { index, damaged } = await mergeIndexFiles(nodeEngine, key, await readIndexFiles(folder));
  if (index) return { tree: new Tree(repair(index).index), damaged };
  if (damaged.length > 0) throw new AppError('index-damaged');
  throw new AppError('index-missing', {
    message: `The vault's file list, ${INDEX_FILE}, is missing.`,
  });
}

/** The lock of a run that was killed goes stale after ten seconds, and is then taken over. */
export async function lockVault(root: string): Promise<() => Promise<void>> {
  const { default: lockfile } = await import('proper-lockfile');
  return lockfile.lock(root, {
    lockfilePath: join(root, LOCK_NAME),
    retries: { retries: 600, minTimeout: 20, maxTimeout: 100 },
    onCompromised() {
      reportError(new Error("Another program took the vault's lock. Run the command again."));
      process.exit();
    },
  });
}
