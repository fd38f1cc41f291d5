import initSqlJs, { type Database } from 'sql.js';

import type { ExecuteSql } from '../../src/platform/device';

const sqlJs = initSqlJs();

export async function openSqlite(fileBytes?: Uint8Array): Promise<Database> {
  return new (await sqlJs).Database(fileBytes?.slice());
}

export function createSqlExecutor(sqlite: Database): ExecuteSql {
  return async (statement, params) => sqlite.exec(statement, params)[0]?.values ?? [];
}
