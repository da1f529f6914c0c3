import { deriveRecordId, type NewFieldsOf } from '@taperline/domain/records';
import { generateDemoCourse } from '../../../dev/server/demo/demoCourse';
import { buildNutritionRecord } from '../../support/nutrition';
import { buildPacingPlan } from '../../support/pacing';
import { buildRecord, getRelativeDate } from '../../support/records';
import { LONG_CITY, LONG_NAME } from './longNames';

export const LONG_PRODUCT_NAME =
  'Hochleistungskohlenhydratkonzentrat Salted Watermelon with Electrolytes';

const START = { lat: 45.9, lon: 6.13, eleM: 450 };

const LEGS = [
  { sport: 'swim', km: 3.8, reliefM: 0 },
  { sport: 'bike', km: 180, reliefM: 600 },
  { sport: 'run', km: 42.2, reliefM: 60 },
] as const;

/** Builds a full-distance triathlon with its courses, its pacing and its fuel plan. */
export function buildLongTriathlon(raceFields: Partial<NewFieldsOf<'plannedRace'>> = {}) {
  const race = buildRecord('plannedRace', {
    name: LONG_NAME,
    date: getRelativeDate(60),
    sport: 'tri',
    distanceKm: 226,
    disciplines: LEGS.map(({ sport, km }) => ({ sport, km })),
    city: LONG_CITY,
    country: 'GB',
    ascentM: 2450,
    ...raceFields,
  });
  const courses = LEGS.map((leg, legIndex) =>
    buildRecord(
      'course',
      { ...generateDemoCourse(START, leg, legIndex), plannedRaceId: race.id, source: 'gpx' },
      deriveRecordId('course', race.id, legIndex),
    ),
  );
  courses[1].fields.checkpoints[0].name = LONG_CITY;
  const pacingPlan = buildPacingPlan(race.id, {
    sportEfforts: [
      { sport: 'swim', effortType: 'pace', effortValue: 1210 },
      { sport: 'bike', effortType: 'power', effortValue: 190 },
      { sport: 'run', effortType: 'pace', effortValue: 352 },
    ],
  });
  const product = buildRecord('fuelProduct', {
    name: LONG_PRODUCT_NAME,
    carbG: 40,
    fluidMl: 60,
    sodiumMg: 320,
    caffeineMg: 0,
  });
  const nutritionPlan = buildNutritionRecord(race.id, {
    durationSource: 'pacing',
    intensity: 'hard',
  });
  nutritionPlan.fields.productIds = [...nutritionPlan.fields.productIds, 'bar', product.id];
  return { race, records: [race, ...courses, pacingPlan, product, nutritionPlan] };
}
