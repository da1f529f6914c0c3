import * as yup from 'yup';
import type { CalendarDate } from '../dates';
import {
  defineCalendarDate,
  defineEnum,
  defineInteger,
  defineList,
  defineText,
  MAX_NAME_LENGTH,
  RACE_SPORTS,
} from '../records';
import { foldText } from '../text';
import { raceSummarySchema, type RaceSummary } from './catalogueRace';
import { getCountryName } from './countries';
import type { RaceFormat } from './legs';

export const RACE_PAGE_SIZE = 20;
export const MAX_RACE_PAGE_SIZE = 200;

const cursorField = defineText(47).matches(
  /^\d{4}-\d\d-\d\d_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
);

export const raceSearchSchema = yup.object({
  /** Every word must occur in the race's search text, in any order. */
  q: defineText(MAX_NAME_LENGTH).optional(),
  sport: defineEnum(RACE_SPORTS).optional(),
  from: defineCalendarDate().optional(),
  to: defineCalendarDate().optional(),
  /** An ISO 3166-1 code or an English name. */
  country: defineText(MAX_NAME_LENGTH).optional(),
  /** The `nextCursor` of the previous page. */
  cursor: cursorField.optional(),
  limit: defineInteger(1, MAX_RACE_PAGE_SIZE).optional(),
});
export type RaceSearch = yup.InferType<typeof raceSearchSchema>;
export type RaceFilter = Omit<RaceSearch, 'cursor' | 'limit'>;

export const racePageSchema = yup.object({
  races: defineList(raceSummarySchema, MAX_RACE_PAGE_SIZE),
  nextCursor: cursorField.nullable(),
});
export type RacePage = yup.InferType<typeof racePageSchema>;

const MIN_ULTRA_KM = 45;

/** Returns the kinds of run that athletes search for and that the sport filter cannot select. */
function listKeywords({ sport, distanceKm, disciplines }: RaceFormat): string[] {
  if (sport !== 'run') return [];
  const keywords: string[] = [];
  if (distanceKm >= MIN_ULTRA_KM) keywords.push('ultra');
  if (disciplines.some(({ terrain }) => terrain === 'trail')) keywords.push('trail');
  return keywords;
}

/** Returns the text that the server and the offline cache match the words of `q` against. */
export function buildSearchText(
  race: RaceFormat & Pick<RaceSummary, 'name' | 'city' | 'country'>,
): string {
  const parts = [race.name, race.city ?? '', getCountryName(race.country), ...listKeywords(race)];
  return foldText(parts.join(' '));
}

/** Results are ordered by `date`, then `id`. A cursor is the sort key of a page's last race. */
export function formatRaceCursor({ date, id }: Pick<RaceSummary, 'date' | 'id'>): string {
  return `${date}_${id}`;
}

export function parseRaceCursor(cursor: string): { date: CalendarDate; id: string } {
  const [date = '', id = ''] = cursor.split('_');
  return { date, id };
}

/** Lists each race once. A race whose date changed between two requests can be in both pages. */
export function mergeRacePages(pages: readonly RacePage[]): RaceSummary[] {
  const races = pages.flatMap((page) => page.races);
  return [...new Map(races.map((race) => [race.id, race])).values()];
}

/** Sets an absent `from` to `today`, unless `to` asks for past races. */
export function applyUpcomingDefault(search: RaceSearch, today: CalendarDate): RaceSearch {
  const endsInPast = search.to !== undefined && search.to < today;
  return endsInPast ? search : { ...search, from: search.from ?? today };
}
