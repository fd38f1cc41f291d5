import { Mutex } from 'async-mutex';

import { AppError } from '../../errors';

const REFILL_COUNT = 250;

/** Pre-generated file ids. A create that carries one is idempotent: a retry answers 409. */
export class FileIdPool {
  private readonly mutex = new Mutex();
  private unusedIds: string[] = [];

  constructor(
    private readonly generateIds: (count: number, signal?: AbortSignal) => Promise<string[]>,
  ) {}

  takeId(signal?: AbortSignal): Promise<string> {
    return this.mutex.runExclusive(async () => {
      if (this.unusedIds.length === 0)
        this.unusedIds = await this.generateIds(REFILL_COUNT, signal);
      const fileId = this.unusedIds.pop();
      if (fileId === undefined) throw new AppError('provider-busy');
      return fileId;
    });
  }
}
