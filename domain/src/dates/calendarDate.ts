import { millisecondsInDay } from 'date-fns/constants';

/** A day with no time or zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the UTC day of `epochMs`. Day arithmetic runs in UTC, which has no clock changes. */
export function getUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && getUtcDate(epochMs) === text;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Returns `to - from` in days; negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function listCalendarDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, 1 - getIsoWeekday(date));
}
