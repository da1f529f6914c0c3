import {
  alternateLegs,
  getSwimrunTotals,
  MAX_SWIM_COUNT,
  SWIMRUN_ORDERS,
} from '@taperline/domain/races';
import {
  defineEnum,
  defineInteger,
  defineNumber,
  MAX_DISTANCE_KM,
  MIN_RACE_DISTANCE_KM,
  type RaceLeg,
} from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Row } from '@/components/common';
import { ChoiceField, FormSheet, NumberField, QuantityField, useForm } from '@/components/forms';

const totalKmSchema = defineNumber(MIN_RACE_DISTANCE_KM, MAX_DISTANCE_KM / 2);
const equalLegsSchema = yup.object({
  swimCount: defineInteger(1, MAX_SWIM_COUNT),
  swimKm: totalKmSchema,
  runKm: totalKmSchema,
  order: defineEnum(SWIMRUN_ORDERS),
});

export interface LegEntrySheetProps {
  legs: readonly RaceLeg[];
  onSubmit: (legs: RaceLeg[]) => Promise<unknown>;
  onClose: () => void;
}

/** Turns a swimrun's totals and its number of swims into alternating legs. */
export function EqualLegsSheet({ legs, onSubmit, onClose }: LegEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { swimKm, runKm, runTerrain } = getSwimrunTotals(legs);
  const form = useForm({
    schema: equalLegsSchema,
    initialValues: {
      swimCount: null,
      swimKm: swimKm || null,
      runKm: runKm || null,
      order: legs[0]?.sport === 'swim' ? 'swimFirst' : 'runFirst',
    },
    onSubmit: ({ swimCount, order, ...totals }) =>
      onSubmit(alternateLegs({ ...totals, runTerrain }, swimCount, order)).then(onClose),
  });
  return (
    <FormSheet
      title={t('legs.equal.title')}
      submitLabel={t('legs.useLegs')}
      form={form}
      onClose={onClose}
    >
      <NumberField autoFocus name="swimCount" label={t('legs.equal.swimCount')} />
      <Row gap="md" align="flex-start">
        <QuantityField fill name="swimKm" quantity="distance" label={t('legs.equal.swimKm')} />
        <QuantityField fill name="runKm" quantity="distance" label={t('legs.equal.runKm')} />
      </Row>
      <ChoiceField
        name="order"
        label={t('legs.equal.order')}
        options={SWIMRUN_ORDERS.map((value) => ({ value, label: t(`legs.equal.orders.${value}`) }))}
      />
    </FormSheet>
  );
}
