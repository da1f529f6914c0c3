import { clampValue } from '../../math';
import type { EnduranceSport, WorkoutSport } from '../../records';
import { roundDownToStep, roundUpToStep } from '../arithmetic';
import type { EventDemands } from '../event/eventDemands';
import { MIN_SESSION_MIN } from './slotDays';
import type { SessionRole, Slot } from './weekSlots';

interface RoleSize {
  /** The role's relative share of the supporting runs or rides. Swims share equally. */
  weight: number;
  maxFractionOfLong: number;
  maxMin: Record<EnduranceSport, number>;
}

const QUALITY_SIZE: RoleSize = {
  weight: 1.2,
  maxFractionOfLong: 0.9,
  maxMin: { swim: 75, bike: 120, run: 90 },
};

const EASY_SIZE: RoleSize = {
  weight: 1,
  maxFractionOfLong: 0.75,
  maxMin: { swim: 60, bike: 105, run: 90 },
};

export const ROLE_SIZES: Record<SessionRole, RoleSize> = {
  long: { weight: 3, maxFractionOfLong: 1, maxMin: { swim: 120, bike: 420, run: 420 } },
  key: QUALITY_SIZE,
  secondKey: QUALITY_SIZE,
  skills: EASY_SIZE,
  easy: EASY_SIZE,
  strength: EASY_SIZE,
  opener: EASY_SIZE,
  medium: { weight: 1.4, maxFractionOfLong: 0.75, maxMin: { swim: 75, bike: 180, run: 120 } },
  backToBack: { weight: 2.2, maxFractionOfLong: 0.6, maxMin: { swim: 0, bike: 0, run: 210 } },
  brick: { weight: 0.5, maxFractionOfLong: 0.5, maxMin: { swim: 110, bike: 0, run: 40 } },
  double: { weight: 0.5, maxFractionOfLong: 0.5, maxMin: { swim: 0, bike: 0, run: 40 } },
};

/** A session has a minimum useful duration of `baseMin` plus `weekFraction` of the week, up to `maxMin`. */
const MIN_USEFUL_SIZES = {
  swim: { baseMin: 20, weekFraction: 0.03, maxMin: 45 },
  bike: { baseMin: 25, weekFraction: 0.07, maxMin: 75 },
  run: { baseMin: 18, weekFraction: 0.07, maxMin: 45 },
};

const LONGEST_SWIM_WEEK_FRACTION = 0.15;
const MIN_WEEK_FOR_STRENGTH_MIN = 210;
const MIN_WEEK_FOR_FULL_STRENGTH_MIN = 480;
const MIN_WEEK_FOR_DOUBLES_MIN = 630;

/** In a single sport the long session may take a little more of the week than at the floors. */
const SINGLE_SPORT_LONG_SHARE_FACTOR = 1.1;
const MAX_LONG_SHARE = 0.6;
const TWO_SHORT_SESSIONS_MIN = 45;

/** Returns the minutes of a week of `weekMin` that the long session of `sport` is allocated. */
export function computeLongSessionShare(
  sport: WorkoutSport,
  weekMin: number,
  demands: EventDemands,
): number {
  const demand = demands.sportDemands.find((candidate) => candidate.sport === sport);
  const floorMin = roundUpToStep(demand?.floorSessionMin ?? 0);
  const shareAtFloors = floorMin > 0 ? floorMin / demands.floorWeekMin : MAX_LONG_SHARE;
  if (demands.sports.length > 1) return roundDownToStep(shareAtFloors * weekMin);

  const share = Math.min(SINGLE_SPORT_LONG_SHARE_FACTOR * shareAtFloors, MAX_LONG_SHARE);
  // With fewer hours than the floor, the long session matters most, up to half of the week.
  const priorityMin = Math.min(floorMin, weekMin / 2, weekMin - TWO_SHORT_SESSIONS_MIN);
  return roundDownToStep(Math.max(share * weekMin, priorityMin));
}

function getStrengthDuration(weekMin: number): number {
  return weekMin >= MIN_WEEK_FOR_FULL_STRENGTH_MIN ? 30 : 20;
}

/** Returns the unallocated minutes that a week of `weekMin` needs before it gains `slot`. */
export function getMinUsefulDuration({ sport, role }: Slot, weekMin: number): number {
  if (sport === 'strength') {
    return weekMin >= MIN_WEEK_FOR_STRENGTH_MIN ? getStrengthDuration(weekMin) : Infinity;
  }
  if (role === 'double' && weekMin < MIN_WEEK_FOR_DOUBLES_MIN) return Infinity;
  if (sport === 'swim' && (role === 'medium' || role === 'brick')) {
    return roundDownToStep(
      clampValue(
        LONGEST_SWIM_WEEK_FRACTION * weekMin,
        MIN_USEFUL_SIZES.swim.baseMin,
        ROLE_SIZES[role].maxMin.swim,
      ),
    );
  }
  if (role === 'opener' || (role === 'brick' && sport === 'run')) return MIN_SESSION_MIN;
  const { baseMin, weekFraction, maxMin } = MIN_USEFUL_SIZES[sport];
  return roundDownToStep(Math.min(baseMin + weekFraction * weekMin, maxMin));
}
