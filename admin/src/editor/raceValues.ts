import {
  catalogueRaceFields,
  DEFAULT_DISTANCES_KM,
  getRaceLegs,
  hasLegTotals,
  sumLegDistances,
  type CatalogueRaceFields,
} from '@taperline/domain/races';
import { areValuesEqual } from '@taperline/domain/sync';
import * as yup from 'yup';

/** The form holds no `distanceKm`: it is the sum of the legs. */
export type RaceValues = Omit<CatalogueRaceFields, 'distanceKm'>;
type RaceValueName = keyof RaceValues;

const VALUE_NAMES = Object.keys(catalogueRaceFields).filter(
  (name) => name !== 'distanceKm',
) as RaceValueName[];

/** Values that depend on each other. A merge takes a whole group from one side. */
const VALUE_GROUPS: RaceValueName[][] = [
  ['sport', 'disciplines', 'legsAreTotals', 'courses'],
  ['lat', 'lon'],
];

export const BLANK_RACE: CatalogueRaceFields = {
  ...yup.object(catalogueRaceFields).getDefault(),
  name: '',
  date: '',
  country: '',
  sport: 'run',
  distanceKm: DEFAULT_DISTANCES_KM.run,
};

export function convertToRaceValues(fields: CatalogueRaceFields): RaceValues {
  const values = Object.fromEntries(VALUE_NAMES.map((name) => [name, fields[name]])) as RaceValues;
  return { ...values, disciplines: getRaceLegs(fields), legsAreTotals: hasLegTotals(fields) };
}

export function convertToRaceFields(values: RaceValues): CatalogueRaceFields {
  return {
    ...values,
    distanceKm: sumLegDistances(values.disciplines),
    courses: values.courses.filter((course) => course.legIndex < values.disciplines.length),
  };
}

function listChangedValues(
  base: RaceValues,
  values: Record<RaceValueName, unknown>,
): RaceValueName[] {
  return VALUE_NAMES.filter((name) => !areValuesEqual(values[name], base[name]));
}

/** Returns `theirs` with each value that `mine` changed since `base`. */
export function mergeRaceValues<Values extends Record<RaceValueName, unknown>>(
  base: RaceValues,
  mine: Values,
  theirs: Values,
): Values {
  const keptNames = listChangedValues(base, mine).flatMap(
    (name) => VALUE_GROUPS.find((group) => group.includes(name)) ?? name,
  );
  return { ...theirs, ...Object.fromEntries(keptNames.map((name) => [name, mine[name]])) };
}

/** Drops the course of the leg at `legIndex`, and keeps each later course with its leg. */
export function removeLegCourse(
  courses: RaceValues['courses'],
  legIndex: number,
): RaceValues['courses'] {
  return courses
    .filter((course) => course.legIndex !== legIndex)
    .map((course) =>
      course.legIndex > legIndex ? { ...course, legIndex: course.legIndex - 1 } : course,
    );
}
