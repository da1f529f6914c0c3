import type { ActivitySport, Workout, WorkoutStatus } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { Icon, Row, SportIcon } from '@/components/common';
import { LongPressDraggable } from '@/components/drag';
import { applyOpacity, defineStyles, RADIUS, useTheme } from '@/theme';
import { useWorkoutDragItem } from '../useWorkoutDragItem';

export function RaceMarker(): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="center" style={[styles.marker, styles.race]}>
      <Icon name="flag" size={15} tone="onBrand" />
    </Row>
  );
}

export function SessionMarker({
  sport,
  status,
}: {
  sport: ActivitySport;
  status: WorkoutStatus;
}): ReactNode {
  const { colors } = useTheme();
  const color = status === 'skipped' ? colors.textMuted : colors.sports[sport];
  return (
    <Row
      justify="center"
      style={[useStyles().marker, { backgroundColor: applyOpacity(color, 0.14) }]}
    >
      <SportIcon sport={sport} size={16} color={color} />
      {status === 'done' && <Icon name="checkmark-circle" size={13} tone="success" />}
      {status === 'skipped' && <Icon name="close" size={13} tone="muted" />}
    </Row>
  );
}

export function WorkoutMarker({ workout }: { workout: Workout }): ReactNode {
  return (
    <LongPressDraggable item={useWorkoutDragItem(workout)}>
      <SessionMarker sport={workout.sport} status={workout.status} />
    </LongPressDraggable>
  );
}

const useStyles = defineStyles((colors) => ({
  marker: { height: 24, gap: 1, borderRadius: RADIUS.badge },
  race: { backgroundColor: colors.brand },
}));
