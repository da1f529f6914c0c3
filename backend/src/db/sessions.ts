import type pg from 'pg';
import { CATALOGUE_REVISION_SQL, type CatalogueRevision } from './catalogueChanges';
import type { Database } from './database';
import type { User } from './users';

export interface SessionUser extends User {
  lastUsedAt: Date;
  /** Read with the session, so that a search needs no second query. */
  catalogueRevision: CatalogueRevision;
}

export async function findSessionUser(
  pool: pg.Pool,
  tokenHash: string,
): Promise<SessionUser | undefined> {
  // Every request runs this statement. Naming it lets each connection plan it only once.
  const { rows } = await pool.query<SessionUser>({
    name: 'findSessionUser',
    text: `
      select users.id, email, users.created_at as "createdAt", is_editor as "isEditor",
        pro_expires_at as "proExpiresAt", sync_version as "syncVersion",
        sync_commit_id as "syncCommitId", last_used_at as "lastUsedAt",
        (${CATALOGUE_REVISION_SQL}) as "catalogueRevision"
      from sessions join users on users.id = sessions.user_id
      where token_hash = $1 and deleted_at is null`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await database.insertInto('sessions').values({ userId, tokenHash }).execute();
}

export function listSessions(
  database: Database,
  userId: string,
): Promise<{ createdAt: Date; lastUsedAt: Date }[]> {
  return database
    .selectFrom('sessions')
    .select(['createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export async function touchSession(database: Database, tokenHash: string): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: new Date() })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Deletes the user's sessions and keeps their token hashes, unlinked from the user. */
export async function tombstoneSessions(database: Database, userId: string): Promise<void> {
  await database
    .with('deletedSessions', (query) =>
      query.deleteFrom('sessions').where('userId', '=', userId).returning('tokenHash'),
    )
    .insertInto('deletedAccountTokens')
    .columns(['tokenHash'])
    .expression((query) => query.selectFrom('deletedSessions').select('tokenHash'))
    .execute();
}

export async function isDeletedAccountToken(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('deletedAccountTokens')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row !== undefined;
}
