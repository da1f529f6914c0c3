import { pickEventFields, type CatalogueRace } from '@taperline/domain/races';
import { deriveRecordId, type NewFieldsOf } from '@taperline/domain/records';
import { generateDemoCourse } from '../../../dev/server/demo/demoCourse';
import { buildDemoRace } from '../../../dev/server/demo/demoRaces';
import { buildPacingPlan } from '../../support/pacing';
import { buildRecord, getRelativeDate } from '../../support/records';
import { LONG_CITY, LONG_NAME } from './longNames';

const ULTRA_LEG = { sport: 'run', terrain: 'trail', km: 171.5 } as const;

/** Builds a 171.5 km race with its course, a goal of 39:30:00 and a prediction of 41:15:00. */
export function buildPacedUltra(fields: Partial<NewFieldsOf<'plannedRace'>> = {}) {
  const race = buildRecord('plannedRace', {
    name: LONG_NAME,
    city: LONG_CITY,
    country: 'GB',
    date: getRelativeDate(120),
    sport: 'run',
    distanceKm: ULTRA_LEG.km,
    disciplines: [ULTRA_LEG],
    startTime: '17:45',
    cutoffMin: 2790,
    goalType: 'time',
    goalTimeSec: 142_200,
    ...fields,
  });
  const course = buildRecord(
    'course',
    {
      ...generateDemoCourse({ lat: 47, lon: 12.8, eleM: 1300 }, { ...ULTRA_LEG, reliefM: 1900 }, 0),
      checkpoints: [{ name: LONG_CITY, km: 165, cutoffMin: 2700 }],
      credit: '© OpenStreetMap contributors',
      plannedRaceId: race.id,
      source: 'gpx',
    },
    deriveRecordId('course', race.id, 0),
  );
  const pacingPlan = buildPacingPlan(race.id, {
    effortType: 'time',
    effortValue: 148_500,
    finishSec: 148_500,
  });
  return { race, records: [race, course, pacingPlan] };
}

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
