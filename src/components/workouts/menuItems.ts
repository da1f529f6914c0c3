import { WORKOUT_STATUSES, type WorkoutStatus } from '@taperline/domain/records';
import type { MenuItem } from '@/components/common';
import { i18n } from '@/i18n';
import { WORKOUT_STATUS_ICONS } from './statusIcons';

/** Returns an item for each status other than `currentStatus`. */
export function buildStatusMenuItems(
  currentStatus: WorkoutStatus,
  onSelect: (status: WorkoutStatus) => void,
): MenuItem[] {
  return WORKOUT_STATUSES.filter((status) => status !== currentStatus).map((status) => ({
    title: i18n.t(`workouts.markAs.${status}`),
    icon: WORKOUT_STATUS_ICONS[status],
    onPress: () => onSelect(status),
  }));
}
