import initSqlJs from 'sql.js';
import { openDatabase } from '../../db/database';

const sqlJs = initSqlJs();

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlJsConnection(fileBytes?) {
  const database = new (await sqlJs).Database(fileBytes);
  return {
    executeScript: async (sql) => void database.exec(sql),
    queryRows: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
    exportFile: () => database.export(),
  };
}

export async function openTestDatabase() {
  return openDatabase(await openSqlJsConnection());
}
