import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/common';
import { SPACE } from '@/theme';

export interface LegendItem {
  label: string;
  color: string;
  isOutlined?: boolean;
}

export function Swatch({ color, isOutlined }: Omit<LegendItem, 'label'>): ReactNode {
  return (
    <View
      style={[styles.swatch, { borderColor: color }, !isOutlined && { backgroundColor: color }]}
    />
  );
}

export function Legend({ items }: { items: readonly LegendItem[] }): ReactNode {
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, ...swatch }) => (
        <Row key={label} style={styles.item}>
          <Swatch {...swatch} />
          <Text variant="micro" tone="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, columnGap: SPACE.md, rowGap: SPACE.xs },
  item: { gap: 6 },
  swatch: { width: 9, height: 9, borderWidth: 1, borderRadius: 3 },
});
