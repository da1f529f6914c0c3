import { CUTOFF_TYPES } from '@taperline/domain/pacing';
import { getRaceStart } from '@taperline/domain/races';
import { MAX_DURATION_MIN, type PlannedRace } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DurationField, SegmentedField, TimeOfDayField, useFormField } from '@/components/forms';
import { formatRaceClock } from '@/i18n/races';

interface CutoffFieldsProps {
  race: PlannedRace;
  /** The cutoff that the form would save, in minutes since the start. */
  cutoffMin: number | null;
}

/** Organisers publish a cutoff as a time of day or as a race time. The hint shows both. */
export function CutoffFields({ race, cutoffMin }: CutoffFieldsProps): ReactNode {
  const { t } = useTranslation();
  const cutoffType = useFormField<(typeof CUTOFF_TYPES)[number]>('cutoffType').value;
  const start = getRaceStart(race);
  const label = t('pacing.checkpoints.fields.cutoff');
  const hint =
    start && cutoffMin && cutoffMin <= MAX_DURATION_MIN
      ? t('pacing.checkpoints.fields.cutoffSummary', {
          time: formatRaceClock(race, addMinutes(start, cutoffMin)),
          duration: formatMinutes(cutoffMin),
        })
      : t(`pacing.checkpoints.fields.cutoffHints.${cutoffType}`);
  return (
    <>
      {start && (
        <SegmentedField
          name="cutoffType"
          label={t('pacing.checkpoints.fields.cutoffType')}
          options={CUTOFF_TYPES.map((value) => ({
            value,
            label: t(`pacing.checkpoints.fields.cutoffTypes.${value}`),
          }))}
        />
      )}
      {cutoffType === 'timeOfDay' ? (
        <TimeOfDayField name="cutoffTime" label={label} hint={hint} />
      ) : (
        <DurationField name="cutoffMin" scale="hours" valueUnit="min" label={label} hint={hint} />
      )}
    </>
  );
}
