import {
  addCalendarDays,
  filterByDateRange,
  getTrailingRange,
  getWeekRange,
  type CalendarDate,
  type DateRange,
} from '../dates';
import type { Workout } from '../records';
import type { ZoneSettings } from '../zones';
import { computeDailyLoads, type DailyLoad } from './dailyLoad';
import { FITNESS_HISTORY_DAYS, type DailyFitness } from './fitness';
import { computeIntensitySplit, type IntensityShare } from './intensity';
import { listCompletedSessions, type TrainingLog } from './sessions';
import { summarizeLoad, type LoadSummary } from './summary';
import { computeFitnessHistory, projectFitness } from './trend';

const CHART_DAY_COUNT = 42;
const INTENSITY_DAY_COUNT = 28;

export interface ReportDates {
  today: CalendarDate;
  raceDate?: CalendarDate;
}

export interface LoadReport {
  summary: LoadSummary;
  /** Six weeks, ending with the current one. */
  dailyLoads: DailyLoad[];
  /** From the first of those days to today. */
  history: DailyFitness[];
  /** From today to race day. Empty when there is nothing to project. */
  projection: DailyFitness[];
  intensity: IntensityShare[];
}

function getChartRange(today: CalendarDate): DateRange {
  return getTrailingRange(getWeekRange(today).to, CHART_DAY_COUNT);
}

/** Returns the range that the `log` of `buildLoadReport` must cover. */
export function getLoadReportRange({ today, raceDate = today }: ReportDates): DateRange {
  const { from, to } = getChartRange(today);
  return { from: addCalendarDays(from, -FITNESS_HISTORY_DAYS), to: raceDate > to ? raceDate : to };
}

export function buildLoadReport(
  log: TrainingLog<Workout>,
  dates: ReportDates,
  settings: ZoneSettings,
): LoadReport {
  const { today, raceDate } = dates;
  const chartRange = getChartRange(today);
  const dailyLoads = computeDailyLoads(log, getLoadReportRange(dates), today);
  const recentSessions = filterByDateRange(
    listCompletedSessions(log),
    getTrailingRange(today, INTENSITY_DAY_COUNT),
  );
  return {
    summary: summarizeLoad(dailyLoads, today),
    dailyLoads: filterByDateRange(dailyLoads, chartRange),
    history: computeFitnessHistory(dailyLoads, { from: chartRange.from, to: today }),
    projection: raceDate ? projectFitness(dailyLoads, today, raceDate) : [],
    intensity: computeIntensitySplit(recentSessions, settings),
  };
}

/** Returns false when every chart of the report is 0 throughout. */
export function hasAnyLoad({ dailyLoads, history, projection }: LoadReport): boolean {
  return (
    dailyLoads.some((day) => day.plannedLoad > 0) ||
    [...history, ...projection].some((day) => day.fitness > 0)
  );
}
