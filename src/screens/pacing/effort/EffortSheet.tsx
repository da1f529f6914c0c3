import type { ValueRange } from '@taperline/domain/pacing';
import { defineNumber, type SportEffort } from '@taperline/domain/records';
import { convertSportPace, getSpeedQuantity } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { DurationField, FormSheet, QuantityField, useForm } from '@/components/forms';
import { getEffortTerm } from '../formatting';

interface EffortSheetProps {
  title: string;
  effort: SportEffort;
  range: ValueRange;
  onSave: (effort: SportEffort) => Promise<void>;
  onClose: () => void;
}

export function EffortSheet({
  title,
  effort,
  range,
  onSave,
  onClose,
}: EffortSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sport, effortType, effortValue } = effort;
  // A speed is typed in place of the stored pace. The conversion is the same in both directions.
  const convertValue = (value: number): number =>
    effortType === 'pace' ? convertSportPace(sport, value) : value;
  const bounds = [range.min, range.max].map(convertValue);
  const form = useForm({
    schema: yup.object({ value: defineNumber(Math.min(...bounds), Math.max(...bounds)) }),
    initialValues: { value: convertValue(effortValue) },
    onSubmit: ({ value }) => onSave({ ...effort, effortValue: convertValue(value) }).then(onClose),
  });

  const term = getEffortTerm(effort);
  const fieldProps = {
    name: 'value',
    label: t(`pacing.effort.types.${term}`),
    hint: sport === 'swim' && term === 'pace' ? undefined : t(`pacing.effort.hints.${term}`),
    autoFocus: true,
    onSubmitEditing: form.requestSubmit,
  };
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {effortType === 'time' ? (
        <DurationField scale="hours" {...fieldProps} />
      ) : (
        <QuantityField
          quantity={effortType === 'power' ? 'power' : getSpeedQuantity(sport)}
          {...fieldProps}
        />
      )}
    </FormSheet>
  );
}
