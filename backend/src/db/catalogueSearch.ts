import {
  formatRaceCursor,
  parseRaceCursor,
  RACE_PAGE_SIZE,
  type RaceSearch,
} from '@taperline/domain/races';
import { foldWords } from '@taperline/domain/text';
import type pg from 'pg';

const TRIGRAM_LENGTH = 3;

function buildContainsPattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

function buildSearchQuery(search: RaceSearch, rowLimit: number): pg.QueryConfig {
  const { q = '', sport, from, to, country, cursor } = search;
  const words = foldWords(q);
  const values: unknown[] = [];
  const bindValue = (value: unknown): string => `$${values.push(value)}`;

  const conditions = ['deleted_at is null'];
  for (const word of words) {
    conditions.push(`search_text like ${bindValue(buildContainsPattern(word))}`);
  }
  if (sport) conditions.push(`sport = ${bindValue(sport)}`);
  if (from) conditions.push(`date >= ${bindValue(from)}`);
  if (to) conditions.push(`date <= ${bindValue(to)}`);
  if (country) conditions.push(`country = ${bindValue(country)}`);
  if (cursor) {
    const { date, id } = parseRaceCursor(cursor);
    conditions.push(`(date, id) > (${bindValue(date)}, ${bindValue(id)})`);
  }

  // A short word makes the date index scan reject many rows. The subquery makes that scan
  // index-only, which is worth its extra planning time only then.
  const isShortText = words.length > 0 && words.every((word) => word.length <= TRIGRAM_LENGTH);
  const selection = isShortText
    ? '(select summary from catalogue_races where id = race.id)'
    : 'summary';
  // A text search stays unnamed so that it is planned for its words: a rare word needs the trigram
  // index, and a common word the date index.
  const filterKey = [sport, from, to, country, cursor].map(Boolean).join();
  return {
    name: words.length === 0 ? `searchRaces:${filterKey}` : undefined,
    text: `select ${selection} from catalogue_races as race where ${conditions.join(' and ')}
      order by date, id limit ${bindValue(rowLimit)}`,
    values,
  };
}

/**
 * Returns a `RacePage` as JSON text, joined from the stored summaries without parsing them.
 * `search.country` must be a code.
 */
export async function selectRacePageJson(pool: pg.Pool, search: RaceSearch): Promise<string> {
  const { limit = RACE_PAGE_SIZE } = search;
  const { rows } = await pool.query<{ summary: string }>(buildSearchQuery(search, limit + 1));
  const summaries = rows.slice(0, limit).map((row) => row.summary);
  const nextCursor = rows.length > limit ? formatRaceCursor(JSON.parse(summaries.at(-1)!)) : null;
  return `{"races":[${summaries.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
