import { inBatches } from '../../collections';
import { RateLimitError } from '../api-client';
import type { DriveApi } from './api';

const MAX_BATCH_SIZE = 100;
const BOUNDARY = 'tuckaway_batch';

/** Permanently deletes `fileIds`, with one request for every 100 files. */
export async function deleteFiles(
  api: DriveApi,
  fileIds: readonly string[],
  signal?: AbortSignal,
): Promise<void> {
  for (const batch of inBatches(fileIds, MAX_BATCH_SIZE)) {
    let remainingIds = batch;
    await api.client.runWithRetries(signal, async (sendRequest) => {
      await api.writeThrottle.waitForSlot(signal);
      const response = await sendRequest({
        url: `${api.baseUrl}/batch/drive/v3`,
        method: 'POST',
        headers: { 'Content-Type': `multipart/mixed; boundary=${BOUNDARY}` },
        body: serializeBatch(remainingIds),
      });
      api.throwIfFailed(response);
      const settledIndexes = parseSettledIndexes(api.client.decodeBody(response));
      remainingIds = remainingIds.filter((_, index) => !settledIndexes.has(index));
      if (remainingIds.length > 0) throw new RateLimitError();
    });
  }
}

function serializeBatch(fileIds: readonly string[]): string {
  const parts = fileIds.map(
    (fileId, index) =>
      `--${BOUNDARY}\r\nContent-Type: application/http\r\nContent-ID: <${index}>\r\n\r\n` +
      `DELETE /drive/v3/files/${encodeURIComponent(fileId)}?supportsAllDrives=true HTTP/1.1\r\n\r\n\r\n`,
  );
  return `${parts.join('')}--${BOUNDARY}--`;
}

/** Returns the indexes of the calls that need no retry. Response parts can be in any order. */
function parseSettledIndexes(responseBody: string): Set<number> {
  const settledIndexes = new Set<number>();
  for (const part of responseBody.split(/^--/m)) {
    const index = Number(/^Content-ID: <?response-(\d+)/im.exec(part)?.[1]);
    const status = Number(/^HTTP\/1\.1 (\d{3})/m.exec(part)?.[1]);
    // In a shared folder only the owner of a file can delete it, which the owner's device will do.
    const isNotOwner = status === 403 && !/rateLimitExceeded/i.test(part);
    if (status < 300 || status === 404 || isNotOwner) settledIndexes.add(index);
  }
  return settledIndexes;
}
