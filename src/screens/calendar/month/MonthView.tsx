import type { CalendarDay } from '@taperline/domain/calendar';
import {
  filterByDateRange,
  getWeekStart,
  isInDateRange,
  ISO_WEEKDAYS,
  type CalendarDate,
} from '@taperline/domain/dates';
import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Legend } from '@/components/charts';
import { Card, Column, Row, Text } from '@/components/common';
import { useToday } from '@/hooks';
import type { CalendarPeriod } from '@/hooks/useCalendarPeriod';
import { formatWeekday } from '@/i18n/dates';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '@/theme';
import { PeriodTotals } from '../PeriodTotals';
import { DayCell } from './DayCell';

/** Seven targets and the card's borders. On a 320 dp screen, the grid reaches into the gutters. */
const MIN_GRID_WIDTH = 7 * MIN_TOUCH_SIZE + 2;

function WeekdayHeader(): ReactNode {
  return (
    <Row aria-hidden style={styles.weekdays}>
      {ISO_WEEKDAYS.map((isoWeekday) => (
        <Column key={isoWeekday} fill align="center">
          <Text variant="micro" weight={700} tone="muted" maxFontSizeMultiplier={1.2}>
            {formatWeekday(isoWeekday)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function GridFooter({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phases = [...new Set(days.flatMap((day) => day.planWeek?.phase ?? []))];
  return (
    <Row wrap justify="space-between" style={styles.footer}>
      <Legend
        items={phases.map((phase) => ({
          label: t(`common.phases.${phase}`),
          color: colors.phases[phase],
        }))}
      />
      <Text variant="micro" tone="muted">
        {t('calendar.dragHint')}
      </Text>
    </Row>
  );
}

interface MonthViewProps {
  period: CalendarPeriod;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function MonthView({ period, selectedDate, onSelectDate }: MonthViewProps): ReactNode {
  const today = useToday();
  const weeks = groups(period.days, (day) => getWeekStart(day.date));
  return (
    <>
      <Card style={styles.grid}>
        <WeekdayHeader />
        {weeks.map(([weekStart, days]) => (
          <Row key={weekStart} align="stretch">
            {days.map((day) => (
              <DayCell
                key={day.date}
                day={day}
                isInMonth={isInDateRange(day.date, period.range)}
                isToday={day.date === today}
                isSelected={day.date === selectedDate}
                onPress={() => onSelectDate(day.date)}
              />
            ))}
          </Row>
        ))}
        <GridFooter days={period.days} />
      </Card>
      <PeriodTotals days={filterByDateRange(period.days, period.range)} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '100%', minWidth: MIN_GRID_WIDTH, gap: 0, padding: 0 },
  weekdays: { paddingVertical: SPACE.sm },
  footer: { padding: SPACE.md, columnGap: SPACE.sm, rowGap: SPACE.xs },
});
