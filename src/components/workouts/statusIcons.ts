import type { WorkoutStatus } from '@taperline/domain/records';
import type { IconName } from '@/components/common';

export const WORKOUT_STATUS_ICONS: Record<WorkoutStatus, IconName> = {
  planned: 'ellipse-outline',
  done: 'checkmark-circle',
  skipped: 'close-circle-outline',
};
