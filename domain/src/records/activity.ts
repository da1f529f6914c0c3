import {
  defineCalendarDate,
  defineEnum,
  defineId,
  defineInstant,
  defineInteger,
  defineList,
  defineNumber,
  defineText,
  MAX_DISTANCE_KM,
  MAX_DURATION_SEC,
  MAX_NAME_LENGTH,
} from './fields';
import { ACTIVITY_SPORTS } from './sports';

export const PROVIDERS = ['strava', 'suunto', 'oura', 'wahoo'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const ACTIVITY_SOURCES = [...PROVIDERS, 'file', 'manual'] as const;
export type ActivitySource = (typeof ACTIVITY_SOURCES)[number];

/** An activity's summary. Its samples are fetched separately and stay out of sync. */
export const activityFields = {
  provider: defineEnum(ACTIVITY_SOURCES),
  externalId: defineText(MAX_NAME_LENGTH),
  startTime: defineInstant(),
  /** The day on which it started, where it took place. */
  localDate: defineCalendarDate().nullable().default(null),
  sport: defineEnum(ACTIVITY_SPORTS),
  /** Timer time, without pauses. */
  durationSec: defineNumber(0, MAX_DURATION_SEC),
  distanceM: defineNumber(0, MAX_DISTANCE_KM * 1000),
  load: defineNumber(0, 1_000_000),
  /** Seconds in zones 1 to 5; empty when unknown. */
  zoneSec: defineList(defineNumber(0, MAX_DURATION_SEC), 5).default([]),
  /** Set on the copy that is neither listed nor counted. */
  duplicateOfId: defineId().nullable().default(null),
};

export const readinessFields = {
  date: defineCalendarDate(),
  readinessScore: defineInteger(0, 100).nullable().default(null),
  sleepScore: defineInteger(0, 100).nullable().default(null),
  sleepSec: defineInteger(0, 86_400).nullable().default(null),
};
