import { sum } from 'd3-array';
import { computePercentages } from '../math';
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
