import type { WorkoutStep } from '@taperline/domain/records';
import { estimateWorkout } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/forms';

export function StrengthDurationField({ steps }: { steps: WorkoutStep[] }): ReactNode {
  const { t } = useTranslation();
  const estimatedMin = Math.round(
    estimateWorkout({ sport: 'strength', steps }, {}).durationSec / 60,
  );
  return (
    <NumberField
      name="customDurationMin"
      label={t('builder.strength.duration')}
      hint={t('builder.strength.durationHint')}
      unit={t('common.minuteUnit')}
      placeholder={String(estimatedMin)}
    />
  );
}
