import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from './calendarDate';

/** Returns the day of `instant` in the process's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the time of day of `instant` in the process's time zone, as `HH:mm`. */
export function getLocalTime(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the start of `date` in the process's time zone, for pickers and date formatters. */
export function getLocalMidnight(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns the instant of `date` and `time` (`HH:mm`) in the process's time zone. */
export function getLocalInstant(date: CalendarDate, time: string): Date {
  return parseISO(`${date}T${time}`);
}

/** A day that the resulting month lacks becomes its last day. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getLocalDate(addMonths(getLocalMidnight(date), monthCount));
}
