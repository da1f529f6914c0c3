import { range, sort } from 'd3-array';
import {
  getElapsedSecAtKm,
  type PacedLeg,
  type PredictedCheckpoint,
  type RacePrediction,
} from '../pacing';

export interface Waypoint {
  kind: 'split' | 'checkpoint' | 'legEnd' | 'finish';
  legIndex: number;
  /** Distance from the start of the leg, or of the race if it has over `MAX_SPLIT_LEG_COUNT` legs. */
  km: number;
  elapsedSec: number;
  name?: string;
  /** Minutes from the start of the race. */
  cutoffMin?: number | null;
  cutoffMarginSec?: number | null;
  /** The stop at a checkpoint, if the prediction counts it. */
  stopSec?: number;
  /** The transition that follows a `legEnd`. */
  transitionSec?: number;
  isDark?: boolean | null;
}

/** Split intervals, in kilometres or miles. */
const SPLIT_STEPS = [1, 2, 3, 5, 10, 15, 20, 25, 30, 50, 100, 250, 1000];
const MAX_SPLIT_COUNT = 10;
/** A race of more legs than this lists leg ends instead of splits. */
const MAX_SPLIT_LEG_COUNT = 4;
/** A split this close to another waypoint, as a fraction of the interval, is left out. */
const MIN_GAP_FRACTION = 0.4;

function listSplitDistances(
  leg: PacedLeg,
  maxCount: number,
  unitKm: number,
  checkpointKms: readonly number[],
): number[] {
  const step = SPLIT_STEPS.find((candidate) => candidate * unitKm * maxCount >= leg.distanceKm);
  if (step === undefined || checkpointKms.length >= maxCount - 1) return [];
  const stepKm = step * unitKm;
  const occupiedKms = [...checkpointKms, leg.distanceKm];
  return range(stepKm, leg.distanceKm, stepKm).filter((km) =>
    occupiedKms.every((occupiedKm) => Math.abs(occupiedKm - km) >= stepKm * MIN_GAP_FRACTION),
  );
}

function listSplits(
  legs: readonly PacedLeg[],
  checkpoints: readonly Waypoint[],
  unitKm: number,
): Waypoint[] {
  if (legs.length > MAX_SPLIT_LEG_COUNT) return [];
  const landLegs = legs.filter(({ sport }) => sport !== 'swim');
  const maxCount = Math.ceil(MAX_SPLIT_COUNT / landLegs.length);
  return landLegs.flatMap((leg) => {
    const { legIndex, startKm } = leg;
    const checkpointKms = checkpoints
      .filter((checkpoint) => checkpoint.legIndex === legIndex)
      .map(({ km }) => km);
    return listSplitDistances(leg, maxCount, unitKm, checkpointKms).map((km): Waypoint => ({
      kind: 'split',
      legIndex,
      km,
      elapsedSec: getElapsedSecAtKm(legs, startKm + km),
    }));
  });
}

function listLegEnds({ legs, finish }: RacePrediction, raceCutoffMin: number | null): Waypoint[] {
  const stride = Math.ceil(legs.length / MAX_SPLIT_COUNT);
  return legs.flatMap(({ legIndex, distanceKm: km, endSec: elapsedSec }): Waypoint[] => {
    const nextLeg = legs[legIndex + 1];
    if (!nextLeg) {
      return [
        {
          kind: 'finish',
          legIndex,
          km,
          elapsedSec: finish.elapsedSec,
          cutoffMin: raceCutoffMin,
          cutoffMarginSec: finish.cutoffMarginSec,
          isDark: finish.isDark,
        },
      ];
    }
    if ((legIndex + 1) % stride !== 0) return [];
    const transitionSec = nextLeg.startSec - elapsedSec;
    return [{ kind: 'legEnd', legIndex, km, elapsedSec, transitionSec }];
  });
}

/** Returns only the checkpoints with aid, a stop or a cutoff when all of them would not fit. */
function selectCheckpoints({ checkpoints }: RacePrediction): PredictedCheckpoint[] {
  const majorCheckpoints = checkpoints.filter(
    ({ aid, stopSec, cutoffMin }) => aid || stopSec || cutoffMin,
  );
  const exceedsPage = checkpoints.length > MAX_SPLIT_COUNT && majorCheckpoints.length > 0;
  return exceedsPage ? majorCheckpoints : checkpoints;
}

/** Returns the checkpoints, the leg ends, and as many round splits as fit on one page. */
export function listWaypoints(
  prediction: RacePrediction,
  unitKm: number,
  raceCutoffMin: number | null,
): Waypoint[] {
  const checkpoints = selectCheckpoints(prediction).map((checkpoint): Waypoint => ({
    ...checkpoint,
    kind: 'checkpoint',
    stopSec: prediction.allowanceSec.stops > 0 ? checkpoint.stopSec : 0,
  }));
  const waypoints = sort(
    [
      ...listSplits(prediction.legs, checkpoints, unitKm),
      ...checkpoints,
      ...listLegEnds(prediction, raceCutoffMin),
    ],
    ({ legIndex }) => legIndex,
    ({ km }) => km,
  );
  if (prediction.legs.length <= MAX_SPLIT_LEG_COUNT) return waypoints;
  return waypoints.map((waypoint) => ({
    ...waypoint,
    km: prediction.legs[waypoint.legIndex]!.startKm + waypoint.km,
  }));
}
