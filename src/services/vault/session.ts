import { createStore } from 'zustand/vanilla';

import { AppError } from '../../lib/errors';
import type { MasterKey } from '../../lib/format/master-key';
import { runWithSignals } from '../../lib/task';
import type { Tree } from '../../lib/tree/tree';
import type { AutoLock } from '../privacy/auto-lock';

/** Holds the master key and the decrypted tree from unlock until lock. */
export class Session {
  /** `tree` is null while the vault is locked, and until a first open has downloaded the index. */
  readonly store = createStore<{ tree: Tree | null }>(() => ({ tree: null }));
  private readonly runningTasks = new Set<Promise<unknown>>();
  private controller = new AbortController();
  private key: MasterKey | null = null;

  constructor(private readonly autoLock: AutoLock) {}

  startSession(key: MasterKey): void {
    this.key = key;
    this.controller = new AbortController();
  }

  /** Zeroes the key and aborts all tasks synchronously. Resolves when the tasks have settled. */
  async endSession(): Promise<void> {
    this.key?.wipe();
    this.key = null;
    this.controller.abort();
    this.store.setState({ tree: null });
    await Promise.allSettled(this.runningTasks);
  }

  hasKey(): boolean {
    return this.key !== null;
  }

  isUnlocked(): boolean {
    return this.store.getState().tree !== null;
  }

  /** Throws `locked` if there is no session or the auto-lock deadline has passed. */
  getKey(): MasterKey {
    this.autoLock.enforceDeadline();
    if (!this.key) throw new AppError('locked');
    return this.key;
  }

  /** Throws like `getKey`, because the tree holds every file key. */
  getTree(): Tree {
    this.autoLock.enforceDeadline();
    const { tree } = this.store.getState();
    if (!tree) throw new AppError('locked');
    return tree;
  }

  /** Ignores `tree` if the session of `key` has ended. */
  setTree(key: MasterKey, tree: Tree): void {
    if (key === this.key) this.store.setState({ tree });
  }

  /** Runs `operation` with a signal that a lock aborts. Never returns a result after a lock. */
  async runTask<T>(
    signal: AbortSignal | undefined,
    operation: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const key = this.getKey();
    const task = runWithSignals([signal, this.controller.signal], operation);
    this.runningTasks.add(task);
    try {
      const result = await task;
      if (this.getKey() !== key) throw new AppError('locked');
      return result;
    } finally {
      this.runningTasks.delete(task);
    }
  }

  waitUntilUnlocked(): Promise<void> {
    if (this.isUnlocked()) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(({ tree }) => {
        if (!tree) return;
        unsubscribe();
        resolve();
      });
    });
  }
}
