import { range, sort, sum } from 'd3-array';
import type { Workout } from '../records';
import { estimateWorkout } from '../workouts';
import type { ZoneSettings } from '../zones';
import type { CompletedSession } from './sessions';

const INTENSITY_LEVELS = [
  { level: 'low', firstZone: 1, lastZone: 2 },
  { level: 'moderate', firstZone: 3, lastZone: 3 },
  { level: 'high', firstZone: 4, lastZone: 5 },
] as const;

export type IntensityLevel = (typeof INTENSITY_LEVELS)[number]['level'];

export interface IntensityShare {
  level: IntensityLevel;
  durationSec: number;
  /** An integer. The three levels sum to 100, or to 0 when no time has a zone. */
  percent: number;
}

/** Converts `values` to integer percentages that sum to 100, by the largest remainder method. */
export function computePercentages(values: readonly number[]): number[] {
  const total = sum(values);
  if (total === 0) return values.map(() => 0);
  const exactPercents = values.map((value) => (value * 100) / total);
  const missingPercent = 100 - sum(exactPercents, Math.floor);
  const indexesByRemainder = sort(
    range(values.length),
    (index) => -((exactPercents[index] ?? 0) % 1),
  );
  const roundedUpIndexes = indexesByRemainder.slice(0, missingPercent);
  return exactPercents.map(
    (percent, index) => Math.floor(percent) + (roundedUpIndexes.includes(index) ? 1 : 0),
  );
}

/** Returns the measured seconds per zone, else the workout's estimate, else none. */
function getZoneSeconds(
  { activity, workout }: CompletedSession<Workout>,
  settings: ZoneSettings,
): readonly number[] {
  if (activity && activity.zoneSec.length > 0) return activity.zoneSec;
  return workout ? estimateWorkout(workout, settings).zoneSec : [];
}

export function computeIntensitySplit(
  sessions: readonly CompletedSession<Workout>[],
  settings: ZoneSettings,
): IntensityShare[] {
  const sessionZones = sessions.map((session) => getZoneSeconds(session, settings));
  const levels = INTENSITY_LEVELS.map(({ level, firstZone, lastZone }) => ({
    level,
    durationSec: sum(sessionZones, (zoneSec) => sum(zoneSec.slice(firstZone - 1, lastZone))),
  }));
  const percents = computePercentages(levels.map(({ durationSec }) => durationSec));
  return levels.map((level, index) => ({ ...level, percent: percents[index] ?? 0 }));
}
