import type { ActivitySport, Workout, WorkoutStatus } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, SportIcon } from '@/components/common';
import { LongPressDraggable, useDragSourceStyle } from '@/components/drag';
import { applyOpacity, defineStyles, MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme } from '@/theme';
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

interface WorkoutDragAreaProps {
  workout: Workout;
  /** Extends the area to the bottom of the cell. */
  isLast: boolean;
  /** Shown above the marker. */
  children: ReactNode;
}

/** A workout's marker, in the larger part of a day's cell where a long press drags the workout. */
export function WorkoutDragArea({ workout, isLast, children }: WorkoutDragAreaProps): ReactNode {
  const styles = useStyles();
  return (
    <LongPressDraggable
      item={useWorkoutDragItem(workout)}
      style={[styles.dragArea, isLast && styles.lastDragArea]}
    >
      {children}
      <View collapsable={false} style={useDragSourceStyle(workout.id)}>
        <SessionMarker sport={workout.sport} status={workout.status} />
      </View>
    </LongPressDraggable>
  );
}

const useStyles = defineStyles((colors) => ({
  dragArea: { minHeight: MIN_TOUCH_SIZE },
  lastDragArea: { flexGrow: 1 },
  marker: {
    height: 24,
    gap: 1,
    marginTop: 2,
    marginHorizontal: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
  race: { backgroundColor: colors.brand },
}));
