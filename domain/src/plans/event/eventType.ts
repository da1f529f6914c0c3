import { getRaceLegs, sumLegDistances } from '../../races';
import type { EnduranceSport, PlanRace, RaceLeg } from '../../records';
import {
  BIKE_EVENTS,
  DUATHLON_EVENTS,
  RUN_EVENTS,
  SWIM_EVENTS,
  SWIMRUN_EVENTS,
  TRIATHLON_EVENTS,
  type EventTable,
} from './eventTables';

/** Events of one family share their sessions. */
export type EventFamily =
  | 'shortRun'
  | 'halfMarathon'
  | 'marathon'
  | 'ultra'
  | 'shortMultisport'
  | 'longMultisport'
  | 'swimrun'
  | 'granFondo';

export interface EventType {
  family: EventFamily;
  table: EventTable;
  legs: RaceLeg[];
  /** The sports that the plan trains, the one with the main long session first. */
  sports: EnduranceSport[];
  /** The distance of the legs in `sports`. */
  distanceKm: number;
  /** The number of easy days that follow the race. */
  recoveryDayCount: number;
  hasTrailRun: boolean;
  isHilly: boolean;
}

interface EventClass {
  maxKm: number;
  family: EventFamily;
  recoveryDayCount: number;
}

interface EventGroup {
  table: EventTable;
  /** In ascending order of `maxKm`. */
  shorterClasses: EventClass[];
  longestFamily: EventFamily;
}

const SPORT_PRIORITY = ['bike', 'run', 'swim'] as const;
const HILLY_ASCENT_M_PER_KM = 10;
const LONGEST_RECOVERY_DAY_COUNT = 14;

const RUN_GROUP: EventGroup = {
  table: RUN_EVENTS,
  shorterClasses: [
    { maxKm: 12, family: 'shortRun', recoveryDayCount: 3 },
    { maxKm: 23, family: 'halfMarathon', recoveryDayCount: 5 },
    { maxKm: 45, family: 'marathon', recoveryDayCount: LONGEST_RECOVERY_DAY_COUNT },
  ],
  longestFamily: 'ultra',
};

const BIKE_GROUP: EventGroup = {
  table: BIKE_EVENTS,
  shorterClasses: [
    { maxKm: 50, family: 'granFondo', recoveryDayCount: 3 },
    { maxKm: 90, family: 'granFondo', recoveryDayCount: 5 },
    { maxKm: 150, family: 'granFondo', recoveryDayCount: 7 },
  ],
  longestFamily: 'granFondo',
};

const SWIMRUN_GROUP: EventGroup = {
  table: SWIMRUN_EVENTS,
  shorterClasses: [
    { maxKm: 10, family: 'swimrun', recoveryDayCount: 3 },
    { maxKm: 20, family: 'swimrun', recoveryDayCount: 5 },
    { maxKm: 34, family: 'swimrun', recoveryDayCount: 7 },
  ],
  longestFamily: 'swimrun',
};

const TRIATHLON_GROUP: EventGroup = {
  table: TRIATHLON_EVENTS,
  shorterClasses: [
    { maxKm: 32, family: 'shortMultisport', recoveryDayCount: 3 },
    { maxKm: 70, family: 'shortMultisport', recoveryDayCount: 5 },
    { maxKm: 120, family: 'longMultisport', recoveryDayCount: 7 },
  ],
  longestFamily: 'longMultisport',
};

function selectEventGroup(sports: readonly EnduranceSport[]): EventGroup {
  if (sports[0] === 'swim') return { ...SWIMRUN_GROUP, table: SWIM_EVENTS };
  const hasBike = sports.includes('bike');
  if (sports.includes('swim')) return hasBike ? TRIATHLON_GROUP : SWIMRUN_GROUP;
  if (!hasBike) return RUN_GROUP;
  return sports.includes('run') ? { ...TRIATHLON_GROUP, table: DUATHLON_EVENTS } : BIKE_GROUP;
}

/** Classifies `race` by its legs. One with only `other` legs is trained for as a duathlon. */
export function classifyEvent(race: Omit<PlanRace, 'date'>): EventType {
  const legs = getRaceLegs({ ...race, distanceKm: race.distanceKm ?? 0 });
  const trainedLegs = legs.filter((leg) => leg.sport !== 'other');
  const hasTrainedLegs = trainedLegs.length > 0;
  const sports = SPORT_PRIORITY.filter((sport) =>
    hasTrainedLegs ? legs.some((leg) => leg.sport === sport) : sport !== 'swim',
  );
  const distanceKm = sumLegDistances(hasTrainedLegs ? trainedLegs : legs);
  const { table, shorterClasses, longestFamily } = selectEventGroup(sports);
  const eventClass = shorterClasses.find(({ maxKm }) => distanceKm <= maxKm);
  const family = eventClass?.family ?? longestFamily;
  const hasTrailRun = legs.some((leg) => leg.sport === 'run' && leg.terrain === 'trail');

  return {
    // A trail marathon is run by effort, like an ultra, and not at a pace.
    family: family === 'marathon' && hasTrailRun ? 'ultra' : family,
    table,
    legs,
    sports,
    distanceKm,
    recoveryDayCount: eventClass?.recoveryDayCount ?? LONGEST_RECOVERY_DAY_COUNT,
    hasTrailRun,
    isHilly:
      race.ascentM == null
        ? hasTrailRun
        : race.ascentM / sumLegDistances(legs) >= HILLY_ASCENT_M_PER_KM,
  };
}
