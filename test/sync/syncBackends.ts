import { KIND_DEFINITIONS } from '@taperline/domain/records';
import { createHttpClient } from '@/services/http';
import { createSyncTransport, type SyncTransport } from '@/services/sync/transport';
import { startTestServer, type TestServer } from '../server/testServer';
import { createMemorySyncServer } from '../support/memorySyncServer';

export interface SyncAccount extends SyncTransport {
  /** Returns a function that restores the account's records to their present state. */
  createBackup(): Promise<() => Promise<void>> | (() => void);
}

export interface SyncBackend {
  createAccount(options: { isPro: boolean }): Promise<SyncAccount>;
  close(): Promise<void>;
}

const USER_TABLES = [...Object.values(KIND_DEFINITIONS).map(({ table }) => table), 'sync_commits'];

/** Copies what a database backup would hold of one user's sync data. Returns the restore function. */
export async function createUserBackup({ context: { pool } }: TestServer, userId: string) {
  const tableSelects = USER_TABLES.map(
    (table) => `(select json_agg(t)::text from ${table} as t where user_id = $1) as ${table}`,
  );
  const { rows } = await pool.query(
    `select sync_version, sync_commit_id, ${tableSelects.join()} from users where id = $1`,
    [userId],
  );
  const [backup] = rows;

  return async function restoreBackup() {
    for (const table of USER_TABLES) {
      await pool.query(`delete from ${table} where user_id = $1`, [userId]);
      if (!backup[table]) continue;
      await pool.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [backup[table]],
      );
    }
    await pool.query('update users set sync_version = $2, sync_commit_id = $3 where id = $1', [
      userId,
      backup.sync_version,
      backup.sync_commit_id,
    ]);
  };
}

export async function startRealBackend(): Promise<SyncBackend> {
  const server = await startTestServer();
  const baseUrl = await server.listen();
  return {
    async createAccount({ isPro }) {
      const user = await server.createUser({ pro: isPro });
      return {
        ...createSyncTransport(createHttpClient({ baseUrl, getToken: () => user.token })),
        createBackup: () => createUserBackup(server, user.id),
      };
    },
    close: server.close,
  };
}

async function startMemoryBackend(): Promise<SyncBackend> {
  return {
    createAccount: async ({ isPro }) => createMemorySyncServer({ isPro: () => isPro }),
    close: async () => undefined,
  };
}

export const SYNC_BACKENDS = [
  ['the in-memory server', startMemoryBackend],
  ['the API on PostgreSQL', startRealBackend],
] as const;
