import { countOf } from '../../src/lib/text';
import { runBatch, stepsFor } from '../../src/lib/vault/batch';
import { checkFile } from '../../src/lib/vault/contents';
import { openVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { inTerminal, reportFailures } from '../terminal';

export async function check(root: string): Promise<void> {
  const { folder, tree } = await openVault(root);
  const steps = stepsFor(tree.paths(), (file, task) => checkFile(nodeEngine, folder, file, task));
  const failures = await inTerminal((batch) => runBatch(steps, batch));
  reportFailures(failures);
  const verdict = failures.length > 0 ? `${failures.length} damaged or missing` : 'all are whole';
  console.error(`Checked ${countOf(steps.length, 'file')}: ${verdict}.`);
}
