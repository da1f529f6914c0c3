import { WORKOUT_SPORTS, type WorkoutSport } from '@taperline/domain/records';
import { areValuesEqual } from '@taperline/domain/sync';
import { convertStepsToSport } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPORT_ICON_NAMES } from '@/components/common';
import { Select } from '@/components/forms';
import { useZoneSettings } from '@/hooks';
import { requestConfirmation } from '@/stores/confirmations';
import type { WorkoutForm } from './useWorkoutForm';

/** Asks first if the new sport would change or remove the steps. */
export function SportField({ form }: { form: WorkoutForm }): ReactNode {
  const { t } = useTranslation();
  const settings = useZoneSettings();
  const { draft } = form;

  async function changeSport(sport: WorkoutSport): Promise<void> {
    if (sport === draft.sport) return;
    const steps = convertStepsToSport(draft.steps, draft.sport, sport, settings);
    const isConfirmed =
      areValuesEqual(steps, draft.steps) ||
      (await requestConfirmation({
        title: t('builder.sportChange.title', { sport: t(`common.sports.${sport}`) }),
        message: t(
          `builder.sportChange.${steps.length === 0 ? 'removesSteps' : 'convertsTargets'}`,
        ),
        confirmLabel: t('builder.sportChange.confirm'),
      }));
    if (isConfirmed) await form.setValues({ ...draft, sport, steps, customDurationMin: null });
  }

  return (
    <Select
      fill
      isLabelHidden
      label={t('builder.fields.sport')}
      icon={SPORT_ICON_NAMES[draft.sport]}
      options={WORKOUT_SPORTS.map((value) => ({
        value,
        label: t(`common.sports.${value}`),
        icon: SPORT_ICON_NAMES[value],
      }))}
      value={draft.sport}
      onChange={changeSport}
    />
  );
}
