import { useNavigation } from '@react-navigation/native';
import {
  getMainNutrient,
  listFuelToPack,
  type FuelPlan,
  type ProductCount,
} from '@taperline/domain/nutrition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardHeader, Column, Row, Text, TextButton } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { applyOpacity, RADIUS, SPACE, useTheme } from '@/theme';
import { describeServing, getNutrientColor } from './formatting';

function PackedProduct({ product, count }: ProductCount): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nutrient = getMainNutrient(product);
  const backgroundColor = applyOpacity(getNutrientColor(colors, nutrient), 0.22);
  return (
    <Row
      accessible
      role="group"
      aria-label={t('nutrition.productCount', { name: product.name, count })}
      gap="sm"
      style={styles.product}
    >
      <Column align="center" justify="center" style={[styles.count, { backgroundColor }]}>
        <Text variant="strong" weight={800} isTabular>{`${count}×`}</Text>
      </Column>
      <Column fill>
        <Text variant="label" weight={700}>
          {product.name}
        </Text>
        <Text variant="micro" tone="secondary">
          {describeServing(product, useUnits(), [nutrient])}
        </Text>
      </Column>
    </Row>
  );
}

export function PackingCard({
  plan,
  isEditable,
}: {
  plan: FuelPlan;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = listFuelToPack(plan);
  return (
    <Card>
      <CardHeader title={t('nutrition.packing.title')}>
        {isEditable && (
          <TextButton
            label={t('nutrition.products.title')}
            onPress={() =>
              navigation.navigate('FuelProducts', { raceId: plan.fields.plannedRaceId })
            }
          />
        )}
      </CardHeader>
      <Row wrap align="flex-start" style={styles.grid}>
        {counts.map((productCount) => (
          <PackedProduct key={productCount.product.id} {...productCount} />
        ))}
        {counts.length === 0 && <Text tone="secondary">{t('nutrition.packing.empty')}</Text>}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACE.md },
  product: { flexGrow: 1, width: '50%', minWidth: 140, paddingRight: SPACE.sm },
  count: {
    alignSelf: 'flex-start',
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.thumbnail,
  },
});
