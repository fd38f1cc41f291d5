import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { ExecuteSql } from './device';

export function createExpoSqlExecutor(): ExecuteSql {
  let database: SQLiteDatabase | undefined;
  return async (sql, params) => {
    database ??= await openDatabaseAsync('tuckaway.db');
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}
