import { sum } from 'd3-array';

import { takeLowerLevel } from '../athlete';
import type { PlanContext, WeekOutline } from '../planContext';
import { getRecentLevel, type TrainingHistory } from './growthLimits';
import { limitHardSessions } from './hardSessions';
import { applyInterruptions } from './interruptions';
import { isRestartWeek, mergeBreaks, needsRestart, planRestart, type Restart } from './restart';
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
  /** One for each break that has begun and is long enough to need one. */
  restarts: Restart[];
}

function listRestarts(
  { request }: PlanContext,
  { history, restarts }: Schedule,
  week: WeekOutline,
): Restart[] {
  const newRestarts = mergeBreaks(request.breaks ?? [])
    .filter((item) => item.from <= week.endDate && needsRestart(item))
    .slice(restarts.length)
    .map((trainingBreak) => planRestart(trainingBreak, getRecentLevel(history)));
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
    ? { baseline: restart.baseline, baselineOffset: outline.startOffset - 1, weeks: [] }
    : schedule.history;

  const emphasis = restart ? 'recovery' : target.emphasis;
  let targetLevel = target.level;
  if (restart) targetLevel = takeLowerLevel(targetLevel, restart.level);
  else if (emphasis === 'recovery')
    targetLevel = computeRecoveryLevel(context, targetLevel, history);

  const level = limitWeekLevel(context, targetLevel, outline, history);
  const fullWeekSessions = allocateDurations(outline.slots, level, context.demands, history);
  const sessions = applyInterruptions(fullWeekSessions, outline);
  const totalMin =
    sum(sessions, (session) => session.durationMin) +
    sum(outline.keptWorkouts, (workout) => workout.estDurationMin);
  const draft = { calendar: outline, emphasis, sessions, totalMin };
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
    schedule = appendWeek(context, schedule, outline, { level, emphasis: 'taper' });
  }
  return schedule.weeks;
}
