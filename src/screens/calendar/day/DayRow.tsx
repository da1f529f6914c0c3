import {
  listUnplannedActivities,
  summarizeDay,
  type CalendarDay,
} from '@taperline/domain/calendar';
import type { CalendarDate } from '@taperline/domain/dates';
import { memo, type ReactNode } from 'react';
import { Column, Row, Text } from '@/components/common';
import { useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { defineStyles, RADIUS } from '@/theme';
import { ActivityEntry, RaceEntry, RestEntry } from './entries';
import { ENTRY_HEIGHT } from './EntryCard';
import { WorkoutEntry } from './WorkoutEntry';

function DateLabel({ date }: { date: CalendarDate }): ReactNode {
  const styles = useStyles();
  const isToday = date === useToday();
  return (
    <Column
      accessible
      align="center"
      justify="center"
      style={[styles.date, isToday && styles.today]}
    >
      <Text
        variant="micro"
        weight={700}
        tone={isToday ? 'onBrand' : 'muted'}
        maxFontSizeMultiplier={1.2}
        style={styles.weekday}
      >
        {formatCalendarDate(date, 'weekday')}
      </Text>
      <Text variant="title" tone={isToday ? 'onBrand' : 'default'} maxFontSizeMultiplier={1.2}>
        {formatCalendarDate(date, 'day')}
      </Text>
    </Column>
  );
}

export const DayRow = memo(function DayRow({ day }: { day: CalendarDay }): ReactNode {
  const isRestDay = day.workouts.length === 0 && summarizeDay(day).state === 'rest';
  return (
    <Row gap="sm" align="flex-start" role="group" aria-label={formatCalendarDate(day.date, 'long')}>
      <DateLabel date={day.date} />
      <Column fill gap="sm">
        {day.races.map((race) => (
          <RaceEntry key={race.id} race={race} />
        ))}
        {day.workouts.map((workout) => (
          <WorkoutEntry key={workout.id} workout={workout} day={day} />
        ))}
        {listUnplannedActivities(day).map((activity) => (
          <ActivityEntry key={activity.id} activity={activity} />
        ))}
        {isRestDay && <RestEntry date={day.date} />}
      </Column>
    </Row>
  );
});

const useStyles = defineStyles((colors) => ({
  date: { width: 40, height: ENTRY_HEIGHT, borderRadius: RADIUS.input },
  today: { backgroundColor: colors.brand },
  weekday: { textTransform: 'uppercase' },
}));
