import { least, sort, sum } from 'd3-array';
import { getEndMs, getStartMs, type ActivitySpan } from '../analysis/activityTime';
import type { Activity, PlannedRace, RaceLeg } from '../records';
import { getRaceLegs, hasLegTotals, sumLegDistances, type RaceFormat } from './legs';
import { isRaceOpen } from './status';

type RecordedRace = RaceFormat &
  Pick<PlannedRace, 'date' | 'startTime' | 'legsAreTotals' | 'status' | 'resultTimeSec'>;

type RaceActivity = ActivitySpan &
  Pick<Activity, 'id' | 'sport' | 'localDate' | 'utcOffsetMin' | 'distanceM' | 'duplicateOfId'>;

export interface RecordedResult {
  /** Elapsed time, with pauses and transitions. */
  timeSec: number;
  distanceKm: number;
  /** False when the distance is short enough that the athlete has to confirm the finish. */
  isFinish: boolean;
  activityIds: string[];
}

const MIN_FINISH_COVERAGE = 0.97;
const MIN_SUGGESTION_COVERAGE = 0.9;
const MAX_TRANSITION_MS = 30 * 60_000;

function sumDistancesKm(activities: readonly RaceActivity[]): number {
  return sum(activities, (activity) => activity.distanceM) / 1000;
}

/** Returns the number of activities that record `legs`: one for each change of sport. */
function countStages(legs: readonly RaceLeg[]): number {
  return legs.filter((leg, index) => leg.sport !== legs[index - 1]?.sport).length;
}

/** Returns the leading activities that follow each other with a change of sport. */
function takeConsecutive(activities: readonly RaceActivity[]): readonly RaceActivity[] {
  const endIndex = activities.findIndex((activity, index) => {
    const previous = activities[index - 1];
    if (!previous) return false;
    const transitionMs = getStartMs(activity) - getEndMs(previous);
    return activity.sport === previous.sport || transitionMs > MAX_TRANSITION_MS;
  });
  return endIndex < 0 ? activities : activities.slice(0, endIndex);
}

function endsBeforeStart(activity: RaceActivity, race: RecordedRace): boolean {
  if (race.startTime === null || activity.utcOffsetMin === null) return false;
  const wallClockEndMs = getEndMs(activity) + activity.utcOffsetMin * 60_000;
  return wallClockEndMs <= Date.parse(`${race.date}T${race.startTime}:00Z`);
}

/** Lists the sequences of activities that start on race day and include every sport of `race`. */
function listAttempts(
  race: RecordedRace,
  activities: readonly RaceActivity[],
): (readonly RaceActivity[])[] {
  const legs = getRaceLegs(race);
  const isOrdered = !hasLegTotals(race);
  const candidates = sort(activities, getStartMs).filter(
    (activity) =>
      !activity.duplicateOfId &&
      !endsBeforeStart(activity, race) &&
      legs.some((leg) => leg.sport === activity.sport),
  );
  return candidates.flatMap((first, index) => {
    if (first.localDate !== race.date || (isOrdered && first.sport !== legs[0]?.sport)) return [];
    const endIndex = isOrdered ? index + countStages(legs) : candidates.length;
    const attempt = takeConsecutive(candidates.slice(index, endIndex));
    const hasEverySport = legs.every((leg) => attempt.some(({ sport }) => sport === leg.sport));
    return hasEverySport ? [attempt] : [];
  });
}

/** The ride dominates a triathlon's distance, so the total alone can hide an abandoned run. */
function coversFinalSport(legs: readonly RaceLeg[], attempt: readonly RaceActivity[]): boolean {
  const isFinalSport = ({ sport }: { sport: string }): boolean => sport === legs.at(-1)?.sport;
  const requiredKm = sumLegDistances(legs.filter(isFinalSport)) * MIN_SUGGESTION_COVERAGE;
  return sumDistancesKm(attempt.filter(isFinalSport)) >= requiredKm;
}

/**
 * Returns the result that `activities` record for `race`: the attempt closest to its distance, if
 * one covers 90%. Returns null for a race that already has an outcome.
 */
export function findRecordedResult(
  race: RecordedRace,
  activities: readonly RaceActivity[],
): RecordedResult | null {
  if (!isRaceOpen(race) || race.resultTimeSec !== null) return null;
  const legs = getRaceLegs(race);
  const computeCoverage = (candidate: readonly RaceActivity[]): number =>
    sumDistancesKm(candidate) / sumLegDistances(legs) + Number.EPSILON;
  const attempt = least(
    listAttempts(race, activities).filter(
      (candidate) => computeCoverage(candidate) >= MIN_SUGGESTION_COVERAGE,
    ),
    (candidate) => Math.abs(computeCoverage(candidate) - 1),
  );
  if (!attempt) return null;
  return {
    timeSec: Math.max(1, Math.round((getEndMs(attempt.at(-1)!) - getStartMs(attempt[0]!)) / 1000)),
    distanceKm: sumDistancesKm(attempt),
    isFinish: computeCoverage(attempt) >= MIN_FINISH_COVERAGE && coversFinalSport(legs, attempt),
    activityIds: attempt.map((activity) => activity.id),
  };
}
