import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { getPeriodRange, type CalendarDay, type CalendarView } from '@taperline/domain/calendar';
import { extendToFullWeeks, type CalendarDate, type DateRange } from '@taperline/domain/dates';
import { readCalendarDays } from '@/db/trainingQueries';
import { useScreenQuery } from './useScreenQuery';
import { TRAINING_KINDS } from './useWorkouts';

export interface CalendarPeriod {
  view: CalendarView;
  range: DateRange;
  /** Full weeks, so a month also has the adjoining days of its neighbours. */
  days: CalendarDay[];
}

/** While another period loads, `data` holds the previous one, so that paging shows no skeleton. */
export function useCalendarPeriod(
  view: CalendarView,
  date: CalendarDate,
): UseQueryResult<CalendarPeriod> {
  const range = getPeriodRange(view, date);
  return useScreenQuery({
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
