import { getPointAtKm } from '../courses';
import { getGoalTimeSec, getRaceStart } from '../races';
import type { Checkpoint, Position } from '../records';
import { convertToStored } from '../units';
import { isDarkAt } from './darkness';
import { listUnsustainableEfforts, type UnsustainableEffort } from './endurance';
import type { PacingContext } from './pacingContext';
import { planRace, type PacingSettings } from './planRace';
import { getArrivalSec, getElapsedSecAtKm, listLegSegments } from './timeline';
import type { PacedLeg, PacingResult, PacingSegment } from './types';

export interface Arrival {
  /** Race time on arrival, before any stop. */
  elapsedSec: number;
  /** Null when the race has no start time. */
  instant: Date | null;
  /** Negative when the cutoff is missed; null when there is none. */
  cutoffMarginSec: number | null;
  /** Null when the start time or the location is unknown. */
  isDark: boolean | null;
}

export interface PredictedCheckpoint extends Checkpoint, Arrival {
  legIndex: number;
  /** The index in its leg's `checkpoints`. */
  checkpointIndex: number;
  raceKm: number;
}

export interface RacePrediction extends PacingResult {
  totalKm: number;
  halfwaySec: number;
  /** Positive when the finish beats the goal; null when there is no time goal. */
  goalMarginSec: number | null;
  /** `segments` by the kilometre or by the mile, in the athlete's units. */
  splits: PacingSegment[];
  checkpoints: PredictedCheckpoint[];
  finish: Arrival;
  unsustainableEfforts: UnsustainableEffort[];
}

/** Returns the start of the race's first course, or else its location. */
export function findRacePosition({ race: { lat, lon }, legs }: PacingContext): Position | null {
  const location = lat === null || lon === null ? null : { lat, lon };
  return legs.find(({ course }) => course)?.course?.points[0] ?? location;
}

function findPosition(
  context: PacingContext,
  leg: PacedLeg | undefined,
  legKm: number,
): Position | null {
  return leg?.profile.points.length
    ? getPointAtKm(leg.profile.points, legKm)
    : findRacePosition(context);
}

function predictArrival(
  start: Date | null,
  elapsedSec: number,
  position: Position | null,
  cutoffMin?: number | null,
): Arrival {
  const instant = start && new Date(start.getTime() + Math.round(elapsedSec) * 1000);
  return {
    elapsedSec,
    instant,
    cutoffMarginSec: cutoffMin == null ? null : Math.round(cutoffMin * 60 - elapsedSec),
    isDark: instant && position && isDarkAt(instant, position),
  };
}

function predictCheckpoints(
  context: PacingContext,
  leg: PacedLeg,
  start: Date | null,
): PredictedCheckpoint[] {
  const { legIndex } = leg;
  const checkpoints = context.legs[legIndex]?.checkpoints ?? [];
  return checkpoints
    .map((checkpoint, checkpointIndex) => {
      const km = Math.min(checkpoint.km, leg.distanceKm);
      const arrival = predictArrival(
        start,
        getArrivalSec(leg, km),
        findPosition(context, leg, km),
        checkpoint.cutoffMin,
      );
      return { ...checkpoint, ...arrival, km, legIndex, checkpointIndex, raceKm: leg.startKm + km };
    })
    .sort((a, b) => a.km - b.km);
}

export function predictRace(context: PacingContext, settings: PacingSettings): RacePrediction {
  const { race, athlete } = context;
  const result = planRace(context.legs, settings, athlete.weightKg);
  const { legs, finishSec } = result;
  const totalKm = result.segments.at(-1)?.km ?? 0;
  const unitKm = convertToStored('distance', 1, athlete.units ?? 'metric');
  const goalSec = getGoalTimeSec(race);
  const start = getRaceStart(race);
  return {
    ...result,
    totalKm,
    halfwaySec: getElapsedSecAtKm(legs, totalKm / 2),
    goalMarginSec: goalSec === null ? null : goalSec - Math.round(finishSec),
    splits: unitKm === 1 ? result.segments : legs.flatMap((leg) => listLegSegments(leg, unitKm)),
    checkpoints: legs.flatMap((leg) => predictCheckpoints(context, leg, start)),
    finish: predictArrival(
      start,
      finishSec,
      findPosition(context, legs.at(-1), Infinity),
      race.cutoffMin,
    ),
    unsustainableEfforts: listUnsustainableEfforts(result, athlete),
  };
}
