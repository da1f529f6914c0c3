import { groups, sum } from 'd3-array';
import { DEFAULT_TOP_SPEED_MPS } from '../records';
import { createLegModel, type LegModel } from './legModel';
import { convertPaceToPower, convertPowerToPace, DEFAULT_WEIGHT_KG, supportsPower } from './power';
import { getProfile, type ElevationProfile } from './profile';
import { solvePaceScale } from './solvePaceScale';
import { createTimeline, listLegSegments } from './timeline';
import type { PacedLeg, PacingInput, PacingLeg, PacingResult, Stop } from './types';
import { validatePacingInput } from './validateInput';

/** The pace that the search for a target time scales, and that stays when none reaches it. */
const INITIAL_PACE_SEC_PER_KM = { swim: 1200, bike: 120, run: 360, other: 360 };

interface PreparedLeg extends PacingLeg {
  startKm: number;
  profile: ElevationProfile;
  model: LegModel;
  stops: Stop[];
  flatPaceSecPerKm: number;
}

function getFlatPace({ sport, effortType, effortValue }: PacingLeg, weightKg: number): number {
  if (effortType === 'pace') return effortValue;
  if (effortType === 'time') return INITIAL_PACE_SEC_PER_KM[sport];
  if (!supportsPower(sport)) throw new RangeError(`sport "${sport}" has no power model`);
  return convertPowerToPace(sport, effortValue, weightKg);
}

function listStops({ course }: PacingLeg, totalKm: number): Stop[] {
  return (course.checkpoints ?? [])
    .flatMap(({ km, stopSec }) => (stopSec ? { km: Math.min(km, totalKm), stopSec } : []))
    .sort((a, b) => a.km - b.km);
}

function prepareLegs(input: PacingInput, weightKg: number): PreparedLeg[] {
  const {
    steepGroundPct = 100,
    fadePct = 0,
    includesStops = true,
    topSpeedMps = DEFAULT_TOP_SPEED_MPS,
  } = input;
  const legs = input.legs.map((leg) => ({
    ...leg,
    profile: getProfile(leg.course.points, leg.course.totalKm),
  }));
  const raceKm = sum(legs, (leg) => leg.profile.totalKm);
  let endKm = 0;
  return legs.map((leg) => {
    const { totalKm } = leg.profile;
    const startKm = endKm;
    endKm += totalKm;
    const getFade = (legKm: number): number => (fadePct / 100) * ((startKm + legKm) / raceKm);
    return {
      ...leg,
      startKm,
      model: createLegModel(leg, leg.profile, { weightKg, topSpeedMps, steepGroundPct, getFade }),
      stops: includesStops ? listStops(leg, totalKm) : [],
      flatPaceSecPerKm: getFlatPace(leg, weightKg),
    };
  });
}

function sumStopSec(leg: PreparedLeg): number {
  return sum(leg.stops, (stop) => stop.stopSec);
}

/** Scales the paces of `legs` in place to take `targetSec`. Returns false when no pace does. */
function fitToTargetTime(legs: PreparedLeg[], targetSec: number): boolean {
  const scale = solvePaceScale(
    (candidate) => sum(legs, (leg) => leg.model.computeMovingSec(leg.flatPaceSecPerKm * candidate)),
    targetSec - sum(legs, sumStopSec),
  );
  if (scale === null) return false;
  for (const leg of legs) leg.flatPaceSecPerKm *= scale;
  return true;
}

/** Lists the legs' own target times, then the whole race's, which overrides them. */
function listTargetTimes(
  input: PacingInput,
  legs: PreparedLeg[],
): { legs: PreparedLeg[]; targetSec: number }[] {
  const timedLegs = legs.filter((leg) => leg.effortType === 'time');
  const targets = groups(timedLegs, (leg, index) =>
    input.targetTimeScope === 'sport' ? leg.sport : index,
  ).map(([, group]) => ({ legs: group, targetSec: group[0]?.effortValue ?? 0 }));
  if (!input.targetFinishSec) return targets;
  return [...targets, { legs, targetSec: input.targetFinishSec - sum(input.transitionSec) }];
}

function paceLeg(leg: PreparedLeg, legIndex: number, startSec: number, weightKg: number): PacedLeg {
  const { sport, startKm, profile, flatPaceSecPerKm } = leg;
  const steps = leg.model.computeSteps(flatPaceSecPerKm);
  const timeline = createTimeline(steps, leg.stops, startSec);
  return {
    legIndex,
    sport,
    startKm,
    distanceKm: profile.totalKm,
    startSec,
    endSec: timeline.at(-1)?.elapsedSec ?? startSec,
    flatPaceSecPerKm,
    powerW: supportsPower(sport) ? convertPaceToPower(sport, flatPaceSecPerKm, weightKg) : null,
    allowanceSec: {
      steepGround: sum(steps, (step) => step.steepGroundSec),
      fade: sum(steps, (step) => step.fadeSec),
      stops: sumStopSec(leg),
    },
    profile,
    timeline,
  };
}

/** Predicts the time of every segment and the finish. No value is rounded. */
export function planPacing(input: PacingInput): PacingResult {
  validatePacingInput(input);
  const weightKg = input.weightKg ?? DEFAULT_WEIGHT_KG;
  const preparedLegs = prepareLegs(input, weightKg);

  let hasUnreachableTarget = false;
  for (const target of listTargetTimes(input, preparedLegs)) {
    if (!fitToTargetTime(target.legs, target.targetSec)) hasUnreachableTarget = true;
  }

  let startSec = 0;
  const legs = preparedLegs.map((preparedLeg, legIndex) => {
    const leg = paceLeg(preparedLeg, legIndex, startSec, weightKg);
    startSec = leg.endSec + (input.transitionSec[legIndex] ?? 0);
    return leg;
  });
  const segments = legs.flatMap((leg) => listLegSegments(leg));
  return {
    segments,
    finishSec: sum(segments, (segment) => segment.timeSec) + sum(input.transitionSec),
    legs,
    allowanceSec: {
      steepGround: sum(legs, (leg) => leg.allowanceSec.steepGround),
      fade: sum(legs, (leg) => leg.allowanceSec.fade),
      stops: sum(legs, (leg) => leg.allowanceSec.stops),
    },
    warnings: hasUnreachableTarget ? [{ code: 'targetUnreachable' }] : [],
  };
}
