import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingContent, Screen, ScreenBody, StatusMessage, TitleBar } from '@/components/common';
import { useRecord, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { WorkoutEditor } from './WorkoutEditor';

export function WorkoutBuilderScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutBuilder'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { workoutId = null, date = today } = route.params;
  const workoutQuery = useRecord('workout', workoutId);
  const workout = workoutQuery.data ?? null;

  // Once open, the editor keeps its input even if another device deletes the workout.
  const [isEditorOpen, setIsEditorOpen] = useState(workoutId === null);
  if (workout && !isEditorOpen) setIsEditorOpen(true);
  if (isEditorOpen) return <WorkoutEditor workout={workout} defaultDate={date} />;

  return (
    <Screen>
      <TitleBar title={t('builder.editTitle')} onBack={navigation.goBack} />
      <ScreenBody>
        {workoutQuery.data === null ? (
          <StatusMessage
            icon="calendar-clear-outline"
            message={t('builder.notFound')}
            action={{ label: t('common.actions.back'), onPress: navigation.goBack }}
          />
        ) : (
          <PendingContent source={workoutQuery} skeletonHeights={[48, 48, 160, 56, 56]} />
        )}
      </ScreenBody>
    </Screen>
  );
}
