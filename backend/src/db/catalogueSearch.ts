import {
  buildRacePage,
  foldWords,
  parseRaceCursor,
  RACE_PAGE_SIZE,
  type RacePage,
  type RaceSearch,
} from '@taperline/domain/races';
import { sql } from 'kysely';
import type { Database } from './database';

function buildContainsPattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Expects `search.country` to be a code. */
export async function selectRacePage(database: Database, search: RaceSearch): Promise<RacePage> {
  const { q = '', sport, from, to, country, cursor, limit = RACE_PAGE_SIZE } = search;
  let query = database
    .selectFrom('catalogueRaces')
    .select('summary')
    .where('deletedAt', 'is', null);
  for (const word of foldWords(q))
    query = query.where('searchText', 'like', buildContainsPattern(word));
  if (sport) query = query.where('sport', '=', sport);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  if (country) query = query.where('country', '=', country);
  if (cursor) {
    const { date, id } = parseRaceCursor(cursor);
    query = query.where(sql<boolean>`(date, id) > (${date}, ${id})`);
  }
  const rows = await query
    .orderBy('date')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return buildRacePage(
    rows.map((row) => row.summary),
    limit,
  );
}
