import { useNavigation } from '@react-navigation/native';
import { getWorkoutVolume, type CalendarDay } from '@taperline/domain/calendar';
import type { EnduranceSport, Workout, WorkoutStep } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import {
  estimateWorkout,
  findKeySteps,
  isStrengthSet,
  type StepEstimate,
} from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WorkoutShapeChart } from '@/components/charts';
import { Card, Column, Icon, Row, SportDisc, Text } from '@/components/common';
import { WorkoutStatusLabel } from '@/components/workouts';
import { useZoneSettings } from '@/hooks';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { formatStepTarget, formatWorkoutVolume } from '@/i18n/workouts';
import { SPACE } from '@/theme';

function StepCaption({ estimate }: { estimate: StepEstimate | undefined }): ReactNode {
  const { t } = useTranslation();
  const text =
    estimate &&
    `${formatMinutes(estimate.durationSec / 60)} ${t('common.zone', { index: estimate.zoneIndex })}`;
  return (
    <Text variant="micro" tone="muted">
      {text}
    </Text>
  );
}

function EnduranceOutline({
  sport,
  steps,
}: {
  sport: EnduranceSport;
  steps: WorkoutStep[];
}): ReactNode {
  const settings = useZoneSettings();
  const units = useUnits();
  const estimate = estimateWorkout({ sport, steps }, settings);
  const { warmup, main, cooldown } = findKeySteps(estimate.stepEstimates);
  if (!main) return null;
  return (
    <Column gap="xs">
      <WorkoutShapeChart estimate={estimate} height={52} />
      <Row wrap justify="space-between">
        <StepCaption estimate={warmup} />
        <Text variant="micro" weight={700}>
          {formatStepTarget(main.step, sport, settings, units)}
        </Text>
        <StepCaption estimate={cooldown} />
      </Row>
    </Column>
  );
}

function StrengthOutline({ steps }: { steps: WorkoutStep[] }): ReactNode {
  const { t } = useTranslation();
  const exercises = steps
    .filter(isStrengthSet)
    .map(({ exercise, sets, reps }) => `${exercise} ${t('workouts.setsAndReps', { sets, reps })}`);
  return (
    <Text variant="caption" tone="secondary" numberOfLines={2}>
      {joinFacts(...exercises)}
    </Text>
  );
}

export function WorkoutCard({ workout, day }: { workout: Workout; day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sport, steps, status, title } = workout;

  return (
    <Card
      onPress={() => navigation.navigate('WorkoutBuilder', { workoutId: workout.id })}
      style={styles.card}
    >
      <Row gap="md">
        <SportDisc sport={sport} size={40} />
        <Column fill>
          <Text variant="section" weight={700} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`common.sports.${sport}`)} · {formatWorkoutVolume(getWorkoutVolume(workout, day))}
          </Text>
        </Column>
        {status === 'planned' ? (
          <Icon name="chevron-forward" size={18} tone="muted" />
        ) : (
          <WorkoutStatusLabel status={status} />
        )}
      </Row>
      {sport === 'strength' ? (
        <StrengthOutline steps={steps} />
      ) : (
        <EnduranceOutline sport={sport} steps={steps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingVertical: SPACE.md } });
