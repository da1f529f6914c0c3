import * as yup from 'yup';
import {
  defineList,
  planVerdictSchema,
  trainingPlanFields,
  workoutFields,
  type PlanRequest,
  type PlanWarning,
  type WorkoutStep,
} from '../records';
import { getPlanningDate } from './phases';
import { createPlanContext, type PlanContext } from './planContext';
import { listShortfalls } from './schedule/floors';
import { findBestSchedule } from './schedule/searchSchedule';
import { buildWorkouts } from './sessions/buildWorkouts';
import { validatePlanRequest } from './validateRequest';
import { buildVerdict } from './verdict/verdict';

const MAX_WORKOUT_COUNT = 5000;

export const generatedPlanSchema = yup.object({
  blocks: trainingPlanFields.blocks,
  workouts: defineList(
    yup
      .object(workoutFields)
      .pick(['date', 'sport', 'title', 'estDurationMin', 'estLoad', 'purpose', 'note'])
      // Checking every step takes seconds on a phone. Sync validates them when they are stored.
      .shape({ steps: yup.mixed<WorkoutStep[]>(Array.isArray).defined() }),
    MAX_WORKOUT_COUNT,
  ),
  warnings: trainingPlanFields.warnings,
  verdict: planVerdictSchema.defined(),
});
export type GeneratedPlan = yup.InferType<typeof generatedPlanSchema>;

function listWarnings(context: PlanContext, reachesFloors: boolean): PlanWarning[] {
  const { request, demands, isShortNotice } = context;
  const warnings: PlanWarning[] = [];
  if (isShortNotice) warnings.push({ code: 'short_notice' });
  if (!isShortNotice && !reachesFloors) warnings.push({ code: 'goal_does_not_fit' });
  if (getPlanningDate(request) > request.today) warnings.push({ code: 'follows_race' });
  if (demands.legs.some((leg) => leg.sport === 'other')) warnings.push({ code: 'untrained_legs' });
  return warnings;
}

/**
 * Builds a training plan. It is a pure function: the same `request` gives the same plan. Throws
 * yup's `ValidationError` for an invalid `request`.
 */
export function generatePlan(request: PlanRequest): GeneratedPlan {
  validatePlanRequest(request);
  const context = createPlanContext(request);
  const weeks = findBestSchedule(context);
  const shortfalls = listShortfalls(context, weeks);
  return {
    blocks: context.blocks,
    workouts: buildWorkouts(context, weeks),
    warnings: listWarnings(context, shortfalls.length === 0),
    verdict: buildVerdict(context, shortfalls),
  };
}
