import * as yup from 'yup';
import { MAX_LEG_COUNT } from './course';
import {
  defineEnum,
  defineId,
  defineInteger,
  defineList,
  defineName,
  defineNumber,
  defineText,
  MAX_DISTANCE_KM,
  MAX_NAME_LENGTH,
  type InferFields,
} from './fields';
import { profileFields } from './profile';
import { LEG_SPORTS } from './sports';

export const RACE_INTENSITIES = ['easy', 'moderate', 'hard'] as const;
export type RaceIntensity = (typeof RACE_INTENSITIES)[number];

export const SWEAT_LEVELS = ['low', 'medium', 'high'] as const;
export type SweatLevel = (typeof SWEAT_LEVELS)[number];

export const DURATION_SOURCES = ['pacing', 'goal', 'typed'] as const;
export type DurationSource = (typeof DURATION_SOURCES)[number];

const MAX_HOUR_COUNT = 200;
const MAX_ENTRY_COUNT = 2000;
const MAX_FUELLED_DURATION_MIN = MAX_HOUR_COUNT * 60;
export const MAX_MINUTES_BEFORE_START = 240;

export const nutrientFields = {
  carbG: defineNumber(0, 300),
  fluidMl: defineNumber(0, 3000),
  sodiumMg: defineNumber(0, 5000),
  caffeineMg: defineNumber(0, 1000),
};
export type Nutrients = InferFields<typeof nutrientFields>;

/** Hour 0 is the time before the start. */
const hourField = defineInteger(0, MAX_HOUR_COUNT);
/** Minutes from the start of the race; negative before it. */
const minuteField = defineNumber(-MAX_MINUTES_BEFORE_START, MAX_FUELLED_DURATION_MIN);
/** The id of a `fuelProduct` record, or the key of a generic product. */
export const productIdField = defineText(36);

const nutritionHourSchema = yup.object({ hour: hourField, ...nutrientFields });
export type NutritionHour = yup.InferType<typeof nutritionHourSchema>;

const hourEditSchema = yup.object(nutrientFields).partial().shape({ hour: hourField });

const fuelItemSchema = yup.object({ minute: minuteField, productId: productIdField });
export type FuelItem = yup.InferType<typeof fuelItemSchema>;

const timedLegSchema = yup.object({
  sport: defineEnum(LEG_SPORTS),
  startMin: minuteField,
  endMin: minuteField,
  /** The distance from the start of the leg at ascending minutes. The last is the leg's end. */
  splits: defineList(
    yup.object({ minute: minuteField, km: defineNumber(0, MAX_DISTANCE_KM) }),
    MAX_DISTANCE_KM,
  ),
});
export type TimedLeg = yup.InferType<typeof timedLegSchema>;

const aidStationSchema = yup.object({ name: defineText(MAX_NAME_LENGTH), minute: minuteField });

export const nutritionPlanFields = {
  plannedRaceId: defineId(),
  durationMin: defineNumber(1, MAX_FUELLED_DURATION_MIN),
  intensity: defineEnum(RACE_INTENSITIES),
  sweat: defineEnum(SWEAT_LEVELS),
  /** The targets, with `hourEdits` applied. */
  hourly: defineList(nutritionHourSchema, MAX_HOUR_COUNT + 1),
  durationSource: defineEnum(DURATION_SOURCES).default('typed'),
  weightKg: profileFields.weightKg,
  /** The rate that the athlete has practised. Null selects it by duration and intensity. */
  carbGramsPerHour: defineNumber(0, 150).nullable().default(null),
  /** The result of a sweat test. */
  sweatLossMlPerHour: defineNumber(0, 5000).nullable().default(null),
  usesCaffeine: yup.boolean().defined().default(true),
  /** With `durationMin`, the timeline for which `hourly` was computed. */
  legs: defineList(timedLegSchema, MAX_LEG_COUNT).default([]),
  aidStations: defineList(aidStationSchema, MAX_ENTRY_COUNT).default([]),
  /** The products from which the schedule is generated. */
  productIds: defineList(productIdField, MAX_ENTRY_COUNT).default([
    'gel',
    'caffeineGel',
    'drinkMix',
    'water',
    'saltCapsule',
    'caffeineTablet',
  ]),
  /** The athlete's edits are stored as differences, so that they also apply to a new timeline. */
  hourEdits: defineList(hourEditSchema, MAX_HOUR_COUNT + 1).default([]),
  addedItems: defineList(fuelItemSchema, MAX_ENTRY_COUNT).default([]),
  removedItems: defineList(fuelItemSchema, MAX_ENTRY_COUNT).default([]),
};

/** One serving of an athlete's own product. */
export const fuelProductFields = { name: defineName(), ...nutrientFields };
