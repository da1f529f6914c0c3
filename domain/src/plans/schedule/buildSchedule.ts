import { sum } from 'd3-array';
import type { PlanContext, WeekOutline } from '../planContext';
import type { TrainingHistory } from './growthLimits';
import { limitHardSessions } from './hardSessions';
import { applyInterruptions } from './interruptions';
import { limitAfterBreak, resetBaselineAfterLongBreak } from './restart';
import type { ScheduledWeek } from './scheduledWeek';
import { allocateDurations } from './sessionDurations';
import type { WeekTarget } from './volumeCurve';
import {
  computeRecoveryLevel,
  computeTaperLevel,
  getPreTaperLevel,
  limitWeekLevel,
  type TaperShape,
} from './weekLevel';

function scheduleWeek(
  context: PlanContext,
  history: TrainingHistory,
  outline: WeekOutline,
  target: WeekTarget,
): ScheduledWeek {
  const { restart, slots, keptWorkouts } = outline;
  let { level } = target;
  if (target.emphasis === 'recovery') level = computeRecoveryLevel(context, level, history);
  if (restart) level = limitAfterBreak(level, restart, history);
  level = limitWeekLevel(context, level, outline, history);

  const sessions = applyInterruptions(
    allocateDurations(slots, level, context.demands, history),
    outline,
  );
  const week: ScheduledWeek = {
    calendar: outline,
    emphasis: restart?.weeksSinceReturn === 0 ? 'recovery' : target.emphasis,
    sessions,
    totalMin:
      sum(sessions, (session) => session.durationMin) +
      sum(keptWorkouts, (workout) => workout.estDurationMin),
  };
  const previousWeek = history.weeks.at(-1);
  return { ...week, sessions: limitHardSessions(context, week, previousWeek) };
}

function appendWeek(
  context: PlanContext,
  history: TrainingHistory,
  outline: WeekOutline,
  target: WeekTarget,
): void {
  resetBaselineAfterLongBreak(history, outline);
  history.weeks.push(scheduleWeek(context, history, outline, target));
}

/** Schedules the weeks before the taper. Each week's limits come from the weeks before it. */
export function scheduleTraining(
  context: PlanContext,
  curve: readonly WeekTarget[],
): TrainingHistory {
  const history: TrainingHistory = {
    baseline: context.startingLevel,
    baselineOffset: (context.weeks[0]?.startOffset ?? 0) - 1,
    firstWeekIndex: 0,
    weeks: [],
  };
  for (const [index, outline] of context.weeks.entries()) {
    const target = curve[index];
    if (target) appendWeek(context, history, outline, target);
  }
  return history;
}

/** Returns every week of the plan: those of `training`, then the taper. */
export function scheduleTaper(
  context: PlanContext,
  training: TrainingHistory,
  shape: TaperShape,
): ScheduledWeek[] {
  const preTaperLevel = getPreTaperLevel(context, training);
  const history = { ...training, weeks: [...training.weeks] };
  for (const outline of context.weeks.slice(training.weeks.length)) {
    const level = computeTaperLevel(preTaperLevel, shape, outline);
    appendWeek(context, history, outline, { level, emphasis: 'taper' });
  }
  return history.weeks;
}
