import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@taperline/domain/dates';
import { summarizeLoad, type DailyLoad } from '@taperline/domain/load';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DailyLoadChart } from '@/components/charts';
import { Card, Column, Figure, Row, Text } from '@/components/common';
import { formatCalendarDate } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';
import { LOAD_VIEW_PARAMS } from '@/navigation/tabParams';
import { SPACE } from '@/theme';

interface LoadCardProps {
  /** The 7 days that end on `today`. */
  dailyLoads: readonly DailyLoad[];
  today: CalendarDate;
}

export function LoadCard({ dailyLoads, today }: LoadCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const navigation = useNavigation();
  const { sevenDayLoad, plannedTodayLoad } = summarizeLoad(dailyLoads, today);
  const ticks = dailyLoads.map(({ date }, index) => ({
    value: index,
    label: formatCalendarDate(date, 'weekdayNarrow'),
  }));

  return (
    <Card onPress={() => navigation.navigate('Tabs', LOAD_VIEW_PARAMS)} style={styles.card}>
      <Column fill>
        <Text variant="label" tone="secondary">
          {t('load.sevenDay')}
        </Text>
        <Row wrap align="baseline" style={styles.figures}>
          <Figure variant="display" value={formatNumber(sevenDayLoad)} />
          {plannedTodayLoad > 0 && (
            <Text variant="micro" tone="secondary">
              {t('load.plannedToday', { load: formatNumber(plannedTodayLoad) })}
            </Text>
          )}
        </Row>
      </Column>
      <View aria-hidden style={styles.chart}>
        <DailyLoadChart dailyLoads={dailyLoads} today={today} ticks={ticks} height={64} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  figures: { columnGap: SPACE.sm },
  chart: { width: 112 },
});
