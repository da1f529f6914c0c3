import type { Insertable, Selectable } from 'kysely';
import type { ConnectionAttemptsTable } from './connectionTables';
import type { Database } from './database';

type Attempt = Selectable<ConnectionAttemptsTable>;

export async function insertConnectionAttempt(
  database: Database,
  attempt: Insertable<ConnectionAttemptsTable>,
): Promise<void> {
  await database.insertInto('connectionAttempts').values(attempt).execute();
}

/** Returns undefined if the attempt is unknown, has expired or already has a ticket. */
export function attachTicket(
  database: Database,
  key: Pick<Attempt, 'stateHash' | 'provider'>,
  values: Pick<Attempt, 'ticketHash' | 'encryptedCode'>,
): Promise<Attempt | undefined> {
  return database
    .updateTable('connectionAttempts')
    .set(values)
    .where(({ and }) => and(key))
    .where('ticketHash', 'is', null)
    .where('expiresAt', '>', new Date())
    .returningAll()
    .executeTakeFirst();
}

/** Deletes and returns the unexpired attempt that holds `ticketHash`. */
export function consumeTicket(
  database: Database,
  ticketHash: string,
): Promise<Attempt | undefined> {
  return database
    .deleteFrom('connectionAttempts')
    .where('ticketHash', '=', ticketHash)
    .where('expiresAt', '>', new Date())
    .returningAll()
    .executeTakeFirst();
}
