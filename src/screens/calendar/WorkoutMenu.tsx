import { WORKOUT_STATUSES, type Workout } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/common';
import { WORKOUT_STATUS_ICONS } from '@/components/workouts';
import { useWorkoutActions } from './useWorkoutActions';

export function WorkoutMenu({
  workout,
  onClose,
}: {
  workout: Workout;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { setStatus } = useWorkoutActions();
  const items = WORKOUT_STATUSES.filter((status) => status !== workout.status).map((status) => ({
    title: t(`calendar.markAs.${status}`),
    icon: WORKOUT_STATUS_ICONS[status],
    onPress: () => setStatus(workout, status),
  }));
  return <MenuSheet title={workout.title} items={items} onClose={onClose} />;
}
