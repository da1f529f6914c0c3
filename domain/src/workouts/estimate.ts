import { sum } from 'd3-array';
import type {
  EnduranceSport,
  EnduranceStep,
  FieldsOf,
  StepTarget,
  StepType,
  WorkoutStep,
} from '../records';
import {
  computeEnduranceLoad,
  computeIntensityFactor,
  computeStrengthLoad,
  findZoneIndex,
  getPrimaryMetric,
  getThreshold,
  getZoneIntensityFactor,
  getZoneRanges,
  ZONE_COUNT,
  type ZoneSettings,
} from '../zones';
import { expandSteps, isStrengthSet } from './steps';

/** One repetition of one step. */
export interface StepEstimate {
  step: EnduranceStep;
  durationSec: number;
  zoneIndex: number;
  intensityFactor: number;
}

export interface WorkoutEstimate {
  durationSec: number;
  load: number;
  /** Seconds in zones 1 to 5. All zero for strength. */
  zoneSec: number[];
  stepEstimates: StepEstimate[];
}

type StepIntensity = Pick<StepEstimate, 'zoneIndex' | 'intensityFactor'>;

/** The pace of a distance step whose target gives no speed: 2:15/100 m, 25 km/h and 6:00/km. */
const DEFAULT_PACE_SEC_PER_KM: Record<EnduranceSport, number> = {
  swim: 1350,
  bike: 144,
  run: 360,
};

/** The zone of a range target when the athlete has no zones for its metric. */
export const DEFAULT_ZONE_BY_STEP_TYPE: Record<StepType, number> = {
  warmup: 2,
  interval: 3,
  recovery: 1,
  cooldown: 1,
};

const SEC_PER_REP = 4;
const REST_SEC_PER_SET = 80;

function getMidpoint(range: { lower: number; upper: number }): number {
  return (range.lower + range.upper) / 2;
}

function estimateZoneFactor(
  zoneIndex: number,
  sport: EnduranceSport,
  settings: ZoneSettings,
): number {
  const metric = getPrimaryMetric(settings, sport);
  const range = metric && getZoneRanges(settings, sport, metric)?.[zoneIndex - 1];
  const threshold = metric && getThreshold(settings, sport, metric);
  if (!range || !threshold) return getZoneIntensityFactor(zoneIndex);
  return computeIntensityFactor(metric, getMidpoint(range), threshold);
}

/** Returns null for a range in a metric for which the athlete has no zones. */
export function findTargetZone(
  target: StepTarget,
  sport: EnduranceSport,
  settings: ZoneSettings,
): number | null {
  if ('zone' in target) return target.zone;
  const ranges = getZoneRanges(settings, sport, target.metric);
  return ranges && findZoneIndex(ranges, target.metric, getMidpoint(target));
}

function estimateIntensity(
  { type, target }: EnduranceStep,
  sport: EnduranceSport,
  settings: ZoneSettings,
): StepIntensity {
  if ('zone' in target) {
    return {
      zoneIndex: target.zone,
      intensityFactor: estimateZoneFactor(target.zone, sport, settings),
    };
  }
  const midpoint = getMidpoint(target);
  const threshold = getThreshold(settings, sport, target.metric);
  const zoneIndex = findTargetZone(target, sport, settings) ?? DEFAULT_ZONE_BY_STEP_TYPE[type];
  const intensityFactor = threshold
    ? computeIntensityFactor(target.metric, midpoint, threshold)
    : getZoneIntensityFactor(zoneIndex);
  return { zoneIndex, intensityFactor };
}

function findTargetPace(
  target: StepTarget,
  sport: EnduranceSport,
  settings: ZoneSettings,
): number | null {
  if ('zone' in target) {
    const range = getZoneRanges(settings, sport, 'pace')?.[target.zone - 1];
    return range ? getMidpoint(range) : null;
  }
  return target.metric === 'pace' ? getMidpoint(target) : null;
}

function estimateDistanceStepDuration(
  { distanceM = 0, target }: EnduranceStep,
  sport: EnduranceSport,
  settings: ZoneSettings,
): number {
  const pace = findTargetPace(target, sport, settings) ?? DEFAULT_PACE_SEC_PER_KM[sport];
  return (distanceM / 1000) * pace;
}

export function estimateStep(
  step: EnduranceStep,
  sport: EnduranceSport,
  settings: ZoneSettings,
): StepEstimate {
  const durationSec = step.durationSec ?? estimateDistanceStepDuration(step, sport, settings);
  return { step, durationSec, ...estimateIntensity(step, sport, settings) };
}

function estimateStrengthDuration(steps: readonly WorkoutStep[]): number {
  return sum(
    steps.filter(isStrengthSet),
    ({ sets, reps }) => sets * (reps * SEC_PER_REP + REST_SEC_PER_SET),
  );
}

export function estimateWorkout(
  { sport, steps }: Pick<FieldsOf<'workout'>, 'sport' | 'steps'>,
  settings: ZoneSettings,
): WorkoutEstimate {
  if (sport === 'strength') {
    const durationSec = estimateStrengthDuration(steps);
    const zoneSec = new Array<number>(ZONE_COUNT).fill(0);
    return { durationSec, load: computeStrengthLoad(durationSec), zoneSec, stepEstimates: [] };
  }
  const estimatesByStep = new Map<EnduranceStep, StepEstimate>();
  const stepEstimates = expandSteps(steps).map((step) => {
    const estimate = estimatesByStep.get(step) ?? estimateStep(step, sport, settings);
    estimatesByStep.set(step, estimate);
    return estimate;
  });
  return {
    durationSec: sum(stepEstimates, (step) => step.durationSec),
    load: sum(stepEstimates, (step) =>
      computeEnduranceLoad(step.durationSec, step.intensityFactor),
    ),
    zoneSec: Array.from({ length: ZONE_COUNT }, (_, index) =>
      sum(stepEstimates, (step) => (step.zoneIndex === index + 1 ? step.durationSec : 0)),
    ),
    stepEstimates,
  };
}

/** Returns the workout's distance in metres, or null when a timed step has no known pace. */
export function estimateDistance(
  { sport, steps }: Pick<FieldsOf<'workout'>, 'sport' | 'steps'>,
  settings: ZoneSettings,
): number | null {
  if (sport === 'strength') return null;
  const distances = expandSteps(steps).map(({ type, target, distanceM, durationSec = 0 }) => {
    if (distanceM) return distanceM;
    // A swimmer's timed recovery is a rest at the wall.
    if (sport === 'swim' && type === 'recovery') return 0;
    const pace = findTargetPace(target, sport, settings);
    return pace && (durationSec / pace) * 1000;
  });
  return distances.includes(null) ? null : sum(distances);
}
