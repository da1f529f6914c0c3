import { getUtcDate, isCalendarDate } from '@taperline/domain/dates';
import {
  applyUpcomingDefault,
  findCountryCode,
  parseRaceCursor,
  RACE_NOT_FOUND_CODE,
  type CatalogueRace,
  type RaceSearch,
  type RaceVersion,
} from '@taperline/domain/races';
import { millisecondsInHour } from 'date-fns/constants';
import { HttpError, InvalidFieldError } from '../core/errors';
import { findStoredRace, listRaceVersions } from '../db/catalogueRaces';
import { selectRacePageJson } from '../db/catalogueSearch';
import type { Database } from '../db/database';
import type { ServerContext } from './context';

/** A date is upcoming until it has ended in the last time zone, which is UTC−12. */
const LAST_ZONE_OFFSET_MS = -12 * millisecondsInHour;

/** Returns a `RacePage` as JSON text. */
export async function searchRaces({ pool }: ServerContext, search: RaceSearch): Promise<string> {
  if (search.cursor && !isCalendarDate(parseRaceCursor(search.cursor).date)) {
    throw new InvalidFieldError('cursor', 'cursor must be the nextCursor of a page');
  }
  // An unknown country is kept as it is, and matches no race.
  const country = search.country && (findCountryCode(search.country) ?? search.country);
  const today = getUtcDate(Date.now() + LAST_ZONE_OFFSET_MS);
  return selectRacePageJson(pool, applyUpcomingDefault({ ...search, country }, today));
}

/** Throws a 404 if the race is absent or deleted. */
export async function getLiveRace(
  database: Database,
  id: string,
  options?: { forUpdate: boolean },
): Promise<CatalogueRace> {
  const stored = await findStoredRace(database, id, options);
  if (!stored || stored.deletedAt) {
    throw new HttpError(404, RACE_NOT_FOUND_CODE, `No race has the id ${id}.`);
  }
  return stored.race;
}

/** Omits races that are absent or deleted. */
export async function getRaceVersions(
  { database }: ServerContext,
  ids: string[],
): Promise<{ versions: RaceVersion[] }> {
  return { versions: await listRaceVersions(database, ids) };
}
