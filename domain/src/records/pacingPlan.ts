import * as yup from 'yup';
import { checkpointSchema, legCourseFields, MAX_CHECKPOINT_COUNT, MAX_LEG_COUNT } from './course';
import {
  defineEnum,
  defineFlag,
  defineId,
  defineList,
  defineNumber,
  MAX_DISTANCE_KM,
  MAX_DURATION_SEC,
} from './fields';
import { LEG_SPORTS } from './sports';

export const EFFORT_TYPES = ['pace', 'power', 'time'] as const;
export type EffortType = (typeof EFFORT_TYPES)[number];

export const DEFAULT_TOP_SPEED_MPS = 60 / 3.6;

/** A leg under 5 km has up to 25 segments; a longer one has one for each kilometre. */
const MAX_SEGMENT_COUNT = MAX_DISTANCE_KM + 25 * MAX_LEG_COUNT;

export const transitionSecSchema = defineNumber(0, 86_400);

const effortFields = {
  effortType: defineEnum(EFFORT_TYPES),
  /** In s/km, W or s, by `effortType`. */
  effortValue: defineNumber(1, MAX_DURATION_SEC),
};

const sportEffortSchema = yup.object({ sport: defineEnum(LEG_SPORTS), ...effortFields });
export type SportEffort = yup.InferType<typeof sportEffortSchema>;

const segmentSchema = yup.object({
  /** Distance from the start of the race to the end of the segment. */
  km: defineNumber(0, MAX_DISTANCE_KM),
  gradePct: defineNumber(-1000, 1000),
  timeSec: defineNumber(0, MAX_DURATION_SEC),
});

export const pacingPlanFields = {
  plannedRaceId: defineId(),
  /** The effort of the sport with the longest leg. */
  ...effortFields,
  /** The effort of each sport. A time is that sport's total over all its legs. */
  sportEfforts: defineList(sportEffortSchema, LEG_SPORTS.length).default([]),
  /** While true, the efforts follow the course and the thresholds. Any saved setting clears it. */
  usesSuggestedEfforts: defineFlag(),
  /** When set, every effort is scaled by one factor so that the race takes this long. */
  targetFinishSec: effortFields.effortValue.nullable().default(null),
  transitionSec: defineList(transitionSecSchema, MAX_LEG_COUNT).default([]),
  /** The share of the steep-ground allowance that trail run legs get. */
  steepGroundPct: defineNumber(0, 200).default(100),
  fadePct: defineNumber(0, 100).default(0),
  includesStops: yup.boolean().defined().default(true),
  topSpeedMps: defineNumber(20 / 3.6, 120 / 3.6).default(DEFAULT_TOP_SPEED_MPS),
  /** Checkpoints of the legs that have no `course` record to hold them. */
  flatLegCheckpoints: defineList(
    checkpointSchema.shape({ legIndex: legCourseFields.legIndex }),
    MAX_CHECKPOINT_COUNT,
  ).default([]),
  segments: defineList(segmentSchema, MAX_SEGMENT_COUNT),
  finishSec: defineNumber(0, MAX_DURATION_SEC),
};
