import { getLocalDate, type CalendarDate } from '@taperline/domain/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DatePicker } from '@/device';
import { formatCalendarDate, type DateStyle } from '@/i18n/dates';
import { Column, IconButton, Row } from '../common';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useFormField, type FieldProps } from './useFormField';

interface DateFieldProps extends FieldProps {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  dateStyle?: DateStyle;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** Holds a calendar date. Both null and `''` show as empty. */
export function DateField({
  name,
  minDate,
  maxDate,
  dateStyle = 'weekdayDateYear',
  isClearable,
  ...frame
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const field = useFormField<CalendarDate | null>(name);
  const [pickerDate, setPickerDate] = useState<CalendarDate | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(field.value || minDate || getLocalDate(new Date()));
  }

  function confirmDate(date: CalendarDate): void {
    setPickerDate(null);
    field.setValue(date);
  }

  return (
    <FieldFrame {...frame} error={field.error}>
      <Row>
        <Column fill>
          <PickerButton
            label={frame.label}
            icon="calendar-outline"
            valueText={field.value ? formatCalendarDate(field.value, dateStyle) : undefined}
            placeholder={t('forms.chooseDate')}
            isInvalid={!!field.error}
            onPress={openPicker}
          />
        </Column>
        {isClearable && field.value ? (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.actions.clear', { name: frame.label })}
            onPress={() => field.setValue(null)}
          />
        ) : null}
      </Row>
      {pickerDate !== null && (
        <DatePicker
          title={frame.label}
          value={pickerDate}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmDate}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </FieldFrame>
  );
}
