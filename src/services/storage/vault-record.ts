import { eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from '../../lib/db/database';
import {
  type SyncCheckpoint,
  syncCheckpoints,
  type VaultRef,
  vaultRefs,
} from '../../lib/db/schema';

/** The `VaultRef` and `SyncCheckpoint` rows of one vault, mirrored in memory. */
export class VaultRecord {
  readonly store: StoreApi<VaultRef>;

  constructor(
    ref: VaultRef,
    private checkpoint: SyncCheckpoint,
  ) {
    this.store = createStore(() => ref);
  }

  getRef(): VaultRef {
    return this.store.getState();
  }

  getCheckpoint(): SyncCheckpoint {
    return this.checkpoint;
  }

  isCloud(): boolean {
    return this.getRef().location !== 'local';
  }

  async updateRef(transaction: Transaction, changes: Partial<VaultRef>): Promise<void> {
    await transaction.orm.update(vaultRefs).set(changes).where(eq(vaultRefs.id, this.getRef().id));
    transaction.onCommit(() => this.store.setState(changes));
  }

  async updateCheckpoint(
    transaction: Transaction,
    changes: Partial<SyncCheckpoint>,
  ): Promise<void> {
    await transaction.orm
      .update(syncCheckpoints)
      .set(changes)
      .where(eq(syncCheckpoints.vaultId, this.getRef().id));
    transaction.onCommit(() => {
      this.checkpoint = { ...this.checkpoint, ...changes };
    });
  }
}
