import type { EnduranceSport, Experience, WorkoutSport } from '../../records';
import type { EventDemands } from '../event/eventDemands';
import type { EventFamily } from '../event/eventType';
import type { CalendarWeek } from './trainingDays';

/** The purpose of a session in its week. The session library is indexed by it. */
export type SessionRole =
  | 'long'
  /** The week's main quality session in a sport, and its second. */
  | 'key'
  | 'secondKey'
  /** Replaces a quality session that may not be hard: strides, cadence, aerobic swimming. */
  | 'skills'
  | 'medium'
  /** A second long run, on a day next to the first. */
  | 'backToBack'
  /** Joined to the long session of another sport. */
  | 'brick'
  | 'easy'
  /** The second run of a day. */
  | 'double'
  /** On the day before the race. */
  | 'opener'
  | 'strength';

export interface Slot {
  sport: WorkoutSport;
  role: SessionRole;
}

type SlotList = readonly (readonly [WorkoutSport, SessionRole])[];

const STRENGTH = ['strength', 'strength'] as const;

const SHORT_RUN_SLOTS: SlotList = [
  ['run', 'long'],
  ['run', 'key'],
  ['run', 'secondKey'],
  ['run', 'easy'],
  ['run', 'easy'],
  STRENGTH,
  ['run', 'easy'],
  STRENGTH,
  ['run', 'double'],
];

const MARATHON_SLOTS: SlotList = [
  ['run', 'long'],
  ['run', 'key'],
  ['run', 'secondKey'],
  ['run', 'medium'],
  ['run', 'easy'],
  STRENGTH,
  ['run', 'easy'],
  STRENGTH,
  ['run', 'double'],
  ['run', 'double'],
];

const ULTRA_SLOTS: SlotList = [
  ['run', 'long'],
  ['run', 'backToBack'],
  ['run', 'key'],
  ['run', 'medium'],
  STRENGTH,
  ['run', 'skills'],
  STRENGTH,
  ['run', 'easy'],
  ['run', 'easy'],
];

const BIKE_SLOTS: SlotList = [
  ['bike', 'long'],
  ['bike', 'key'],
  ['bike', 'secondKey'],
  ['bike', 'medium'],
  ['bike', 'skills'],
  STRENGTH,
  STRENGTH,
  ['bike', 'easy'],
];

const MULTISPORT_SLOTS: SlotList = [
  ['bike', 'long'],
  ['run', 'long'],
  ['swim', 'key'],
  ['bike', 'key'],
  ['run', 'brick'],
  ['swim', 'easy'],
  ['run', 'key'],
  STRENGTH,
  ['run', 'easy'],
  ['swim', 'medium'],
  ['bike', 'medium'],
  STRENGTH,
];

const SWIMRUN_SLOTS: SlotList = [
  ['run', 'long'],
  ['swim', 'key'],
  ['run', 'key'],
  ['swim', 'brick'],
  ['swim', 'easy'],
  ['run', 'medium'],
  ['swim', 'medium'],
  STRENGTH,
  STRENGTH,
  ['swim', 'skills'],
  ['run', 'easy'],
];

const SWIM_SLOTS: SlotList = [
  ['swim', 'long'],
  ['swim', 'key'],
  ['swim', 'easy'],
  ['swim', 'skills'],
  STRENGTH,
  STRENGTH,
];

/** In order of importance: a week with little time keeps the first few. */
const SLOTS_BY_FAMILY: Record<EventFamily, SlotList> = {
  shortRun: SHORT_RUN_SLOTS,
  halfMarathon: SHORT_RUN_SLOTS,
  marathon: MARATHON_SLOTS,
  ultra: ULTRA_SLOTS,
  shortMultisport: MULTISPORT_SLOTS,
  longMultisport: MULTISPORT_SLOTS,
  swimrun: SWIMRUN_SLOTS,
  granFondo: BIKE_SLOTS,
};

const MAX_BEGINNER_SESSIONS_PER_SPORT = 5;
/** With fewer days, a second quality session or a double would leave too little that is easy. */
const MIN_DAYS_FOR_EXTRA_WORK = 5;

export function isQualityRole(role: SessionRole): boolean {
  return role === 'key' || role === 'secondKey';
}

function listRaceWeekSlots(sports: readonly EnduranceSport[]): Slot[] {
  const createSlots = (role: SessionRole): Slot[] => sports.map((sport) => ({ sport, role }));
  const extraSlots = sports.length === 1 ? [...createSlots('skills'), ...createSlots('easy')] : [];
  return [
    ...createSlots('key'),
    ...createSlots('opener').slice(0, 1),
    ...createSlots('easy').reverse(),
    ...extraSlots,
  ];
}

/** Returns the sessions that `week` would have with unlimited hours, the most important first. */
export function listWeekSlots(
  week: CalendarWeek,
  { family, sports }: EventDemands,
  experience: Experience,
): Slot[] {
  if (week.weeksToRace === 0) return listRaceWeekSlots(sports);

  const isBase = week.phase === 'base';
  const hasDaysForExtraWork = week.days.length >= MIN_DAYS_FOR_EXTRA_WORK;
  const slots: Slot[] = [];

  function isSlotNeeded({ sport, role }: Slot): boolean {
    const sportSlotCount = slots.filter((slot) => slot.sport === sport).length;
    if (sport === 'strength') return sportSlotCount < (isBase ? 2 : 1);
    if (!sports.includes(sport)) return false;
    if (role === 'brick') return !isBase;
    // After base, a swimrun's longest swim is the one that is joined to the long run.
    if (family === 'swimrun' && sport === 'swim' && role === 'medium') return isBase;
    if (role === 'backToBack') return week.phase === 'build' || week.phase === 'peak';
    if (role === 'secondKey') return experience !== 'beginner' && hasDaysForExtraWork;
    if (role === 'double') return experience === 'advanced' && hasDaysForExtraWork;
    return experience !== 'beginner' || sportSlotCount < MAX_BEGINNER_SESSIONS_PER_SPORT;
  }

  for (const [sport, role] of sports[0] === 'swim' ? SWIM_SLOTS : SLOTS_BY_FAMILY[family]) {
    if (isSlotNeeded({ sport, role })) slots.push({ sport, role });
  }
  return slots;
}
