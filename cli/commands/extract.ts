import { existsSync, realpathSync, utimesSync } from 'node:fs';
import { dirname, resolve, sep } from 'node:path';

import { AppError } from '../../src/lib/errors';
import { countOf } from '../../src/lib/text';
import { dateOf } from '../../src/lib/tree/entry';
import { planExport } from '../../src/lib/tree/outside';
import { exportTree } from '../../src/lib/vault/export-tree';
import { countBlobs, openVault } from '../disk-vault';
import { createNodeFileSystem } from '../node/file-system';
import { reportFailures } from '../terminal';
import { WorkerPool } from '../workers/worker-pool';

export async function extractVault(vaultPath: string, outputPath: string): Promise<void> {
  const pool = new WorkerPool(await countBlobs(vaultPath));
  const { tree } = await openVault(vaultPath);
  assertOutsideVault(vaultPath, outputPath);
  const outputDirectory = createNodeFileSystem(outputPath);
  await outputDirectory.createDirectory('');
  const nameRules = process.platform === 'win32' ? 'portable' : 'posix';
  const pathsByEntry = planExport(
    tree,
    tree.children(null),
    await outputDirectory.listEntries(''),
    nameRules,
  );

  const { exportedCount, failures } = await pool.runBatch((batchOptions) =>
    exportTree(pathsByEntry, outputDirectory, batchOptions, (file, options, path) =>
      pool.runOperation({ type: 'extract', vaultPath, file, outputPath, path }, options),
    ),
  );

  // Directory times are set last, because writing into a directory updates its mtime.
  for (const [entry, path] of pathsByEntry) {
    if (entry.kind === 'file' || !existsSync(resolve(outputPath, path))) continue;
    const date = new Date(dateOf(entry));
    utimesSync(resolve(outputPath, path), date, date);
  }
  reportFailures(failures);
  console.error(`Extracted ${countOf(exportedCount, 'file')}.`);
}

/** `vaultPath` is often synced, so plaintext written inside it would be uploaded to the provider. */
function assertOutsideVault(vaultPath: string, outputPath: string): void {
  let ancestorPath = resolve(outputPath);
  while (!existsSync(ancestorPath) && ancestorPath !== dirname(ancestorPath)) {
    ancestorPath = dirname(ancestorPath);
  }
  if ((realpathSync(ancestorPath) + sep).startsWith(realpathSync(vaultPath) + sep)) {
    throw new AppError('invalid-input', {
      message: 'Choose a folder outside the vault for the plain files.',
    });
  }
}
