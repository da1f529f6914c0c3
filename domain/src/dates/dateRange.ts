import {
  addCalendarDays,
  countDaysBetween,
  getUtcDate,
  getWeekStart,
  listCalendarDates,
  type CalendarDate,
} from './calendarDate';

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export function isInDateRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function filterByDateRange<Item extends { date: CalendarDate }>(
  items: readonly Item[],
  range: DateRange,
): Item[] {
  return items.filter(({ date }) => isInDateRange(date, range));
}

export function listRangeDates({ from, to }: DateRange): CalendarDate[] {
  return listCalendarDates(from, countDaysBetween(from, to) + 1);
}

/** Returns the range of `dayCount` days whose last day is `endDate`. */
export function getTrailingRange(endDate: CalendarDate, dayCount: number): DateRange {
  return { from: addCalendarDays(endDate, 1 - dayCount), to: endDate };
}

/** Returns the range from `dayCount` days before `date` to `dayCount` days after it. */
export function getSurroundingRange(date: CalendarDate, dayCount: number): DateRange {
  return { from: addCalendarDays(date, -dayCount), to: addCalendarDays(date, dayCount) };
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: CalendarDate): DateRange {
  const from = getWeekStart(date);
  return { from, to: addCalendarDays(from, 6) };
}

/** Returns the month `monthOffset` months after the one that contains `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  const year = new Date(date).getUTCFullYear();
  const monthIndex = new Date(date).getUTCMonth() + monthOffset;
  return {
    from: getUtcDate(Date.UTC(year, monthIndex, 1)),
    to: getUtcDate(Date.UTC(year, monthIndex + 1, 0)),
  };
}

/** Extends `range` back to a Monday and forward to a Sunday. */
export function extendToFullWeeks({ from, to }: DateRange): DateRange {
  return { from: getWeekStart(from), to: getWeekRange(to).to };
}
