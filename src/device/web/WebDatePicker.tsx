import { isCalendarDate, type CalendarDate } from '@taperline/domain/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTROL_HEIGHT, FONT_FAMILIES, RADIUS, SPACE, useTheme } from '@/theme';
import { DatePickerSheet } from '../DatePickerSheet';
import type { DatePickerProps } from '../device';
import { MonthGrid } from './MonthGrid';

interface DateInputProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

function DateInput({ selectedDate, onSelect }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  // A partly typed year is out of range, so the input shows its own text until it loses focus.
  const [draftText, setDraftText] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={t('device.typeDate')}
      value={draftText ?? selectedDate}
      onChange={({ target }) => {
        setDraftText(target.value);
        if (isCalendarDate(target.value)) onSelect(target.value);
      }}
      onBlur={() => setDraftText(null)}
      style={{
        height: CONTROL_HEIGHT,
        paddingInline: SPACE.lg,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: RADIUS.input,
        background: colors.input,
        color: colors.text,
        colorScheme: scheme,
        font: `15px ${FONT_FAMILIES[600]}`,
      }}
    />
  );
}

export function WebDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DatePickerSheet
      {...props}
      renderCalendar={(selectedDate, selectDate) => (
        <>
          <DateInput selectedDate={selectedDate} onSelect={selectDate} />
          <MonthGrid selectedDate={selectedDate} limits={props} onSelect={selectDate} />
        </>
      )}
    />
  );
}
