import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { CalendarDay } from '@taperline/domain/calendar';
import {
  addCalendarDays,
  extendToFullWeeks,
  getMonthRange,
  getWeekRange,
  isInDateRange,
  type CalendarDate,
  type DateRange,
} from '@taperline/domain/dates';
import { readCalendarDays } from '@/db/trainingQueries';
import { useRecordQuery } from './useRecords';
import { TRAINING_KINDS } from './useWorkouts';

export const CALENDAR_VIEWS = ['week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export interface CalendarPeriod {
  view: CalendarView;
  range: DateRange;
  /** Full weeks, so a month also has the adjoining days of its neighbours. */
  days: CalendarDay[];
}

function getPeriodRange(view: CalendarView, date: CalendarDate, offset = 0): DateRange {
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

/** While another period loads, `data` holds the previous one, so that paging shows no skeleton. */
export function useCalendarPeriod(
  view: CalendarView,
  date: CalendarDate,
): UseQueryResult<CalendarPeriod> {
  const range = getPeriodRange(view, date);
  return useRecordQuery({
    queryKey: ['calendarPeriod', view, range],
    kinds: TRAINING_KINDS,
    read: async (store) => ({
      view,
      range,
      days: await readCalendarDays(store, extendToFullWeeks(range)),
    }),
    placeholderData: keepPreviousData,
  });
}
