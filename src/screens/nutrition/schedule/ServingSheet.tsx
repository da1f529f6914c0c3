import {
  addFuelItem,
  buildFuelPlan,
  removeFuelItem,
  replaceFuelItem,
  type FuelEntry,
  type NutritionPlanFields,
} from '@taperline/domain/nutrition';
import type { FuelItem } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useAsyncAction } from '@/components/common';
import { FormSheet, NumberField, SegmentedField, SelectField, useForm } from '@/components/forms';
import type { FuelPlanBodyProps } from '../FuelPlanScreen';
import { CaffeineWarnings } from '../FuelWarnings';
import { usePlanWriter } from '../usePlanWriter';
import { convertItemToValues, convertValuesToItem, createServingSchema } from './servingSchema';

const NEW_SERVING_VALUES = { productId: 'gel', isBeforeStart: false, hours: 0, minutes: null };

interface ServingSheetProps extends FuelPlanBodyProps {
  /** Omit to add a serving. */
  entry?: FuelEntry;
  onClose: () => void;
}

export function ServingSheet({
  plan: { fields },
  products,
  entry,
  onClose,
}: ServingSheetProps): ReactNode {
  const { t } = useTranslation();
  const writePlan = usePlanWriter();
  const schema = createServingSchema(fields);

  function applyItem(item: FuelItem): NutritionPlanFields {
    return {
      ...fields,
      ...(entry ? replaceFuelItem(fields, entry, item) : addFuelItem(fields, item)),
    };
  }

  const form = useForm({
    schema,
    initialValues: entry ? convertItemToValues(entry) : NEW_SERVING_VALUES,
    onSubmit: async (values) => {
      const item = convertValuesToItem(values);
      const isUnchanged = item.minute === entry?.minute && item.productId === entry.productId;
      if (!isUnchanged) await writePlan(applyItem(item));
      onClose();
    },
  });
  const [removeEntry] = useAsyncAction(async (removedEntry: FuelEntry) => {
    await writePlan({ ...fields, ...removeFuelItem(fields, removedEntry) });
    onClose();
  }, t('common.errors.save'));

  // While the form is submitting, `fields` may already hold the item.
  const previewPlan =
    !form.isSubmitting && schema.isValidSync(form.values)
      ? buildFuelPlan(applyItem(convertValuesToItem(form.values)), products)
      : null;

  return (
    <FormSheet
      title={t(entry ? 'nutrition.schedule.edit' : 'nutrition.schedule.add')}
      form={form}
      onClose={onClose}
    >
      <SelectField
        name="productId"
        label={t('nutrition.schedule.product')}
        options={products.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <SegmentedField
        name="isBeforeStart"
        label={t('nutrition.schedule.when')}
        options={[
          { value: true, label: t('nutrition.schedule.beforeStart') },
          { value: false, label: t('nutrition.schedule.afterStart') },
        ]}
      />
      <Row gap="md" align="flex-start">
        <NumberField fill name="hours" label={t('nutrition.schedule.hours')} />
        <NumberField fill name="minutes" label={t('nutrition.schedule.minutes')} />
      </Row>
      {previewPlan && <CaffeineWarnings plan={previewPlan} />}
      {entry && (
        <Button
          variant="surface"
          tone="error"
          label={t('common.actions.remove')}
          onPress={() => removeEntry(entry)}
        />
      )}
    </FormSheet>
  );
}
