import { alternateLegs, sumLegDistances } from '@taperline/domain/races';
import type { NewFieldsOf } from '@taperline/domain/records';
import { generateDemoCourse, type DemoLeg } from '../../../dev/server/demo/demoCourse';
import { buildNutritionRecord } from '../../support/nutrition';
import { buildHillRace, buildPacingPlan, buildClimbCourse } from '../../support/pacing';
import { buildRecord, getRelativeDate, type AccountSeed } from '../../support/records';
import { openRaceTab } from '../actions';
import { LONG_CITY, LONG_NAME, LONG_PRODUCT_NAME } from './longNames';

type RaceFields = Partial<NewFieldsOf<'plannedRace'>>;

const START_POINT = { lat: 46, lon: 7, eleM: 1035 };
const ULTRA_LEG = { sport: 'run', terrain: 'trail', km: 171.5 } as const;
const ULTRA_FIELDS = { startTime: '17:45', cutoffMin: 2790, goalType: 'time' } as const;

/** Returns a race, its pacing plan, and a course for each leg with relief or `courseFields`. */
function buildPacedRace(
  legs: (DemoLeg & { courseFields?: Partial<NewFieldsOf<'course'>> })[],
  raceFields: RaceFields,
  planFields: Partial<NewFieldsOf<'pacingPlan'>>,
) {
  const race = buildHillRace({
    name: LONG_NAME,
    timeZone: 'UTC',
    distanceKm: sumLegDistances(legs),
    disciplines: legs.map(({ sport, km, terrain }) => ({ sport, km, terrain })),
    ...raceFields,
  });
  const courses = legs.flatMap((leg, legIndex) => {
    if (leg.reliefM === 0 && !leg.courseFields) return [];
    const course = generateDemoCourse(START_POINT, leg, legIndex);
    return buildClimbCourse(race.id, { ...course, ...leg.courseFields });
  });
  return { race, records: [race, ...courses, buildPacingPlan(race.id, planFields)] };
}

export function buildMarathon() {
  return buildPacedRace(
    [{ sport: 'run', km: 42.195, reliefM: 140 }],
    { startTime: '09:00', cutoffMin: 360, goalType: 'time', goalTimeSec: 11_700 },
    { effortValue: 274 },
  );
}

export function buildTriathlon() {
  return buildPacedRace(
    [
      { sport: 'swim', km: 3.8, reliefM: 0 },
      { sport: 'bike', km: 180, reliefM: 1100 },
      { sport: 'run', km: 42.195, reliefM: 0 },
    ],
    { sport: 'tri', startTime: '07:30', cutoffMin: 1020, goalType: 'time', goalTimeSec: 39_600 },
    { usesSuggestedEfforts: true, transitionSec: [420, 240] },
  );
}

/** Builds a full-distance triathlon whose fuel plan has a product with a long name. */
export function buildFuelledTriathlon(raceFields: RaceFields = {}) {
  const checkpoints = [1, 2, 3, 4, 5].map((number) => ({
    name: number === 1 ? LONG_CITY : `Aid station ${number}`,
    km: 30 * number,
    aid: true,
  }));
  const { race, records } = buildPacedRace(
    [
      { sport: 'swim', km: 3.8, reliefM: 0, courseFields: {} },
      { sport: 'bike', km: 180, reliefM: 600, courseFields: { checkpoints } },
      { sport: 'run', km: 42.2, reliefM: 60 },
    ],
    { sport: 'tri', city: LONG_CITY, country: 'GB', ascentM: 2450, ...raceFields },
    {
      sportEfforts: [
        { sport: 'swim', effortType: 'pace', effortValue: 1210 },
        { sport: 'bike', effortType: 'power', effortValue: 190 },
        { sport: 'run', effortType: 'pace', effortValue: 352 },
      ],
    },
  );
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
  return { race, records: [...records, product, nutritionPlan] };
}

export function buildSwimrun() {
  const legs = alternateLegs({ swimKm: 7, runKm: 33, runTerrain: 'trail' }, 20, 'runFirst');
  return buildPacedRace(
    legs.map((leg) => ({ ...leg, reliefM: 0 })),
    { sport: 'swimrun' },
    { usesSuggestedEfforts: true },
  );
}

/** Builds a 171.5 km race with a goal of 39:30:00 and a prediction of 41:15:00. */
export function buildPacedUltra(raceFields: RaceFields = {}) {
  const courseFields = {
    checkpoints: [{ name: LONG_CITY, km: 165, cutoffMin: 2700 }],
    credit: '© OpenStreetMap contributors',
  };
  return buildPacedRace(
    [{ ...ULTRA_LEG, reliefM: 1900, courseFields }],
    {
      ...ULTRA_FIELDS,
      city: LONG_CITY,
      country: 'GB',
      date: getRelativeDate(120),
      goalTimeSec: 142_200,
      ...raceFields,
    },
    { effortType: 'time', effortValue: 148_500, finishSec: 148_500 },
  );
}

/** Two nights in the mountains, with a cutoff that is missed. */
export function buildMountainUltra() {
  const checkpoints = [
    { name: 'Les Houches', km: 8 },
    { name: 'Saint-Gervais', km: 21.5, aid: true, cutoffMin: 300, stopSec: 300 },
    { name: 'Refuge de la Croix du Bonhomme (water only, no crew)', km: 44, cutoffMin: 660 },
    { name: LONG_CITY, km: 81.3, aid: true, cutoffMin: 1200, stopSec: 4500 },
    { name: '', km: 104 },
    { name: 'Champex-Lac', km: 127.4, aid: true, cutoffMin: 1590, stopSec: 1800 },
  ];
  return buildPacedRace(
    [{ ...ULTRA_LEG, reliefM: 3600, courseFields: { checkpoints } }],
    { ...ULTRA_FIELDS, goalTimeSec: 36 * 3600 },
    { effortValue: 540, fadePct: 30 },
  );
}

/** Opens a tab of `race`, for a Pro athlete unless `seed` says otherwise. */
export async function openPacedRace(
  openApp,
  { race, records },
  seed: AccountSeed = {},
  tabName = 'Pacing',
) {
  const app = await openApp({
    isPro: true,
    ...seed,
    records: [...records, ...(seed.records ?? [])],
  });
  await openRaceTab(app.page, race.fields.name, tabName);
  return app;
}
