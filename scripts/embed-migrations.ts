import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// Drizzle's migrator reads .sql files from disk, so the app bundles their statements as JSON.

const migrationsFolder = 'src/lib/db/migrations';
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
