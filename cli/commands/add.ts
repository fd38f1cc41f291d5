import { existsSync, lstatSync, realpathSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { newBlobName } from '../../src/lib/format/file-key';
import { countOf } from '../../src/lib/text';
import { checkRoom } from '../../src/lib/tree/edits';
import type { NewFile } from '../../src/lib/tree/entry';
import { runBatch, type Step } from '../../src/lib/vault/batch';
import { type Arrival, sealFile } from '../../src/lib/vault/contents';
import { gather, type Starting } from '../../src/lib/vault/gather';
import { blobPath, DATA_FOLDER } from '../../src/lib/vault/layout';
import type { Folder } from '../../src/platform/files';
import { commitEntries, openVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { flushToDisk, nodeFiles } from '../node/files';
import { inTerminal, reportError, reportFailures } from '../terminal';

export async function add(root: string, paths: string[]): Promise<void> {
  const vault = await openVault(root);
  const { folders, files, unreadable } = await gather(
    nodeEngine,
    diskWithout(root),
    paths.map(starting),
  );
  reportFailures(unreadable);
  checkRoom(vault.tree, folders.length + files.length);

  // A download of a vault with no files has no data folder.
  await vault.folder.makeFolder(DATA_FOLDER);
  const sealed = new Map<Arrival, NewFile>();
  const steps = files.map((file): Step => ({
    name: file.path,
    size: file.source.size,
    async run(task) {
      sealed.set(
        file,
        await sealFile(nodeEngine, vault.folder, file, newBlobName(nodeEngine.cipher), task),
      );
    },
  }));
  // What was finished before a Ctrl-C is still added.
  await inTerminal((batch) => runBatch(steps, batch)).then(reportFailures, reportError);

  const added = files.flatMap((file) => sealed.get(file) ?? []);
  flushToDisk(
    root,
    added.map(({ blobName }) => blobPath(blobName)),
    DATA_FOLDER,
  );
  if (folders.length + added.length > 0) await commitEntries(vault, [...folders, ...added]);
  console.error(`Added ${countOf(added.length, 'file')}.`);
}

/** A link that the user names is followed, even to a folder, and keeps its own name. */
function starting(path: string): Starting {
  const isLink = existsSync(path) && lstatSync(resolve(path)).isSymbolicLink();
  return {
    path: isLink ? realpathSync(path) : path,
    name: basename(resolve(path)),
    parentId: null,
  };
}

/** Hides the vault, so that adding the folder around it doesn't add the vault to itself. */
function diskWithout(vaultRoot: string): Folder {
  const disk = nodeFiles(process.cwd());
  const hidden = realpathSync(vaultRoot);
  return {
    ...disk,
    list: async (path) =>
      (await disk.list(path)).filter(
        ({ name, kind }) => kind === 'file' || realpathSync(resolve(path, name)) !== hidden,
      ),
  };
}
