import { useNavigation } from '@react-navigation/native';
import type { GeneratedPlan, WeekSummary } from '@taperline/domain/plans';
import type { Workout } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, ListRow, Row, RowGroup, SportDisc, Text } from '@/components/common';
import { WorkoutStatusLabel } from '@/components/workouts';
import { useZoneSettings } from '@/hooks';
import { formatCalendarDate, formatDateRange } from '@/i18n/dates';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { formatWorkoutDistance } from '@/i18n/workouts';
import { SPACE } from '@/theme';

/** A stored workout, or one of a draft, which has no id or status yet. */
export type ListedWorkout = GeneratedPlan['workouts'][number] &
  Partial<Pick<Workout, 'id' | 'status'>>;

function WorkoutRow({
  workout,
  isPressable,
}: {
  workout: ListedWorkout;
  isPressable: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const distance = formatWorkoutDistance(workout, useZoneSettings(), useUnits());
  const { id, status = 'planned' } = workout;
  return (
    <ListRow
      title={workout.title}
      maxTitleLineCount={2}
      hint={joinFacts(
        formatCalendarDate(workout.date, 'weekday'),
        formatMinutes(workout.estDurationMin),
        distance,
      )}
      leading={<SportDisc sport={workout.sport} />}
      trailing={status === 'planned' ? undefined : <WorkoutStatusLabel status={status} />}
      onPress={
        isPressable ? () => navigation.navigate('WorkoutBuilder', { workoutId: id }) : undefined
      }
    />
  );
}

export function PlanWeekCard({
  week,
  isPreview,
}: {
  week: WeekSummary<ListedWorkout>;
  isPreview?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { workouts, doneCount } = week;
  const title = t('plan.blocks.week', { number: week.index + 1 });
  const doneLabel =
    doneCount > 0 ? t('plan.blocks.done', { done: doneCount, count: workouts.length }) : null;
  return (
    <Column gap="sm" style={styles.week}>
      <Row gap="sm" align="center">
        <Column fill>
          <Row gap="sm" align="center" wrap>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {week.isCurrent && <Badge tone="brand" label={t('plan.blocks.thisWeek')} />}
            {week.isRecovery && <Badge label={t('plan.blocks.recovery')} />}
          </Row>
          <Text variant="caption" tone="secondary">
            {joinFacts(formatDateRange(week.startDate, week.endDate), doneLabel)}
          </Text>
        </Column>
        <Text variant="section" isTabular>
          {formatMinutes(week.totalMin)}
        </Text>
      </Row>
      <RowGroup>
        {workouts.length === 0 && (
          <ListRow icon="bed-outline" title={t('plan.blocks.noWorkouts')} />
        )}
        {workouts.map((workout, index) => (
          <WorkoutRow key={workout.id ?? index} workout={workout} isPressable={!isPreview} />
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ week: { marginTop: SPACE.sm } });
