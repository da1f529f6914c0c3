import {
  classifySweatLoss,
  computeSweatLoss,
  isPlausibleSweatLoss,
  revisePlan,
  sweatTestFields,
  type NutritionPlanFields,
} from '@taperline/domain/nutrition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button, Notice, Row, Text, useAsyncAction } from '@/components/common';
import { FormSheet, NumberField, QuantityField, useForm } from '@/components/forms';
import { i18n } from '@/i18n';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { usePlanWriter } from './usePlanWriter';

const measurementsSchema = yup.object(sweatTestFields);

const sweatTestSchema = measurementsSchema.shape({
  weightAfterKg: sweatTestFields.weightAfterKg.test(
    'plausibleLoss',
    () => i18n.t('nutrition.sweatTest.implausible'),
    (_, { parent }) =>
      !measurementsSchema.isValidSync(parent) || isPlausibleSweatLoss(computeSweatLoss(parent)),
  ),
});

export function SweatTestSheet({
  fields,
  onClose,
}: {
  fields: NutritionPlanFields;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useUnits();
  const writePlan = usePlanWriter();

  async function saveLoss(sweatLossMlPerHour: number | null): Promise<void> {
    const sweat =
      sweatLossMlPerHour === null ? fields.sweat : classifySweatLoss(sweatLossMlPerHour);
    await writePlan(revisePlan(fields, { sweat, sweatLossMlPerHour }));
    onClose();
  }

  const [clearResult] = useAsyncAction(() => saveLoss(null), t('common.errors.save'));
  const form = useForm({
    schema: sweatTestSchema,
    initialValues: { weightBeforeKg: null, weightAfterKg: null, drinkMl: 0, durationMin: 60 },
    onSubmit: (measurements) => saveLoss(computeSweatLoss(measurements)),
  });
  const lossMlPerHour = sweatTestSchema.isValidSync(form.values)
    ? computeSweatLoss(form.values)
    : null;

  return (
    <FormSheet title={t('nutrition.sweatTest.title')} form={form} onClose={onClose}>
      <Text tone="secondary">{t('nutrition.sweatTest.instructions')}</Text>
      <Row gap="md" align="flex-start">
        <QuantityField
          fill
          name="weightBeforeKg"
          quantity="weight"
          label={t('nutrition.sweatTest.weightBefore')}
        />
        <QuantityField
          fill
          name="weightAfterKg"
          quantity="weight"
          label={t('nutrition.sweatTest.weightAfter')}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <QuantityField
          fill
          name="drinkMl"
          quantity="fluid"
          label={t('nutrition.sweatTest.drink')}
        />
        <NumberField
          fill
          name="durationMin"
          label={t('nutrition.sweatTest.duration')}
          unit={t('common.minuteUnit')}
        />
      </Row>
      {lossMlPerHour !== null && (
        <Notice
          tone="success"
          message={joinFacts(
            t('nutrition.sweatTest.loss', { amount: formatQuantity('fluid', lossMlPerHour) }),
            t('nutrition.targets.sweat', {
              level: t(`nutrition.sweatLevels.${classifySweatLoss(lossMlPerHour)}`),
            }),
          )}
        />
      )}
      {fields.sweatLossMlPerHour !== null && (
        <Button
          variant="surface"
          label={t('nutrition.sweatTest.clear')}
          onPress={() => clearResult()}
        />
      )}
    </FormSheet>
  );
}
