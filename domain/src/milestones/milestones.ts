import { greatest, range, rollup, sum } from 'd3-array';
import {
  addCalendarDays,
  countDaysBetween,
  filterByDateRange,
  getWeekStart,
  type CalendarDate,
} from '../dates';
import { listCompletedSessions } from '../load';
import { getBlockEndDate } from '../plans';
import {
  ENDURANCE_SPORTS,
  type Activity,
  type ActivitySport,
  type Milestone,
  type PlannedRace,
  type TrainingPlan,
  type Workout,
} from '../records';

/** Milestones cover the past year, so an old personal best does not hide this season's. */
export const MILESTONE_HISTORY_DAYS = 365;

const CHARTED_WEEK_COUNT = 16;
const MIN_STREAK_WEEK_COUNT = 2;
const MIN_BLOCK_DONE_FRACTION = 0.5;

export interface MilestoneSources {
  races: readonly PlannedRace[];
  plans: readonly TrainingPlan[];
  workouts: readonly Workout[];
  activities: readonly Activity[];
}

type Achievement = Omit<Milestone, 'weeklySec'>;
type WeeklyTotals = Map<CalendarDate, number>;

interface Session {
  date: CalendarDate;
  sport: ActivitySport | undefined;
  durationSec: number;
  distanceKm: number;
}

function listSessions(sources: MilestoneSources): Session[] {
  const distancesById = new Map(
    sources.activities.map(({ id, distanceM }) => [id, distanceM / 1000]),
  );
  return listCompletedSessions(sources).map(({ date, durationSec, activity, workout }) => ({
    date,
    durationSec,
    sport: (activity ?? workout)?.sport,
    distanceKm: (activity && distancesById.get(activity.id)) ?? 0,
  }));
}

function listCountdowns(races: readonly PlannedRace[], today: CalendarDate): Achievement[] {
  return races
    .filter((race) => race.status === 'planned' && race.date > today)
    .map((race) => ({
      kind: 'daysToGo',
      date: today,
      value: countDaysBetween(today, race.date),
      raceId: race.id,
    }));
}

/** A block is completed once it has ended with at least half of its workouts done. */
function listCompletedBlocks(
  { races, plans, workouts }: MilestoneSources,
  today: CalendarDate,
): Achievement[] {
  const activePlans = plans.filter((plan) => races.some((race) => race.activePlanId === plan.id));
  return activePlans.flatMap((plan) =>
    plan.blocks.flatMap((block): Achievement[] => {
      const endDate = getBlockEndDate(block);
      const blockWorkouts = filterByDateRange(workouts, { from: block.startDate, to: endDate });
      const doneCount = blockWorkouts.filter((workout) => workout.status === 'done').length;
      const requiredCount = Math.max(1, blockWorkouts.length * MIN_BLOCK_DONE_FRACTION);
      if (endDate >= today || doneCount < requiredCount) return [];
      return [
        {
          kind: 'blockCompleted',
          date: endDate,
          value: doneCount,
          phase: block.phase,
          raceId: plan.plannedRaceId,
        },
      ];
    }),
  );
}

function listLongestSessions(sessions: readonly Session[]): Achievement[] {
  return ENDURANCE_SPORTS.flatMap((sport): Achievement[] => {
    const longest = greatest(
      sessions.filter((session) => session.sport === sport),
      (session) => session.durationSec,
    );
    if (!longest) return [];
    const { date, durationSec, distanceKm } = longest;
    return [{ kind: 'longestSession', date, value: durationSec, distanceKm, sport }];
  });
}

function listTotalDistances(sessions: readonly Session[], today: CalendarDate): Achievement[] {
  return ENDURANCE_SPORTS.flatMap((sport): Achievement[] => {
    const value = sum(sessions, (session) => (session.sport === sport ? session.distanceKm : 0));
    return value > 0 ? [{ kind: 'totalDistance', date: today, value, sport }] : [];
  });
}

function findBiggestWeek(weeklyTotals: WeeklyTotals): Achievement | undefined {
  const week = greatest(weeklyTotals, ([, durationSec]) => durationSec);
  return week && { kind: 'biggestWeek', date: week[0], value: week[1] };
}

/** Counts weeks, not days, so rest days keep a streak. So does a current week with no training yet. */
function findStreak(weeklyTotals: WeeklyTotals, today: CalendarDate): Achievement | undefined {
  const currentWeekStart = getWeekStart(today);
  let pastWeekCount = 0;
  while (weeklyTotals.has(addCalendarDays(currentWeekStart, -7 * (pastWeekCount + 1))))
    pastWeekCount++;
  const value = pastWeekCount + (weeklyTotals.has(currentWeekStart) ? 1 : 0);
  return value >= MIN_STREAK_WEEK_COUNT ? { kind: 'streak', date: today, value } : undefined;
}

function listWeeklySec(weeklyTotals: WeeklyTotals, lastDate: CalendarDate): number[] {
  return range(1 - CHARTED_WEEK_COUNT, 1).map(
    (weekOffset) => weeklyTotals.get(addCalendarDays(getWeekStart(lastDate), 7 * weekOffset)) ?? 0,
  );
}

export function listMilestones(sources: MilestoneSources, today: CalendarDate): Milestone[] {
  const sessions = listSessions(sources);
  const weeklyTotals = rollup(
    sessions,
    (weekSessions) => sum(weekSessions, (session) => session.durationSec),
    (session) => getWeekStart(session.date),
  );
  return [
    ...listCountdowns(sources.races, today),
    ...listCompletedBlocks(sources, today),
    ...listLongestSessions(sessions),
    findBiggestWeek(weeklyTotals),
    findStreak(weeklyTotals, today),
    ...listTotalDistances(sessions, today),
  ]
    .filter((achievement) => achievement !== undefined)
    .map((achievement) => ({
      ...achievement,
      weeklySec: listWeeklySec(weeklyTotals, achievement.date),
    }));
}

/** Returns a key that is equal on every phone for the same milestone. */
export function getMilestoneId({ kind, date, sport, phase, raceId }: Milestone): string {
  return [kind, date, sport, phase, raceId].filter(Boolean).join(':');
}
