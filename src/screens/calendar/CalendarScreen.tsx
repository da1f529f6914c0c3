import {
  CALENDAR_VIEWS,
  getPeriodRange,
  shiftDate,
  type CalendarView,
} from '@taperline/domain/calendar';
import type { CalendarDate } from '@taperline/domain/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  IconButton,
  LargeTitleBar,
  Screen,
  SegmentedControl,
} from '@/components/common';
import { DragScreenBody } from '@/components/drag';
import { usePullToRefresh, useToday } from '@/hooks';
import { useCalendarPeriod } from '@/hooks/useCalendarPeriod';
import type { ScreenProps } from '@/navigation/routes';
import { ExportRow } from './ExportRow';
import { MonthView } from './month/MonthView';
import { SelectedDayPanel } from './month/SelectedDayPanel';
import { PeriodHeader } from './PeriodHeader';
import { WeekView } from './WeekView';

const SKELETON_HEIGHTS = [76, 58, 58, 58, 58, 58, 58, 58];
/** On a shorter screen the day panel covers most of the month, so it opens only on a press. */
const MIN_HEIGHT_WITH_DAY_PANEL = 700;

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const [view, setView] = useState<CalendarView>('week');
  const periodQuery = useCalendarPeriod(view, selectedDate);
  const [openedDate, setOpenedDate] = useState<CalendarDate | null>(null);
  const [screenHeight, setScreenHeight] = useState(Infinity);
  const hasDayPanel = screenHeight >= MIN_HEIGHT_WITH_DAY_PANEL || openedDate === selectedDate;

  const selectDate = (date: CalendarDate | undefined): void => navigation.setParams({ date });

  function toggleDay(date: CalendarDate): void {
    selectDate(date);
    setOpenedDate(date === openedDate ? null : date);
  }

  return (
    <Screen onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height || Infinity)}>
      <LargeTitleBar title={t('common.tabs.calendar')}>
        <SegmentedControl
          label={t('calendar.view')}
          options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <IconButton
          icon="add"
          variant="brand"
          label={t('workouts.add')}
          onPress={() => navigation.navigate('WorkoutBuilder', { date: selectedDate })}
        />
      </LargeTitleBar>
      <PeriodHeader
        period={periodQuery.data ?? { view, range: getPeriodRange(view, selectedDate), days: [] }}
        onShift={(offset) => selectDate(shiftDate(view, selectedDate, offset, today))}
        onSelectToday={() => selectDate(undefined)}
      />
      <DragScreenBody
        // Resets the scroll position when the view changes.
        key={view}
        refresh={usePullToRefresh()}
        footer={
          periodQuery.data?.view === 'month' &&
          hasDayPanel && <SelectedDayPanel days={periodQuery.data.days} date={selectedDate} />
        }
      >
        <AsyncContent source={periodQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(period) => (
            <>
              {period.view === 'week' ? (
                <WeekView days={period.days} />
              ) : (
                <MonthView period={period} selectedDate={selectedDate} onSelectDate={toggleDay} />
              )}
              <ExportRow />
            </>
          )}
        </AsyncContent>
      </DragScreenBody>
    </Screen>
  );
}
