import * as yup from 'yup';
import {
  defineCalendarDate,
  defineEnum,
  defineId,
  defineList,
  defineName,
  defineNumber,
  defineText,
  MAX_DISTANCE_KM,
  MAX_NOTE_LENGTH,
} from './fields';
import { ENDURANCE_SPORTS } from './sports';
import { PHASES } from './trainingPlan';

export const POSTER_SUBJECT_TYPES = ['race', 'milestone'] as const;
export type PosterSubjectType = (typeof POSTER_SUBJECT_TYPES)[number];

export const POSTER_SIZES = ['feed', 'story'] as const;
export type PosterSize = (typeof POSTER_SIZES)[number];

export const MAX_ATHLETE_NAME_LENGTH = 40;

const MAX_MILESTONE_VALUE = 1e10;

const milestoneSchema = yup.object({
  kind: defineEnum([
    'daysToGo',
    'blockCompleted',
    'longestSession',
    'biggestWeek',
    'streak',
    'totalDistance',
  ]),
  /** The day on which it was reached; for `biggestWeek`, that week's Monday. */
  date: defineCalendarDate(),
  /** In the order of the kinds above: days, workouts, seconds, seconds, weeks, kilometres. */
  value: defineNumber(0, MAX_MILESTONE_VALUE),
  /** Training time in each of the weeks up to `date`, oldest first. */
  weeklySec: defineList(defineNumber(0, MAX_MILESTONE_VALUE), 52),
  distanceKm: defineNumber(0, MAX_DISTANCE_KM).optional(),
  sport: defineEnum(ENDURANCE_SPORTS).optional(),
  phase: defineEnum(PHASES).optional(),
  raceId: defineId().optional(),
});
export type Milestone = yup.InferType<typeof milestoneSchema>;

export const posterFields = {
  subjectType: defineEnum(POSTER_SUBJECT_TYPES),
  subjectId: defineName(),
  template: defineName(),
  /** A file URI is valid on one phone only, so each phone draws the image from the other fields. */
  imageUri: defineText(MAX_NOTE_LENGTH).default(''),
  size: defineEnum(POSTER_SIZES).default('feed'),
  athleteName: defineText(MAX_ATHLETE_NAME_LENGTH).default(''),
  /** A copy of the subject, because later training changes the milestones. */
  milestone: milestoneSchema.nullable().default(null),
};
