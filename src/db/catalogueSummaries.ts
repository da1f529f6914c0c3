import {
  buildSearchText,
  findCountryCode,
  formatRaceCursor,
  parseRaceCursor,
  RACE_PAGE_SIZE,
  type RacePage,
  type RaceSearch,
  type RaceSummary,
} from '@taperline/domain/races';
import { foldWords } from '@taperline/domain/text';
import type { Database } from './database';
import { upsertRows, type SqlValue } from './sql';

const TABLE = 'catalogue_summaries';
const COLUMNS = ['id', 'date', 'sport', 'country', 'search_text', 'summary'];

/** Matches the races of `search` that follow its cursor, up to and including `endCursor`. */
function buildWhereClause(
  { q = '', sport, from, to, country, cursor }: RaceSearch,
  endCursor?: string | null,
): { sql: string; params: SqlValue[] } {
  const conditions = ['TRUE'];
  const params: SqlValue[] = [];

  function addCondition(sql: string, ...values: SqlValue[]): void {
    conditions.push(sql);
    params.push(...values);
  }

  function addCursorCondition(operator: '>' | '<=', bound: string): void {
    const { date, id } = parseRaceCursor(bound);
    addCondition(`(date, id) ${operator} (?, ?)`, date, id);
  }

  for (const word of foldWords(q)) addCondition('instr(search_text, ?) > 0', word);
  if (sport) addCondition('sport = ?', sport);
  if (from) addCondition('date >= ?', from);
  if (to) addCondition('date <= ?', to);
  if (country) addCondition('country = ?', findCountryCode(country) ?? null);
  if (cursor) addCursorCondition('>', cursor);
  if (endCursor) addCursorCondition('<=', endCursor);
  return { sql: `WHERE ${conditions.join(' AND ')}`, params };
}

export async function searchCachedRaces(database: Database, search: RaceSearch): Promise<RacePage> {
  const { limit = RACE_PAGE_SIZE } = search;
  const where = buildWhereClause(search);
  const rows = await database.read((connection) =>
    connection.getAllAsync<{ summary: string }>(
      `SELECT summary FROM ${TABLE} ${where.sql} ORDER BY date, id LIMIT ?`,
      [...where.params, limit + 1],
    ),
  );
  const races: RaceSummary[] = rows.slice(0, limit).map((row) => JSON.parse(row.summary));
  return { races, nextCursor: rows.length > limit ? formatRaceCursor(races.at(-1)!) : null };
}

/** Replaces the cached rows that `page` covers, which drops races that were deleted or moved. */
export function cacheRacePage(
  database: Database,
  search: RaceSearch,
  page: RacePage,
): Promise<void> {
  const where = buildWhereClause(search, page.nextCursor);
  const rows = page.races.map((race) => [
    race.id,
    race.date,
    race.sport,
    race.country,
    buildSearchText(race),
    JSON.stringify(race),
  ]);
  return database.transact(async (connection) => {
    await connection.runAsync(`DELETE FROM ${TABLE} ${where.sql}`, where.params);
    await upsertRows(connection, TABLE, COLUMNS, rows);
  });
}
