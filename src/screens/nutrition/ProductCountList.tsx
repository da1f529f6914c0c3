import {
  getMainNutrient,
  isDrink,
  WATER_PRODUCT_ID,
  type ProductCount,
} from '@taperline/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/charts';
import { Column, Row, Text } from '@/components/common';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { SPACE, useTheme } from '@/theme';
import { getNutrientColor } from './formatting';

function ProductCountRow({ product, count }: ProductCount): ReactNode {
  const units = useUnits();
  const { colors } = useTheme();
  const amount = joinFacts(
    product.id !== WATER_PRODUCT_ID && `× ${count}`,
    isDrink(product) && units.formatQuantity('fluid', product.fluidMl * count),
  );
  return (
    <Row gap="sm">
      <Swatch color={getNutrientColor(colors, getMainNutrient(product))} />
      <Column fill>
        <Text variant="caption" tone="secondary">
          {product.name}
        </Text>
      </Column>
      <Text variant="label" weight={700} isTabular>
        {amount}
      </Text>
    </Row>
  );
}

export function ProductCountList({ counts }: { counts: readonly ProductCount[] }): ReactNode {
  return (
    <Column gap="xs" style={styles.list}>
      {counts.map((productCount) => (
        <ProductCountRow key={productCount.product.id} {...productCount} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACE.xs } });
