import * as yup from 'yup';
import {
  defineCalendarDate,
  defineEnum,
  defineInteger,
  defineList,
  defineNumber,
  MAX_DURATION_SEC,
} from './fields';
import { EXPERIENCE_LEVELS, profileFields, UNIT_SYSTEMS, zoneFields } from './profile';
import { GOAL_TYPES, RACE_PRIORITIES, raceEventFields } from './race';
import { workoutFields } from './workout';

export const BREAK_REASONS = ['illness', 'travel', 'missed'] as const;
export type BreakReason = (typeof BREAK_REASONS)[number];

export const MIN_GOAL_TIME_SEC = 60;
const MAX_OTHER_RACE_COUNT = 200;
export const MAX_BREAK_COUNT = 50;
const MAX_KEPT_WORKOUT_COUNT = 3000;

/** The inputs that the athlete types, shared by the forms and the request. */
export const planInputFields = {
  experience: defineEnum(EXPERIENCE_LEVELS),
  weeklyHours: defineNumber(1, 25),
  goalType: defineEnum(GOAL_TYPES),
  goalTimeSec: defineNumber(MIN_GOAL_TIME_SEC, MAX_DURATION_SEC),
  /** ISO weekdays: Monday is 1. */
  availableDays: defineList(defineInteger(1, 7), 7).min(1),
  longSessionDay: defineInteger(1, 7),
  recentWeeklyHours: defineNumber(0, 60),
  longestRunMin: defineNumber(0, 3000),
  longestRideMin: defineNumber(0, 3000),
};

const planRaceSchema = yup.object({
  date: defineCalendarDate(),
  sport: raceEventFields.sport,
  disciplines: raceEventFields.disciplines,
  /** Required when `disciplines` is empty. */
  distanceKm: raceEventFields.distanceKm.optional(),
  ascentM: defineNumber(0, 1_000_000).nullable().optional(),
  cutoffMin: defineNumber(1, MAX_DURATION_SEC / 60)
    .nullable()
    .optional(),
});
export type PlanRace = yup.InferType<typeof planRaceSchema>;

const otherRaceSchema = planRaceSchema.shape({
  priority: defineEnum(RACE_PRIORITIES),
  /** True when the race has its own plan. The requested plan then starts after its recovery. */
  hasPlan: yup.boolean().optional(),
});
export type OtherRace = yup.InferType<typeof otherRaceSchema>;

/** Days without training, past or future. Both ends are inclusive. */
export const trainingBreakSchema = yup.object({
  reason: defineEnum(BREAK_REASONS),
  from: defineCalendarDate(),
  to: defineCalendarDate(),
});
export type TrainingBreak = yup.InferType<typeof trainingBreakSchema>;

/** A done or edited workout of an earlier plan, which the requested plan works around. */
const keptWorkoutSchema = yup.object({
  date: workoutFields.date,
  sport: workoutFields.sport,
  estDurationMin: workoutFields.estDurationMin,
  purpose: workoutFields.purpose,
});
export type KeptWorkout = yup.InferType<typeof keptWorkoutSchema>;

function defineThreshold(
  field: yup.NumberSchema<number | null, yup.AnyObject, null, 'd'>,
): yup.NumberSchema<number | null | undefined> {
  return field.default(undefined).optional();
}

export const planRequestSchema = yup.object({
  today: defineCalendarDate(),
  profile: yup
    .object({
      experience: planInputFields.experience,
      weeklyHours: planInputFields.weeklyHours,
      weightKg: defineThreshold(profileFields.weightKg),
      thresholdPaceSecPerKm: defineThreshold(profileFields.thresholdPaceSecPerKm),
      swimThresholdPaceSecPerKm: defineThreshold(profileFields.swimThresholdPaceSecPerKm),
      ftpW: defineThreshold(profileFields.ftpW),
      thresholdHr: defineThreshold(profileFields.thresholdHr),
      units: defineEnum(UNIT_SYSTEMS).optional(),
      customZones: defineList(yup.object(zoneFields), 45).optional(),
    })
    .defined(),
  race: planRaceSchema.defined(),
  goal: yup
    .object({
      type: planInputFields.goalType,
      timeSec: planInputFields.goalTimeSec.nullable().optional(),
    })
    .defined(),
  availableDays: planInputFields.availableDays,
  longSessionDay: planInputFields.longSessionDay,
  /** Training before today, or before a break in `breaks` that has already begun. */
  recent: yup
    .object({
      weeklyHours: planInputFields.recentWeeklyHours,
      longestRunMin: planInputFields.longestRunMin.nullable().optional(),
      longestRideMin: planInputFields.longestRideMin.nullable().optional(),
    })
    .default(undefined)
    .nullable()
    .optional(),
  otherRaces: defineList(otherRaceSchema, MAX_OTHER_RACE_COUNT).optional(),
  breaks: defineList(trainingBreakSchema, MAX_BREAK_COUNT).optional(),
  keptWorkouts: defineList(keptWorkoutSchema, MAX_KEPT_WORKOUT_COUNT).optional(),
  /** The `today` of the plan that this one continues. Phases are counted from it. */
  firstPlannedOn: defineCalendarDate().optional(),
});
export type PlanRequest = yup.InferType<typeof planRequestSchema>;
