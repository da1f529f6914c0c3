import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@taperline/domain/dates';
import type { Workout } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/common';
import { DragHandle } from '@/components/drag';
import { buildStatusMenuItems } from '@/components/workouts';
import { DatePicker } from '@/device';
import { useWorkoutActions } from '@/hooks/useWorkoutActions';
import { useWorkoutDragItem } from '../useWorkoutDragItem';

/** Dragging it moves the workout to another day, and pressing it opens the workout's menu. */
export function WorkoutHandle({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setStatus, moveWorkout, duplicateWorkout, deleteWorkout } = useWorkoutActions();
  const [overlay, setOverlay] = useState<'menu' | 'datePicker' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function confirmDate(date: CalendarDate): void {
    closeOverlay();
    void moveWorkout(workout, date);
  }

  const menuItems: MenuItem[] = [
    ...buildStatusMenuItems(workout.status, (status) => setStatus(workout, status)),
    {
      title: t('calendar.moveTo'),
      icon: 'calendar-outline',
      onPress: () => setOverlay('datePicker'),
    },
    {
      title: t('workouts.duplicate'),
      icon: 'copy-outline',
      onPress: () => duplicateWorkout(workout),
    },
    {
      title: t('common.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteWorkout(workout),
    },
  ];
  const { activityId } = workout;
  if (activityId) {
    const onPress = (): void => navigation.navigate('Activity', { activityId });
    menuItems.unshift({ title: t('workouts.viewActivity'), icon: 'analytics-outline', onPress });
  }

  return (
    <>
      <DragHandle
        item={useWorkoutDragItem(workout)}
        label={t('workouts.optionsFor', { title: workout.title })}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={workout.title} items={menuItems} onClose={closeOverlay} />
      )}
      {overlay === 'datePicker' && (
        <DatePicker
          title={t('calendar.moveTo')}
          value={workout.date}
          onConfirm={confirmDate}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
