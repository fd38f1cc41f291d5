import { existsSync, lstatSync, realpathSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { generateBlobName } from '../../src/lib/format/file-key';
import { countOf } from '../../src/lib/text';
import { checkRoom } from '../../src/lib/tree/edits';
import type { NewFile } from '../../src/lib/tree/entry';
import { type BatchTask, runBatch } from '../../src/lib/vault/batch';
import { encryptFile, type ImportSource } from '../../src/lib/vault/contents';
import { DATA_DIRECTORY, getBlobPath } from '../../src/lib/vault/layout';
import { type ScanRoot, scanSources } from '../../src/lib/vault/scan-sources';
import type { Directory } from '../../src/platform/files';
import { commitEntries, openVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { createNodeFileSystem, flushToDisk } from '../node/file-system';
import { reportError, reportFailures, runWithProgressBar } from '../terminal';

export async function addFiles(vaultPath: string, inputPaths: string[]): Promise<void> {
  const vault = await openVault(vaultPath);
  const { folders, sources, failures } = await scanSources(
    nodeEngine,
    createInputDirectory(vaultPath),
    inputPaths.map(toScanRoot),
  );
  reportFailures(failures);
  checkRoom(vault.tree, folders.length + sources.length);

  // A downloaded copy of an empty vault has no data directory.
  await vault.directory.createDirectory(DATA_DIRECTORY);
  const entriesBySource = new Map<ImportSource, NewFile>();
  const tasks = sources.map((source): BatchTask => ({
    name: source.displayPath,
    size: source.file.size,
    async processFile(options) {
      const blobName = generateBlobName(nodeEngine.cipher);
      entriesBySource.set(
        source,
        await encryptFile(nodeEngine, vault.directory, source, blobName, options),
      );
    },
  }));
  // Files that were encrypted before a SIGINT are still committed.
  await runWithProgressBar((options) => runBatch(tasks, options)).then(reportFailures, reportError);

  const files = sources.flatMap((source) => entriesBySource.get(source) ?? []);
  flushToDisk(
    vaultPath,
    files.map(({ blobName }) => getBlobPath(blobName)),
    DATA_DIRECTORY,
  );
  if (folders.length + files.length > 0) await commitEntries(vault, [...folders, ...files]);
  console.error(`Added ${countOf(files.length, 'file')}.`);
}

/** A symlink given as an argument is followed, even to a directory, and keeps its own name. */
function toScanRoot(path: string): ScanRoot {
  const isSymlink = existsSync(path) && lstatSync(resolve(path)).isSymbolicLink();
  return {
    path: isSymlink ? realpathSync(path) : path,
    name: basename(resolve(path)),
    parentId: null,
  };
}

/** Excludes `vaultPath` from listings, so adding its parent does not add the vault to itself. */
function createInputDirectory(vaultPath: string): Directory {
  const workingDirectory = createNodeFileSystem(process.cwd());
  const excludedPath = realpathSync(vaultPath);
  return {
    ...workingDirectory,
    listEntries: async (path) =>
      (await workingDirectory.listEntries(path)).filter(
        ({ name, kind }) => kind === 'file' || realpathSync(resolve(path, name)) !== excludedPath,
      ),
  };
}
