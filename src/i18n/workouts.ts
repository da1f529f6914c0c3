import type { WorkoutVolume } from '@taperline/domain/calendar';
import type {
  EnduranceSport,
  EnduranceStep,
  StrengthSet,
  Workout,
} from '@taperline/domain/records';
import { preventLineBreaks } from '@taperline/domain/text';
import {
  convertToStored,
  formatClockTime,
  formatMinutes,
  type UnitFormatter,
} from '@taperline/domain/units';
import { estimateDistance, findTargetZone, getTargetRange } from '@taperline/domain/workouts';
import { getMetricQuantity, type ZoneSettings } from '@taperline/domain/zones';
import { i18n } from './index';
import { joinFacts } from './text';

const STEP_DISTANCE_DECIMALS = 3;
/** In metres or yards. */
const POOL_LENGTH = 25;

/** Returns text such as `60 min · Load 62`. */
export function formatWorkoutVolume({ durationSec, load }: WorkoutVolume): string {
  return i18n.t('workouts.volume', {
    duration: formatMinutes(durationSec / 60),
    load: Math.round(load),
  });
}

function roundToPoolLengths(distanceM: number, { system }: UnitFormatter): number {
  const lengthM = convertToStored('swimDistance', POOL_LENGTH, system);
  return Math.max(1, Math.round(distanceM / lengthM)) * lengthM;
}

/** Returns text such as `~6.2 mi`, or null when the workout's distance cannot be estimated. */
export function formatWorkoutDistance(
  workout: Pick<Workout, 'sport' | 'steps'>,
  settings: ZoneSettings,
  units: UnitFormatter,
): string | null {
  const distanceM = estimateDistance(workout, settings);
  if (!distanceM) return null;
  const distance =
    workout.sport === 'swim'
      ? units.formatQuantity('swimDistance', roundToPoolLengths(distanceM, units))
      : units.formatQuantity('distance', distanceM / 1000);
  return i18n.t('workouts.estimatedDistance', { distance });
}

function formatStepDistance(
  distanceM: number,
  sport: EnduranceSport,
  units: UnitFormatter,
): string {
  const usesShortUnit = sport === 'swim' || (units.system === 'metric' && distanceM < 1000);
  return usesShortUnit
    ? units.formatQuantity('swimDistance', distanceM)
    : units.formatQuantity('distance', distanceM / 1000, STEP_DISTANCE_DECIMALS);
}

/** Returns text such as `5:00`, `6 × 400 m` or `3.1 mi`. */
export function formatStepLength(
  { durationSec, distanceM = 0, repeats = 1 }: EnduranceStep,
  sport: EnduranceSport,
  units: UnitFormatter,
): string {
  const length =
    durationSec === undefined
      ? formatStepDistance(distanceM, sport, units)
      : formatClockTime(durationSec);
  return repeats > 1 ? `${i18n.t('workouts.repeatCount', { repeats })} ${length}` : length;
}

/** Returns text such as `Z4 · 4:15–4:31 /km`, `Z4 · Threshold` or `200–220 W`. */
export function formatStepTarget(
  { target }: Pick<EnduranceStep, 'target'>,
  sport: EnduranceSport,
  settings: ZoneSettings,
  units: UnitFormatter,
): string {
  const zoneIndex = findTargetZone(target, sport, settings);
  const parts: string[] = zoneIndex ? [i18n.t('common.zone', { index: zoneIndex })] : [];
  const range = getTargetRange(target, sport, settings);
  if (range) {
    const quantity = getMetricQuantity(sport, range.metric);
    const ends = new Set([range.lower, range.upper].map((end) => units.formatValue(quantity, end)));
    parts.push(preventLineBreaks(`${[...ends].join('–')} ${units.getSymbol(quantity)}`));
  } else if (zoneIndex) {
    parts.push(i18n.t('zones.names', { returnObjects: true })[zoneIndex - 1] ?? '');
  }
  return joinFacts(...parts);
}

export function formatExerciseLoad({ loadKg }: StrengthSet, units: UnitFormatter): string {
  return loadKg === 0 ? i18n.t('workouts.bodyWeight') : units.formatQuantity('weight', loadKg, 2);
}
