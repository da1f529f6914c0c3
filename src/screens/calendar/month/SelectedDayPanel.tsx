import type { CalendarDay } from '@taperline/domain/calendar';
import type { CalendarDate } from '@taperline/domain/dates';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DayRow } from '../day/DayRow';
import { ENTRY_HEIGHT } from '../day/EntryCard';

/** The entries of the day selected in the month grid. More than two of them scroll. */
export function SelectedDayPanel({
  days,
  date,
}: {
  days: readonly CalendarDay[];
  date: CalendarDate;
}): ReactNode {
  const day = days.find((candidate) => candidate.date === date);
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.panel}>
      {day && <DayRow day={day} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: ENTRY_HEIGHT, maxHeight: 2.5 * ENTRY_HEIGHT },
});
