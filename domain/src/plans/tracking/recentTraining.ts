import { max, sum } from 'd3-array';
import {
  addCalendarDays,
  filterByDateRange,
  getTrailingRange,
  type CalendarDate,
  type DateRange,
} from '../../dates';
import { listCompletedSessions, type TrainingLog } from '../../load';
import type { ActivitySport } from '../../records';

export interface RecentTraining {
  weeklyHours: number;
  longestRunMin: number;
  longestRideMin: number;
}

interface TrainingSession {
  date: CalendarDate;
  sport: ActivitySport | undefined;
  durationMin: number;
}

const RECENT_WEEK_COUNT = 4;

/** Returns the four weeks that end on the day before `date`. */
export function getRecentRange(date: CalendarDate): DateRange {
  return getTrailingRange(addCalendarDays(date, -1), 7 * RECENT_WEEK_COUNT);
}

/** Averages `sessions` over four weeks. */
export function summarizeSessions(sessions: readonly TrainingSession[]): RecentTraining {
  const findLongest = (sport: ActivitySport): number =>
    Math.round(
      max(sessions, (session) => (session.sport === sport ? session.durationMin : 0)) ?? 0,
    );
  const weeklyHours = sum(sessions, (session) => session.durationMin) / 60 / RECENT_WEEK_COUNT;
  return {
    weeklyHours: Number(weeklyHours.toFixed(1)),
    longestRunMin: findLongest('run'),
    longestRideMin: findLongest('bike'),
  };
}

export function listCompletedTraining(log: TrainingLog): TrainingSession[] {
  const sessions = listCompletedSessions(log).map((session) => ({
    date: session.date,
    sport: (session.activity ?? session.workout)?.sport,
    durationMin: session.durationSec / 60,
  }));
  // Walks and the like do not prepare the body for training.
  return sessions.filter(({ sport }) => sport !== 'other');
}

/** Returns what was completed in the four weeks before `date`, or null when nothing was. */
export function summarizeRecentTraining(
  log: TrainingLog,
  date: CalendarDate,
): RecentTraining | null {
  const sessions = filterByDateRange(listCompletedTraining(log), getRecentRange(date));
  return sessions.length > 0 ? summarizeSessions(sessions) : null;
}
