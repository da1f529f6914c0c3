import { sort } from 'd3-array';
import { addCalendarDays, getLocalInstant, type CalendarDate } from '../dates';
import type { ChecklistItem, PlannedRace } from '../records';

export const DEFAULT_DUE_TIME = '18:00';
const RACE_WEEK_DAY_COUNT = 7;

export function getRaceWeekStart(race: Pick<PlannedRace, 'date'>): CalendarDate {
  return addCalendarDays(race.date, -RACE_WEEK_DAY_COUNT);
}

/** Returns the ISO instant of `date` and `time` (`HH:mm`) in the process's time zone. */
export function buildDueInstant(date: CalendarDate, time = DEFAULT_DUE_TIME): string {
  return getLocalInstant(date, time).toISOString();
}

function resolveDueAt(
  { dueAt, daysBeforeRace }: ChecklistItem,
  raceDate: CalendarDate,
): string | null {
  if (dueAt !== null || daysBeforeRace === null) return dueAt;
  return buildDueInstant(addCalendarDays(raceDate, -daysBeforeRace));
}

/**
 * Returns the tasks of `race` among `items`, with `dueAt` resolved. Open tasks come first, by due
 * date, which puts overdue ones at the top and undated ones last.
 */
export function listTasks(
  race: Pick<PlannedRace, 'id' | 'date'>,
  items: readonly ChecklistItem[],
): ChecklistItem[] {
  const tasks = items
    .filter(({ kind, plannedRaceId }) => kind === 'task' && plannedRaceId === race.id)
    .map((task) => ({ ...task, dueAt: resolveDueAt(task, race.date) }));
  return sort(
    tasks,
    ({ done }) => Number(done),
    ({ dueAt }) => (dueAt === null ? Infinity : Date.parse(dueAt)),
    ({ text }) => text,
  );
}

export function isOverdue({ done, dueAt }: ChecklistItem, now: Date): boolean {
  return !done && dueAt !== null && Date.parse(dueAt) < now.getTime();
}
