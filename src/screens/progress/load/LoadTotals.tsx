import type { LoadSummary } from '@taperline/domain/load';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Figure, Notice, Row, Text } from '@/components/common';
import { useUnits } from '@/i18n/units';

function LoadTile({
  label,
  load,
  detail,
}: {
  label: string;
  load: number;
  detail: string;
}): ReactNode {
  const { formatNumber } = useUnits();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(load)}, ${detail}`}
      style={styles.tile}
    >
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Figure variant="display" value={formatNumber(load)} />
      <Text variant="micro" tone="secondary">
        {detail}
      </Text>
    </Card>
  );
}

export function LoadTotals({ summary }: { summary: LoadSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const sevenDayDetail =
    summary.plannedTodayLoad > 0
      ? t('load.plannedToday', { load: formatNumber(summary.plannedTodayLoad) })
      : t('load.previousWeek', { load: formatNumber(summary.previousSevenDayLoad) });
  return (
    <>
      <Row gap="md" align="stretch">
        <LoadTile label={t('load.sevenDay')} load={summary.sevenDayLoad} detail={sevenDayDetail} />
        <LoadTile
          label={t('load.twentyEightDay')}
          load={summary.twentyEightDayLoad}
          detail={t('load.weeklyAverage', { load: formatNumber(summary.meanWeeklyLoad) })}
        />
      </Row>
      {summary.twentyEightDayLoad === 0 && <Notice message={t('load.empty')} />}
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 2 } });
