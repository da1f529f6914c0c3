import { RACE_NOT_FOUND_CODE, type CatalogueRace, type RaceVersion } from '@taperline/domain/races';
import { HttpError } from '../core/errors';
import { findStoredRace, listRaceVersions } from '../db/catalogueRaces';
import type { Database } from '../db/database';
import type { ServerContext } from './context';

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
