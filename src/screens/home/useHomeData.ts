import type { CalendarDay } from '@taperline/domain/calendar';
import {
  addCalendarDays,
  getTrailingRange,
  getWeekRange,
  type CalendarDate,
} from '@taperline/domain/dates';
import { computeDailyLoads, type DailyLoad } from '@taperline/domain/load';
import type { PlannedRace, Workout } from '@taperline/domain/records';
import { combineLoadables, type Loadable } from '@/components/common';
import { useRecords } from '@/hooks';
import { useOpenRaces } from '@/hooks/useRaces';
import { useCalendarDays, useTrainingLog } from '@/hooks/useWorkouts';

const LOOKAHEAD_DAY_COUNT = 14;

export interface HomeData {
  /** The race whose status is `racing`. */
  currentRace: PlannedRace | undefined;
  nextRace: PlannedRace | undefined;
  hasAnyRace: boolean;
  /** Whether the days around today have a workout or an activity. */
  hasTraining: boolean;
  weekDays: CalendarDay[];
  nextWorkout: Workout | undefined;
  dailyLoads: DailyLoad[];
}

export function useHomeData(today: CalendarDate): Loadable<HomeData> {
  const loadRange = getTrailingRange(today, 7);
  const sources = combineLoadables({
    currentRaces: useOpenRaces(['racing']),
    upcomingRaces: useOpenRaces(['planned']),
    anyRaces: useRecords('plannedRace', { limit: 1 }),
    weekDays: useCalendarDays(getWeekRange(today)),
    log: useTrainingLog({ from: loadRange.from, to: addCalendarDays(today, LOOKAHEAD_DAY_COUNT) }),
  });
  if (!sources.data) return { ...sources, data: undefined };

  const { currentRaces, upcomingRaces, anyRaces, weekDays, log } = sources.data;
  const data = {
    currentRace: currentRaces[0],
    nextRace: upcomingRaces[0],
    hasAnyRace: anyRaces.length > 0,
    hasTraining: log.workouts.length > 0 || log.activities.length > 0,
    weekDays,
    nextWorkout: log.workouts.find(({ date, status }) => date > today && status === 'planned'),
    dailyLoads: computeDailyLoads(log, loadRange, today),
  };
  return { ...sources, data };
}
