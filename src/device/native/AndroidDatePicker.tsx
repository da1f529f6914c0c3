import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocalDate } from '@taperline/domain/dates';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../device';
import { buildDateOptions } from './dateOptions';

/** Opens the system dialog once. Reopening it on each render would reset the selected date. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const getOptions = useEffectEvent(() => buildDateOptions(props.value, props));
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(getLocalDate(date)));
  const dismissPicker = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      onError(error) {
        console.warn('DateTimePickerAndroid.open failed', error);
        dismissPicker();
      },
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
