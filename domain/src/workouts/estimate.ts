import { sum } from 'd3-array';
import type { EnduranceSport, EnduranceStep, FieldsOf, StepType, WorkoutStep } from '../records';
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
  const ranges = getZoneRanges(settings, sport, target.metric);
  const threshold = getThreshold(settings, sport, target.metric);
  const zoneIndex = ranges
    ? findZoneIndex(ranges, target.metric, midpoint)
    : DEFAULT_ZONE_BY_STEP_TYPE[type];
  const intensityFactor = threshold
    ? computeIntensityFactor(target.metric, midpoint, threshold)
    : getZoneIntensityFactor(zoneIndex);
  return { zoneIndex, intensityFactor };
}

function estimatePace(
  { target }: EnduranceStep,
  sport: EnduranceSport,
  settings: ZoneSettings,
): number {
  if ('zone' in target) {
    const range = getZoneRanges(settings, sport, 'pace')?.[target.zone - 1];
    return range ? getMidpoint(range) : DEFAULT_PACE_SEC_PER_KM[sport];
  }
  return target.metric === 'pace' ? getMidpoint(target) : DEFAULT_PACE_SEC_PER_KM[sport];
}

export function estimateStep(
  step: EnduranceStep,
  sport: EnduranceSport,
  settings: ZoneSettings,
): StepEstimate {
  const durationSec =
    step.durationSec ?? ((step.distanceM ?? 0) / 1000) * estimatePace(step, sport, settings);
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
