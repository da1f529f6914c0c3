import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '@/components/common';
import { useToday } from '@/hooks';
import { useWorkout } from '@/hooks/useWorkouts';
import type { ScreenProps } from '@/navigation/routes';
import { WorkoutEditor } from './WorkoutEditor';

export function WorkoutBuilderScreen({ route }: ScreenProps<'WorkoutBuilder'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isFocused = useIsFocused();
  const { workoutId = null, date = today } = route.params;
  const workoutQuery = useWorkout(workoutId);
  const workout = workoutQuery.data ?? null;

  // Once open, the editor keeps its input even if another device deletes the workout.
  const [isEditorOpen, setIsEditorOpen] = useState(workoutId === null);
  if (workout && !isEditorOpen) setIsEditorOpen(true);
  if (isEditorOpen) {
    // Deleting the workout here closes the screen, which then needs no notice.
    const isDeleted = workoutId !== null && !workout && isFocused;
    return <WorkoutEditor workout={workout} isDeleted={isDeleted} defaultDate={date} />;
  }

  return (
    <UnavailableScreen
      title={t('builder.editTitle')}
      source={workoutQuery}
      missingMessage={t('builder.notFound')}
      skeletonHeights={[48, 48, 160, 56, 56]}
    />
  );
}
