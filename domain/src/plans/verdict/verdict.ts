import { greatest, min } from 'd3-array';
import { GOAL_RATINGS, type FinishRange, type PlanVerdict } from '../../records';
import type { PlanContext } from '../planContext';
import type { Shortfall } from '../schedule/floors';
import { predictFinishRange } from './finishTime';
import { assessGoalTime, getImprovementFactor } from './goalTime';
import { listFloorRemedies } from './remedies';

type Finding = Omit<PlanVerdict, 'predictedFinish'>;

/** A plan that reaches this fraction of every floor makes the distance a stretch. */
const STRETCH_FRACTION_OF_FLOOR = 0.75;

const TIME_REASON_CODES = {
  realistic: 'time_within_reach',
  stretch: 'time_ambitious',
  out_of_reach: 'time_too_fast',
} as const;

function assessPreparation(context: PlanContext, shortfalls: Shortfall[]): Finding | null {
  const fraction = min(shortfalls, ({ plannedMin, floorMin }) => plannedMin / floorMin);
  if (fraction === undefined) return null;
  return {
    rating: fraction >= STRETCH_FRACTION_OF_FLOOR ? 'stretch' : 'out_of_reach',
    reasons: shortfalls,
    remedies: listFloorRemedies(context),
  };
}

function assessTime(context: PlanContext, isPrepared: boolean): Finding | null {
  const { goal } = context.request;
  if (goal.type !== 'time' || !goal.timeSec) return null;
  const { rating, realisticSec } = assessGoalTime(context, goal.timeSec);
  if (!rating) return { rating: 'realistic', reasons: [{ code: 'time_unchecked' }], remedies: [] };
  const slowerTime = isPrepared && realisticSec ? { value: Math.ceil(realisticSec / 60) * 60 } : {};
  return {
    rating,
    reasons: [{ code: TIME_REASON_CODES[rating] }],
    remedies: rating === 'realistic' ? [] : [{ code: 'slower_time', ...slowerTime }],
  };
}

function assessCutoff(
  { request }: PlanContext,
  predictedFinish: FinishRange | null,
): Finding | null {
  const cutoffSec = (request.race.cutoffMin ?? Infinity) * 60;
  if (!predictedFinish || predictedFinish.slowSec <= cutoffSec) return null;
  return {
    rating: predictedFinish.fastSec <= cutoffSec ? 'stretch' : 'out_of_reach',
    reasons: [{ code: 'cutoff_at_risk' }],
    remedies: [{ code: 'shorter_race' }],
  };
}

function predictRaceDayFinish(context: PlanContext): FinishRange | null {
  const range = predictFinishRange(context.request, context.demands);
  if (!range) return null;
  const factor = getImprovementFactor(context);
  return {
    fastSec: Math.round(range.fastSec * factor),
    likelySec: Math.round(range.likelySec * factor),
    slowSec: Math.round(range.slowSec * factor),
  };
}

/** Rates the goal by the worst of the preparation, the target time and the cutoff. */
export function buildVerdict(context: PlanContext, shortfalls: Shortfall[]): PlanVerdict {
  // A predicted or suggested time assumes an athlete who is prepared for the distance.
  const isPrepared = shortfalls.length === 0;
  const predictedFinish = isPrepared ? predictRaceDayFinish(context) : null;
  const findings = [
    assessPreparation(context, shortfalls),
    assessTime(context, isPrepared),
    assessCutoff(context, predictedFinish),
  ].filter((finding) => finding !== null);
  return {
    rating: greatest(findings, ({ rating }) => GOAL_RATINGS.indexOf(rating))?.rating ?? 'realistic',
    reasons: findings.flatMap((finding) => finding.reasons),
    remedies: findings.flatMap((finding) => finding.remedies),
    predictedFinish,
  };
}
