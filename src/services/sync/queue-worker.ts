import pLimit from 'p-limit';

/** After this many failures in a row the provider is assumed down, and the rest is skipped. */
const MAX_CONSECUTIVE_FAILURES = 3;

export interface QueueTask {
  key: string;
  runTask: () => Promise<void>;
}

/** Runs a queue of tasks that can grow while it is being drained. */
export class QueueWorker {
  /** Tasks with more failures run later, so a task that always fails cannot block the others. */
  private readonly failureCountsByKey = new Map<string, number>();
  private scheduleTasks: (() => void) | null = null;

  /** Makes a running `drainQueue` call its `listTasks` again. */
  scheduleNewTasks(): void {
    this.scheduleTasks?.();
  }

  /** Resolves when no task is left. If any failed, rejects with the first error instead. */
  async drainQueue(concurrency: number, listTasks: () => QueueTask[]): Promise<void> {
    const limitConcurrency = pLimit(concurrency);
    const pendingByKey = new Map<string, Promise<void>>();
    const errors: unknown[] = [];
    let consecutiveFailures = 0;

    const attemptTask = async (task: QueueTask): Promise<void> => {
      if (consecutiveFailures >= MAX_CONSECUTIVE_FAILURES) return;
      try {
        await task.runTask();
        consecutiveFailures = 0;
        this.failureCountsByKey.delete(task.key);
      } catch (error) {
        consecutiveFailures++;
        errors.push(error);
        this.failureCountsByKey.set(task.key, this.getFailureCount(task) + 1);
      }
    };

    this.scheduleTasks = () => {
      const newTasks = listTasks().filter(({ key }) => !pendingByKey.has(key));
      for (const task of newTasks.sort(
        (a, b) => this.getFailureCount(a) - this.getFailureCount(b),
      )) {
        pendingByKey.set(
          task.key,
          limitConcurrency(attemptTask, task).finally(() => pendingByKey.delete(task.key)),
        );
      }
    };
    this.scheduleTasks();
    while (pendingByKey.size > 0) await Promise.all(pendingByKey.values());
    this.scheduleTasks = null;
    if (errors.length > 0) throw errors[0];
  }

  private getFailureCount({ key }: QueueTask): number {
    return this.failureCountsByKey.get(key) ?? 0;
  }
}
