import type { SqlConnection } from '../../db/database';
import type { FakeControls } from './controls';

const SLOW_STATEMENT_MS = 500;
const WRITE_PATTERN = /^\s*(insert|update|delete)/i;

/** Wraps a real connection so that it fails or slows down as the controls say. */
export function applyStorageMode(connection: SqlConnection, controls: FakeControls): SqlConnection {
  return {
    ...connection,
    async queryRows(sql, parameters) {
      const { storageMode } = controls.getState();
      if (storageMode === 'unreadable') throw new Error('disk I/O error');
      if (storageMode === 'full' && WRITE_PATTERN.test(sql)) throw new Error('database or disk is full');
      if (storageMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS));
      return connection.queryRows(sql, parameters);
    },
  };
}
