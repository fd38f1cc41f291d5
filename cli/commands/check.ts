import { countOf } from '../../src/lib/text';
import { createFileTasks, runBatch } from '../../src/lib/vault/batch';
import { countBlobs, openVault } from '../disk-vault';
import { reportFailures } from '../terminal';
import { WorkerPool } from '../workers/worker-pool';

export async function checkVault(vaultPath: string): Promise<void> {
  const pool = new WorkerPool(await countBlobs(vaultPath));
  const { tree } = await openVault(vaultPath);
  const tasks = createFileTasks(tree.paths(), (file, options) =>
    pool.runOperation({ type: 'verify', vaultPath, file }, options),
  );
  const failures = await pool.runBatch((options) => runBatch(tasks, options));
  reportFailures(failures);
  const summary = failures.length > 0 ? `${failures.length} damaged or missing` : 'all are whole';
  console.error(`Checked ${countOf(tasks.length, 'file')}: ${summary}.`);
}
