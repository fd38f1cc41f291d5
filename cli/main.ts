import { isMainThread } from 'node:worker_threads';

// The tool is one file, so its worker threads start from this entry point too.
void (isMainThread ? import('./program') : import('./workers/worker-main'));
