import { useNavigation } from '@react-navigation/native';
import { summarizeDay, type CalendarDay } from '@taperline/domain/calendar';
import type { Workout } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, ListRow } from '@/components/common';
import { useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { buildCalendarParams } from '@/navigation/tabParams';
import { WorkoutCard } from './WorkoutCard';

interface TodaySectionProps {
  weekDays: readonly CalendarDay[];
  nextWorkout: Workout | undefined;
  isRacing: boolean;
}

/** Today's workouts or, on a rest day, the next one. */
export function TodaySection({ weekDays, nextWorkout, isRacing }: TodaySectionProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const day = weekDays.find(({ date }) => date === today);

  if (day && summarizeDay(day).state !== 'rest') {
    return day.workouts.map((workout) => (
      <WorkoutCard key={workout.id} workout={workout} day={day} />
    ));
  }

  // Race day follows the race's time zone, so it can begin before the phone's date has changed.
  if (isRacing) return null;

  const hint = nextWorkout
    ? t('home.restDay.next', {
        title: nextWorkout.title,
        date: formatCalendarDate(nextWorkout.date),
      })
    : t('home.restDay.nothingPlanned');
  return (
    <Card isFlush>
      <ListRow
        leading={<IconDisc name="moon-outline" tone="secondary" size={40} />}
        title={t('home.restDay.title')}
        hint={hint}
        onPress={() => navigate('Tabs', buildCalendarParams(nextWorkout?.date ?? today))}
      />
    </Card>
  );
}
