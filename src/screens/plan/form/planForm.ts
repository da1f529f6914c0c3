import type { CalendarDate } from '@taperline/domain/dates';
import {
  assumeRecentHours,
  listCurrentBreaks,
  suggestWeeklyHours,
  type RecentTraining,
} from '@taperline/domain/plans';
import { getRaceLegs, getRaceTimeRange, isSingleSport } from '@taperline/domain/races';
import {
  defineCalendarDate,
  defineList,
  MAX_BREAK_COUNT,
  MIN_GOAL_TIME_SEC,
  planInputFields,
  trainingBreakSchema,
  type FieldsOf,
  type PlannedRace,
} from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';
import * as yup from 'yup';
import type { FormValues } from '@/components/forms';
import type { PlanFormSource } from '@/hooks/usePlans';
import { i18n } from '@/i18n';
import type { PlanInputs } from '@/services/planDrafts';

const DEFAULT_DAYS = { singleSport: [2, 4, 6, 7], multisport: [2, 3, 4, 6, 7] };
const DEFAULT_LONG_SESSION_DAY = 7;

const planFormSchema = yup.object({
  goalType: planInputFields.goalType,
  goalTimeSec: planInputFields.goalTimeSec.nullable(),
  availableDays: planInputFields.availableDays,
  longSessionDay: planInputFields.longSessionDay,
  experience: planInputFields.experience,
  weeklyHours: planInputFields.weeklyHours.integer(),
  recentWeeklyHours: planInputFields.recentWeeklyHours.nullable(),
  longestRunMin: planInputFields.longestRunMin.nullable(),
  longestRideMin: planInputFields.longestRideMin.nullable(),
  breaks: defineList(
    trainingBreakSchema.shape({
      to: defineCalendarDate().test(
        'order',
        () => i18n.t('plan.adjust.breaks.orderError'),
        (to, { parent }) => to >= parent.from,
      ),
    }),
    MAX_BREAK_COUNT,
  ),
});

export type PlanFormSchema = typeof planFormSchema;
export type PlanValues = yup.InferType<PlanFormSchema>;

export function buildPlanFormSchema(race: PlannedRace): PlanFormSchema {
  const { minSec, maxSec } = getRaceTimeRange(getRaceLegs(race));
  return planFormSchema.shape({
    goalTimeSec: planInputFields.goalTimeSec.nullable().when('goalType', {
      is: 'time',
      then: (schema) => schema.min(Math.max(minSec, MIN_GOAL_TIME_SEC)).max(maxSec).required(),
      // The field is hidden, so whatever was typed in it must not block the form.
      otherwise: () => yup.mixed().nullable(),
    }),
  });
}

export function getInitialValues(
  { race, plan }: PlanFormSource,
  profile: FieldsOf<'profile'>,
  recent: RecentTraining | null,
): FormValues<PlanFormSchema> {
  const request = plan?.request;
  const experience = profile.experience ?? 'beginner';
  const defaultDays = isSingleSport(race.sport)
    ? DEFAULT_DAYS.singleSport
    : DEFAULT_DAYS.multisport;
  return {
    goalType: race.goalType,
    goalTimeSec: race.goalTimeSec,
    availableDays: request?.availableDays ?? defaultDays,
    longSessionDay: request?.longSessionDay ?? DEFAULT_LONG_SESSION_DAY,
    experience,
    weeklyHours: profile.weeklyHours ?? suggestWeeklyHours(race, experience),
    recentWeeklyHours: recent?.weeklyHours ?? null,
    longestRunMin: recent?.longestRunMin ?? null,
    longestRideMin: recent?.longestRideMin ?? null,
    breaks: [],
  };
}

export function buildPlanInputs(
  values: PlanValues,
  race: PlannedRace,
  athlete: ZoneSettings & Pick<FieldsOf<'profile'>, 'weightKg' | 'units'>,
  today: CalendarDate,
): PlanInputs {
  const { goalType, goalTimeSec, availableDays, longSessionDay, experience, weeklyHours } = values;
  const customZones = athlete.customZones?.map(({ sport, metric, index, lower, upper }) => ({
    sport,
    metric,
    index,
    lower,
    upper,
  }));
  const profile = { ...athlete, customZones, experience, weeklyHours };
  return {
    today,
    profile,
    goal:
      goalType === 'time' && goalTimeSec
        ? { type: 'time', timeSec: goalTimeSec }
        : { type: 'finish' },
    availableDays,
    longSessionDay,
    breaks: listCurrentBreaks(values.breaks, today),
    recent: {
      weeklyHours: values.recentWeeklyHours ?? assumeRecentHours(race, profile),
      longestRunMin: values.longestRunMin ?? undefined,
      longestRideMin: values.longestRideMin ?? undefined,
    },
  };
}
