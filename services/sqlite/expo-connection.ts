import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../db/database';

/** `directory` defaults to expo-sqlite's own, inside the document directory. */
export async function openExpoConnection(databaseName: string, directory?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName, undefined, directory);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async queryRows(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return (await result.getAllAsync()) as unknown[][];
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
