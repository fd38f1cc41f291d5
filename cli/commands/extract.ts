import { existsSync, realpathSync, utimesSync } from 'node:fs';
import { dirname, resolve, sep } from 'node:path';

import { AppError } from '../../src/lib/errors';
import { getPartialPath, joinPath, splitPath, writeOrDeleteFile } from '../../src/lib/file-io';
import { countOf } from '../../src/lib/text';
import { dateOf } from '../../src/lib/tree/entry';
import { planExport } from '../../src/lib/tree/outside';
import { decryptFile } from '../../src/lib/vault/contents';
import { exportTree } from '../../src/lib/vault/export-tree';
import { openVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { createNodeFileSystem } from '../node/file-system';
import { reportFailures, runWithProgressBar } from '../terminal';

export async function extractVault(vaultPath: string, outputPath: string): Promise<void> {
  const { directory, tree } = await openVault(vaultPath);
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

  const { exportedCount, failures } = await runWithProgressBar((batchOptions) =>
    exportTree(pathsByEntry, outputDirectory, batchOptions, async (file, options, path) => {
      // The file gets its final name only after every tag has been verified.
      const partialPath = joinPath(
        splitPath(path).parentPath,
        getPartialPath(`.tuckaway-${process.pid}-${file.blobName}`),
      );
      const modifiedAt = Date.parse(dateOf(file));
      await writeOrDeleteFile(
        outputDirectory,
        partialPath,
        (sink) => decryptFile(nodeEngine, directory, file, sink, options),
        modifiedAt,
      );
      await outputDirectory.moveFile(partialPath, path).catch(async (error: unknown) => {
        await outputDirectory.deletePath(partialPath);
        throw error;
      });
    }),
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
