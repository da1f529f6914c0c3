import { alternateLegs, sumLegDistances } from '@taperline/domain/races';
import type { Checkpoint, NewFieldsOf } from '@taperline/domain/records';
import { generateDemoCourse, type DemoLeg } from '../../../dev/server/demo/demoCourse';
import { buildHillRace, buildPacingPlan, buildClimbCourse } from '../../support/pacing';
import type { AccountSeed } from '../../support/records';
import { openRaceTab } from '../actions';
import { LONG_CITY, LONG_NAME } from './longNames';

const START_POINT = { lat: 46, lon: 7, eleM: 1035 };

/** Returns a race, its pacing plan, and a course for each leg whose `reliefM` is over 0. */
function buildPacedRace(
  legs: (DemoLeg & { checkpoints?: Checkpoint[] })[],
  raceFields: Partial<NewFieldsOf<'plannedRace'>>,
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
    if (leg.reliefM === 0) return [];
    const course = generateDemoCourse(START_POINT, leg, legIndex);
    return buildClimbCourse(race.id, {
      ...course,
      checkpoints: leg.checkpoints ?? course.checkpoints,
    });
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

export function buildSwimrun() {
  const legs = alternateLegs({ swimKm: 7, runKm: 33, runTerrain: 'trail' }, 20, 'runFirst');
  return buildPacedRace(
    legs.map((leg) => ({ ...leg, reliefM: 0 })),
    { sport: 'swimrun' },
    { usesSuggestedEfforts: true },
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
    [{ sport: 'run', terrain: 'trail', km: 171.5, reliefM: 3600, checkpoints }],
    { startTime: '17:45', cutoffMin: 2790, goalType: 'time', goalTimeSec: 36 * 3600 },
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
