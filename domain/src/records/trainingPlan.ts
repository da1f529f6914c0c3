import * as yup from 'yup';
import {
  defineCalendarDate,
  defineEnum,
  defineId,
  defineInstant,
  defineList,
  defineNumber,
} from './fields';
import { planRequestSchema } from './planRequest';

export const PHASES = ['base', 'build', 'peak', 'taper'] as const;
export type Phase = (typeof PHASES)[number];

/** From best to worst. */
export const GOAL_RATINGS = ['realistic', 'stretch', 'out_of_reach'] as const;
export type GoalRating = (typeof GOAL_RATINGS)[number];

const MAX_WEEK_COUNT = 400;
const MAX_FIGURE = 1e9;

export const planBlockSchema = yup.object({
  phase: defineEnum(PHASES),
  startDate: defineCalendarDate(),
  /** Fractional in a short-notice plan, whose one block covers exactly the days that are left. */
  weeks: defineNumber(0, MAX_WEEK_COUNT),
});
export type PlanBlock = yup.InferType<typeof planBlockSchema>;

const planWarningSchema = yup.object({
  code: defineEnum(['short_notice', 'goal_does_not_fit', 'follows_race', 'untrained_legs']),
});
export type PlanWarning = yup.InferType<typeof planWarningSchema>;

const verdictReasonSchema = yup.object({
  code: defineEnum([
    'week_below_floor',
    'run_below_floor',
    'ride_below_floor',
    'time_within_reach',
    'time_ambitious',
    'time_too_fast',
    'time_unchecked',
    'cutoff_at_risk',
  ]),
  /** Minutes, for the reasons that compare the plan with a floor. */
  plannedMin: defineNumber(0, MAX_FIGURE).optional(),
  floorMin: defineNumber(0, MAX_FIGURE).optional(),
});
export type VerdictReason = yup.InferType<typeof verdictReasonSchema>;

const verdictRemedySchema = yup.object({
  code: defineEnum(['more_hours', 'more_days', 'later_race', 'shorter_race', 'slower_time']),
  /** Hours a week, days a week, additional weeks or seconds, according to `code`. */
  value: defineNumber(0, MAX_FIGURE).optional(),
});
export type VerdictRemedy = yup.InferType<typeof verdictRemedySchema>;

const finishRangeSchema = yup.object({
  fastSec: defineNumber(0, MAX_FIGURE),
  likelySec: defineNumber(0, MAX_FIGURE),
  slowSec: defineNumber(0, MAX_FIGURE),
});
export type FinishRange = yup.InferType<typeof finishRangeSchema>;

export const planVerdictSchema = yup.object({
  rating: defineEnum(GOAL_RATINGS),
  reasons: defineList(verdictReasonSchema, 10),
  remedies: defineList(verdictRemedySchema, 10),
  /** Null without the thresholds for every leg, and off the road. */
  predictedFinish: finishRangeSchema.nullable().defined(),
});
export type PlanVerdict = yup.InferType<typeof planVerdictSchema>;

export const trainingPlanFields = {
  plannedRaceId: defineId(),
  createdAt: defineInstant(),
  startDate: defineCalendarDate(),
  blocks: defineList(planBlockSchema, 50),
  warnings: defineList(planWarningSchema, 10).default([]),
  verdict: planVerdictSchema.nullable().defined().default(null),
  /** The request that produced the plan. Adjusting the plan starts from it. */
  request: planRequestSchema.nullable().defined().default(null),
  /** The plan that this one replaced, and that undoing makes active again. */
  previousPlanId: defineId().nullable().default(null),
};
