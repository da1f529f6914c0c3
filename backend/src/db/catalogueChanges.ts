import { sql, type GeneratedAlways } from 'kysely';
import type { Database } from './database';

/** A trigger adds a row for every write to `catalogueRaces`. */
export interface CatalogueChangesTable {
  sequenceNumber: GeneratedAlways<number>;
  /** Random, because a restored database repeats sequence numbers. */
  id: GeneratedAlways<string>;
  raceId: string;
}

/** The id of the catalogue's latest change, or null before the first. */
export type CatalogueRevision = string | null;

export const CATALOGUE_REVISION_SQL =
  'select id from catalogue_changes order by sequence_number desc limit 1';

export async function getCatalogueRevision(database: Database): Promise<CatalogueRevision> {
  const { rows } = await sql.raw<{ id: string }>(CATALOGUE_REVISION_SQL).execute(database);
  return rows[0]?.id ?? null;
}

/** Lists the change `changeId` and those after it, in order. The list is empty for an unknown id. */
export function listChangesFrom(
  database: Database,
  changeId: CatalogueRevision,
  limit: number,
): Promise<{ id: string; raceId: string }[]> {
  return database
    .selectFrom('catalogueChanges')
    .select(['id', 'raceId'])
    .where('sequenceNumber', '>=', (query) =>
      query.selectFrom('catalogueChanges').select('sequenceNumber').where('id', '=', changeId),
    )
    .orderBy('sequenceNumber')
    .limit(limit)
    .execute();
}
