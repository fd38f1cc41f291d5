import type { BatchOptions } from '../../lib/vault/batch';
import type { JobKind } from '../jobs';
import type { VaultContext } from './context';

/** Runs a job that needs the vault to stay unlocked. A lock cancels it. */
export function runVaultJob<T>(
  { session, jobs }: VaultContext,
  kind: JobKind,
  operation: (options: BatchOptions) => Promise<T>,
): Promise<T> {
  return session.runTask(undefined, (signal) => jobs.runJob(kind, signal, operation));
}
