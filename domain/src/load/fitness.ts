import type { CalendarDate } from '../dates';
import type { DailyLoad } from './dailyLoad';

const FITNESS_TIME_CONSTANT_DAYS = 42;
const FATIGUE_TIME_CONSTANT_DAYS = 7;
const FITNESS_WEIGHT = 1 - Math.exp(-1 / FITNESS_TIME_CONSTANT_DAYS);
const FATIGUE_WEIGHT = 1 - Math.exp(-1 / FATIGUE_TIME_CONSTANT_DAYS);

/** The history that fitness needs. All older load together has a weight of e⁻⁶, or 0.25%. */
export const FITNESS_HISTORY_DAYS = 6 * FITNESS_TIME_CONSTANT_DAYS;

export interface FitnessState {
  fitness: number;
  fatigue: number;
}

/** Fitness and fatigue at the end of `date`, and form at its start. */
export interface DailyFitness extends FitnessState {
  date: CalendarDate;
  form: number;
}

/** `dailyLoads` are consecutive days. Planned load counts, so days from today on are projections. */
export function computeDailyFitness(
  dailyLoads: readonly DailyLoad[],
  initialState: FitnessState = { fitness: 0, fatigue: 0 },
): DailyFitness[] {
  let { fitness, fatigue } = initialState;
  return dailyLoads.map(({ date, completedLoad, plannedLoad }) => {
    const load = completedLoad + plannedLoad;
    const form = fitness - fatigue;
    fitness += (load - fitness) * FITNESS_WEIGHT;
    fatigue += (load - fatigue) * FATIGUE_WEIGHT;
    return { date, fitness, fatigue, form };
  });
}
