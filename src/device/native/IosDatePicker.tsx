import DateTimePicker from '@react-native-community/datetimepicker';
import { getLocalDate } from '@taperline/domain/dates';
import type { ReactNode } from 'react';
import { Column } from '@/components/common';
import { useTheme } from '@/theme';
import { DatePickerSheet } from '../DatePickerSheet';
import type { DatePickerProps } from '../device';
import { buildDateOptions } from './dateOptions';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DatePickerSheet
      {...props}
      renderCalendar={(selectedDate, selectDate) => (
        <Column align="center">
          <DateTimePicker
            {...buildDateOptions(selectedDate, props)}
            display="inline"
            themeVariant={scheme}
            accentColor={colors.brandText}
            onValueChange={(_event, date) => selectDate(getLocalDate(date))}
          />
        </Column>
      )}
    />
  );
}
