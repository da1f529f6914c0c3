import type { CalendarDate } from '@taperline/domain/dates';
import {
  assumeRecentHours,
  getGoalTimeRange,
  suggestWeeklyHours,
  type RecentTraining,
} from '@taperline/domain/plans';
import { isSingleSport } from '@taperline/domain/races';
import {
  planInputFields,
  type FieldsOf,
  type PlannedRace,
  type TrainingPlan,
} from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';
import * as yup from 'yup';
import type { FormValues } from '@/components/forms';
import { i18n } from '@/i18n';
import type { PlanInputs } from '@/services/planDrafts';

const DEFAULT_DAYS = { singleSport: [2, 4, 6, 7], multisport: [2, 3, 4, 6, 7] };
const DEFAULT_LONG_SESSION_DAY = 7;

const planFormSchema = yup.object({
  goalType: planInputFields.goalType,
  goalTimeSec: planInputFields.goalTimeSec.nullable(),
  availableDays: planInputFields.availableDays,
  longSessionDay: planInputFields.longSessionDay.test(
    'available',
    () => i18n.t('plan.form.longSessionDayError'),
    (day, { parent }) => parent.availableDays.includes(day),
  ),
  experience: planInputFields.experience,
  weeklyHours: planInputFields.weeklyHours.integer(),
  recentWeeklyHours: planInputFields.recentWeeklyHours.nullable(),
  longestRunMin: planInputFields.longestRunMin.nullable(),
  longestRideMin: planInputFields.longestRideMin.nullable(),
});

export type PlanFormSchema = typeof planFormSchema;
export type PlanValues = yup.InferType<PlanFormSchema>;

/** What the plan forms are filled in from. */
export interface PlanFormSource {
  race: PlannedRace;
  plan: TrainingPlan | null;
  recent: RecentTraining | null;
}

export function buildPlanFormSchema(race: PlannedRace): PlanFormSchema {
  const { minSec, maxSec } = getGoalTimeRange(race);
  return planFormSchema.shape({
    goalTimeSec: planInputFields.goalTimeSec.nullable().when('goalType', {
      is: 'time',
      then: (schema) => schema.min(minSec).max(maxSec).required(),
      // The field is hidden, so whatever was typed in it must not block the form.
      otherwise: () => yup.mixed().nullable(),
    }),
  });
}

export function getInitialValues(
  { race, plan, recent }: PlanFormSource,
  profile: FieldsOf<'profile'>,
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
  };
}

export function toPlanInputs(
  values: PlanValues,
  race: PlannedRace,
  athlete: ZoneSettings & Pick<FieldsOf<'profile'>, 'weightKg'>,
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
    recent: {
      weeklyHours: values.recentWeeklyHours ?? assumeRecentHours(race, profile),
      longestRunMin: values.longestRunMin ?? undefined,
      longestRideMin: values.longestRideMin ?? undefined,
    },
  };
}
