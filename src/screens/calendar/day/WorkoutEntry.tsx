import { useNavigation } from '@react-navigation/native';
import { getWorkoutVolume, type CalendarDay } from '@taperline/domain/calendar';
import type { Workout } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SportDisc, Touchable } from '@/components/common';
import { useDragSourceStyle } from '@/components/drag';
import { WorkoutStatusLabel } from '@/components/workouts';
import { useToday } from '@/hooks';
import { useWorkoutActions } from '@/hooks/useWorkoutActions';
import { formatWorkoutVolume } from '@/i18n/workouts';
import { defineStyles } from '@/theme';
import { EntryCard } from './EntryCard';
import { WorkoutHandle } from './WorkoutHandle';

function StatusCheckbox({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setStatus } = useWorkoutActions();
  const isDone = workout.status === 'done';
  const statusText = t(`workouts.status.${workout.status}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={`${workout.title}: ${statusText}`}
      onPress={() => setStatus(workout, isDone ? 'planned' : 'done')}
      style={styles.status}
    >
      <WorkoutStatusLabel status={workout.status} />
    </Touchable>
  );
}

export function WorkoutEntry({ workout, day }: { workout: Workout; day: CalendarDay }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const isDueToday = workout.date === useToday() && workout.status === 'planned';
  return (
    <EntryCard
      leading={<SportDisc sport={workout.sport} size={34} />}
      title={workout.title}
      detail={formatWorkoutVolume(getWorkoutVolume(workout, day))}
      isStruckThrough={workout.status === 'skipped'}
      style={[isDueToday && styles.dueToday, useDragSourceStyle(workout.id)]}
      onPress={() => navigation.navigate('WorkoutBuilder', { workoutId: workout.id })}
    >
      <StatusCheckbox workout={workout} />
      <WorkoutHandle workout={workout} />
    </EntryCard>
  );
}

const useStyles = defineStyles((colors) => ({
  status: { minWidth: 48 },
  dueToday: { borderColor: colors.brandStroke },
}));
