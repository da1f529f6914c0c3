import {
  buildNutrients,
  clearHourEdit,
  mergeHourEdit,
  NUTRIENT_NAMES,
  revisePlan,
  type NutritionPlanFields,
} from '@taperline/domain/nutrition';
import { nutrientFields, type NutritionHour } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button, useAsyncAction } from '@/components/common';
import { FormSheet, useForm } from '@/components/forms';
import { NutrientFields } from './NutrientFields';
import { usePlanWriter } from './usePlanWriter';

const hourSchema = yup.object(nutrientFields);

interface HourSheetProps {
  fields: NutritionPlanFields;
  row: NutritionHour;
  isEdited: boolean;
  onClose: () => void;
}

export function HourSheet({ fields, row, isEdited, onClose }: HourSheetProps): ReactNode {
  const { t } = useTranslation();
  const writePlan = usePlanWriter();
  const initialValues = buildNutrients((name) => Math.round(row[name]));

  async function saveEdits(hourEdits: NutritionPlanFields['hourEdits']): Promise<void> {
    await writePlan(revisePlan(fields, { hourEdits }));
    onClose();
  }

  const [resetHour] = useAsyncAction(() => saveEdits(clearHourEdit(fields, row.hour)));
  const form = useForm({
    schema: hourSchema,
    initialValues,
    onSubmit: async (values) => {
      const changedNames = NUTRIENT_NAMES.filter((name) => values[name] !== initialValues[name]);
      if (changedNames.length === 0) return onClose();
      const amounts = Object.fromEntries(changedNames.map((name) => [name, values[name]]));
      await saveEdits(mergeHourEdit(fields, row.hour, amounts));
    },
  });

  return (
    <FormSheet
      title={t('nutrition.hourly.sheetTitle', { count: row.hour })}
      form={form}
      onClose={onClose}
    >
      <NutrientFields hasCaffeine={fields.usesCaffeine} />
      {isEdited && (
        <Button variant="surface" label={t('nutrition.hourly.reset')} onPress={() => resetHour()} />
      )}
    </FormSheet>
  );
}
