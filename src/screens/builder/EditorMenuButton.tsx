import { useNavigation } from '@react-navigation/native';
import type { Workout } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, type MenuItem } from '@/components/common';
import { buildStatusMenuItems } from '@/components/workouts';
import { useWorkoutActions } from '@/hooks/useWorkoutActions';
import { buildTemplateMenuItems, type TemplateSource } from './templates/templateSources';
import type { WorkoutForm } from './useWorkoutForm';

interface EditorMenuButtonProps {
  workout: Workout | null;
  form: WorkoutForm;
  onOpenTemplates: (source: TemplateSource) => void;
}

export function EditorMenuButton({
  workout,
  form,
  onOpenTemplates,
}: EditorMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setStatus, deleteWorkout } = useWorkoutActions();

  async function deleteAndClose(savedWorkout: Workout): Promise<void> {
    form.resetForm();
    await deleteWorkout(savedWorkout);
    navigation.goBack();
  }

  const items: MenuItem[] = buildTemplateMenuItems(onOpenTemplates);
  if (workout) {
    items.unshift(...buildStatusMenuItems(workout.status, (status) => setStatus(workout, status)));
    items.push({
      title: t('common.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteAndClose(workout),
    });
  }

  return (
    <MenuButton
      icon="ellipsis-horizontal"
      label={t('common.actions.more')}
      title={workout?.title ?? t('builder.templates.startFrom')}
      items={items}
    />
  );
}
