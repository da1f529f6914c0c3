import initSqlJs from 'sql.js';
import type { SqlDriver, SqlValue } from '@/db';

/** Opens a real in-memory SQLite database behind the expo-sqlite methods that the app uses. */
export async function openSqlJsDriver(
  fileBytes?: Uint8Array,
): Promise<SqlDriver & { serializeAsync(): Promise<Uint8Array>; closeAsync(): Promise<void> }> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, params) {
      database.run(sql, params);
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const statement = database.prepare(sql, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    async serializeAsync() {
      return database.export();
    },
    async closeAsync() {
      database.close();
    },
  };
}
