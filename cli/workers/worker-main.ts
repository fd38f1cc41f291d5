import { parentPort } from 'node:worker_threads';

import { runFileOperation } from './file-operations';
import type { WorkerRequest, WorkerResponse } from './messages';
import { MIB } from '../../src/lib/bytes';

const PROGRESS_STEP_BYTES = 16 * MIB;

const controller = new AbortController();

function sendResponse(response: WorkerResponse): void {
  parentPort?.postMessage(response);
}

parentPort?.on('message', (request: WorkerRequest) => {
  if (request.type === 'abort') return controller.abort();
  const { id, operation } = request;
  let reportedBytes = 0;
  const onProgress = (bytesDone: number): void => {
    if (bytesDone - reportedBytes < PROGRESS_STEP_BYTES) return;
    reportedBytes = bytesDone;
    sendResponse({ id, type: 'progress', bytesDone });
  };
  runFileOperation(operation, { signal: controller.signal, onProgress }).then(
    (entry) => sendResponse({ id, type: 'result', entry }),
    (error: unknown) => {
      const { message, errno } = error as NodeJS.ErrnoException;
      sendResponse({ id, type: 'error', message, errno });
    },
  );
});
