import { addCalendarDays, getWeekRange, type CalendarDate } from '@taperline/domain/dates';
import type { Workout } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, Column, LargeTitleBar, Screen, ScreenBody } from '@/components/common';
import { usePullToRefresh, useToday } from '@/hooks';
import { useCalendarDays } from '@/hooks/useWorkouts';
import type { ScreenProps } from '@/navigation/routes';
import { PeriodHeader } from './PeriodHeader';
import { PeriodTotals } from './PeriodTotals';
import { DayRow } from './week/DayRow';
import { WorkoutMenu } from './WorkoutMenu';

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const range = getWeekRange(selectedDate);
  const daysQuery = useCalendarDays(range);
  const [menuWorkout, setMenuWorkout] = useState<Workout | null>(null);

  const selectDate = (date: CalendarDate | undefined): void => navigation.setParams({ date });

  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.calendar')} />
      <PeriodHeader
        range={range}
        days={daysQuery.data}
        onShift={(offset) => selectDate(addCalendarDays(selectedDate, 7 * offset))}
        onSelectToday={() => selectDate(undefined)}
      />
      <ScreenBody refresh={usePullToRefresh()}>
        <AsyncContent source={daysQuery} skeletonHeights={[76, 56, 56, 56, 56, 56, 56, 56]}>
          {(days) => (
            <>
              <PeriodTotals days={days} />
              <Column gap="sm">
                {days.map((day) => (
                  <DayRow key={day.date} day={day} onOpenMenu={setMenuWorkout} />
                ))}
              </Column>
            </>
          )}
        </AsyncContent>
      </ScreenBody>
      {menuWorkout && <WorkoutMenu workout={menuWorkout} onClose={() => setMenuWorkout(null)} />}
    </Screen>
  );
}
