import {
  addCalendarDays,
  getMonthRange,
  getWeekRange,
  isInDateRange,
  type CalendarDate,
  type DateRange,
} from '../dates';

export const CALENDAR_VIEWS = ['week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export function getPeriodRange(view: CalendarView, date: CalendarDate, offset = 0): DateRange {
  return view === 'week'
    ? getWeekRange(addCalendarDays(date, 7 * offset))
    : getMonthRange(date, offset);
}

/** Returns the date to select `offset` periods from `date`: `today` if it is there, else the first. */
export function shiftDate(
  view: CalendarView,
  date: CalendarDate,
  offset: number,
  today: CalendarDate,
): CalendarDate {
  const range = getPeriodRange(view, date, offset);
  return isInDateRange(today, range) ? today : range.from;
}
