import type { Insertable, NotNull, Selectable, Updateable } from 'kysely';
import type { ConnectionsTable } from './connectionTables';
import type { Database } from './database';

export type StoredConnection = Selectable<ConnectionsTable>;
export type ActiveConnection = StoredConnection & { grantId: string };

export function listStoredConnections(
  database: Database,
  userId: string,
): Promise<StoredConnection[]> {
  return database.selectFrom('connections').selectAll().where('userId', '=', userId).execute();
}

export function findStoredConnection(
  database: Database,
  { userId, provider }: Pick<StoredConnection, 'userId' | 'provider'>,
): Promise<StoredConnection | undefined> {
  return database
    .selectFrom('connections')
    .selectAll()
    .where(({ and }) => and({ userId, provider }))
    .executeTakeFirst();
}

export function findConnectionByGrant(
  database: Database,
  grantId: string,
): Promise<ActiveConnection | undefined> {
  return database
    .selectFrom('connections')
    .selectAll()
    .where('grantId', '=', grantId)
    .$narrowType<{ grantId: NotNull }>()
    .executeTakeFirst();
}

export function listDueConnections(database: Database): Promise<ActiveConnection[]> {
  return database
    .selectFrom('connections')
    .selectAll()
    .where('nextSyncAt', '<=', new Date())
    .where('grantId', 'is not', null)
    .$narrowType<{ grantId: NotNull }>()
    .execute();
}

export function upsertConnection(
  database: Database,
  connection: Insertable<ConnectionsTable> & { grantId: string },
): Promise<ActiveConnection> {
  return database
    .insertInto('connections')
    .values(connection)
    .onConflict((conflict) => conflict.columns(['userId', 'provider']).doUpdateSet(connection))
    .returningAll()
    .$narrowType<{ grantId: NotNull }>()
    .executeTakeFirstOrThrow();
}

/** Matches by grant, so a job that outlives a disconnect or a reconnect changes nothing. */
export async function updateConnection(
  database: Database,
  grantId: string,
  values: Updateable<ConnectionsTable>,
): Promise<void> {
  await database.updateTable('connections').set(values).where('grantId', '=', grantId).execute();
}
