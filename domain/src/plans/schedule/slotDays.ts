import { least, sum } from 'd3-array';
import {
  countDaysApart,
  isTooLateForHardWork,
  type CalendarWeek,
  type TrainingDay,
} from './trainingDays';
import { isQualityRole, type Slot } from './weekSlots';

export interface PlacedSlot extends Slot {
  day: TrainingDay;
}

export const MIN_SESSION_MIN = 15;

const COSTS = {
  sameDay: 20,
  sameDayAsLong: 30,
  qualityJustBeforeRace: 15,
  easyJustBeforeRace: 2,
  demandingPair: 4,
  sameSportOnNextDay: 2,
  strengthBeforeDemanding: 6,
};

function isDemanding({ sport, role }: Slot): boolean {
  return sport !== 'swim' && (role === 'long' || role === 'backToBack' || isQualityRole(role));
}

/** Returns the penalty for placing `slot` on `day` in the same week as `other`. */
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

function getLateDayCost({ role }: Slot): number {
  return isQualityRole(role) ? COSTS.qualityJustBeforeRace : COSTS.easyJustBeforeRace;
}

function canPlaceSlot(slot: Slot, day: TrainingDay, placedSlots: readonly PlacedSlot[]): boolean {
  const daySlots = placedSlots.filter((other) => other.day === day);
  const sportSlots = placedSlots.filter((other) => other.sport === slot.sport);
  const hasSameSport = daySlots.some((other) => other.sport === slot.sport);
  const hasStrength = daySlots.some((other) => other.sport === 'strength');
  const hasLongSession = daySlots.some((other) => other.role === 'long');
  if ((daySlots.length + 1) * MIN_SESSION_MIN > day.maxMin) return false;

  switch (slot.role) {
    case 'long':
      return placedSlots.length > 0 || day.isLongDay;
    case 'backToBack':
      return placedSlots.some(
        (other) => other.role === 'long' && countDaysApart(day.offset, other.day.offset) === 1,
      );
    case 'opener':
      return day.offset === -1;
    case 'brick':
      return day.isLongDay && hasLongSession && !hasSameSport;
    case 'double':
      return daySlots.length === 1 && !hasLongSession;
    case 'strength':
      return (
        daySlots.length < 2 &&
        !hasLongSession &&
        sportSlots.every((other) => countDaysApart(day.offset, other.day.offset) > 1)
      );
    default:
      // A day gets a third session only beside strength, or for a sport that has none yet.
      return !hasSameSport && daySlots.length < (hasStrength || sportSlots.length === 0 ? 3 : 2);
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
      (isTooLateForHardWork(day) ? getLateDayCost(slot) : 0),
  );
}

/** Greedily assigns each slot to its lowest-cost day. A slot that fits on no day is dropped. */
export function placeSlots(slots: readonly Slot[], week: CalendarWeek): PlacedSlot[] {
  const placedSlots: PlacedSlot[] = [];
  for (const slot of slots) {
    const day = findBestDay(slot, week.days, placedSlots);
    if (day) placedSlots.push({ ...slot, day });
  }
  return placedSlots;
}
