import {
  areSwimTimesConsistent,
  computeSwimTrialPace,
  computeThresholdPace,
  computeVdot,
} from '@taperline/domain/plans';
import { RACE_PRESETS, sumLegDistances } from '@taperline/domain/races';
import { defineNumber } from '@taperline/domain/records';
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

const ROAD_RUN_PRESETS = RACE_PRESETS.run.filter(({ legs }) => legs[0]?.terrain !== 'trail');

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
        options={ROAD_RUN_PRESETS.map(({ id, legs }) => ({
          value: sumLegDistances(legs),
          label: t(`races.presets.${id}`),
        }))}
      />
      <DurationField name="timeSec" scale="hours" label={t('profile.calculator.time')} />
      <CalculatedPace quantity="pace" pace={pace} />
    </FormSheet>
  );
}

export function SwimThresholdCalculator({ onResult, onClose }: CalculatorProps): ReactNode {
  const { t } = useTranslation();
  const { system, getSymbol } = useUnits();
  const unit = getSymbol('swimDistance');
  const schema = yup.object({
    time400Sec: defineNumber(200, 1200).test(
      'consistent',
      t('profile.calculator.inconsistentTimes', { unit }),
      (time400Sec, { parent }) =>
        !parent.time200Sec || areSwimTimesConsistent({ ...parent, time400Sec }, system),
    ),
    time200Sec: defineNumber(90, 600),
  });
  const form = useForm({
    schema,
    initialValues: { time400Sec: null, time200Sec: null },
    onSubmit: (times) => onResult(computeSwimTrialPace(times, system)),
  });
  const pace = schema.isValidSync(form.values) ? computeSwimTrialPace(form.values, system) : null;

  return (
    <FormSheet
      title={t('profile.fields.swimPace')}
      form={form}
      submitLabel={t('profile.calculator.submit')}
      onClose={onClose}
    >
      <Text variant="caption" tone="secondary">
        {t('profile.calculator.swimHint', { unit })}
      </Text>
      <Row gap="md" align="flex-start">
        <DurationField
          fill
          name="time400Sec"
          scale="minutes"
          label={t('profile.calculator.time400', { unit })}
        />
        <DurationField
          fill
          name="time200Sec"
          scale="minutes"
          label={t('profile.calculator.time200', { unit })}
        />
      </Row>
      <CalculatedPace quantity="swimPace" pace={pace} />
    </FormSheet>
  );
}
