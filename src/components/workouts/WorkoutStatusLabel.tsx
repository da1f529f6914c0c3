import type { WorkoutStatus } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Text } from '@/components/common';
import { WORKOUT_STATUS_ICONS } from './statusIcons';

export function WorkoutStatusLabel({ status }: { status: WorkoutStatus }): ReactNode {
  const { t } = useTranslation();
  const tone = status === 'done' ? 'success' : 'secondary';
  return (
    <Column align="center">
      <Icon name={WORKOUT_STATUS_ICONS[status]} size={22} tone={tone} />
      <Text variant="micro" weight={600} tone={tone} maxFontSizeMultiplier={1.2}>
        {t(`workouts.status.${status}`)}
      </Text>
    </Column>
  );
}
