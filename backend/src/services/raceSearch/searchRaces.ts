import { getUtcDate, isCalendarDate } from '@taperline/domain/dates';
import {
  applyUpcomingDefault,
  findCountryCode,
  formatRaceCursor,
  parseRaceCursor,
  RACE_PAGE_SIZE,
  type RaceSearch,
} from '@taperline/domain/races';
import { millisecondsInHour } from 'date-fns/constants';
import { InvalidFieldError } from '../../core/errors';
import type { RaceIndex } from './raceIndex';

/** A date is upcoming until it has ended in the last time zone, which is UTC−12. */
const LAST_ZONE_OFFSET_MS = -12 * millisecondsInHour;

/** Returns a `RacePage` as JSON text, joined from the stored summaries without parsing them. */
export function searchRaces(index: RaceIndex, search: RaceSearch): string {
  const { cursor, limit = RACE_PAGE_SIZE } = search;
  if (cursor && !isCalendarDate(parseRaceCursor(cursor).date)) {
    throw new InvalidFieldError('cursor', 'cursor must be the nextCursor of a page');
  }
  // An unknown country is kept as it is, and matches no race.
  const country = search.country && (findCountryCode(search.country) ?? search.country);
  const today = getUtcDate(Date.now() + LAST_ZONE_OFFSET_MS);

  const matches = index.findRaces(applyUpcomingDefault({ ...search, country }, today), limit + 1);
  const races = matches.slice(0, limit);
  const nextCursor = matches.length > limit ? formatRaceCursor(races.at(-1)!) : null;
  const summaries = races.map((race) => race.summary);
  return `{"races":[${summaries.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
