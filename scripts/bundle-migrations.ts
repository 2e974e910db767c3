// Writes drizzle-kit's SQL files into one JSON array, which Metro and Node import without a plugin.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationScripts = readMigrationFiles({ migrationsFolder: 'db/migrations' }).map(({ sql }) =>
  sql.join(''),
);
writeFileSync('db/migrations/bundle.json', `${JSON.stringify(migrationScripts, null, 2)}\n`);
