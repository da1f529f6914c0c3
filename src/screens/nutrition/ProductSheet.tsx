import { buildNutrients, NUTRIENT_NAMES, type Product } from '@taperline/domain/nutrition';
import { fuelProductFields } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button, Text, useAsyncAction } from '@/components/common';
import { FormSheet, TextField, useForm } from '@/components/forms';
import { useRecordWriter } from '@/hooks';
import { useRecordSaver } from '@/hooks/useRecordSaver';
import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmations';
import { NutrientFields } from './NutrientFields';

/** An empty amount is saved as 0. */
const productSchema = yup.object({
  name: fuelProductFields.name.trim(),
  carbG: fuelProductFields.carbG.nullable().test(
    'hasNutrient',
    () => i18n.t('nutrition.products.emptyError'),
    (_, { parent }) => NUTRIENT_NAMES.some((name) => parent[name] > 0),
  ),
  fluidMl: fuelProductFields.fluidMl.nullable(),
  sodiumMg: fuelProductFields.sodiumMg.nullable(),
  caffeineMg: fuelProductFields.caffeineMg.nullable(),
});

interface ProductSheetProps {
  /** Omit to add a product. */
  product?: Product;
  onCreated: (productId: string) => Promise<void>;
  onClose: () => void;
}

export function ProductSheet({ product, onCreated, onClose }: ProductSheetProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const saveProduct = useRecordSaver('fuelProduct', product);

  const form = useForm({
    schema: productSchema,
    initialValues: {
      name: product?.name ?? '',
      carbG: product?.carbG ?? null,
      fluidMl: product?.fluidMl ?? null,
      sodiumMg: product?.sodiumMg ?? null,
      caffeineMg: product?.caffeineMg ?? null,
    },
    onSubmit: async (values) => {
      const fields = { name: values.name, ...buildNutrients((name) => values[name] ?? 0) };
      const id = await saveProduct(fields);
      if (!product) await onCreated(id);
      onClose();
    },
  });

  const [deleteProduct] = useAsyncAction(async ({ id, name }: Product) => {
    const isConfirmed = await requestConfirmation({
      title: t('nutrition.products.deleteTitle', { name }),
      message: t('nutrition.products.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeRecords([{ action: 'delete', kind: 'fuelProduct', id }]);
    onClose();
  });

  return (
    <FormSheet
      title={t(product ? 'nutrition.products.edit' : 'nutrition.products.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="name" label={t('nutrition.products.name')} />
      <Text variant="caption" tone="secondary">
        {t('nutrition.products.servingHint')}
      </Text>
      <NutrientFields />
      {product && (
        <Button
          variant="surface"
          tone="error"
          label={t('nutrition.products.delete')}
          onPress={() => deleteProduct(product)}
        />
      )}
    </FormSheet>
  );
}
