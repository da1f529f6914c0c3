import { pickEventFields, type CatalogueRace } from '@taperline/domain/races';
import { buildDemoRace } from '../../../dev/server/demo/demoRaces';
import { buildRecord, getRelativeDate } from '../../support/records';
import { LONG_CITY, LONG_NAME } from './longNames';

/** A catalogue race with only its required fields. */
export const WINTER_TRIATHLON = {
  name: 'Winter Triathlon',
  date: getRelativeDate(500),
  sport: 'tri',
  distanceKm: 51.5,
  country: 'NO',
} as const;

/** Builds a catalogue race with three courses and long texts. */
export function buildCatalogueTriathlon() {
  const { fields } = buildDemoRace('longTriathlon', getRelativeDate(400));
  return {
    ...fields,
    name: LONG_NAME,
    city: LONG_CITY,
    country: 'GS',
    isDateConfirmed: false,
    ascentM: 5230,
    cutoffMin: 1065,
    website: `https://www.${LONG_CITY.toLowerCase()}.example/entries`,
    courses: fields.courses.map((course) => ({
      ...course,
      checkpoints: course.checkpoints.slice(0, 2).map(({ km }) => ({ name: LONG_NAME, km })),
      credit: '© OpenStreetMap contributors. Elevation from a national survey.',
    })),
  };
}

export function buildRaceCopy(race: CatalogueRace) {
  return buildRecord('plannedRace', {
    ...pickEventFields(race),
    catalogueRaceId: race.id,
    catalogueVersion: race.version,
  });
}
