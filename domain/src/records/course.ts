import * as yup from 'yup';
import {
  defineEnum,
  defineId,
  defineInteger,
  defineList,
  defineNumber,
  defineText,
  MAX_DISTANCE_KM,
  MAX_DURATION_MIN,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from './fields';

export const MAX_LEG_COUNT = 120;
const MAX_COURSE_POINT_COUNT = 6000;
export const MAX_CHECKPOINT_COUNT = 200;

const COURSE_SOURCES = ['catalogue', 'gpx', 'drawn'] as const;

export const positionFields = { lat: defineNumber(-90, 90), lon: defineNumber(-180, 180) };
export interface Position {
  lat: number;
  lon: number;
}

export const elevationField = defineNumber(-1000, 10_000);

export const coursePointSchema = yup.object({
  ...positionFields,
  eleM: elevationField,
  /** Distance along the course. When absent, it is measured between the stored points. */
  km: defineNumber(0, MAX_DISTANCE_KM).optional(),
});
export type CoursePoint = yup.InferType<typeof coursePointSchema>;

export const stopSecField = defineNumber(0, 86_400);

export const checkpointSchema = yup.object({
  name: defineText(MAX_NAME_LENGTH),
  /** Distance from the start of the leg. */
  km: defineNumber(0, MAX_DISTANCE_KM),
  aid: yup.boolean().optional(),
  /** Minutes from the start of the race. */
  cutoffMin: defineNumber(0, MAX_DURATION_MIN).nullable().optional(),
  stopSec: stopSecField.optional(),
});
export type Checkpoint = yup.InferType<typeof checkpointSchema>;

/** The course of one leg, as both the catalogue and an athlete's race hold it. */
export const legCourseFields = {
  legIndex: defineInteger(0, MAX_LEG_COUNT - 1).default(0),
  points: defineList(coursePointSchema, MAX_COURSE_POINT_COUNT).min(2),
  totalKm: defineNumber(0, MAX_DISTANCE_KM),
  ascentM: defineNumber(0, 200_000),
  checkpoints: defineList(checkpointSchema, MAX_CHECKPOINT_COUNT).default([]),
  credit: defineText(MAX_NOTE_LENGTH).nullable().default(null),
};

export const courseFields = {
  plannedRaceId: defineId(),
  source: defineEnum(COURSE_SOURCES),
  ...legCourseFields,
};
