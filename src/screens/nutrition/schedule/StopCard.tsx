import {
  buildNutrients,
  countProducts,
  getMainNutrient,
  type FuelStop,
  type ProductCount,
} from '@taperline/domain/nutrition';
import type { FuelItem, TimedLeg } from '@taperline/domain/records';
import { formatHoursAndMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/charts';
import { Card, Column, ListRow, Row, Text } from '@/components/common';
import { formatCheckpointName, formatLegName } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import { SPACE, useTheme } from '@/theme';
import { describeServing, getNutrientColor } from '../formatting';

function ServingsRow({
  product,
  count,
  onPress,
}: ProductCount & { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const nutrient = getMainNutrient(product);
  const totals = buildNutrients((name) => product[name] * count);
  return (
    <ListRow
      leading={<Swatch color={getNutrientColor(colors, nutrient)} />}
      title={count > 1 ? t('nutrition.productCount', { name: product.name, count }) : product.name}
      hint={describeServing(totals, units, [nutrient])}
      onPress={onPress}
    />
  );
}

interface StopCardProps {
  stop: FuelStop;
  legs: readonly TimedLeg[];
  /** Omit for a read-only plan. */
  onEdit?: (item: FuelItem) => void;
}

export function StopCard({
  stop: { minute, position, aidStationName, entries },
  legs,
  onEdit,
}: StopCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const locationParts = [
    minute < 0 && t('nutrition.schedule.beforeStart'),
    position && legs.length > 1 && formatLegName(legs, position.legIndex),
    position && units.formatQuantity('distance', position.km),
  ];

  return (
    <Card isFlush>
      {aidStationName !== null && (
        <Text variant="micro" weight={700} tone="brand" numberOfLines={1} style={styles.station}>
          {formatCheckpointName(aidStationName)}
        </Text>
      )}
      <Row align="flex-start">
        <Column accessible style={styles.time}>
          <Text variant="section" isTabular maxFontSizeMultiplier={1.3}>
            {formatHoursAndMinutes(minute)}
          </Text>
          <Text variant="micro" tone="secondary">
            {locationParts.filter(Boolean).join(' ')}
          </Text>
        </Column>
        <Column fill>
          {countProducts(entries).map(({ product, count }) => (
            <ServingsRow
              key={product.id}
              product={product}
              count={count}
              onPress={onEdit && (() => onEdit({ minute, productId: product.id }))}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  station: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, marginBottom: -SPACE.xs },
  // The negative margin takes back most of the rows' own padding.
  time: { width: 92, marginRight: -SPACE.md, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
});
