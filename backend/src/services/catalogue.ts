import { getDateInZone, isCalendarDate } from '@taperline/domain/dates';
import {
  applyUpcomingDefault,
  findCountryCode,
  parseRaceCursor,
  RACE_NOT_FOUND_CODE,
  type CatalogueRace,
  type RacePage,
  type RaceSearch,
  type RaceVersion,
} from '@taperline/domain/races';
import { HttpError } from '../core/errors';
import { findStoredRace, listRaceVersions } from '../db/catalogueRaces';
import { selectRacePage } from '../db/catalogueSearch';
import type { Database } from '../db/database';
import type { ServerContext } from './context';

/** UTC−12. A date is upcoming until it has ended here. */
const LATEST_TIME_ZONE = 'Etc/GMT+12';

export async function searchRaces(
  { database }: ServerContext,
  search: RaceSearch,
): Promise<RacePage> {
  if (search.cursor && !isCalendarDate(parseRaceCursor(search.cursor).date)) {
    throw new HttpError(400, 'invalid_request', 'cursor must be the nextCursor of a page', {
      field: 'cursor',
    });
  }
  const country = search.country && findCountryCode(search.country);
  if (search.country && !country) return { races: [], nextCursor: null };
  const today = getDateInZone(new Date(), LATEST_TIME_ZONE);
  return selectRacePage(database, applyUpcomingDefault({ ...search, country }, today));
}

/** Throws a 404 if the race is absent or deleted. */
export async function getLiveRace(
  database: Database,
  id: string,
  options?: { forUpdate: boolean },
): Promise<CatalogueRace> {
  const stored = await findStoredRace(database, id, options);
  if (!stored || stored.deletedAt)
    throw new HttpError(404, RACE_NOT_FOUND_CODE, `No race has the id ${id}.`);
  return stored.race;
}

/** Omits races that are absent or deleted. */
export async function getRaceVersions(
  { database }: ServerContext,
  ids: string[],
): Promise<{ versions: RaceVersion[] }> {
  return { versions: await listRaceVersions(database, ids) };
}
