import { classifyEvent, getGoalTimeRange } from '@taperline/domain/plans';
import { EXPERIENCE_LEVELS, GOAL_TYPES, type PlannedRace } from '@taperline/domain/records';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text, type Option } from '@/components/common';
import {
  ChoiceField,
  DurationField,
  MultiChoiceField,
  NumberField,
  SegmentedField,
} from '@/components/forms';
import { formatWeekday } from '@/i18n/dates';
import type { PlanValues } from './planForm';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
/** A race that nobody finishes faster than this has its goal typed in hours. */
const MIN_SEC_FOR_HOURS_SCALE = 15 * 60;

function toWeekdayOption(value: number): Option<number> {
  return {
    value,
    label: formatWeekday(value),
    accessibilityLabel: formatWeekday(value, 'weekdayLong'),
  };
}

export function SectionHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    </Column>
  );
}

export function GoalFields({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const { goalType } = useFormikContext<PlanValues>().values;
  const scale = getGoalTimeRange(race).minSec >= MIN_SEC_FOR_HOURS_SCALE ? 'hours' : 'minutes';
  return (
    <>
      <SegmentedField
        name="goalType"
        label={t('plan.form.goal')}
        options={GOAL_TYPES.map((value) => ({ value, label: t(`plan.form.goals.${value}`) }))}
      />
      {goalType === 'time' && (
        <DurationField name="goalTimeSec" label={t('plan.form.goalTime')} scale={scale} />
      )}
    </>
  );
}

export function DayFields(): ReactNode {
  const { t } = useTranslation();
  const { availableDays } = useFormikContext<PlanValues>().values;
  return (
    <>
      <MultiChoiceField
        name="availableDays"
        label={t('plan.form.availableDays')}
        options={ISO_WEEKDAYS.map(toWeekdayOption)}
      />
      {availableDays.length > 0 && (
        <ChoiceField
          name="longSessionDay"
          label={t('plan.form.longSessionDay')}
          options={availableDays.map(toWeekdayOption)}
        />
      )}
    </>
  );
}

export function ExperienceField(): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedField
      name="experience"
      label={t('plan.form.experience')}
      options={EXPERIENCE_LEVELS.map((value) => ({
        value,
        label: t(`common.experience.${value}`),
      }))}
    />
  );
}

export function WeeklyHoursField(): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField
      name="weeklyHours"
      label={t('plan.form.weeklyHours')}
      unit={t('plan.form.hoursUnit')}
    />
  );
}

export function RecentTrainingFields({
  race,
  hint,
}: {
  race: PlannedRace;
  hint: string;
}): ReactNode {
  const { t } = useTranslation();
  const { sports } = classifyEvent(race);
  const unit = t('plan.form.minutesUnit');
  return (
    <>
      <SectionHeading title={t('plan.form.recent.title')} hint={hint} />
      <NumberField
        name="recentWeeklyHours"
        label={t('plan.form.recent.weeklyHours')}
        unit={t('plan.form.hoursUnit')}
      />
      <Row gap="md" align="flex-start">
        {sports.includes('run') && (
          <NumberField
            fill
            name="longestRunMin"
            label={t('plan.form.recent.longestRun')}
            unit={unit}
          />
        )}
        {sports.includes('bike') && (
          <NumberField
            fill
            name="longestRideMin"
            label={t('plan.form.recent.longestRide')}
            unit={unit}
          />
        )}
      </Row>
    </>
  );
}
