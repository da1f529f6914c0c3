import { least, sum } from 'd3-array';
import type { RaceLeg, RaceSport } from '../records';

const defineSwim = (km: number): RaceLeg => ({ sport: 'swim', km });
const defineRide = (km: number): RaceLeg => ({ sport: 'bike', km });
const defineRun = (km: number): RaceLeg => ({ sport: 'run', km });
const defineTrailRun = (km: number): RaceLeg => ({ sport: 'run', km, terrain: 'trail' });

function definePreset<Id extends string>(id: Id, ...legs: RaceLeg[]): { id: Id; legs: RaceLeg[] } {
  return { id, legs };
}

/** The usual distances of each sport. The legs of a swimrun preset are totals. */
export const RACE_PRESETS = {
  run: [
    definePreset('run5k', defineRun(5)),
    definePreset('run10k', defineRun(10)),
    definePreset('halfMarathon', defineRun(21.0975)),
    definePreset('marathon', defineRun(42.195)),
    definePreset('trail50k', defineTrailRun(50)),
    definePreset('trail100k', defineTrailRun(100)),
    definePreset('trail100Miles', defineTrailRun(160.9344)),
  ],
  tri: [
    definePreset('sprintTri', defineSwim(0.75), defineRide(20), defineRun(5)),
    definePreset('olympicTri', defineSwim(1.5), defineRide(40), defineRun(10)),
    definePreset('middleTri', defineSwim(1.9), defineRide(90), defineRun(21.1)),
    definePreset('fullTri', defineSwim(3.8), defineRide(180), defineRun(42.2)),
  ],
  bike: [
    definePreset('timeTrial', defineRide(40)),
    definePreset('ride100k', defineRide(100)),
    definePreset('century', defineRide(160.9344)),
    definePreset('ride200k', defineRide(200)),
  ],
  swimrun: [
    definePreset('sprintSwimrun', defineTrailRun(12), defineSwim(2.5)),
    definePreset('longSwimrun', defineTrailRun(33), defineSwim(7)),
  ],
  multisport: [
    definePreset('aquathlon', defineSwim(1), defineRun(5)),
    definePreset('sprintDuathlon', defineRun(5), defineRide(20), defineRun(2.5)),
    definePreset('standardDuathlon', defineRun(10), defineRide(40), defineRun(5)),
  ],
} satisfies Record<RaceSport, unknown>;

export type RacePreset = (typeof RACE_PRESETS)[RaceSport][number];

export function findNearestPreset(sport: RaceSport, distanceKm: number): RacePreset {
  return least<RacePreset>(RACE_PRESETS[sport], (preset: RacePreset) =>
    Math.abs(sum(preset.legs, (leg) => leg.km) - distanceKm),
  )!;
}

/** The distance that a form starts with for each sport. */
export const DEFAULT_DISTANCES_KM: Record<RaceSport, number> = {
  run: 10,
  tri: 51.5,
  bike: 100,
  swimrun: 14.5,
  multisport: 27.5,
};
