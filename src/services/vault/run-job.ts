import { AppError } from '../../lib/errors';
import type { BatchOptions } from '../../lib/vault/batch';
import type { JobKind } from '../jobs';
import type { VaultContext } from './context';

/** Runs a job that needs the vault to stay unlocked. Rejects with `locked` if a lock stops it. */
export async function runVaultJob<T>(
  { session, jobs }: VaultContext,
  kind: JobKind,
  operation: (options: BatchOptions) => Promise<T>,
): Promise<T> {
  try {
    return await session.runTask(undefined, (signal) => jobs.runJob(kind, signal, operation));
  } catch (cause) {
    if (session.isUnlocked()) throw cause;
    throw new AppError('locked', {
      cause,
      message: 'The vault was locked before this finished. Unlock it and start again.',
    });
  }
}
