import { existsSync, realpathSync, utimesSync } from 'node:fs';
import { dirname, resolve, sep } from 'node:path';

import { AppError } from '../../src/lib/errors';
import { joinPath, partPath, splitPath, writeOrRemove } from '../../src/lib/file-io';
import { countOf } from '../../src/lib/text';
import { dateOf } from '../../src/lib/tree/entry';
import { planExport } from '../../src/lib/tree/outside';
import { openFile } from '../../src/lib/vault/contents';
import { exportTree } from '../../src/lib/vault/export-tree';
import { openVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { nodeFiles } from '../node/files';
import { inTerminal, reportFailures } from '../terminal';

export async function extract(root: string, out: string): Promise<void> {
  const { folder, tree } = await openVault(root);
  refuseInsideVault(root, out);
  const destination = nodeFiles(out);
  await destination.makeFolder('');
  const rules = process.platform === 'win32' ? 'portable' : 'posix';
  const plan = planExport(tree, tree.children(null), await destination.list(''), rules);

  const { exported, failures } = await inTerminal((batch) =>
    exportTree(plan, destination, batch, async (file, task, path) => {
      // A file takes its own name only once every tag has passed.
      const unproven = joinPath(
        splitPath(path).folder,
        partPath(`.tuckaway-${process.pid}-${file.blobName}`),
      );
      const date = Date.parse(dateOf(file));
      await writeOrRemove(
        destination,
        unproven,
        (sink) => openFile(nodeEngine, folder, file, sink, task),
        date,
      );
      await destination.move(unproven, path).catch(async (error: unknown) => {
        await destination.remove(unproven);
        throw error;
      });
    }),
  );

  // Last, since writing into a folder changes its date.
  for (const [entry, path] of plan) {
    if (entry.kind === 'file' || !existsSync(resolve(out, path))) continue;
    const date = new Date(dateOf(entry));
    utimesSync(resolve(out, path), date, date);
  }
  reportFailures(failures);
  console.error(`Extracted ${countOf(exported, 'file')}.`);
}

/** A vault's folder is often synced, so plain files in it would reach the provider. */
function refuseInsideVault(root: string, out: string): void {
  let existing = resolve(out);
  while (!existsSync(existing) && existing !== dirname(existing)) existing = dirname(existing);
  if ((realpathSync(existing) + sep).startsWith(realpathSync(root) + sep)) {
    throw new AppError('invalid-input', {
      message: 'Choose a folder outside the vault for the plain files.',
    });
  }
}
