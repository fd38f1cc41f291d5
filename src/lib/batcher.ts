import { Mutex } from 'async-mutex';

import { inBatches } from './collections';
import { addAbortListener, raceWithSignal } from './task';
import type { Clock, Unsubscribe } from '../platform/device';

interface BatcherOptions<Input, Output> {
  maxBatchSize: number;
  /** The longest that an input waits if `flushBatches` is not called. */
  maxDelayMs: number;
  /** Returns one output per input, in order. `signal` aborts once every input's signal has. */
  processBatch: (inputs: Input[], signal: AbortSignal) => Promise<Output[]>;
}

interface PendingInput<Input, Output> {
  input: Input;
  signal: AbortSignal | undefined;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/** Coalesces individual inputs into batches, and processes one batch at a time. */
export class Batcher<Input, Output> {
  private readonly mutex = new Mutex();
  private readonly pendingInputs: PendingInput<Input, Output>[] = [];
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: Pick<Clock, 'setTimer'>,
    private readonly options: BatcherOptions<Input, Output>,
  ) {}

  /** Resolves to the output for `input`. An input whose `signal` aborts first is not processed. */
  addInput(input: Input, signal?: AbortSignal): Promise<Output> {
    this.cancelTimer ??= this.clock.setTimer(
      this.options.maxDelayMs,
      () => void this.flushBatches(),
    );
    const output = new Promise<Output>((resolve, reject) => {
      this.pendingInputs.push({ input, signal, resolve, reject });
    });
    return raceWithSignal(output, signal);
  }

  /** Processes all pending inputs. Never rejects: errors go to the callers of `addInput`. */
  flushBatches(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.cancelTimer?.();
      this.cancelTimer = null;
      const liveInputs = this.pendingInputs.splice(0).filter(({ signal }) => !signal?.aborted);
      for (const batch of inBatches(liveInputs, this.options.maxBatchSize))
        await this.settleBatch(batch);
    });
  }

  private async settleBatch(batch: PendingInput<Input, Output>[]): Promise<void> {
    const controller = new AbortController();
    let liveCount = batch.length;
    const subscriptions = batch.map(({ signal }) =>
      addAbortListener(signal, () => {
        liveCount--;
        if (liveCount === 0) controller.abort();
      }),
    );
    try {
      const outputs = await this.options.processBatch(
        batch.map(({ input }) => input),
        controller.signal,
      );
      if (outputs.length !== batch.length) {
        throw new RangeError(
          `processBatch returned ${outputs.length} outputs for ${batch.length} inputs`,
        );
      }
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  }
}
