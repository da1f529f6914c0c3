import { getMainNutrient, type FuelEntry, type FuelStop } from '@taperline/domain/nutrition';
import type { TimedLeg } from '@taperline/domain/records';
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

interface StopCardProps {
  stop: FuelStop;
  legs: readonly TimedLeg[];
  /** Omit for a read-only plan. */
  onEdit?: (entry: FuelEntry) => void;
}

export function StopCard({
  stop: { minute, position, aidStationName, entries },
  legs,
  onEdit,
}: StopCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const locationLines = [
    minute < 0 && t('nutrition.schedule.beforeStart'),
    position && legs.length > 1 && formatLegName(legs, position.legIndex),
    position && units.formatQuantity('distance', position.km),
  ];

  return (
    <Card isFlush>
      <Row align="flex-start">
        <Column accessible style={styles.time}>
          <Text variant="section" isTabular maxFontSizeMultiplier={1.3}>
            {formatHoursAndMinutes(minute)}
          </Text>
          <Text variant="micro" tone="secondary">
            {locationLines.filter(Boolean).join(' ')}
          </Text>
          {aidStationName !== null && (
            <Text variant="micro" weight={700} tone="brand" numberOfLines={2}>
              {formatCheckpointName(aidStationName)}
            </Text>
          )}
        </Column>
        <Column fill>
          {entries.map((entry, index) => (
            <ListRow
              key={index}
              leading={<Swatch color={getNutrientColor(colors, getMainNutrient(entry.product))} />}
              title={entry.product.name}
              hint={describeServing(entry.product, units, [getMainNutrient(entry.product)])}
              onPress={onEdit && (() => onEdit(entry))}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { width: 92, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
});
