import { and, eq, inArray } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { inBatches } from '../../lib/collections';
import { type Database, MAX_ROWS_PER_STATEMENT } from '../../lib/db/database';
import { type EntryFlag, entryFlags } from '../../lib/db/schema';

/** The root folder has no entry, so its flags use this id. */
export const ROOT_ENTRY_ID = '';

/** Per-entry flags that apply to this device only, and so are not in the index. */
export class EntryFlags {
  readonly store: StoreApi<Record<EntryFlag, ReadonlySet<string>>>;

  constructor(
    private readonly database: Database,
    private readonly vaultId: string,
    rows: readonly { entryId: string; flag: EntryFlag }[],
  ) {
    const selectIds = (flag: EntryFlag): ReadonlySet<string> =>
      new Set(rows.filter((row) => row.flag === flag).map(({ entryId }) => entryId));
    this.store = createStore(() => ({
      damaged: selectIds('damaged'),
      pinned: selectIds('pinned'),
    }));
  }

  getEntryIds(flag: EntryFlag): ReadonlySet<string> {
    return this.store.getState()[flag];
  }

  async setFlag(flag: EntryFlag, entryIds: readonly string[], isSet: boolean): Promise<void> {
    const { vaultId } = this;
    const changedIds = entryIds.filter((entryId) => this.getEntryIds(flag).has(entryId) !== isSet);
    if (changedIds.length === 0) return;

    await this.database.runTransaction(async ({ orm }) => {
      for (const batch of inBatches(changedIds, MAX_ROWS_PER_STATEMENT)) {
        if (isSet) {
          await orm
            .insert(entryFlags)
            .values(batch.map((entryId) => ({ vaultId, entryId, flag })))
            .onConflictDoNothing();
        } else {
          await orm
            .delete(entryFlags)
            .where(
              and(
                eq(entryFlags.vaultId, vaultId),
                eq(entryFlags.flag, flag),
                inArray(entryFlags.entryId, batch),
              ),
            );
        }
      }
    });
    const flaggedIds = new Set(this.getEntryIds(flag));
    for (const entryId of changedIds) {
      if (isSet) flaggedIds.add(entryId);
      else flaggedIds.delete(entryId);
    }
    this.store.setState({ [flag]: flaggedIds });
  }
}
