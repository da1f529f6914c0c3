import { max, sum } from 'd3-array';
import type { WorkoutSport } from '../../records';
import type { TrainingLevel } from '../athlete';
import type { ScheduledWeek, Session } from './scheduledWeek';

/** The training that the next week may build on. */
export interface TrainingHistory {
  /** Counts as the week before `weeks[firstWeekIndex]`. */
  baseline: TrainingLevel;
  /** The day on which the longest sessions of `baseline` count as done. */
  baselineOffset: number;
  /** Weeks before this index precede a long break, and the growth limits ignore them. */
  firstWeekIndex: number;
  weeks: ScheduledWeek[];
}

/** An amount may grow by `fraction` or by `minutes`, whichever is more, and to `alwaysMin`. */
interface GrowthRule {
  fraction: number;
  minutes: number;
  alwaysMin: number;
}

const WEEK_GROWTH: GrowthRule = { fraction: 0.1, minutes: 20, alwaysMin: 0 };
const SESSION_GROWTH: Record<'run' | 'bike', GrowthRule> = {
  run: { fraction: 0.1, minutes: 10, alwaysMin: 20 },
  bike: { fraction: 0.2, minutes: 30, alwaysMin: 45 },
};

const LOOKBACK_WEEK_COUNT = 4;
const LOOKBACK_DAY_COUNT = 7 * LOOKBACK_WEEK_COUNT;

function applyGrowth(previousMin: number, { fraction, minutes, alwaysMin }: GrowthRule): number {
  return Math.max(previousMin * (1 + fraction), previousMin + minutes, alwaysMin);
}

function sumSportMinutes(sessions: readonly Session[], sport: WorkoutSport): number {
  return sum(sessions, (session) => (session.sport === sport ? session.durationMin : 0));
}

function findLongestSession(weeks: readonly ScheduledWeek[], sport: WorkoutSport): number {
  const getSportMin = (session: Session): number =>
    session.sport === sport ? session.durationMin : 0;
  return max(weeks, (week) => max(week.sessions, getSportMin)) ?? 0;
}

/** Returns the biggest week and the longest sessions of `weeks`. */
export function measureLevel(weeks: readonly ScheduledWeek[]): TrainingLevel {
  return {
    weekMin: max(weeks, (week) => week.totalMin) ?? 0,
    longestMin: {
      swim: findLongestSession(weeks, 'swim'),
      bike: findLongestSession(weeks, 'bike'),
      run: findLongestSession(weeks, 'run'),
    },
  };
}

function listRecentWeeks({ weeks, firstWeekIndex }: TrainingHistory): ScheduledWeek[] {
  return weeks.slice(Math.max(firstWeekIndex, weeks.length - LOOKBACK_WEEK_COUNT));
}

function findRecentMaximum(
  history: TrainingHistory,
  baselineMin: number,
  getMinutes: (week: ScheduledWeek) => number,
): number {
  const weeks = listRecentWeeks(history);
  const plannedMin = max(weeks, getMinutes) ?? 0;
  return Math.max(plannedMin, weeks.length < LOOKBACK_WEEK_COUNT ? baselineMin : 0);
}

/** Returns the biggest week and the longest sessions of the last four weeks. */
export function getRecentLevel(history: TrainingHistory): TrainingLevel {
  const { weekMin, longestMin } = history.baseline;
  const findLongest = (sport: keyof typeof longestMin): number =>
    findRecentMaximum(history, longestMin[sport], (week) => findLongestSession([week], sport));
  return {
    weekMin: findRecentMaximum(history, weekMin, (week) => week.totalMin),
    longestMin: { swim: findLongest('swim'), bike: findLongest('bike'), run: findLongest('run') },
  };
}

export function computeWeekLimit(history: TrainingHistory): number {
  const biggestMin = findRecentMaximum(history, history.baseline.weekMin, (week) => week.totalMin);
  return applyGrowth(biggestMin, WEEK_GROWTH);
}

/** `runShare` is the fraction of the baseline's volume that is assumed to be running. */
export function computeWeeklyRunLimit(history: TrainingHistory, runShare: number): number {
  const { weekMin, longestMin } = history.baseline;
  const baselineMin = Math.max(runShare * weekMin, longestMin.run);
  return applyGrowth(
    findRecentMaximum(history, baselineMin, (week) => sumSportMinutes(week.sessions, 'run')),
    WEEK_GROWTH,
  );
}

/** Returns the longest session of `sport` that `history` allows on the day at `offset`. */
export function computeSessionLimit(
  history: TrainingHistory,
  sport: WorkoutSport,
  offset: number,
): number {
  if (sport !== 'run' && sport !== 'bike') return Infinity;
  const firstOffset = offset - LOOKBACK_DAY_COUNT;
  let longestMin = history.baselineOffset >= firstOffset ? history.baseline.longestMin[sport] : 0;
  for (const week of listRecentWeeks(history)) {
    for (const session of week.sessions) {
      const isRecent = session.sport === sport && session.day.offset >= firstOffset;
      if (isRecent) longestMin = Math.max(longestMin, session.durationMin);
    }
  }
  return applyGrowth(longestMin, SESSION_GROWTH[sport]);
}
