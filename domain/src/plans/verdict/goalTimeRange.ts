import { sum } from 'd3-array';
import { clampValue } from '../../math';
import { getRaceLegs, type RaceFormat } from '../../races';
import { MAX_DURATION_SEC, type LegSport } from '../../records';

/** Faster than any record. */
const FASTEST_SEC_PER_KM: Record<LegSport, number> = { swim: 500, bike: 60, run: 130, other: 60 };
const SLOWEST_TO_FASTEST_RATIO = 15;
const MIN_GOAL_SEC = 60;

/** Returns the finish times that are possible at all, which settle whether `3:30` means hours. */
export function getGoalTimeRange(race: RaceFormat): { minSec: number; maxSec: number } {
  const fastestSec = sum(getRaceLegs(race), (leg) => leg.km * FASTEST_SEC_PER_KM[leg.sport]);
  const minSec = clampValue(Math.floor(fastestSec / 60) * 60, MIN_GOAL_SEC, MAX_DURATION_SEC);
  return { minSec, maxSec: Math.min(minSec * SLOWEST_TO_FASTEST_RATIO, MAX_DURATION_SEC) };
}
