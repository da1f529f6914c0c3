import type { EnduranceSport, ZoneMetric } from '@taperline/domain/records';
import type { Quantity } from '@taperline/domain/units';
import {
  getCustomZones,
  getMetricQuantity,
  getThreshold,
  getZoneRanges,
  type ZoneRange,
} from '@taperline/domain/zones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  CardHeader,
  Figure,
  Row,
  Text,
  TextButton,
  useAsyncAction,
} from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { useZoneWriter } from '@/hooks/useZoneWriter';
import { useUnits } from '@/i18n/units';
import { requestConfirmation } from '@/stores/confirmations';
import { getZoneColor, useTheme } from '@/theme';
import { ZoneSheet } from './ZoneSheet';

function ZoneRow({ range, quantity }: { range: ZoneRange; quantity: Quantity }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatValue, getSymbol } = useUnits();
  const { index, lower, upper } = range;
  const name = t('zones.names', { returnObjects: true })[index - 1];
  return (
    <Row accessible gap="sm">
      <Row style={styles.badge}>
        <Badge label={t('common.zone', { index })} tint={getZoneColor(colors, index)} />
      </Row>
      <Row fill wrap justify="space-between">
        <Text variant="label">{name}</Text>
        <Figure
          variant="strong"
          value={`${formatValue(quantity, lower)}–${formatValue(quantity, upper)}`}
          unit={getSymbol(quantity)}
        />
      </Row>
    </Row>
  );
}

export function ZoneCard({
  sport,
  metric,
}: {
  sport: EnduranceSport;
  metric: ZoneMetric;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useUnits();
  const settings = useZoneSettings();
  const { resetZones } = useZoneWriter(sport, metric);
  const [isEditing, setIsEditing] = useState(false);

  const title = t(`zones.titles.${metric}`, { sport: t(`common.sports.${sport}`) });
  const quantity = getMetricQuantity(sport, metric);
  const ranges = getZoneRanges(settings, sport, metric);
  const isCustom = getCustomZones(settings, sport, metric) !== null;

  function describeSource(): string {
    if (isCustom) return t('zones.custom');
    const threshold = getThreshold(settings, sport, metric);
    if (threshold === null) return t('zones.noThreshold');
    return t('zones.fromThreshold', { threshold: formatQuantity(quantity, threshold) });
  }

  const [requestReset] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('zones.resetTitle'),
      message: t('zones.resetMessage'),
      confirmLabel: t('zones.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await resetZones();
  });

  return (
    <Card>
      <CardHeader title={t(`common.metrics.${metric}`)}>
        {isCustom && (
          <TextButton
            tone="secondary"
            label={t('zones.reset')}
            aria-label={t('zones.resetNamed', { title })}
            onPress={requestReset}
          />
        )}
        <TextButton
          label={t('common.actions.edit')}
          aria-label={t('zones.editNamed', { title })}
          onPress={() => setIsEditing(true)}
        />
      </CardHeader>
      {ranges?.map((range) => (
        <ZoneRow key={range.index} range={range} quantity={quantity} />
      ))}
      <Text variant="caption" tone="secondary">
        {describeSource()}
      </Text>
      {isEditing && (
        <ZoneSheet
          title={title}
          sport={sport}
          metric={metric}
          ranges={ranges}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 34 } });
