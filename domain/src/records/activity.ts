import * as yup from 'yup';
import {
  defineCalendarDate,
  defineEnum,
  defineFlag,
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
import { ZONE_METRICS } from './profile';
import { ACTIVITY_SPORTS } from './sports';

export const PROVIDERS = ['strava', 'suunto', 'oura', 'wahoo'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const ACTIVITY_SOURCES = [...PROVIDERS, 'file', 'manual'] as const;
export type ActivitySource = (typeof ACTIVITY_SOURCES)[number];

export const ACTIVITY_EFFORTS = ['easy', 'moderate', 'hard'] as const;
export type ActivityEffort = (typeof ACTIVITY_EFFORTS)[number];

/** What an activity's load was computed from. `default` is the assumption of zone 2. */
export const LOAD_SOURCES = [...ZONE_METRICS, 'effort', 'default', 'strength'] as const;
export type LoadSource = (typeof LOAD_SOURCES)[number];

export const MAX_LAP_COUNT = 1000;
export const MAX_HEART_RATE = 250;
export const MAX_POWER_W = 3000;
export const MAX_UTC_OFFSET_MIN = 14 * 60;
export const MAX_INTENSITY_FACTOR = 2;

const durationField = defineNumber(0, MAX_DURATION_SEC);
const zoneSecField = defineList(durationField, 5);
const heartRateField = defineNumber(1, MAX_HEART_RATE).nullable().default(null);
const powerField = defineNumber(0, MAX_POWER_W).nullable().default(null);

const lapFields = {
  /** Timer time, without pauses. */
  durationSec: durationField,
  distanceM: defineNumber(0, MAX_DISTANCE_KM * 1000),
  avgHr: heartRateField,
  avgPowerW: powerField,
};

const lapSchema = yup.object(lapFields);
export type Lap = yup.InferType<typeof lapSchema>;

const zoneDistributionSchema = yup.object({
  metric: defineEnum(ZONE_METRICS),
  /** The threshold when the activity was scored; null for edited zones with no threshold. */
  threshold: defineNumber(0, 10_000).nullable(),
  zoneSec: zoneSecField,
});
export type ZoneDistribution = yup.InferType<typeof zoneDistributionSchema>;

/** An activity's summary. Its samples are fetched separately and stay out of sync. */
export const activityFields = {
  provider: defineEnum(ACTIVITY_SOURCES),
  /** Shared by the legs of one recording. Empty once a provider's data has been erased. */
  externalId: defineText(MAX_NAME_LENGTH),
  startTime: defineInstant(),
  /** The day on which it started, where it took place. */
  localDate: defineCalendarDate().nullable().default(null),
  utcOffsetMin: defineInteger(-MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN).nullable().default(null),
  sport: defineEnum(ACTIVITY_SPORTS),
  title: defineText(MAX_NAME_LENGTH).default(''),
  deviceName: defineText(MAX_NAME_LENGTH).default(''),
  ...lapFields,
  /** Time from start to finish, with pauses; null when it equals `durationSec`. */
  elapsedSec: durationField.nullable().default(null),
  ascentM: defineNumber(0, 1_000_000).nullable().default(null),
  weightedPowerW: powerField,
  effort: defineEnum(ACTIVITY_EFFORTS).nullable().default(null),
  laps: defineList(lapSchema, MAX_LAP_COUNT).default([]),
  hasSamples: defineFlag(),
  load: defineNumber(0, 1_000_000),
  loadSource: defineEnum(LOAD_SOURCES).default('default'),
  intensityFactor: defineNumber(0, MAX_INTENSITY_FACTOR).nullable().default(null),
  /** Seconds in zones 1 to 5 according to `loadSource`; empty when unknown. */
  zoneSec: zoneSecField.default([]),
  zoneDistributions: defineList(zoneDistributionSchema, ZONE_METRICS.length).default([]),
  /** Set on the copy that is neither listed nor counted. */
  duplicateOfId: defineId().nullable().default(null),
};

export const readinessFields = {
  date: defineCalendarDate(),
  readinessScore: defineInteger(0, 100).nullable().default(null),
  sleepScore: defineInteger(0, 100).nullable().default(null),
  sleepSec: defineInteger(0, 86_400).nullable().default(null),
};
