import type { FileOperation } from './file-operations';
import type { NewFile } from '../../src/lib/tree/entry';

export type WorkerRequest =
  { type: 'run'; id: number; operation: FileOperation } | { type: 'abort' };

export type WorkerResponse = { id: number } & (
  | { type: 'progress'; bytesDone: number }
  | { type: 'result'; entry: NewFile | null }
  | { type: 'error'; message: string; errno: number | undefined }
);
