import * as yup from 'yup';
import { MAX_LEG_COUNT } from './course';
import {
  defineEnum,
  defineId,
  defineList,
  defineNumber,
  MAX_DISTANCE_KM,
  MAX_DURATION_SEC,
} from './fields';

export const EFFORT_TYPES = ['pace', 'power', 'time'] as const;
export type EffortType = (typeof EFFORT_TYPES)[number];

const segmentSchema = yup.object({
  km: defineNumber(0, MAX_DISTANCE_KM),
  gradePct: defineNumber(-1000, 1000),
  timeSec: defineNumber(0, MAX_DURATION_SEC),
});

export const pacingPlanFields = {
  plannedRaceId: defineId(),
  effortType: defineEnum(EFFORT_TYPES),
  /** In s/km, W or s, by `effortType`. */
  effortValue: defineNumber(1, MAX_DURATION_SEC),
  transitionSec: defineList(defineNumber(0, 86_400), MAX_LEG_COUNT).default([]),
  segments: defineList(segmentSchema, MAX_DISTANCE_KM),
  finishSec: defineNumber(0, MAX_DURATION_SEC),
};
