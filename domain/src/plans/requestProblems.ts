import { countDaysBetween } from '../dates';
import type { PlanRace, PlanRequest } from '../records';

/** Three years, which is beyond any race that is open for entry. */
export const MAX_PLAN_DAY_COUNT = 1096;

export interface RequestProblem {
  field: string;
  message: string;
}

function hasDistance({ disciplines, distanceKm }: PlanRace): boolean {
  return disciplines.length > 0 || distanceKm !== undefined;
}

/** Checks the rules between fields, which `planRequestSchema` does not express. */
export function findRequestProblem(request: PlanRequest): RequestProblem | null {
  const { today, firstPlannedOn = today, race, goal, otherRaces = [], breaks = [] } = request;
  const checks: [field: string, isValid: boolean, requirement: string][] = [
    ['race.date', race.date >= today, 'must not be before today'],
    [
      'race.date',
      countDaysBetween(today, race.date) <= MAX_PLAN_DAY_COUNT,
      `must be at most ${MAX_PLAN_DAY_COUNT} days after today`,
    ],
    ['race.disciplines', hasDistance(race), 'must not be empty without race.distanceKm'],
    [
      'goal.timeSec',
      goal.type !== 'time' || goal.timeSec !== undefined,
      'is required for a time goal',
    ],
    [
      'longSessionDay',
      request.availableDays.includes(request.longSessionDay),
      'must be one of availableDays',
    ],
    [
      'firstPlannedOn',
      firstPlannedOn <= today && countDaysBetween(firstPlannedOn, today) <= MAX_PLAN_DAY_COUNT,
      `must be within the ${MAX_PLAN_DAY_COUNT} days up to today`,
    ],
    ['otherRaces', otherRaces.every(hasDistance), 'must each have disciplines or distanceKm'],
    ['breaks', breaks.every(({ from, to }) => from <= to), 'must not end before they start'],
  ];
  const failedCheck = checks.find(([, isValid]) => !isValid);
  if (!failedCheck) return null;
  const [field, , requirement] = failedCheck;
  return { field, message: `${field} ${requirement}.` };
}
