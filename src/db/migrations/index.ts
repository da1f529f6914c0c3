import type { SqlConnection } from '../sql';
import { INITIAL_SCHEMA } from './001InitialSchema';

/** Append only: the SQL of a released migration never changes. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount >= SCHEMA_VERSION) return;
  for (const migration of MIGRATIONS.slice(appliedCount)) await connection.execAsync(migration);
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}
