import { openDatabase, type Database, type SqlConnection } from './database';

/** Returns a database that opens on first use. After a failed attempt, the next task tries again. */
export function createLazyDatabase(
  openConnection: () => Promise<SqlConnection>,
  migrationScripts?: readonly string[],
): Database {
  let opening: Promise<Database> | null = null;

  function getDatabase(): Promise<Database> {
    opening ??= openConnection()
      .then((connection) => openDatabase(connection, migrationScripts))
      .catch((error: unknown) => {
        opening = null;
        throw error;
      });
    return opening;
  }

  return {
    runQuery: async (task) => (await getDatabase()).runQuery(task),
    runTransaction: async (task) => (await getDatabase()).runTransaction(task),
  };
}
