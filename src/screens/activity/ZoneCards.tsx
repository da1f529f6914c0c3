import { getZoneSport, listZoneDistributions, type Samples } from '@taperline/domain/analysis';
import { computePercentages } from '@taperline/domain/math';
import type { Activity, ActivitySport, ZoneDistribution } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import { getMetricQuantity } from '@taperline/domain/zones';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShareBar, Swatch } from '@/components/charts';
import { Card, CardHeader, Column, Row, Text } from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { useUnits } from '@/i18n/units';
import { getZoneColor, useTheme } from '@/theme';

function ZoneCard({
  sport,
  distribution,
}: {
  sport: ActivitySport;
  distribution: ZoneDistribution;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatQuantity } = useUnits();
  const { metric, threshold, zoneSec } = distribution;
  const quantity = getMetricQuantity(getZoneSport(sport), metric);
  const percentages = computePercentages(zoneSec);
  const zones = zoneSec.map((seconds, index) => ({
    name: t('common.zone', { index: index + 1 }),
    color: getZoneColor(colors, index + 1),
    value: seconds,
    share: t('activities.zones.percent', { percent: percentages[index] }),
  }));

  return (
    <Card>
      <CardHeader
        title={t(`activities.zones.titles.${metric}`)}
        detail={
          threshold
            ? t('activities.zones.threshold', { value: formatQuantity(quantity, threshold) })
            : undefined
        }
      />
      <ShareBar
        label={zones.map(({ name, share }) => `${name} ${share}`).join(', ')}
        shares={zones}
      />
      <Row wrap gap="xs" justify="space-between">
        {zones.map(({ name, color, value, share }) => (
          <Column key={name} accessible style={styles.zone}>
            <Row gap="xs">
              <Swatch color={color} />
              <Text variant="micro" tone="secondary">
                {name}
              </Text>
            </Row>
            <Text variant="strong" isTabular>
              {share}
            </Text>
            <Text variant="micro" tone="secondary" isTabular>
              {formatClockTime(value)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function ZoneCards({
  activity,
  samples,
}: {
  activity: Activity;
  samples: Samples | null;
}): ReactNode {
  const settings = useZoneSettings();
  const { sport, zoneDistributions } = activity;
  const distributions = useMemo(
    () =>
      samples
        ? listZoneDistributions(samples, sport, settings, zoneDistributions)
        : zoneDistributions,
    [samples, sport, settings, zoneDistributions],
  );
  return distributions.map((distribution) => (
    <ZoneCard key={distribution.metric} sport={sport} distribution={distribution} />
  ));
}

// The minimum width aligns the zones of one card with those of the next.
const styles = StyleSheet.create({ zone: { minWidth: 44 } });
