import { addCalendarDays, getTrailingRange, type CalendarDate } from '../dates';
import { sumCompletedLoad, type DailyLoad } from './dailyLoad';

export interface LoadSummary {
  sevenDayLoad: number;
  previousSevenDayLoad: number;
  twentyEightDayLoad: number;
  meanWeeklyLoad: number;
  plannedTodayLoad: number;
}

/** Each total is of completed load, in the days up to and including `today`. */
export function summarizeLoad(dailyLoads: readonly DailyLoad[], today: CalendarDate): LoadSummary {
  const previousWeek = getTrailingRange(addCalendarDays(today, -7), 7);
  const twentyEightDayLoad = sumCompletedLoad(dailyLoads, getTrailingRange(today, 28));
  return {
    sevenDayLoad: sumCompletedLoad(dailyLoads, getTrailingRange(today, 7)),
    previousSevenDayLoad: sumCompletedLoad(dailyLoads, previousWeek),
    twentyEightDayLoad,
    meanWeeklyLoad: twentyEightDayLoad / 4,
    plannedTodayLoad: dailyLoads.find(({ date }) => date === today)?.plannedLoad ?? 0,
  };
}
