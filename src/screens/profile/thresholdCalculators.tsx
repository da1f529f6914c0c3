import {
  computeSwimThresholdPace,
  computeThresholdPace,
  computeVdot,
} from '@taperline/domain/plans';
import { defineNumber, profileFields } from '@taperline/domain/records';
import type { PaceQuantity } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { FigureRow, Row, Text } from '@/components/common';
import { ChoiceField, DurationField, FormSheet, useForm } from '@/components/forms';
import { useUnits } from '@/i18n/units';

export interface CalculatorProps {
  onResult: (paceSecPerKm: number) => void;
  onClose: () => void;
}

const RACE_DISTANCES = [
  { name: 'run5k', km: 5 },
  { name: 'run10k', km: 10 },
  { name: 'halfMarathon', km: 21.0975 },
  { name: 'marathon', km: 42.195 },
] as const;

const MIN_RACE_PACE_SEC_PER_KM = 150;
const MAX_RACE_PACE_SEC_PER_KM = 780;

// The range for the distance decides whether `3:30` is hours and minutes or minutes and seconds.
const raceResultSchema = yup.object({
  distanceKm: yup.number().defined(),
  timeSec: yup
    .number()
    .defined()
    .when('distanceKm', ([km], schema) =>
      schema.min(km * MIN_RACE_PACE_SEC_PER_KM).max(km * MAX_RACE_PACE_SEC_PER_KM),
    ),
});

/** A 400 m at a faster pace than the 200 m means that the 200 m was not all-out. */
function areSwimTimesConsistent(time400mSec: number, time200mSec: number): boolean {
  const pace = computeSwimThresholdPace(time400mSec, time200mSec);
  return (
    time400mSec >= 2 * time200mSec && profileFields.swimThresholdPaceSecPerKm.isValidSync(pace)
  );
}

function CalculatedPace({
  quantity,
  pace,
}: {
  quantity: PaceQuantity;
  pace: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatValue, getSymbol } = useUnits();
  const value = pace === null ? '–' : formatValue(quantity, pace);
  return (
    <FigureRow
      variant="display"
      figures={[{ label: t('profile.calculator.result'), value, unit: getSymbol(quantity) }]}
    />
  );
}

export function RunThresholdCalculator({ onResult, onClose }: CalculatorProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: raceResultSchema,
    initialValues: { distanceKm: 10, timeSec: null },
    onSubmit: (result) => onResult(computeThresholdPace(computeVdot(result))),
  });
  const pace = raceResultSchema.isValidSync(form.values)
    ? computeThresholdPace(computeVdot(form.values))
    : null;

  return (
    <FormSheet
      title={t('profile.fields.runPace')}
      form={form}
      submitLabel={t('profile.calculator.submit')}
      onClose={onClose}
    >
      <Text variant="caption" tone="secondary">
        {t('profile.calculator.runHint')}
      </Text>
      <ChoiceField
        name="distanceKm"
        label={t('profile.calculator.distance')}
        options={RACE_DISTANCES.map(({ name, km }) => ({
          value: km,
          label: t(`races.presets.${name}`),
        }))}
      />
      <DurationField name="timeSec" scale="hours" label={t('profile.calculator.time')} />
      <CalculatedPace quantity="pace" pace={pace} />
    </FormSheet>
  );
}

export function SwimThresholdCalculator({ onResult, onClose }: CalculatorProps): ReactNode {
  const { t } = useTranslation();
  const schema = yup.object({
    time400mSec: defineNumber(200, 1200).test(
      'consistent',
      t('profile.calculator.inconsistentTimes'),
      (time400mSec, { parent }) =>
        !parent.time200mSec || areSwimTimesConsistent(time400mSec, parent.time200mSec),
    ),
    time200mSec: defineNumber(90, 600),
  });
  const form = useForm({
    schema,
    initialValues: { time400mSec: null, time200mSec: null },
    onSubmit: (times) => onResult(computeSwimThresholdPace(times.time400mSec, times.time200mSec)),
  });
  const pace = schema.isValidSync(form.values)
    ? computeSwimThresholdPace(form.values.time400mSec, form.values.time200mSec)
    : null;

  return (
    <FormSheet
      title={t('profile.fields.swimPace')}
      form={form}
      submitLabel={t('profile.calculator.submit')}
      onClose={onClose}
    >
      <Text variant="caption" tone="secondary">
        {t('profile.calculator.swimHint')}
      </Text>
      <Row gap="md" align="flex-start">
        <DurationField
          fill
          name="time400mSec"
          scale="minutes"
          label={t('profile.calculator.time400m')}
        />
        <DurationField
          fill
          name="time200mSec"
          scale="minutes"
          label={t('profile.calculator.time200m')}
        />
      </Row>
      <CalculatedPace quantity="swimPace" pace={pace} />
    </FormSheet>
  );
}
