import type { Insertable, Selectable, Updateable } from 'kysely';
import type { ProviderGrantsTable } from './connectionTables';
import type { Database } from './database';

export type ProviderGrant = Selectable<ProviderGrantsTable>;

export function insertGrant(
  database: Database,
  grant: Insertable<ProviderGrantsTable>,
): Promise<ProviderGrant> {
  return database
    .insertInto('providerGrants')
    .values(grant)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findGrant(
  database: Database,
  id: string,
  { forUpdate = false } = {},
): Promise<ProviderGrant | undefined> {
  return database
    .selectFrom('providerGrants')
    .selectAll()
    .where('id', '=', id)
    .$if(forUpdate, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

/** Returns the unreleased grants of one account at a provider. */
export async function listActiveGrantIds(
  database: Database,
  { provider, externalUserId }: Pick<ProviderGrant, 'provider' | 'externalUserId'>,
): Promise<string[]> {
  const grants = await database
    .selectFrom('providerGrants')
    .select('id')
    .where(({ and }) => and({ provider, externalUserId }))
    .where('releasedAt', 'is', null)
    .execute();
  return grants.map((grant) => grant.id);
}

export async function updateGrant(
  database: Database,
  id: string,
  values: Updateable<ProviderGrantsTable>,
): Promise<void> {
  await database.updateTable('providerGrants').set(values).where('id', '=', id).execute();
}

export async function deleteGrant(database: Database, id: string): Promise<void> {
  await database.deleteFrom('providerGrants').where('id', '=', id).execute();
}
