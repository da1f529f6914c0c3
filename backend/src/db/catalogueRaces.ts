import {
  buildSearchText,
  summarizeRace,
  type CatalogueRace,
  type RaceVersion,
} from '@taperline/domain/races';
import type { Insertable, JSONColumnType, Selectable } from 'kysely';
import type { Database } from './database';

type JsonField = 'revisions' | 'disciplines' | 'courses';

export type CatalogueRacesTable = Omit<CatalogueRace, JsonField> & {
  [Name in JsonField]: JSONColumnType<CatalogueRace[Name]>;
} & {
  /** True once an editor has created, changed or deleted the race. An import then skips it. */
  isEdited: boolean;
  /** A deleted race keeps its row, so that an import does not bring it back. */
  deletedAt: Date | null;
  /** `searchText` and `summary` are derived from the other columns on every write. */
  searchText: string;
  /** A `RaceSummary` as JSON text. */
  summary: string;
};

export interface StoredRace {
  race: CatalogueRace;
  isEdited: boolean;
  deletedAt: Date | null;
}

function encodeRow({ race, ...metadata }: StoredRace): Insertable<CatalogueRacesTable> {
  return {
    ...race,
    ...metadata,
    revisions: JSON.stringify(race.revisions),
    disciplines: JSON.stringify(race.disciplines),
    courses: JSON.stringify(race.courses),
    searchText: buildSearchText(race),
    summary: JSON.stringify(summarizeRace(race)),
  };
}

function decodeRow(row: Selectable<CatalogueRacesTable>): StoredRace {
  const { isEdited, deletedAt, searchText, summary, ...race } = row;
  return { race, isEdited, deletedAt };
}

/** Also finds a deleted race. `forUpdate` locks the row until the transaction ends. */
export async function findStoredRace(
  database: Database,
  id: string,
  { forUpdate = false } = {},
): Promise<StoredRace | undefined> {
  const row = await database
    .selectFrom('catalogueRaces')
    .selectAll()
    .where('id', '=', id)
    .$if(forUpdate, (query) => query.forUpdate())
    .executeTakeFirst();
  return row && decodeRow(row);
}

/** Skips an id that exists, which happens when two imports run at once. */
export async function insertStoredRaces(
  database: Database,
  races: readonly StoredRace[],
): Promise<void> {
  await database
    .insertInto('catalogueRaces')
    .values(races.map(encodeRow))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export async function updateStoredRace(database: Database, stored: StoredRace): Promise<void> {
  await database
    .updateTable('catalogueRaces')
    .set(encodeRow(stored))
    .where('id', '=', stored.race.id)
    .execute();
}

const SEARCH_COLUMNS = ['id', 'date', 'sport', 'country', 'searchText', 'summary'] as const;

export type SearchableRace = Pick<Selectable<CatalogueRacesTable>, (typeof SEARCH_COLUMNS)[number]>;

/** Lists the races in `ids`, or all without `ids`, in search order. Deleted races are omitted. */
export function listSearchableRaces(database: Database, ids?: string[]): Promise<SearchableRace[]> {
  const query = database
    .selectFrom('catalogueRaces')
    .select(SEARCH_COLUMNS)
    .where('deletedAt', 'is', null)
    .orderBy('date')
    .orderBy('id');
  return (ids ? query.where('id', 'in', ids) : query).execute();
}

export function listRaceVersions(database: Database, ids: string[]): Promise<RaceVersion[]> {
  return database
    .selectFrom('catalogueRaces')
    .select(['id', 'version'])
    .where('id', 'in', ids)
    .where('deletedAt', 'is', null)
    .execute();
}
