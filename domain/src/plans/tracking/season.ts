import { isTrainingContinued } from '../../calendar/visibility';
import type { CalendarDate } from '../../dates';
import type { OtherRace, PlannedRace, PlanRace } from '../../records';
import { getRecoveryEndDate } from '../phases';

export function convertToPlanRace(race: PlannedRace): PlanRace {
  const { date, sport, disciplines, distanceKm, ascentM, cutoffMin } = race;
  return { date, sport, disciplines, distanceKm, ascentM, cutoffMin };
}

/** A cancelled race still constrains other plans while the athlete follows its plan. */
function constrainsPlanning(race: PlannedRace): boolean {
  return race.activePlanId ? isTrainingContinued(race) : race.status !== 'cancelled';
}

/** Returns the races before `race` that constrain a plan made on `today`. */
export function listOtherRaces(
  race: PlannedRace,
  races: readonly PlannedRace[],
  today: CalendarDate,
): OtherRace[] {
  return races
    .filter((other) => other.date < race.date && constrainsPlanning(other))
    .filter((other) => getRecoveryEndDate(other) >= today)
    .sort((a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id))
    .map(({ date, sport, disciplines, distanceKm, priority, activePlanId }) => ({
      date,
      sport,
      disciplines,
      distanceKm,
      priority,
      hasPlan: activePlanId !== null,
    }));
}
