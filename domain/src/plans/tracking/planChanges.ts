import { max } from 'd3-array';
import { addCalendarDays, filterByDateRange, type CalendarDate } from '../../dates';
import type { TrainingLog } from '../../load';
import { getGoalTimeSec } from '../../races';
import type { OtherRace, PlannedRace, PlanRequest, TrainingBreak } from '../../records';
import { getRecoveryEndDate } from '../phases';
import { needsRestart } from '../schedule/breaks';
import { getFirstCoveredDate, listCurrentBreaks, type PlanOrigin } from './adjustment';
import { listCompletedTraining } from './recentTraining';
import { listOtherRaces } from './season';

type PlanChange = 'race_changed' | 'goal_changed' | 'season_changed';
export type AdjustmentReason = PlanChange | 'training_missed';

function serializeSeason(otherRaces: readonly OtherRace[]): string {
  return otherRaces.map((race) => [race.date, race.distanceKm, race.priority, race.hasPlan]).join();
}

/** Returns the first thing that has changed since `request` was made, or null. */
export function findPlanChange(
  request: PlanRequest,
  race: PlannedRace,
  races: readonly PlannedRace[],
  today: CalendarDate,
): PlanChange | null {
  const { date, sport, distanceKm = race.distanceKm } = request.race;
  if (date !== race.date || sport !== race.sport || distanceKm !== race.distanceKm)
    return 'race_changed';
  if (getGoalTimeSec(race) !== (request.goal.timeSec ?? null)) return 'goal_changed';

  const plannedSeason = (request.otherRaces ?? []).filter(
    (other) => getRecoveryEndDate(other) >= today,
  );
  const currentSeason = listOtherRaces(race, races, today);
  return serializeSeason(plannedSeason) === serializeSeason(currentSeason)
    ? null
    : 'season_changed';
}

/**
 * Returns the days up to yesterday without training, when they are a week or more and had
 * workouts. An athlete who logs nothing at all may well be training, so they get null.
 */
export function findMissedTraining(
  plan: PlanOrigin,
  log: TrainingLog,
  today: CalendarDate,
): TrainingBreak | null {
  const lastTrainingDate = max(listCompletedTraining(log), ({ date }) => date);
  if (!lastTrainingDate) return null;
  const knownBreaks = (plan.request?.breaks ?? []).filter(({ from }) => from <= today);
  const lastExplainedDates = [lastTrainingDate, ...knownBreaks.map(({ to }) => to)];
  const from =
    max([
      getFirstCoveredDate(plan),
      ...lastExplainedDates.map((date) => addCalendarDays(date, 1)),
    ]) ?? today;
  const gap: TrainingBreak = { reason: 'missed', from, to: addCalendarDays(today, -1) };
  return needsRestart(gap) && filterByDateRange(log.workouts, gap).length > 0 ? gap : null;
}

/** Returns the current breaks of `plan`, and any training missed since. */
export function listKnownBreaks(
  plan: PlanOrigin | null,
  log: TrainingLog,
  today: CalendarDate,
): TrainingBreak[] {
  const breaks = listCurrentBreaks(plan?.request?.breaks ?? [], today);
  const missedTraining = plan && findMissedTraining(plan, log, today);
  return missedTraining ? [...breaks, missedTraining] : breaks;
}
