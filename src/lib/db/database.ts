import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { ExecuteSql, SqlValue } from '../../platform/device';
import { AppError, ignoreError } from '../errors';
import migrations from './migrations/statements.json';

/** Rows or ids per statement. It bounds both the SQL parameter count and the time spent in Drizzle. */
export const MAX_ROWS_PER_STATEMENT = 100;

export interface Transaction {
  orm: SqliteRemoteDatabase;
  /** Runs `callback` synchronously after a successful commit, before any other query. */
  onCommit(callback: () => void): void;
}

/** Serializes all access to the single connection, so that transactions never interleave. */
export class Database {
  private readonly mutex = new Mutex();
  private readonly orm: SqliteRemoteDatabase;

  constructor(private readonly executeSql: ExecuteSql) {
    this.orm = drizzle(
      async (statement, params) => ({ rows: await executeSql(statement, params as SqlValue[]) }),
      undefined,
      { casing: 'snake_case' },
    );
  }

  /** Applies the migrations above the database's `user_version`, each in its own transaction. */
  async applyMigrations(): Promise<void> {
    await this.executeSql('PRAGMA foreign_keys = ON', []);
    const appliedCount = Number((await this.executeSql('PRAGMA user_version', []))[0]?.[0]);
    for (const [index, statements] of migrations.entries()) {
      if (index < appliedCount) continue;
      await this.runTransaction(async () => {
        for (const statement of statements) await this.executeSql(statement, []);
        await this.executeSql(`PRAGMA user_version = ${index + 1}`, []);
      });
    }
  }

  runQuery<T>(query: (orm: SqliteRemoteDatabase) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() => query(this.orm));
  }

  runTransaction<T>(operation: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      const commitCallbacks: (() => void)[] = [];
      let result: T;
      await this.executeSql('BEGIN', []);
      try {
        result = await operation({
          orm: this.orm,
          onCommit: (callback) => commitCallbacks.push(callback),
        });
        await this.executeSql('COMMIT', []);
      } catch (cause) {
        // SQLite rolls back by itself when the disk is full, and then rejects ROLLBACK.
        await this.executeSql('ROLLBACK', []).catch(ignoreError);
        throw isDiskFullError(cause) ? new AppError('device-full', { cause }) : cause;
      }
      for (const callback of commitCallbacks) callback();
      return result;
    });
  }
}

/** The drivers report SQLITE_FULL only through its message, which Drizzle nests in `cause`. */
function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.message.includes('database or disk is full') || isDiskFullError(error.cause))
  );
}
