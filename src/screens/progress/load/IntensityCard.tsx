import type { IntensityLevel, IntensityShare } from '@taperline/domain/load';
import { formatMinutes } from '@taperline/domain/units';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShareBar, Swatch } from '@/components/charts';
import { Card, CardHeader, Column, Divider, Row, Text } from '@/components/common';
import { useTheme, type Palette } from '@/theme';

function getLevelColor({ zones }: Palette, level: IntensityLevel): string {
  return { low: zones[1], moderate: zones[2], high: zones[3] }[level];
}

function IntensityRow({ level, durationSec, percent }: IntensityShare): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const duration = formatMinutes(durationSec / 60);
  return (
    <Row accessible gap="sm">
      <Swatch color={getLevelColor(colors, level)} />
      <Row fill wrap gap="sm" align="baseline">
        <Text variant="strong">{t(`load.intensity.levels.${level}`)}</Text>
        <Text variant="caption" tone="secondary">
          {t(`load.intensity.zones.${level}`)}
        </Text>
      </Row>
      <Text variant="caption" tone="secondary" isTabular>
        {duration}
      </Text>
      <Text variant="section" align="right" isTabular style={styles.percent}>
        {percent}%
      </Text>
    </Row>
  );
}

export function IntensityCard({ shares }: { shares: readonly IntensityShare[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = shares
    .map(({ level, percent }) => `${t(`load.intensity.levels.${level}`)} ${percent}%`)
    .join(', ');
  return (
    <Card>
      <CardHeader title={t('load.intensity.title')} detail={t('load.intensity.period')} />
      <ShareBar
        label={label}
        shares={shares.map(({ level, durationSec }) => ({
          value: durationSec,
          color: getLevelColor(colors, level),
        }))}
      />
      <Column gap="sm">
        {shares.map((share, index) => (
          <Fragment key={share.level}>
            {index > 0 && <Divider />}
            <IntensityRow {...share} />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ percent: { minWidth: 52 } });
