import {
  buildFuelPlan,
  listGenericProducts,
  revisePlan,
  type NutritionPlanFields,
  type Product,
} from '@taperline/domain/nutrition';
import { listCourseLegs, predictRace, resolveSettings } from '@taperline/domain/pacing';
import {
  applyFieldDefaults,
  deriveRecordId,
  type FieldsOf,
  type LegSport,
} from '@taperline/domain/records';
import { buildRecord } from './records';

export const GENERIC_PRODUCTS = listGenericProducts((id) => id);

export function buildTimedLeg(sport: LegSport, startMin: number, endMin: number, km = 10) {
  return { sport, startMin, endMin, splits: [{ minute: endMin, km }] };
}

/** A 40 min swim, a 160 min ride and a 90 min run, with transitions of 5 min. */
export const TRIATHLON_TIMELINE = {
  durationMin: 300,
  legs: [
    buildTimedLeg('swim', 0, 40, 1.9),
    buildTimedLeg('bike', 45, 205, 90),
    buildTimedLeg('run', 210, 300, 21),
  ],
  aidStations: [],
};

/** By default: 4 h at moderate intensity and medium sweat, for 70 kg. */
export function buildPlanFields(overrides: Partial<NutritionPlanFields> = {}) {
  const defaults = applyFieldDefaults('nutritionPlan', {
    plannedRaceId: 'race',
    durationMin: 240,
    intensity: 'moderate',
    sweat: 'medium',
    weightKg: 70,
    hourly: [],
  });
  return revisePlan(defaults, overrides);
}

export function buildNutritionRecord(raceId: string, overrides: Partial<NutritionPlanFields> = {}) {
  const fields = buildPlanFields({ plannedRaceId: raceId, ...overrides });
  return buildRecord('nutritionPlan', fields, deriveRecordId('nutritionPlan', raceId));
}

export function buildTestFuelPlan(
  overrides: Partial<NutritionPlanFields> = {},
  ownProducts: Product[] = [],
) {
  return buildFuelPlan(buildPlanFields(overrides), [...GENERIC_PRODUCTS, ...ownProducts]);
}

/** By default: a marathon at 5:00/km. */
export function predictFlatRace(
  raceFields: Partial<FieldsOf<'plannedRace'>> = {},
  planFields: Partial<FieldsOf<'pacingPlan'>> = {},
) {
  const race = applyFieldDefaults('plannedRace', {
    name: 'Race',
    date: '2027-08-27',
    sport: 'run',
    distanceKm: 42.195,
    ...raceFields,
  });
  const plan = applyFieldDefaults('pacingPlan', {
    plannedRaceId: 'race',
    effortType: 'pace',
    effortValue: 300,
    segments: [],
    finishSec: 0,
    ...planFields,
  });
  const context = { race, athlete: {}, legs: listCourseLegs(race, [], plan.flatLegCheckpoints) };
  return predictRace(context, resolveSettings(context, plan));
}
