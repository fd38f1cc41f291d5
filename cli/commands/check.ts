import { countOf } from '../../src/lib/text';
import { createFileTasks, runBatch } from '../../src/lib/vault/batch';
import { verifyFile } from '../../src/lib/vault/contents';
import { openVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { reportFailures, runWithProgressBar } from '../terminal';

export async function checkVault(vaultPath: string): Promise<void> {
  const { directory, tree } = await openVault(vaultPath);
  const tasks = createFileTasks(tree.paths(), (file, options) =>
    verifyFile(nodeEngine, directory, file, options),
  );
  const failures = await runWithProgressBar((options) => runBatch(tasks, options));
  reportFailures(failures);
  const summary = failures.length > 0 ? `${failures.length} damaged or missing` : 'all are whole';
  console.error(`Checked ${countOf(tasks.length, 'file')}: ${summary}.`);
}
