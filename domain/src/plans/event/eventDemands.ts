import { max, sum } from 'd3-array';
import { clampValue, interpolateValue } from '../../math';
import type { EnduranceSport, Experience, PlanRace } from '../../records';
import { roundUpToStep } from '../arithmetic';
import type { EventRow, EventTable } from './eventTables';
import { classifyEvent, type EventType } from './eventType';

export interface SportDemand {
  sport: EnduranceSport;
  /** The fraction of training time. The shares of an event sum to 1. */
  share: number;
  floorSessionMin: number;
  aimSessionMin: number;
  maxSessionMin: number;
}

/** An event's training requirements at one experience level. */
export interface EventDemands extends EventType {
  floorWeekMin: number;
  /** The range for the biggest week. */
  lowWeekMin: number;
  topWeekMin: number;
  maxDayMin: number;
  sportDemands: SportDemand[];
}

export const EXPERIENCE_INDEXES = { beginner: 0, intermediate: 1, advanced: 2 } as const;

const MAX_DAY_MIN = 420;
const MAX_ROAD_RUN_MIN = 210;
const MAX_DAY_IN_FLOOR_SESSIONS = 3;

/** A distance this close to a row's is that event: 42.195 km is the row at 42.2 km. */
const SAME_EVENT_TOLERANCE_KM = 0.01;

function interpolateTable(
  table: EventTable,
  km: number,
  getValue: (row: EventRow) => number | undefined,
): number {
  const lowerRow = table.filter((row) => row.km <= km + SAME_EVENT_TOLERANCE_KM).pop() ?? table[0];
  const upperRow = table[table.indexOf(lowerRow) + 1];
  const lowerValue = getValue(lowerRow) ?? 0;
  if (!upperRow) return lowerValue;
  const fraction = clampValue((km - lowerRow.km) / (upperRow.km - lowerRow.km), 0, 1);
  return interpolateValue(lowerValue, getValue(upperRow) ?? 0, fraction);
}

export function computeEventDemands(race: PlanRace, experience: Experience): EventDemands {
  const eventType = classifyEvent(race);
  const experienceIndex = EXPERIENCE_INDEXES[experience];
  const readTable = (getValue: (row: EventRow) => number | undefined): number =>
    interpolateTable(eventType.table, eventType.distanceKm, getValue);

  const floorHours = readTable((row) => row.lowHours[EXPERIENCE_INDEXES.beginner]);
  const totalShare = sum(eventType.sports, (sport) => readTable((row) => row[sport]?.share));
  const sportDemands = eventType.sports.map((sport) => {
    const isRoadRun = sport === 'run' && !eventType.hasTrailRun;
    const maxSessionMin = isRoadRun ? MAX_ROAD_RUN_MIN : MAX_DAY_MIN;
    const floorMin = roundUpToStep(
      readTable((row) => row[sport]?.floorMin),
      1,
    );
    return {
      sport,
      share: readTable((row) => row[sport]?.share) / totalShare,
      floorSessionMin: Math.min(floorMin, maxSessionMin),
      aimSessionMin: readTable((row) => row[sport]?.aimMin[experienceIndex]),
      maxSessionMin,
    };
  });
  // A race with only a swim has no floor session.
  const longestFloorMin = max(sportDemands, (demand) => demand.floorSessionMin) || Infinity;

  return {
    ...eventType,
    floorWeekMin: roundUpToStep(floorHours * 60, 1),
    lowWeekMin: readTable((row) => row.lowHours[experienceIndex]) * 60,
    topWeekMin: readTable((row) => row.topHours[experienceIndex]) * 60,
    maxDayMin: Math.min(MAX_DAY_MIN, MAX_DAY_IN_FLOOR_SESSIONS * longestFloorMin),
    sportDemands,
  };
}
