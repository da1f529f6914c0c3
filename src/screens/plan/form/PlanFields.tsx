import { classifyEvent, type RecentTraining } from '@taperline/domain/plans';
import { getRaceLegs, getRaceTimeRange } from '@taperline/domain/races';
import { EXPERIENCE_LEVELS, GOAL_TYPES, type PlannedRace } from '@taperline/domain/records';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components/common';
import { DurationField, NumberField, SegmentedField } from '@/components/forms';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';
import type { PlanValues } from './planForm';

/** A race that nobody finishes faster than this has its goal typed in hours. */
const MIN_SEC_FOR_HOURS_SCALE = 10 * 60;

export function SectionHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Column gap="xs" style={styles.heading}>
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
  const { minSec } = getRaceTimeRange(getRaceLegs(race));
  const scale = minSec >= MIN_SEC_FOR_HOURS_SCALE ? 'hours' : 'minutes';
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

interface RecentTrainingFieldsProps {
  race: PlannedRace;
  hint: string;
  /** Shown as placeholders: the values that apply to fields left empty. */
  estimate?: RecentTraining | null;
}

export function RecentTrainingFields({
  race,
  hint,
  estimate,
}: RecentTrainingFieldsProps): ReactNode {
  const { formatNumber } = useUnits();
  const { t } = useTranslation();
  const { sports } = classifyEvent(race);
  const unit = t('common.minuteUnit');
  const formatEstimate = (value?: number): string | undefined =>
    value === undefined ? undefined : formatNumber(value, 1);
  return (
    <>
      <SectionHeading title={t('plan.form.recent.title')} hint={hint} />
      <NumberField
        name="recentWeeklyHours"
        placeholder={formatEstimate(estimate?.weeklyHours)}
        label={t('plan.form.recent.weeklyHours')}
        unit={t('plan.form.hoursUnit')}
      />
      <Row gap="md" align="flex-start">
        {sports.includes('run') && (
          <NumberField
            fill
            name="longestRunMin"
            placeholder={formatEstimate(estimate?.longestRunMin)}
            label={t('plan.form.recent.longestRun')}
            hint={t('plan.form.recent.longestHint')}
            unit={unit}
          />
        )}
        {sports.includes('bike') && (
          <NumberField
            fill
            name="longestRideMin"
            placeholder={formatEstimate(estimate?.longestRideMin)}
            label={t('plan.form.recent.longestRide')}
            hint={t('plan.form.recent.longestHint')}
            unit={unit}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.md } });
