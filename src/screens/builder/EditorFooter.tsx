import type { Workout } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import { getSavedEstimates } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Figure, Row, Text, type LabelledFigure } from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { useUnits } from '@/i18n/units';
import type { WorkoutForm } from './useWorkoutForm';

function EstimateFigure({ label, value, unit }: LabelledFigure): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
      <Figure variant="headline" value={value} unit={unit} />
      <Text variant="micro" tone="secondary">
        {label}
      </Text>
    </Column>
  );
}

export function EditorFooter({
  workout,
  form,
}: {
  workout: Workout | null;
  form: WorkoutForm;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const { estDurationMin, estLoad } = getSavedEstimates(workout, form.draft, useZoneSettings());
  const durationMin = Math.round(estDurationMin);
  const duration =
    durationMin > 60
      ? { value: formatMinutes(durationMin) }
      : { value: formatNumber(durationMin), unit: t('common.minuteUnit') };
  return (
    <Row gap="gutter">
      <EstimateFigure label={t('builder.estimatedDuration')} {...duration} />
      <EstimateFigure label={t('builder.estimatedLoad')} value={formatNumber(estLoad)} />
      <Button
        fill
        isLarge
        label={t('common.actions.save')}
        isBusy={form.isSubmitting}
        onPress={form.requestSubmit}
      />
    </Row>
  );
}
