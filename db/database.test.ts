import { openSqlJsConnection } from '../test/support/sql-js-connection';
import { writeSampleRows } from '../test/support/sample-diary';
import { openDatabase } from './database';
import MIGRATION_SCRIPTS from './migrations/bundle.json';
import { getSettings, updateSettings } from './repositories/settings';

const FAILING_STATEMENT = 'INSERT INTO missing_table VALUES (1);';

/** Rebuilds a referenced table, as drizzle-kit does to alter a column. */
const REBUILD_MIGRATION = `CREATE TABLE new_challenges AS SELECT * FROM challenges;
DROP TABLE challenges;
ALTER TABLE new_challenges RENAME TO challenges;
CREATE UNIQUE INDEX challenges_id ON challenges (id);
UPDATE symptoms SET notes = upper(notes);`;

async function openSampleConnection() {
  const connection = await openSqlJsConnection();
  await (await openDatabase(connection)).runTransaction(writeSampleRows);
  return connection;
}

/** Returns a copy of `script` for each statement boundary, with a failing statement inserted there. */
function listFailingScripts(script) {
  const statements = script.split(/(?<=;)\n/);
  return [...statements, ''].map((_, index) => statements.toSpliced(index, 0, FAILING_STATEMENT).join('\n'));
}

async function expectUntouchedFile(connection, migrationScripts, message) {
  const bytesBefore = Buffer.from(connection.exportFile());
  await expect(openDatabase(connection, migrationScripts)).rejects.toThrow(message);
  expect(await connection.queryRows('PRAGMA integrity_check', [])).toEqual([['ok']]);
  expect(Buffer.from(connection.exportFile()).equals(bytesBefore)).toBe(true);
}

describe('migrations', () => {
  test.each(MIGRATION_SCRIPTS.map((_, index) => index))(
    'a failure at any statement of migration %i changes nothing',
    async (index) => {
      const earlierScripts = MIGRATION_SCRIPTS.slice(0, index);
      for (const script of listFailingScripts(MIGRATION_SCRIPTS[index])) {
        const connection = await openSqlJsConnection();
        await openDatabase(connection, earlierScripts);
        const schemaBefore = await connection.queryRows('SELECT sql FROM sqlite_master', []);
        await expect(openDatabase(connection, [...earlierScripts, script])).rejects.toThrow('missing_table');
        expect(await connection.queryRows('SELECT sql FROM sqlite_master', [])).toEqual(schemaBefore);
        expect(await connection.queryRows('PRAGMA user_version', [])).toEqual([[index]]);
      }
    },
  );

  test('a failure at any statement of an upgrade leaves a populated file untouched', async () => {
    for (const script of listFailingScripts(REBUILD_MIGRATION)) {
      await expectUntouchedFile(
        await openSampleConnection(),
        [...MIGRATION_SCRIPTS, script],
        'missing_table',
      );
    }
  });

  test('a failed migration also rolls back the ones before it', async () => {
    const scripts = [...MIGRATION_SCRIPTS, REBUILD_MIGRATION, FAILING_STATEMENT];
    await expectUntouchedFile(await openSampleConnection(), scripts, 'missing_table');
  });

  test('a migration that breaks a reference is rolled back', async () => {
    await expectUntouchedFile(
      await openSampleConnection(),
      [...MIGRATION_SCRIPTS, 'DELETE FROM challenges'],
      'foreign key',
    );
  });

  test('rebuilding a table keeps the rows that reference it', async () => {
    const connection = await openSampleConnection();
    await openDatabase(connection, [...MIGRATION_SCRIPTS, REBUILD_MIGRATION]);
    expect(await connection.queryRows('SELECT count(*) FROM challenge_days', [])).toEqual([[6]]);
  });

  test('a database from a newer version is refused and left untouched', async () => {
    await expectUntouchedFile(await openSampleConnection(), MIGRATION_SCRIPTS.slice(0, -1), 'user_version');
  });
});

describe('transactions', () => {
  test('a failed transaction does not affect those queued around it', async () => {
    const database = await openDatabase(await openSqlJsConnection());
    await Promise.allSettled([
      database.runTransaction((queries) => updateSettings(queries, { appearance: 'dark' })),
      database.runTransaction(async (queries) => {
        await updateSettings(queries, { healthEnabled: true });
        throw new Error('failed midway');
      }),
      database.runTransaction((queries) => updateSettings(queries, { lastBackupAt: 1 })),
    ]);
    expect(await database.runQuery(getSettings)).toMatchObject({
      appearance: 'dark',
      healthEnabled: false,
      lastBackupAt: 1,
    });
  });
});
