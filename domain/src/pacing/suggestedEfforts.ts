import { getGoalTimeSec, listSports } from '../races';
import type { LegSport, SportEffort } from '../records';
import { getEquivalentEffort, stepEffort } from './efforts';
import { getExertionSec, getSportThreshold, suggestEffort } from './endurance';
import type { PacingContext } from './pacingContext';
import { planRace, type PacingSettings } from './planRace';
import type { PacingResult } from './types';

/** An effort depends on the race's duration, and the duration on the effort. */
const SUGGESTION_ITERATION_COUNT = 3;

/** Allows for a wetsuit, wet shoes and rough shores, none of which a course's profile shows. */
const SWIMRUN_RUN_PACE_FACTOR = 1.25;

/** The goal is the best evidence of an athlete's level when there is no threshold. */
function getFallbackGoalSec({ race, legs, athlete }: PacingContext): number | null {
  const hasThreshold = legs.some((leg) => getSportThreshold(athlete, leg.sport) !== null);
  return hasThreshold ? null : getGoalTimeSec(race);
}

function suggestRaceEffort(
  { race, athlete }: PacingContext,
  sport: LegSport,
  durationSec: number,
): SportEffort {
  const effort = suggestEffort(athlete, sport, durationSec);
  if (race.sport !== 'swimrun' || sport !== 'run') return effort;
  return { ...effort, effortValue: effort.effortValue * SWIMRUN_RUN_PACE_FACTOR };
}

/** Returns a starting effort for each sport, from the athlete's thresholds and the race's length. */
export function suggestEfforts(context: PacingContext, settings: PacingSettings): SportEffort[] {
  const { legs, athlete } = context;
  const planEfforts = (sportEfforts: SportEffort[], targetFinishSec: number | null): PacingResult =>
    planRace(legs, { ...settings, sportEfforts, targetFinishSec }, athlete.weightKg);

  let efforts = listSports(legs).map((sport) => suggestEffort(athlete, sport, 3600));
  for (let iteration = 0; iteration < SUGGESTION_ITERATION_COUNT; iteration++) {
    const result = planEfforts(efforts, null);
    // A ride is paced for the whole race, so that something is left for the legs after it.
    efforts = efforts.map(({ sport }) =>
      suggestRaceEffort(
        context,
        sport,
        sport === 'bike' ? result.finishSec : getExertionSec(result, sport),
      ),
    );
  }
  const goalSec = getFallbackGoalSec(context);
  if (goalSec === null)
    return efforts.map((effort) => stepEffort(effort, 0, athlete.units ?? 'metric'));
  // Rounded efforts would miss the goal that they come from.
  const result = planEfforts(efforts, goalSec);
  return efforts.map(({ sport, effortType }) => getEquivalentEffort(result, sport, effortType));
}
