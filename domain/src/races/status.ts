import {
  addCalendarDays,
  getDateInZone,
  getInstantInZone,
  getLocalDate,
  getLocalInstant,
  getUtcDate,
  type CalendarDate,
} from '../dates';
import type { PlannedRace, RaceStatus } from '../records';

export type RaceSchedule = Pick<PlannedRace, 'date' | 'startTime' | 'timeZone' | 'cutoffMin'>;

/** `awaitingResult` is a race that is still stored as planned after its day and cutoff ended. */
export type DerivedRaceStatus = RaceStatus | 'awaitingResult';

const MIDNIGHT = '00:00';

/** A race that ends sooner than this after midnight, as a long triathlon can, adds no day. */
const MIN_EXTRA_DAY_SEC = 2 * 3600;

/** A null `timeZone` means the process's time zone. */
export function getInstantAtRace(
  { timeZone }: Pick<RaceSchedule, 'timeZone'>,
  date: CalendarDate,
  time: string,
): Date {
  return timeZone ? getInstantInZone(date, time, timeZone) : getLocalInstant(date, time);
}

/** Returns the instant of the start, or null when the race has no `startTime`. */
export function getRaceStart(race: Omit<RaceSchedule, 'cutoffMin'>): Date | null {
  return race.startTime ? getInstantAtRace(race, race.date, race.startTime) : null;
}

/** Returns the calendar date at the race's location at the instant `now`. */
export function getDateAtRace(race: Pick<RaceSchedule, 'timeZone'>, now: Date): CalendarDate {
  return race.timeZone ? getDateInZone(now, race.timeZone) : getLocalDate(now);
}

/** Returns the interval from the start of race day to the later of its end and the cutoff. */
function getRacingInterval(race: RaceSchedule): { startMs: number; endMs: number } {
  const dayStart = getInstantAtRace(race, race.date, MIDNIGHT);
  const dayEnd = getInstantAtRace(race, addCalendarDays(race.date, 1), MIDNIGHT);
  const cutoffMs = (getRaceStart(race) ?? dayStart).getTime() + (race.cutoffMin ?? 0) * 60_000;
  return { startMs: dayStart.getTime(), endMs: Math.max(dayEnd.getTime(), cutoffMs) };
}

/** Returns whether the race has no stored outcome: it is not finished, DNF or cancelled. */
export function isRaceOpen(race: Pick<PlannedRace, 'status'>): boolean {
  return race.status === 'planned' || race.status === 'racing';
}

export function getRaceStatus(
  race: RaceSchedule & Pick<PlannedRace, 'status'>,
  now: Date,
): DerivedRaceStatus {
  if (!isRaceOpen(race)) return race.status;
  const { startMs, endMs } = getRacingInterval(race);
  if (now.getTime() < startMs) return 'planned';
  return now.getTime() < endMs ? 'racing' : 'awaitingResult';
}

/** Returns the result, else the cutoff, else the goal. The duration of a DNF is unknown. */
function getLongestDurationSec(race: PlannedRace): number {
  if (!isRaceOpen(race)) return race.resultTimeSec ?? 0;
  return race.cutoffMin ? race.cutoffMin * 60 : (getGoalTimeSec(race) ?? 0);
}

/** Returns the last date on which the calendar shows `race`. */
export function getRaceEndDate(race: PlannedRace): CalendarDate {
  const startMs = Date.parse(`${race.date}T${race.startTime ?? MIDNIGHT}:00Z`);
  const durationSec = Math.max(getLongestDurationSec(race) - MIN_EXTRA_DAY_SEC, 0);
  return getUtcDate(startMs + durationSec * 1000);
}

/** Returns the goal time, or null when the goal is to finish. */
export function getGoalTimeSec(race: Pick<PlannedRace, 'goalType' | 'goalTimeSec'>): number | null {
  return race.goalType === 'time' ? race.goalTimeSec : null;
}
