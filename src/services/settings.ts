import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../lib/db/database';
import { type Settings, settings } from '../lib/db/schema';

export const AUTO_LOCK_MINUTES = [1, 5, 15] as const;

export class SettingsService {
  readonly store: StoreApi<Settings>;

  private constructor(
    private readonly database: Database,
    initialSettings: Settings,
  ) {
    this.store = createStore(() => initialSettings);
  }

  static async loadSettings(database: Database): Promise<SettingsService> {
    const [row] = await database.runQuery(async (orm) => {
      await orm.insert(settings).values({ id: 1 }).onConflictDoNothing();
      return orm.select().from(settings);
    });
    if (!row) throw new Error('The settings table has no row after insert');
    return new SettingsService(database, row);
  }

  /** Applies `changes` immediately, and reverts them if they cannot be saved. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const previousSettings = this.store.getState();
    this.store.setState(changes);
    try {
      await this.database.runTransaction(({ orm }) => orm.update(settings).set(changes));
    } catch (error) {
      this.store.setState(previousSettings);
      throw error;
    }
  }
}
