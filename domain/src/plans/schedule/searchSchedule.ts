import { greatest, sum } from 'd3-array';
import { computeDailyFitness } from '../../load';
import { computeEnduranceLoad, computeStrengthLoad, getZoneIntensityFactor } from '../../zones';
import type { PlanContext } from '../planContext';
import { scheduleTaper, scheduleTraining } from './buildSchedule';
import { listShortfalls } from './floors';
import type { ScheduledWeek, Session } from './scheduledWeek';
import { buildVolumeCurve, type CurveShape } from './volumeCurve';
import type { TaperShape } from './weekLevel';
import { isQualityRole } from './weekSlots';

export interface ScheduleCandidate {
  weeks: ScheduledWeek[];
  /** The fractions by which the floors are missed, summed. */
  deficit: number;
  score: number;
}

/** The shape that builds fastest, and so reaches the floors if any does. */
export const FASTEST_CURVE_SHAPE: CurveShape = { cycleWeekCount: 4, rampFraction: 0.85 };

/** From gentle to demanding, so that a tie goes to the gentler one. */
const CURVE_SHAPES: readonly CurveShape[] = [
  { cycleWeekCount: 3, rampFraction: 1 },
  { cycleWeekCount: 3, rampFraction: 0.85 },
  { cycleWeekCount: 4, rampFraction: 1 },
  FASTEST_CURVE_SHAPE,
];

const TAPER_SHAPES: readonly TaperShape[] = [
  [0.44, 0.62, 0.8],
  [0.49, 0.68, 0.85],
  [0.54, 0.75, 0.9],
];

const EASY_INTENSITY_FACTOR = getZoneIntensityFactor(2);
/** The mean over a hard session, with its warm-up and recoveries. */
const HARD_INTENSITY_FACTOR = 0.8;
/** Form counts up to this fraction of fitness for each week of taper. More is only lost fitness. */
const USEFUL_FORM_PER_TAPER_WEEK = 0.09;
const FORM_WEIGHT = 0.6;

function estimateSessionLoad({ sport, role, durationMin }: Session): number {
  if (sport === 'strength') return computeStrengthLoad(durationMin * 60);
  const intensityFactor = isQualityRole(role) ? HARD_INTENSITY_FACTOR : EASY_INTENSITY_FACTOR;
  return computeEnduranceLoad(durationMin * 60, intensityFactor);
}

/** Returns projected fitness on race morning, plus credit for arriving fresh. */
function scoreSchedule(context: PlanContext, weeks: readonly ScheduledWeek[]): number {
  const startOffset = context.weeks[0]?.startOffset ?? 0;
  // The projection reads the loads in order and only copies `date`.
  const dailyLoads = Array.from({ length: 1 - startOffset }, () => ({
    date: context.request.race.date,
    completedLoad: 0,
    plannedLoad: 0,
  }));
  for (const session of weeks.flatMap((week) => week.sessions)) {
    const dailyLoad = dailyLoads[session.day.offset - startOffset];
    if (dailyLoad) dailyLoad.plannedLoad += estimateSessionLoad(session);
  }
  const initialLoad =
    computeEnduranceLoad(context.startingLevel.weekMin * 60, EASY_INTENSITY_FACTOR) / 7;
  const { fitness = 0, form = 0 } =
    computeDailyFitness(dailyLoads, { fitness: initialLoad, fatigue: initialLoad }).pop() ?? {};
  const taperWeekCount = Math.min(weeks.at(-1)?.calendar.phaseWeekCount ?? 1, 2);
  return (
    fitness + FORM_WEIGHT * Math.min(form, USEFUL_FORM_PER_TAPER_WEEK * taperWeekCount * fitness)
  );
}

/** Returns a schedule for every combination of volume curve and taper. */
export function listScheduleCandidates(context: PlanContext): ScheduleCandidate[] {
  return CURVE_SHAPES.flatMap((curveShape) => {
    const training = scheduleTraining(context, buildVolumeCurve(context, curveShape));
    return TAPER_SHAPES.map((taperShape) => {
      const weeks = scheduleTaper(context, training, taperShape);
      return {
        weeks,
        deficit: sum(listShortfalls(context, weeks), (item) => 1 - item.plannedMin / item.floorMin),
        score: scoreSchedule(context, weeks),
      };
    });
  });
}

/** Returns the candidate that is closest to the floors and, among those, has the best score. */
export function findBestSchedule(context: PlanContext): ScheduledWeek[] {
  const bestCandidate = greatest(
    listScheduleCandidates(context),
    (a, b) => b.deficit - a.deficit || a.score - b.score,
  );
  return bestCandidate?.weeks ?? [];
}
