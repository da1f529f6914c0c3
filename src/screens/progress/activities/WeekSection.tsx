import type { ActivityWeek, SportTotal } from '@taperline/domain/analysis';
import {
  addCalendarDays,
  getWeekRange,
  getWeekStart,
  type CalendarDate,
} from '@taperline/domain/dates';
import type { Workout } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardHeader, Column, Row, RowGroup, SportIcon, Text } from '@/components/common';
import { describeDistance, formatFigure } from '@/i18n/activities';
import { formatCalendarDate } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';
import { ActivityRow } from './ActivityRow';

function formatWeekTitle(startDate: CalendarDate, today: CalendarDate, t: TFunction): string {
  if (startDate === getWeekStart(today)) return t('activities.list.thisWeek');
  if (startDate === getWeekStart(addCalendarDays(today, -7))) return t('activities.list.lastWeek');
  const endDate = getWeekRange(startDate).to;
  const isCurrentYear = endDate.slice(0, 4) === today.slice(0, 4);
  const endText = formatCalendarDate(endDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  return `${formatCalendarDate(startDate, 'dayMonth')} – ${endText}`;
}

function SportTotalLabel({ total }: { total: SportTotal }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const text =
    formatFigure(describeDistance(total, units, 1)) ?? formatMinutes(total.durationSec / 60);
  return (
    <Row gap="xs" accessible role="img" aria-label={`${t(`common.sports.${total.sport}`)} ${text}`}>
      <SportIcon sport={total.sport} size={16} />
      <Text variant="label" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}

interface WeekSectionProps {
  week: ActivityWeek;
  matchedWorkouts: readonly Workout[];
  today: CalendarDate;
}

export const WeekSection = memo(function WeekSection({
  week,
  matchedWorkouts,
  today,
}: WeekSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const volume = t('workouts.volume', {
    duration: formatMinutes(week.durationSec / 60),
    load: formatNumber(week.load),
  });
  return (
    <Column gap="xs">
      <CardHeader title={formatWeekTitle(week.startDate, today, t)} detail={volume} />
      <Row wrap style={styles.sportTotals}>
        {week.sportTotals.map((total) => (
          <SportTotalLabel key={total.sport} total={total} />
        ))}
      </Row>
      <RowGroup>
        {week.activities.map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            workout={matchedWorkouts.find(({ activityId }) => activityId === activity.id)}
          />
        ))}
      </RowGroup>
    </Column>
  );
});

const styles = StyleSheet.create({ sportTotals: { columnGap: SPACE.md } });
