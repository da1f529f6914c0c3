import * as yup from 'yup';
import { legCourseFields, MAX_LEG_COUNT, positionFields } from './course';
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
  defineTimeOfDay,
  defineTimeZone,
  MAX_DISTANCE_KM,
  MAX_DURATION_MIN,
  MAX_DURATION_SEC,
  MAX_NAME_LENGTH,
} from './fields';
import { LEG_SPORTS, RACE_SPORTS } from './sports';

export const MIN_RACE_DISTANCE_KM = 0.1;

export const TERRAINS = ['road', 'trail'] as const;
export type Terrain = (typeof TERRAINS)[number];

/** The app derives `racing` from the date and never stores it. */
export const RACE_STATUSES = ['planned', 'racing', 'finished', 'dnf', 'cancelled'] as const;
export type RaceStatus = (typeof RACE_STATUSES)[number];

export const GOAL_TYPES = ['finish', 'time'] as const;

export const RACE_PRIORITIES = ['A', 'B', 'C'] as const;

export const raceLegSchema = yup.object({
  sport: defineEnum(LEG_SPORTS),
  km: defineNumber(0.001, MAX_DISTANCE_KM),
  /** Absent means `road`. */
  terrain: defineEnum(TERRAINS).optional(),
});
export type RaceLeg = yup.InferType<typeof raceLegSchema>;

/** The event's facts, which a planned race copies from the catalogue. */
export const raceEventFields = {
  name: defineName(),
  date: defineCalendarDate(),
  /** False when `date` is an estimate. */
  isDateConfirmed: defineFlag().default(true),
  sport: defineEnum(RACE_SPORTS),
  distanceKm: defineNumber(MIN_RACE_DISTANCE_KM, MAX_DISTANCE_KM),
  /** Ordered legs. Empty for a race that has only a sport and a distance. */
  disciplines: defineList(raceLegSchema, MAX_LEG_COUNT).default([]),
  /** True when `disciplines` holds one total per sport instead of the legs in order. */
  legsAreTotals: defineFlag(),
  startTime: defineTimeOfDay().nullable().default(null),
  timeZone: defineTimeZone().nullable().default(null),
  cutoffMin: defineInteger(1, MAX_DURATION_MIN).nullable().default(null),
  /** The published ascent; null when unknown. */
  ascentM: legCourseFields.ascentM.nullable().default(null),
  city: defineText(MAX_NAME_LENGTH).nullable().default(null),
  /** ISO 3166-1 alpha-2 code. */
  country: defineText(2)
    .matches(/^[A-Z]{2}$/)
    .nullable()
    .default(null),
  lat: positionFields.lat.nullable().default(null),
  lon: positionFields.lon.nullable().default(null),
};

export const plannedRaceFields = {
  ...raceEventFields,
  catalogueRaceId: defineId().nullable().default(null),
  catalogueVersion: defineInteger(0, 1_000_000).nullable().default(null),
  status: defineEnum(RACE_STATUSES).default('planned'),
  goalType: defineEnum(GOAL_TYPES).default('finish'),
  goalTimeSec: defineInteger(1, MAX_DURATION_SEC).nullable().default(null),
  resultTimeSec: defineInteger(1, MAX_DURATION_SEC).nullable().default(null),
  priority: defineEnum(RACE_PRIORITIES).default('A'),
  activePlanId: defineId().nullable().default(null),
  /** True when the athlete cancelled the race and chose to keep its plan on the calendar. */
  keepsWorkouts: defineFlag(),
};
