import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  type CalendarDate,
} from '@taperline/domain/dates';
import type { ChecklistItem } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Text } from '@/components/common';
import { formatCalendarDate, formatTimeOfDay } from '@/i18n/dates';

interface TaskStatusProps {
  /** With `dueAt` resolved, as `listTasks` returns it. */
  task: ChecklistItem;
  today: CalendarDate;
  isOverdue: boolean;
  /** No task is due once its race has an outcome or is cancelled. */
  isRaceClosed?: boolean;
}

function renderMutedText(text: string): ReactNode {
  return (
    <Text variant="micro" tone="secondary">
      {text}
    </Text>
  );
}

/** When a task is due or was done. It is a badge when the task is urgent. */
export function TaskStatus({
  task: { done, doneAt, dueAt },
  today,
  isOverdue,
  isRaceClosed,
}: TaskStatusProps): ReactNode {
  const { t } = useTranslation();
  if (done) {
    const date = doneAt && formatCalendarDate(getLocalDate(new Date(doneAt)), 'dayMonth');
    return renderMutedText(
      date ? t('raceWeek.status.doneOn', { date }) : t('raceWeek.status.done'),
    );
  }
  if (isRaceClosed) return renderMutedText(t('raceWeek.status.notDone'));
  if (dueAt === null) return renderMutedText(t('raceWeek.status.undated'));
  if (isOverdue) return <Badge tone="error" label={t('raceWeek.status.overdue')} />;

  const dueDate = getLocalDate(new Date(dueAt));
  const dayCount = countDaysBetween(today, dueDate);
  const label = t('raceWeek.status.due', {
    count: dayCount,
    date: formatCalendarDate(dueDate),
    time: formatTimeOfDay(getLocalTime(new Date(dueAt))),
  });
  return dayCount <= 1 ? <Badge tone="warning" label={label} /> : renderMutedText(label);
}
