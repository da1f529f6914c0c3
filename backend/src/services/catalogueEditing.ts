import { randomUUID } from 'node:crypto';
import { buildCourse, measurePoints, type RawPoint } from '@taperline/domain/courses';
import {
  areLengthsSimilar,
  createFirstVersion,
  fitCoursesToLegs,
  getRaceLegs,
  reviseRace,
  sumLegDistances,
  toLegCourse,
  VERSION_CONFLICT_CODE,
  type CatalogueRace,
  type CatalogueRaceFields,
} from '@taperline/domain/races';
import { HttpError } from '../core/errors';
import { insertStoredRaces, updateStoredRace } from '../db/catalogueRaces';
import type { Database } from '../db/database';
import { getLiveRace } from './catalogue';

export interface RaceInput extends CatalogueRaceFields {
  /** Unmeasured points of the first leg. Used only when `courses` is empty. */
  coursePoints?: RawPoint[];
}

function createFieldError(field: string, problem: string): HttpError {
  return new HttpError(400, 'invalid_request', `${field} ${problem}`, { field });
}

/** Checks the rules that span several fields, which JSON Schema cannot express. */
function assertConsistentFields(fields: CatalogueRaceFields): void {
  const legs = getRaceLegs(fields);
  const legTotalKm = sumLegDistances(legs);
  if (!areLengthsSimilar(legTotalKm, fields.distanceKm)) {
    throw createFieldError('distanceKm', `must match the sum of disciplines, ${legTotalKm} km`);
  }
  const freeLegIndexes = new Set(legs.keys());
  for (const [index, course] of fields.courses.entries()) {
    if (!freeLegIndexes.delete(course.legIndex)) {
      throw createFieldError(
        `courses.${index}.legIndex`,
        `must be unique and below ${legs.length}`,
      );
    }
    if (
      course.totalKm === 0 ||
      !areLengthsSimilar(measurePoints(course.points).at(-1)!.km, course.totalKm)
    ) {
      throw createFieldError(`courses.${index}.totalKm`, 'must match the length of points');
    }
  }
}

function convertInput({ coursePoints = [], ...input }: RaceInput): CatalogueRaceFields {
  const usesPoints = input.courses.length === 0 && coursePoints.length > 0;
  const courses = usesPoints ? [toLegCourse(buildCourse([coursePoints]), 0)] : input.courses;
  const fields = { ...input, name: input.name.trim(), courses };
  assertConsistentFields(fields);
  return fitCoursesToLegs(fields);
}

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
  const race = createFirstVersion(randomUUID(), convertInput(input));
  await insertStoredRaces(database, [{ race, isEdited: true, deletedAt: null }]);
  return race;
}

export async function updateRace(
  database: Database,
  id: string,
  { version, ...input }: RaceInput & { version: number },
): Promise<CatalogueRace> {
  const fields = convertInput(input);
  return database.transaction().execute(async (transaction) => {
    const current = await lockRace(transaction, id, version);
    const race = reviseRace(current, fields);
    if (race !== current)
      await updateStoredRace(transaction, { race, isEdited: true, deletedAt: null });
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
