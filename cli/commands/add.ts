import { existsSync, lstatSync, realpathSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { countOf } from '../../src/lib/text';
import { checkRoom } from '../../src/lib/tree/edits';
import type { NewFile } from '../../src/lib/tree/entry';
import { type BatchTask, runBatch } from '../../src/lib/vault/batch';
import type { ImportSource } from '../../src/lib/vault/contents';
import { DATA_DIRECTORY, getBlobPath } from '../../src/lib/vault/layout';
import { type ImportPlan, type ScanRoot, scanSources } from '../../src/lib/vault/scan-sources';
import { readHeader } from '../../src/lib/vault/vault-directory';
import type { Directory } from '../../src/platform/files';
import { commitEntries, openVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { createNodeFileSystem, flushToDisk } from '../node/file-system';
import { reportError, reportFailures } from '../terminal';
import { WorkerPool } from '../workers/worker-pool';

export async function addFiles(vaultPath: string, inputPaths: string[]): Promise<void> {
  await readHeader(createNodeFileSystem(vaultPath));
  // The sources are scanned and the workers started while the key is being derived.
  const [vault, { folders, sources, failures, pool }] = await Promise.all([
    openVault(vaultPath),
    prepareImport(vaultPath, inputPaths),
  ]);
  reportFailures(failures);
  checkRoom(vault.tree, folders.length + sources.length);

  // A downloaded copy of an empty vault has no data directory.
  await vault.directory.createDirectory(DATA_DIRECTORY);
  const entriesBySource = new Map<ImportSource, NewFile | null>();
  const tasks = sources.map((source): BatchTask => {
    const {
      displayPath: sourcePath,
      parentId,
      file: { name, size, modifiedAt },
    } = source;
    const operation = {
      type: 'encrypt',
      vaultPath,
      sourcePath,
      name,
      modifiedAt,
      parentId,
    } as const;
    return {
      name: sourcePath,
      size,
      processFile: async (options) =>
        entriesBySource.set(source, await pool.runOperation(operation, options)),
    };
  });
  // Files that were encrypted before a SIGINT are still committed.
  await pool.runBatch((options) => runBatch(tasks, options)).then(reportFailures, reportError);

  const files = sources.flatMap((source) => entriesBySource.get(source) ?? []);
  flushToDisk(
    vaultPath,
    files.map(({ blobName }) => getBlobPath(blobName)),
    DATA_DIRECTORY,
  );
  if (folders.length + files.length > 0) await commitEntries(vault, [...folders, ...files]);
  console.error(`Added ${countOf(files.length, 'file')}.`);
}

async function prepareImport(
  vaultPath: string,
  inputPaths: string[],
): Promise<ImportPlan & { pool: WorkerPool }> {
  const plan = await scanSources(
    nodeEngine,
    createInputDirectory(vaultPath),
    inputPaths.map(toScanRoot),
  );
  return { ...plan, pool: new WorkerPool(plan.sources.length) };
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
