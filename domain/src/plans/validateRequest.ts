import { ValidationError } from 'yup';
import { countDaysBetween } from '../dates';
import { planRequestSchema, type PlanRace, type PlanRequest } from '../records';

/** Three years, which is beyond any race that is open for entry. */
export const MAX_PLAN_DAY_COUNT = 1096;

function hasDistance({ disciplines, distanceKm }: PlanRace): boolean {
  return disciplines.length > 0 || distanceKm !== undefined;
}

/** Checks the rules between fields, which `planRequestSchema` does not express. */
function assertConsistentFields(request: PlanRequest): void {
  const { today, firstPlannedOn = today, race, goal, otherRaces = [], breaks = [] } = request;
  const checks: [field: string, isValid: boolean, requirement: string][] = [
    ['race.date', race.date >= today, 'must not be before today'],
    [
      'race.date',
      countDaysBetween(today, race.date) <= MAX_PLAN_DAY_COUNT,
      `must be at most ${MAX_PLAN_DAY_COUNT} days after today`,
    ],
    ['race.disciplines', hasDistance(race), 'must not be empty without race.distanceKm'],
    ['goal.timeSec', goal.type !== 'time' || goal.timeSec != null, 'is required for a time goal'],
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
  for (const [field, isValid, requirement] of checks) {
    if (!isValid) throw new ValidationError(`${field} ${requirement}.`, request, field);
  }
}

/** Throws a `ValidationError` whose `path` names the invalid field. */
export function validatePlanRequest(request: PlanRequest): void {
  planRequestSchema.validateSync(request, { strict: true });
  assertConsistentFields(request);
}
