import { buildCourse, measurePoints } from '@taperline/domain/courses';
import type { LegCourse } from '@taperline/domain/races';
import type { Checkpoint, CoursePoint, Position, RaceLeg } from '@taperline/domain/records';
import { range } from 'd3-array';

const POINTS_PER_KM = 12;
const MIN_POINT_COUNT = 40;
const AID_STATION_INTERVALS_KM = { swim: Infinity, bike: 30, run: 7, other: Infinity };

export interface DemoLeg extends RaceLeg {
  /** The height of the highest hill above the start. */
  reliefM: number;
}

/** Returns the point at `fraction` of a winding loop that starts and ends at `start`. */
function computeLoopPosition(
  start: Position,
  fraction: number,
  seed: number,
  sizeDeg: number,
): Position {
  const angle = 2 * Math.PI * fraction;
  const winding =
    0.22 * Math.sin(3 * angle + seed) +
    0.09 * Math.sin(8 * angle + 2 * seed) +
    0.03 * Math.sin(21 * angle);
  const radiusDeg = sizeDeg * Math.sin(angle / 2) * (1 + winding);
  const bearing = angle / 2 + 2.4 * seed;
  return {
    lat: start.lat + 0.6 * radiusDeg * Math.sin(bearing),
    lon: start.lon + (radiusDeg * Math.cos(bearing)) / Math.cos((start.lat * Math.PI) / 180),
  };
}

/** Returns a height from 0 to about 1 that is 0 at both ends. */
function computeRelativeHeight(fraction: number, seed: number): number {
  const angle = 2 * Math.PI * fraction;
  const hills =
    0.3 * Math.sin(3 * angle + seed) +
    0.1 * Math.sin(7 * angle) +
    0.025 * Math.sin(23 * angle + seed);
  return Math.sin(angle / 2) * (0.6 + hills);
}

/** Generates a loop of `leg.km` from `start`, with hills and aid stations. */
export function generateDemoCourse(start: CoursePoint, leg: DemoLeg, legIndex: number): LegCourse {
  const seed = start.lat + legIndex;
  const stepCount = Math.max(MIN_POINT_COUNT, Math.round(leg.km * POINTS_PER_KM));
  const traceLoop = (sizeDeg: number): CoursePoint[] =>
    range(stepCount + 1).map((index) => ({
      ...computeLoopPosition(start, index / stepCount, seed, sizeDeg),
      eleM: start.eleM + leg.reliefM * computeRelativeHeight(index / stepCount, seed),
    }));

  const trialSizeDeg = 0.01;
  const trialKm = measurePoints(traceLoop(trialSizeDeg)).at(-1)!.km;
  const { points, totalKm, ascentM } = buildCourse([traceLoop((trialSizeDeg * leg.km) / trialKm)]);

  const intervalKm = AID_STATION_INTERVALS_KM[leg.sport];
  const checkpoints = range(1, (leg.km - 1) / intervalKm).map((number): Checkpoint => ({
    name: `Aid station ${number}`,
    km: number * intervalKm,
    aid: true,
  }));
  return { legIndex, points, totalKm, ascentM, checkpoints, credit: null };
}
