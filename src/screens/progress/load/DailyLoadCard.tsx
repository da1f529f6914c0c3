import type { CalendarDate } from '@taperline/domain/dates';
import type { DailyLoad } from '@taperline/domain/load';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DailyLoadChart, Legend } from '@/components/charts';
import { Card, CardHeader } from '@/components/common';
import { formatCalendarDate } from '@/i18n/dates';
import { useTheme } from '@/theme';

const DAYS_PER_TICK = 14;

export function DailyLoadCard({
  dailyLoads,
  today,
}: {
  dailyLoads: readonly DailyLoad[];
  today: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ticks = dailyLoads.flatMap(({ date }, index) =>
    index % DAYS_PER_TICK === 0 || index === dailyLoads.length - 1
      ? { value: index, label: formatCalendarDate(date, 'dayMonth') }
      : [],
  );
  const legendItems = [
    { label: t('load.daily.recent'), color: colors.brandStroke },
    { label: t('load.daily.planned'), color: colors.brandStroke, isOutlined: true },
  ];
  return (
    <Card>
      <CardHeader title={t('load.daily.title')} detail={<Legend items={legendItems} />} />
      <DailyLoadChart
        hasValueAxis
        dailyLoads={dailyLoads}
        today={today}
        ticks={ticks}
        height={136}
      />
    </Card>
  );
}
