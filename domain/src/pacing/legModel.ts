import { sum } from 'd3-array';
import { interpolateValue } from '../math';
import { computeRunGradeFactor, computeTrailGradeFactor, MIN_ROAD_FACTOR } from './gradeFactors';
import { computeBikeSpeed, convertPaceToPower } from './power';
import { getSegmentLengthKm, splitProfile, type ElevationProfile } from './profile';
import type { PacingLeg } from './types';

const STEEP_GROUND_STEP_KM = 0.1;

/** A stretch of a leg that is covered at one speed. */
export interface TimedStep {
  endKm: number;
  /** Moving time, allowances included. */
  timeSec: number;
  steepGroundSec: number;
  fadeSec: number;
}

/** Turns an effort, expressed as a pace on flat ground, into time on one leg's course. */
export interface LegModel {
  computeSteps(flatPaceSecPerKm: number): TimedStep[];
  computeMovingSec(flatPaceSecPerKm: number): number;
}

export interface LegConditions {
  weightKg: number;
  topSpeedMps: number;
  steepGroundPct: number;
  /** Returns the fraction by which fading slows the athlete at `legKm`. */
  getFade(legKm: number): number;
}

function createStep(
  { endKm, lengthKm }: { endKm: number; lengthKm: number },
  baseSec: number,
  steepGroundSec: number,
  { getFade }: LegConditions,
): TimedStep {
  const fadeSec = (baseSec + steepGroundSec) * getFade(endKm - lengthKm / 2);
  return { endKm, timeSec: baseSec + steepGroundSec + fadeSec, steepGroundSec, fadeSec };
}

/** A model whose times are proportional to pace. `unitSteps` holds them for 1 s/km. */
function createProportionalModel(unitSteps: TimedStep[]): LegModel {
  const unitMovingSec = sum(unitSteps, (step) => step.timeSec);
  return {
    computeMovingSec: (flatPace) => unitMovingSec * flatPace,
    computeSteps: (flatPace) =>
      unitSteps.map((step) => ({
        endKm: step.endKm,
        timeSec: step.timeSec * flatPace,
        steepGroundSec: step.steepGroundSec * flatPace,
        fadeSec: step.fadeSec * flatPace,
      })),
  };
}

function createBikeModel(profile: ElevationProfile, conditions: LegConditions): LegModel {
  const { weightKg, topSpeedMps } = conditions;
  const segments = splitProfile(profile, getSegmentLengthKm(profile));

  function computeSteps(flatPace: number): TimedStep[] {
    const powerW = convertPaceToPower('bike', flatPace, weightKg);
    return segments.map((segment) => {
      const speed = Math.min(computeBikeSpeed(powerW, segment.gradePct, weightKg), topSpeedMps);
      return createStep(segment, (segment.lengthKm * 1000) / speed, 0, conditions);
    });
  }

  return {
    computeSteps,
    computeMovingSec: (flatPace) => sum(computeSteps(flatPace), (step) => step.timeSec),
  };
}

/** The allowance is what 100 m steps at the trail factor add to their segment's road time. */
function createTrailModel(profile: ElevationProfile, conditions: LegConditions): LegModel {
  const segmentKm = getSegmentLengthKm(profile);
  const roadFactors = splitProfile(profile, segmentKm).map(({ gradePct }) =>
    computeRunGradeFactor(gradePct),
  );
  const stepsPerSegment = Math.round(segmentKm / STEEP_GROUND_STEP_KM);
  const unitSteps = splitProfile(profile, STEEP_GROUND_STEP_KM).map((step, index) => {
    const roadFactor = roadFactors[Math.floor(index / stepsPerSegment)] ?? 1;
    const factor = interpolateValue(
      roadFactor,
      computeTrailGradeFactor(step.gradePct),
      conditions.steepGroundPct / 100,
    );
    // Over 100%, a level step within a steep segment would otherwise take less than no time.
    const extraFactor = Math.max(factor, MIN_ROAD_FACTOR) - roadFactor;
    return createStep(step, roadFactor * step.lengthKm, extraFactor * step.lengthKm, conditions);
  });
  return createProportionalModel(unitSteps);
}

export function createLegModel(
  { sport, terrain }: PacingLeg,
  profile: ElevationProfile,
  conditions: LegConditions,
): LegModel {
  if (sport === 'bike') return createBikeModel(profile, conditions);
  if (sport === 'run' && terrain === 'trail') return createTrailModel(profile, conditions);

  const unitSteps = splitProfile(profile, getSegmentLengthKm(profile)).map((segment) => {
    const factor = sport === 'run' ? computeRunGradeFactor(segment.gradePct) : 1;
    return createStep(segment, factor * segment.lengthKm, 0, conditions);
  });
  return createProportionalModel(unitSteps);
}
