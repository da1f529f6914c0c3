import {
  buildFuelPlan,
  replaceFuelItems,
  type NutritionPlanFields,
} from '@taperline/domain/nutrition';
import type { FuelItem } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, useAsyncAction } from '@/components/common';
import { FormSheet, NumberField, SegmentedField, SelectField, useForm } from '@/components/forms';
import type { FuelPlanBodyProps } from '../FuelPlanScreen';
import { CaffeineWarnings } from '../FuelWarnings';
import { usePlanWriter } from '../usePlanWriter';
import { convertItemToValues, convertValuesToItems, createServingSchema } from './servingSchema';

const NEW_SERVING_VALUES = {
  productId: 'gel',
  servingCount: 1,
  isBeforeStart: false,
  hours: 0,
  minutes: null,
};

interface ServingSheetProps extends FuelPlanBodyProps {
  /** Selects every serving of one product at one minute. Omit to add servings. */
  item?: FuelItem;
  onClose: () => void;
}

export function ServingSheet({
  plan: { fields, entries },
  products,
  item,
  onClose,
}: ServingSheetProps): ReactNode {
  const { t } = useTranslation();
  const writePlan = usePlanWriter();
  const schema = createServingSchema(fields);
  const selectedEntries = entries.filter(
    ({ minute, productId }) => minute === item?.minute && productId === item.productId,
  );

  function replaceSelectedEntries(replacements: FuelItem[]): NutritionPlanFields {
    return { ...fields, ...replaceFuelItems(fields, selectedEntries, replacements) };
  }

  async function saveItems(items: FuelItem[]): Promise<void> {
    await writePlan(replaceSelectedEntries(items));
    onClose();
  }

  const form = useForm({
    schema,
    initialValues: item ? convertItemToValues(item, selectedEntries.length) : NEW_SERVING_VALUES,
    onSubmit: (values, editedValues) =>
      Object.keys(editedValues).length > 0 ? saveItems(convertValuesToItems(values)) : onClose(),
  });
  const [removeServings] = useAsyncAction(() => saveItems([]), t('common.errors.save'));

  // While the form is submitting, `fields` may already hold the items.
  const previewPlan =
    !form.isSubmitting && schema.isValidSync(form.values)
      ? buildFuelPlan(replaceSelectedEntries(convertValuesToItems(form.values)), products)
      : null;

  return (
    <FormSheet
      title={t(item ? 'nutrition.schedule.edit' : 'nutrition.schedule.add')}
      form={form}
      onClose={onClose}
    >
      {previewPlan && <CaffeineWarnings plan={previewPlan} />}
      <Row gap="md" align="flex-start">
        <SelectField
          fill
          name="productId"
          label={t('nutrition.schedule.product')}
          options={products.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <Column style={styles.servingCount}>
          <NumberField name="servingCount" label={t('nutrition.schedule.servingCount')} />
        </Column>
      </Row>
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
      {item && (
        <Button
          variant="surface"
          tone="error"
          label={t('common.actions.remove')}
          onPress={() => removeServings()}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ servingCount: { width: '28%' } });
