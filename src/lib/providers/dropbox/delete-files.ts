import * as z from 'zod/mini';

import type { DropboxApi } from './api';
import { toAppError } from './errors';
import { inBatches } from '../../collections';
import { hasErrorKind } from '../../errors';
import { sleep } from '../../task';

const MAX_BATCH_SIZE = 1000;
const INITIAL_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 5000;

interface DeleteArg {
  path: string;
  parent_rev: string | undefined;
}

const jobStatusSchema = z.looseObject({
  '.tag': z.enum(['async_job_id', 'in_progress', 'complete', 'failed']),
  async_job_id: z.optional(z.string()),
  entries: z.optional(z.array(z.object({ failure: z.optional(z.unknown()) }))),
});

/** Deletes `entries`, skipping any that is missing or is no longer at its `parent_rev`. */
export async function deleteFiles(
  api: DropboxApi,
  entries: readonly DeleteArg[],
  signal?: AbortSignal,
): Promise<void> {
  const [firstEntry] = entries;
  if (firstEntry && entries.length === 1) {
    await api
      .callRpc('files/delete_v2', firstEntry, z.unknown(), signal)
      .catch(throwUnlessSkippable);
    return;
  }
  for (const batch of inBatches(entries, MAX_BATCH_SIZE)) {
    await api.client.runWithRetries(signal, () => runDeleteJob(api, batch, signal));
  }
}

async function runDeleteJob(
  api: DropboxApi,
  entries: DeleteArg[],
  signal?: AbortSignal,
): Promise<void> {
  let status = await api.callRpc('files/delete_batch', { entries }, jobStatusSchema, signal);
  const { async_job_id } = status;
  let delayMs = INITIAL_POLL_DELAY_MS;
  while (status['.tag'] === 'async_job_id' || status['.tag'] === 'in_progress') {
    await sleep(api.platform.clock, delayMs, signal);
    delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
    status = await api.callRpc(
      'files/delete_batch/check',
      { async_job_id },
      jobStatusSchema,
      signal,
    );
  }
  if (status['.tag'] === 'failed') throw toAppError(status);
  for (const { failure } of status.entries ?? []) {
    if (failure) throwUnlessSkippable(toAppError(failure));
  }
}

function throwUnlessSkippable(error: unknown): void {
  if (!hasErrorKind(error, 'not-found', 'conflict')) throw error;
}
