import * as yup from 'yup';
import {
  defineCalendarDate,
  defineEnum,
  defineFlag,
  defineId,
  defineInteger,
  defineList,
  defineName,
  defineNumber,
  defineText,
  defineUnion,
  MAX_DURATION_MIN,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from './fields';
import { ZONE_METRICS } from './profile';
import { WORKOUT_SPORTS } from './sports';

export const STEP_TYPES = ['warmup', 'interval', 'recovery', 'cooldown'] as const;
export type StepType = (typeof STEP_TYPES)[number];

export const WORKOUT_STATUSES = ['planned', 'done', 'skipped'] as const;
export type WorkoutStatus = (typeof WORKOUT_STATUSES)[number];

export const WORKOUT_PURPOSES = ['easy', 'long', 'hard', 'strength'] as const;
export type WorkoutPurpose = (typeof WORKOUT_PURPOSES)[number];

export const MAX_STEP_COUNT = 100;
export const MAX_GROUP_STEP_COUNT = 20;
export const MAX_REPEAT_COUNT = 100;
export const MAX_STEP_DURATION_SEC = 86_400;
export const MAX_STEP_DISTANCE_M = 1_000_000;

const zoneTargetSchema = yup.object({ zone: defineInteger(1, 5) });

/** In s/km, W or bpm. */
const rangeTargetSchema = yup.object({
  metric: defineEnum(ZONE_METRICS),
  lower: defineNumber(1, 10_000),
  upper: defineNumber(1, 10_000),
});

export const enduranceStepSchema = yup.object({
  type: defineEnum(STEP_TYPES),
  /** A step has `durationSec` or `distanceM`. With both, `durationSec` applies. */
  durationSec: defineNumber(1, MAX_STEP_DURATION_SEC).optional(),
  distanceM: defineNumber(1, MAX_STEP_DISTANCE_M).optional(),
  target: defineUnion([zoneTargetSchema, rangeTargetSchema]),
  /** Absent means 1. */
  repeats: defineInteger(1, MAX_REPEAT_COUNT).optional(),
  note: defineText(MAX_NAME_LENGTH).optional(),
});
export type EnduranceStep = yup.InferType<typeof enduranceStepSchema>;
export type StepTarget = EnduranceStep['target'];

export const repeatGroupSchema = yup.object({
  repeats: defineInteger(1, MAX_REPEAT_COUNT),
  steps: defineList(enduranceStepSchema, MAX_GROUP_STEP_COUNT).min(1),
});
export type RepeatGroup = yup.InferType<typeof repeatGroupSchema>;

export const strengthSetFields = {
  exercise: defineName(),
  sets: defineInteger(1, 50),
  reps: defineInteger(1, 500),
  /** 0 means body weight. */
  loadKg: defineNumber(0, 600),
};
export const strengthSetSchema = yup.object(strengthSetFields);
export type StrengthSet = yup.InferType<typeof strengthSetSchema>;

export type WorkoutStep = EnduranceStep | RepeatGroup | StrengthSet;

export const workoutFields = {
  planId: defineId().nullable().default(null),
  date: defineCalendarDate(),
  sport: defineEnum(WORKOUT_SPORTS),
  title: defineName(),
  steps: defineList<WorkoutStep>(
    defineUnion([enduranceStepSchema, repeatGroupSchema, strengthSetSchema]),
    MAX_STEP_COUNT,
  ),
  estDurationMin: defineNumber(0, MAX_DURATION_MIN),
  estLoad: defineNumber(0, 1_000_000),
  status: defineEnum(WORKOUT_STATUSES).default('planned'),
  activityId: defineId().nullable().default(null),
  purpose: defineEnum(WORKOUT_PURPOSES).default('easy'),
  note: defineText(MAX_NOTE_LENGTH).default(''),
  /** True once the athlete has changed or moved a generated workout. Replanning keeps it. */
  isEdited: defineFlag(),
};
