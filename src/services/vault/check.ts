import type { Vault } from '.';
import { hasErrorKind } from '../../lib/errors';
import { countOf } from '../../lib/text';
import { type BatchFailure, createFileTasks, runBatch } from '../../lib/vault/batch';
import { verifyFile } from '../../lib/vault/contents';
import type { NetworkOptions } from '../connectivity';
import { toReportItems } from '../notifications';
import { runVaultJob } from './run-job';

export function isDamagedOrMissing({ error }: Pick<BatchFailure, 'error'>): boolean {
  return hasErrorKind(error, 'damaged', 'not-found');
}

/** Authenticates every blob, downloading those that are not on this device, and reports the result. */
export async function checkVault(
  vault: Vault,
  { allowsCellular }: NetworkOptions = {},
): Promise<void> {
  const { platform, session, blobReader, notifications, vaultId } = vault;
  const tasks = createFileTasks(session.getTree().paths(), (file, fileOptions) =>
    blobReader.runWithBlob(
      file,
      { ...fileOptions, allowsCellular, skipsCache: true },
      (directory, options) => verifyFile(platform, directory, file, options),
    ),
  );
  const failures = await runVaultJob(vault, 'check', (options) => runBatch(tasks, options));

  const damagedCount = failures.filter(isDamagedOrMissing).length;
  const summary = `Verified ${countOf(tasks.length - failures.length, 'file')}.`;
  const items = toReportItems(failures);
  if (damagedCount > 0) {
    const message = `${summary} Restore the ones below from a backup, or add them again.`;
    notifications.showReport({
      vaultId,
      title: `${countOf(damagedCount, 'file')} damaged or missing`,
      message,
      items,
    });
  } else if (failures.length > 0) {
    notifications.showReport({
      vaultId,
      title: `${countOf(failures.length, 'file')} not checked`,
      message: summary,
      items,
    });
  } else {
    notifications.showReport({ vaultId, title: 'Everything is in order', message: summary });
  }
}
