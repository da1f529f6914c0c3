import * as yup from 'yup';
import {
  defineCalendarDate,
  defineEnum,
  defineId,
  defineInstant,
  defineList,
  defineNumber,
} from './fields';

export const PHASES = ['base', 'build', 'peak', 'taper'] as const;
export type Phase = (typeof PHASES)[number];

export const planBlockSchema = yup.object({
  phase: defineEnum(PHASES),
  startDate: defineCalendarDate(),
  weeks: defineNumber(0, 200),
});
export type PlanBlock = yup.InferType<typeof planBlockSchema>;

export const trainingPlanFields = {
  plannedRaceId: defineId(),
  createdAt: defineInstant(),
  startDate: defineCalendarDate(),
  blocks: defineList(planBlockSchema, 50),
};
