import type { CalendarDate } from '@taperline/domain/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/common';
import type { DatePickerProps } from './device';

export type DateLimits = Pick<DatePickerProps, 'minDate' | 'maxDate'>;

export function clampDate(date: CalendarDate, { minDate, maxDate }: DateLimits): CalendarDate {
  if (minDate && date < minDate) return minDate;
  if (maxDate && date > maxDate) return maxDate;
  return date;
}

interface DatePickerSheetProps extends DatePickerProps {
  renderCalendar: (
    selectedDate: CalendarDate,
    selectDate: (date: CalendarDate) => void,
  ) => ReactNode;
}

/** A sheet around an inline calendar. It holds the selection until the athlete confirms it. */
export function DatePickerSheet({
  title,
  value,
  onConfirm,
  onDismiss,
  renderCalendar,
  ...limits
}: DatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [requestedDate, setRequestedDate] = useState(value);
  const selectedDate = clampDate(requestedDate, limits);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.actions.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      {renderCalendar(selectedDate, setRequestedDate)}
    </Sheet>
  );
}
