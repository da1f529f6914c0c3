import { isGenericProduct, type Product } from '@taperline/domain/nutrition';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CheckRow,
  IconButton,
  ReadOnlyNotice,
  RowGroup,
  ScreenBody,
  Text,
  useAsyncAction,
} from '@/components/common';
import { useIsPro } from '@/hooks';
import { useUnits } from '@/i18n/units';
import type { ScreenProps } from '@/navigation/routes';
import { describeServing } from './formatting';
import { FuelPlanScreen, type FuelPlanBodyProps } from './FuelPlanScreen';
import { FuelWarnings } from './FuelWarnings';
import { ProductSheet } from './ProductSheet';
import { usePlanWriter } from './usePlanWriter';

function ProductList({ plan, products }: FuelPlanBodyProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const isPro = useIsPro();
  const writePlan = usePlanWriter();
  const [sheet, setSheet] = useState<{ product?: Product } | null>(null);
  const { productIds } = plan.fields;
  const ownProducts = products.filter((product) => !isGenericProduct(product));

  const [setProductSelected] = useAsyncAction((productId: string, isSelected: boolean) => {
    const otherIds = productIds.filter((id) => id !== productId);
    return writePlan({
      ...plan.fields,
      productIds: isSelected ? [...otherIds, productId] : otherIds,
    });
  }, t('common.errors.save'));

  function renderProduct(product: Product): ReactNode {
    return (
      <CheckRow
        key={product.id}
        title={product.name}
        hint={describeServing(product, units)}
        isChecked={productIds.includes(product.id)}
        disabled={!isPro}
        onChange={(isChecked) => setProductSelected(product.id, isChecked)}
      >
        {isPro && !isGenericProduct(product) && (
          <IconButton
            icon="create-outline"
            tone="secondary"
            label={t('nutrition.products.editNamed', { name: product.name })}
            onPress={() => setSheet({ product })}
          />
        )}
      </CheckRow>
    );
  }

  return (
    <ScreenBody
      footer={
        isPro && (
          <Button
            isLarge
            icon="add"
            label={t('nutrition.products.add')}
            onPress={() => setSheet({})}
          />
        )
      }
    >
      {isPro ? (
        <Text tone="secondary">{t('nutrition.products.introduction')}</Text>
      ) : (
        <ReadOnlyNotice raceId={plan.fields.plannedRaceId} />
      )}
      {ownProducts.length > 0 && (
        <RowGroup title={t('nutrition.products.own')}>{ownProducts.map(renderProduct)}</RowGroup>
      )}
      <RowGroup title={t('nutrition.products.generic')}>
        {products.filter(isGenericProduct).map(renderProduct)}
      </RowGroup>
      <FuelWarnings plan={plan} />
      {sheet && (
        <ProductSheet
          product={sheet.product}
          onCreated={(id) => setProductSelected(id, true)}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenBody>
  );
}

export function FuelProductsScreen({ route }: ScreenProps<'FuelProducts'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FuelPlanScreen
      title={t('nutrition.products.title')}
      raceId={route.params.raceId}
      Body={ProductList}
    />
  );
}
