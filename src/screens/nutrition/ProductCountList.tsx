import { getMainNutrient, WATER_PRODUCT_ID, type ProductCount } from '@taperline/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { SPACE, useTheme } from '@/theme';
import { getNutrientColor } from './formatting';

const DOT_SIZE = 8;

function ProductCountRow({ product, count }: ProductCount): ReactNode {
  const units = useUnits();
  const { colors } = useTheme();
  const backgroundColor = getNutrientColor(colors, getMainNutrient(product));
  const amount =
    product.id === WATER_PRODUCT_ID
      ? units.formatQuantity('fluid', product.fluidMl * count)
      : `× ${count}`;
  return (
    <Row gap="sm">
      <View style={[styles.dot, { backgroundColor }]} />
      <Text variant="caption" tone="secondary" style={styles.name}>
        {product.name}
      </Text>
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

const styles = StyleSheet.create({
  list: { paddingVertical: SPACE.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  name: { flex: 1 },
});
