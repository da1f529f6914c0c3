import {
  addCalendarMonths,
  getLocalMidnight,
  getWeekStart,
  listCalendarDates,
  type CalendarDate,
} from '@taperline/domain/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, Text, Touchable } from '@/components/common';
import { formatCalendarDate } from '@/i18n/dates';
import { defineStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import { clampDate, type DateLimits } from '../DatePickerSheet';

const GRID_DAY_COUNT = 6 * 7;

interface MonthGridProps {
  selectedDate: CalendarDate;
  limits: DateLimits;
  onSelect: (date: CalendarDate) => void;
}

/** The month that contains `selectedDate`. */
export function MonthGrid({ selectedDate, limits, onSelect }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const yearMonth = selectedDate.slice(0, 7);
  const dates = listCalendarDates(getWeekStart(`${yearMonth}-01`), GRID_DAY_COUNT);

  function shiftMonth(monthCount: number): void {
    onSelect(addCalendarMonths(selectedDate, monthCount));
  }

  return (
    <Column gap="xs" style={styles.grid}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('device.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="section">{formatCalendarDate(selectedDate, 'monthYear')}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('device.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {dates.slice(0, 7).map((date) => (
          <Text key={date} variant="label" tone="secondary" align="center" style={styles.cell}>
            {formatCalendarDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      <Row wrap>
        {dates.map((date) => (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatCalendarDate(date, 'long')}
            aria-checked={date === selectedDate}
            disabled={clampDate(date, limits) !== date}
            onPress={() => onSelect(date)}
            style={[styles.cell, date === selectedDate && styles.selectedCell]}
          >
            <Text
              weight={600}
              align="center"
              tone={date.startsWith(yearMonth) ? 'default' : 'muted'}
              style={date === selectedDate && styles.selectedLabel}
            >
              {getLocalMidnight(date).getDate()}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  // On a 320 dp screen the grid reaches into the gutters, so that each day keeps its size.
  grid: { alignSelf: 'center', width: '100%', minWidth: 7 * MIN_TOUCH_SIZE },
  cell: { width: '14.28%', minWidth: 0, borderRadius: RADIUS.input },
  selectedCell: { backgroundColor: colors.brand },
  selectedLabel: { color: colors.onBrand },
}));
