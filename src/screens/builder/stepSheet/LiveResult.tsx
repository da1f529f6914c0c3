import type { EnduranceSport, WorkoutStep } from '@taperline/domain/records';
import { estimateWorkout } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Legend, useZoneLegend, WorkoutShapeChart } from '@/components/charts';
import { Card, Row, Text } from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { formatWorkoutVolume } from '@/i18n/workouts';
import { SPACE } from '@/theme';

/** The whole workout with the edit applied, since the sheet covers the builder's own figures. */
export function LiveResult(workout: { sport: EnduranceSport; steps: WorkoutStep[] }): ReactNode {
  const { t } = useTranslation();
  const estimate = estimateWorkout(workout, useZoneSettings());
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Text variant="label" tone="secondary">
          {t('builder.step.wholeWorkout')}
        </Text>
        <Text variant="strong" aria-live="polite">
          {formatWorkoutVolume(estimate)}
        </Text>
      </Row>
      <WorkoutShapeChart estimate={estimate} height={40} />
      <Legend items={useZoneLegend(estimate.zoneSec)} />
    </Card>
  );
}

// The minimum height keeps the fields below in place while the legend is empty.
const styles = StyleSheet.create({ card: { gap: SPACE.xs, minHeight: 108, padding: SPACE.md } });
