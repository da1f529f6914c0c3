import type { EnduranceSport, EnduranceStep } from '@taperline/domain/records';
import {
  convertSpeed,
  convertToStored,
  formatClockTime,
  getSpeedQuantity,
} from '@taperline/domain/units';
import { estimateStep } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common';
import { DurationField, QuantityField } from '@/components/forms';
import { useZoneSettings } from '@/hooks';
import { useUnits } from '@/i18n/units';
import { PresetChips } from './PresetChips';
import { LENGTH_KINDS, type StepForm } from './stepValues';

const DURATION_PRESETS = [0.5, 1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120].map((minutes) => ({
  value: minutes * 60,
  label: formatClockTime(minutes * 60),
}));

/** In the athlete's own unit: metres or yards, and kilometres or miles. */
const DISTANCE_PRESETS = {
  swimDistance: {
    metric: [25, 50, 100, 200, 400, 800, 1500],
    imperial: [25, 50, 100, 200, 500, 1000, 1650],
  },
  distance: { metric: [0.2, 0.4, 0.8, 1, 2, 5, 10, 20], imperial: [0.25, 0.5, 1, 2, 3, 5, 10, 20] },
};

interface DistanceFieldsProps {
  sport: EnduranceSport;
  /** Null while the sheet's input is invalid. */
  editedStep: EnduranceStep | null;
}

function DistanceFields({ sport, editedStep }: DistanceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const settings = useZoneSettings();
  const quantity = sport === 'swim' ? 'swimDistance' : 'distance';
  const presets = DISTANCE_PRESETS[quantity][units.system].map((displayValue) => {
    const value = convertToStored(quantity, displayValue, units.system);
    return { value, label: units.formatQuantity(quantity, value, 2) };
  });

  /** States the speed that converts the distance to a time, which may be the sport's default. */
  function describeDuration(step: EnduranceStep): string {
    const { durationSec } = estimateStep(step, sport, settings);
    const speedMps = (step.distanceM ?? 0) / durationSec;
    const rate = units.formatQuantity(getSpeedQuantity(sport), convertSpeed(sport, speedMps));
    return t('builder.step.distanceHint', { duration: formatClockTime(durationSec), rate });
  }

  return (
    <>
      <QuantityField
        isLabelHidden
        name="distance"
        quantity={quantity}
        label={t('builder.step.lengthKinds.distance')}
        hint={editedStep ? describeDuration(editedStep) : undefined}
      />
      <PresetChips name="distance" presets={presets} />
    </>
  );
}

export function LengthFields({
  form,
  ...props
}: DistanceFieldsProps & { form: StepForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('builder.step.lengthKind')}
        options={LENGTH_KINDS.map((value) => ({
          value,
          label: t(`builder.step.lengthKinds.${value}`),
        }))}
        value={form.values.lengthKind}
        onChange={(lengthKind) => form.setFieldValue('lengthKind', lengthKind)}
      />
      {form.values.lengthKind === 'distance' ? (
        <DistanceFields {...props} />
      ) : (
        <>
          <DurationField
            isLabelHidden
            name="durationSec"
            scale="minutes"
            label={t('builder.step.lengthKinds.duration')}
            hint={t('builder.step.durationHint')}
          />
          <PresetChips name="durationSec" presets={DURATION_PRESETS} />
        </>
      )}
    </>
  );
}
