import { buildCourse, measurePoints, type RawPoint } from '@taperline/domain/courses';
import {
  areLengthsSimilar,
  convertToLegCourse,
  findCountryCode,
  fitCoursesToLegs,
  getRaceLegs,
  sumLegDistances,
  type CatalogueRaceFields,
} from '@taperline/domain/races';
import { InvalidFieldError } from '../core/errors';

export interface RaceInput extends CatalogueRaceFields {
  /** An ISO 3166-1 code or an English name, in any letter case. */
  country: string;
  /** Unmeasured points of the first leg. Used only when `courses` is empty. */
  coursePoints?: RawPoint[];
}

function assertField(field: string, isValid: boolean, requirement: string): asserts isValid {
  if (!isValid) throw new InvalidFieldError(field, `${field} ${requirement}`);
}

/** Checks the rules that span several fields, which JSON Schema cannot express. */
function assertConsistentFields(fields: CatalogueRaceFields): void {
  const legs = getRaceLegs(fields);
  const legTotalKm = sumLegDistances(legs);
  assertField(
    'distanceKm',
    areLengthsSimilar(legTotalKm, fields.distanceKm),
    `must match the sum of disciplines, ${legTotalKm} km`,
  );

  const unusedLegIndexes = new Set(legs.keys());
  for (const [index, { legIndex, points, totalKm }] of fields.courses.entries()) {
    assertField(
      `courses.${index}.legIndex`,
      unusedLegIndexes.has(legIndex),
      `must be unique and below ${legs.length}`,
    );
    unusedLegIndexes.delete(legIndex);
    assertField(
      `courses.${index}.totalKm`,
      totalKm > 0 && areLengthsSimilar(measurePoints(points).at(-1)!.km, totalKm),
      'must match the length of points',
    );
  }
}

/** Converts an editor's request to the stored fields, or throws a 400. */
export function parseRaceInput({ coursePoints = [], ...input }: RaceInput): CatalogueRaceFields {
  const country = findCountryCode(input.country);
  assertField('country', country !== undefined, 'must be an ISO 3166-1 code or an English name');

  const usesPoints = input.courses.length === 0 && coursePoints.length > 0;
  const courses = usesPoints ? [convertToLegCourse(buildCourse([coursePoints]), 0)] : input.courses;
  const fields = { ...input, name: input.name.trim(), country, courses };
  assertConsistentFields(fields);
  return fitCoursesToLegs(fields);
}
