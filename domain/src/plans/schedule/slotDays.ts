import { least, sum } from 'd3-array';
import { countDaysApart, type CalendarWeek, type TrainingDay } from './trainingDays';
import { isQualityRole, type Slot } from './weekSlots';

export interface PlacedSlot extends Slot {
  day: TrainingDay;
}

export const MIN_SESSION_MIN = 15;

const COSTS = {
  sameDay: 20,
  sameDayAsLong: 30,
  demandingOnEasyDay: 15,
  demandingPair: 4,
  sameSportOnNextDay: 2,
  strengthBeforeDemanding: 6,
};

function isDemanding({ sport, role }: Slot): boolean {
  return sport !== 'swim' && (role === 'long' || role === 'backToBack' || isQualityRole(role));
}

/** Returns how badly `slot` on `day` sits with `other`. */
function computePairCost(slot: Slot, day: TrainingDay, other: PlacedSlot): number {
  // The pattern repeats, so the week's last day is next to its first.
  const daysApart = countDaysApart(day.offset, other.day.offset);
  const sportCost = slot.sport === other.sport ? COSTS.sameSportOnNextDay : 0;
  const demandCost = isDemanding(slot) && isDemanding(other) ? COSTS.demandingPair : 0;
  if (daysApart === 0) {
    return (other.role === 'long' ? COSTS.sameDayAsLong : COSTS.sameDay) + demandCost;
  }
  const isOnNextDay = countDaysApart(day.offset + 1, other.day.offset) === 0;
  const sorenessCost =
    slot.sport === 'strength' && isOnNextDay && isDemanding(other)
      ? COSTS.strengthBeforeDemanding
      : 0;
  return (1 + sportCost + demandCost) / daysApart ** 2 + sorenessCost;
}

function canPlaceSlot(slot: Slot, day: TrainingDay, placedSlots: readonly PlacedSlot[]): boolean {
  const daySlots = placedSlots.filter((other) => other.day === day);
  const sportSlots = placedSlots.filter((other) => other.sport === slot.sport);
  const hasSameSport = daySlots.some((other) => other.sport === slot.sport);
  const hasLongSession = daySlots.some((other) => other.role === 'long');
  if ((daySlots.length + 1) * MIN_SESSION_MIN > day.maxMin) return false;

  switch (slot.role) {
    case 'opener':
      return day.offset === -1;
    case 'brick':
      return day.isLongDay && hasLongSession && !hasSameSport;
    case 'double':
      return daySlots.length === 1 && !hasLongSession && !day.isEasyOnly;
    case 'strength':
      return (
        daySlots.length < 2 &&
        !hasLongSession &&
        !day.isEasyOnly &&
        sportSlots.every((other) => countDaysApart(day.offset, other.day.offset) > 1)
      );
    default:
      // Only the first session of a sport may be the third of a day.
      return !hasSameSport && daySlots.length < (sportSlots.length === 0 ? 3 : 2);
  }
}

function findBestDay(
  slot: Slot,
  days: readonly TrainingDay[],
  placedSlots: readonly PlacedSlot[],
): TrainingDay | undefined {
  return least(
    days.filter((day) => canPlaceSlot(slot, day, placedSlots)),
    (day) =>
      sum(placedSlots, (other) => computePairCost(slot, day, other)) +
      (day.isEasyOnly && isQualityRole(slot.role) ? COSTS.demandingOnEasyDay : 0),
  );
}

/** Returns the days on which `slot` can keep its role. */
function listRoleDays(
  slot: Slot,
  week: CalendarWeek,
  placedSlots: readonly PlacedSlot[],
): TrainingDay[] {
  const mainLongSlot = placedSlots.find((other) => other.role === 'long');
  const normalDays = week.days.filter((day) => !day.isEasyOnly);
  if (slot.role === 'long') {
    const hasKeptLongSession = week.keptWorkouts.some(
      ({ sport, purpose }) => sport === slot.sport && purpose === 'long',
    );
    if (week.hasOtherRace || hasKeptLongSession) return [];
    return placedSlots.length === 0 ? normalDays.filter((day) => day.isLongDay) : normalDays;
  }
  if (slot.role === 'backToBack') {
    if (!mainLongSlot) return [];
    return normalDays.filter((day) => countDaysApart(day.offset, mainLongSlot.day.offset) === 1);
  }
  return week.days;
}

/**
 * Gives each slot in turn its best day. A long session without a suitable day becomes an easy
 * one, and a slot that fits on no day is dropped.
 */
export function placeSlots(slots: readonly Slot[], week: CalendarWeek): PlacedSlot[] {
  const placedSlots: PlacedSlot[] = [];
  for (const slot of slots) {
    const roleDays = listRoleDays(slot, week, placedSlots);
    const keepsRole = roleDays.length > 0;
    const candidate: Slot = keepsRole ? slot : { sport: slot.sport, role: 'easy' };
    const day = findBestDay(candidate, keepsRole ? roleDays : week.days, placedSlots);
    if (day) placedSlots.push({ ...candidate, day });
  }
  return placedSlots;
}
