import { sum } from 'd3-array';
import type { TrainingBreak } from '../../records';
import { scaleLevel, takeLowerLevel, type TrainingLevel } from '../athlete';
import type { PlanContext, WeekOutline } from '../planContext';
import { getRecentLevel, type TrainingHistory } from './growthLimits';
import { limitHardSessions } from './hardSessions';
import { applyInterruptions } from './interruptions';
import { getRestartFactor, isRestartWeek, mergeBreaks } from './restart';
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

/** The weeks scheduled so far, and what the next week may build on. */
export interface Schedule {
  weeks: ScheduledWeek[];
  history: TrainingHistory;
  /** The level at which training restarts after each break that has begun. */
  restarts: { trainingBreak: TrainingBreak; level: TrainingLevel }[];
}

/** Records the level before each long enough break that has begun by the end of `week`. */
function listRestarts(
  { request }: PlanContext,
  { history, restarts }: Schedule,
  week: WeekOutline,
): Schedule['restarts'] {
  const newRestarts = mergeBreaks(request.breaks ?? [])
    .filter((item) => item.from <= week.endDate && getRestartFactor(item) < 1)
    .slice(restarts.length)
    .map((trainingBreak) => ({
      trainingBreak,
      level: scaleLevel(getRecentLevel(history), getRestartFactor(trainingBreak)),
    }));
  return [...restarts, ...newRestarts];
}

function appendWeek(
  context: PlanContext,
  schedule: Schedule,
  outline: WeekOutline,
  target: WeekTarget,
): Schedule {
  const previousWeek = schedule.weeks[schedule.weeks.length - 1];
  const restarts = listRestarts(context, schedule, outline);
  const restart = restarts.filter((item) => isRestartWeek(outline, item.trainingBreak)).pop();
  const history: TrainingHistory = restart
    ? { baseline: restart.level, baselineOffset: outline.startOffset - 1, weeks: [] }
    : schedule.history;

  const isRecovery = target.isRecovery && !restart;
  let targetLevel = restart ? takeLowerLevel(target.level, restart.level) : target.level;
  if (isRecovery) targetLevel = computeRecoveryLevel(context, targetLevel, history);

  const level = limitWeekLevel(context, targetLevel, outline, history);
  const fullWeekSessions = allocateDurations(outline.slots, level, context.demands, history);
  const sessions = applyInterruptions(fullWeekSessions, outline);
  const totalMin =
    sum(sessions, (session) => session.durationMin) +
    sum(outline.keptWorkouts, (workout) => workout.estDurationMin);
  const draft = { calendar: outline, isRecovery, sessions, totalMin };
  const week = { ...draft, sessions: limitHardSessions(context, draft, previousWeek) };
  return {
    weeks: [...schedule.weeks, week],
    history: { ...history, weeks: [...history.weeks, week] },
    restarts,
  };
}

/** Schedules the weeks before the taper. Each week's limits come from the weeks before it. */
export function scheduleTraining(context: PlanContext, curve: readonly WeekTarget[]): Schedule {
  const baselineOffset = (context.weeks[0]?.startOffset ?? 0) - 1;
  let schedule: Schedule = {
    weeks: [],
    history: { baseline: context.startingLevel, baselineOffset, weeks: [] },
    restarts: [],
  };
  for (const [index, target] of curve.entries()) {
    const outline = context.weeks[index];
    if (outline) schedule = appendWeek(context, schedule, outline, target);
  }
  return schedule;
}

/** Returns every week of the plan: those of `training`, then the taper. */
export function scheduleTaper(
  context: PlanContext,
  training: Schedule,
  shape: TaperShape,
): ScheduledWeek[] {
  const preTaperLevel = getPreTaperLevel(context, training.history);
  let schedule = training;
  for (const outline of context.weeks.slice(training.weeks.length)) {
    const level = computeTaperLevel(preTaperLevel, shape, outline);
    schedule = appendWeek(context, schedule, outline, { level, isRecovery: false });
  }
  return schedule.weeks;
}
