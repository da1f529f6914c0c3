import type { CalendarDay } from '@taperline/domain/calendar';
import type { ReactNode } from 'react';
import { Column } from '@/components/common';
import { DropTarget } from '@/components/drag';
import { DayRow } from './day/DayRow';
import { PeriodTotals } from './PeriodTotals';

export function WeekView({ days }: { days: readonly CalendarDay[] }): ReactNode {
  return (
    <>
      <PeriodTotals days={days} />
      <Column gap="sm">
        {days.map((day) => (
          <DropTarget key={day.date} targetId={day.date}>
            <DayRow day={day} />
          </DropTarget>
        ))}
      </Column>
    </>
  );
}
