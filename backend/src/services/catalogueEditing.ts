import { randomUUID } from 'node:crypto';
import {
  createFirstVersion,
  reviseRace,
  VERSION_CONFLICT_CODE,
  type CatalogueRace,
} from '@taperline/domain/races';
import { HttpError } from '../core/errors';
import { insertStoredRaces, updateStoredRace } from '../db/catalogueRaces';
import type { Database } from '../db/database';
import { getLiveRace } from './catalogue';
import { parseRaceInput, type RaceInput } from './catalogueInput';

/** Locks the race until `transaction` ends. Throws a 409 if `expectedVersion` is given and outdated. */
async function lockRace(
  transaction: Database,
  id: string,
  expectedVersion?: number,
): Promise<CatalogueRace> {
  const race = await getLiveRace(transaction, id, { forUpdate: true });
  if (expectedVersion !== undefined && expectedVersion !== race.version) {
    throw new HttpError(
      409,
      VERSION_CONFLICT_CODE,
      `version is ${expectedVersion}, but the race is at version ${race.version}.`,
    );
  }
  return race;
}

export async function createRace(database: Database, input: RaceInput): Promise<CatalogueRace> {
  const race = createFirstVersion(randomUUID(), parseRaceInput(input));
  await insertStoredRaces(database, [{ race, isEdited: true, deletedAt: null }]);
  return race;
}

export async function updateRace(
  database: Database,
  id: string,
  { version, ...input }: RaceInput & { version?: number },
): Promise<CatalogueRace> {
  const fields = parseRaceInput(input);
  return database.transaction().execute(async (transaction) => {
    const current = await lockRace(transaction, id, version);
    const race = reviseRace(current, fields);
    if (race !== current) {
      await updateStoredRace(transaction, { race, isEdited: true, deletedAt: null });
    }
    return race;
  });
}

/** Athletes' copies are records of their own, and are not touched. */
export function deleteRace(
  database: Database,
  id: string,
  expectedVersion?: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const race = await lockRace(transaction, id, expectedVersion);
    await updateStoredRace(transaction, { race, isEdited: true, deletedAt: new Date() });
  });
}
