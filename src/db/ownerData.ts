import type { Database } from './database';

/** Deletes the rows of `ownerId` from every table that has an `owner_id` column. */
export function deleteOwnerData(database: Database, ownerId: string): Promise<void> {
  return database.transact(async (connection) => {
    const tables = await connection.getAllAsync<{ name: string }>(
      `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND columns.name = 'owner_id'`,
      [],
    );
    for (const { name } of tables) {
      await connection.runAsync(`DELETE FROM "${name}" WHERE owner_id = ?`, [ownerId]);
    }
  });
}
