import * as yup from 'yup';
import {
  defineEnum,
  defineId,
  defineInteger,
  defineList,
  defineName,
  defineNumber,
} from './fields';

export const RACE_INTENSITIES = ['easy', 'moderate', 'hard'] as const;
export type RaceIntensity = (typeof RACE_INTENSITIES)[number];

export const SWEAT_LEVELS = ['low', 'medium', 'high'] as const;
export type SweatLevel = (typeof SWEAT_LEVELS)[number];

const MAX_HOUR_COUNT = 200;

export const nutrientFields = {
  carbG: defineNumber(0, 300),
  fluidMl: defineNumber(0, 3000),
  sodiumMg: defineNumber(0, 5000),
  caffeineMg: defineNumber(0, 1000),
};

/** Hour 0 is the time before the start. */
const nutritionHourSchema = yup.object({
  hour: defineInteger(0, MAX_HOUR_COUNT),
  ...nutrientFields,
});
export type NutritionHour = yup.InferType<typeof nutritionHourSchema>;

export const nutritionPlanFields = {
  plannedRaceId: defineId(),
  durationMin: defineNumber(1, MAX_HOUR_COUNT * 60),
  intensity: defineEnum(RACE_INTENSITIES),
  sweat: defineEnum(SWEAT_LEVELS),
  hourly: defineList(nutritionHourSchema, MAX_HOUR_COUNT + 1),
};

/** One serving of an athlete's own product. */
export const fuelProductFields = { name: defineName(), ...nutrientFields };
