export type SqlValue = string | number | null | Uint8Array;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDriver extends SqlConnection {
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** A connection, and the account whose rows are read or written through it. */
export interface OwnerScope {
  connection: SqlConnection;
  ownerId: string;
}

/** Tests membership in a list that is bound as one JSON parameter, whatever its length. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

// SQLite allows 32,766 parameters in a statement, so a table may have up to 65 columns.
const ROWS_PER_STATEMENT = 500;

/** Inserts or replaces `rows`, many per statement: each statement is a call into native code. */
export async function upsertRows(
  connection: SqlConnection,
  table: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
): Promise<void> {
  const columnList = columns.map((column) => `"${column}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columnList}) VALUES ${batch.map(() => placeholders).join()}`,
      batch.flat(),
    );
  }
}
