import { getLocalMidnight, type CalendarDate } from '@taperline/domain/dates';
import { endOfDay } from 'date-fns/endOfDay';
import { clampDate, type DateLimits } from '../DatePickerSheet';

interface DateOptions {
  mode: 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Converts calendar dates to the instants that the system picker shows in the local time zone. */
export function buildDateOptions(date: CalendarDate, limits: DateLimits): DateOptions {
  return {
    mode: 'date',
    value: getLocalMidnight(clampDate(date, limits)),
    minimumDate: limits.minDate ? getLocalMidnight(limits.minDate) : undefined,
    maximumDate: limits.maxDate ? endOfDay(getLocalMidnight(limits.maxDate)) : undefined,
  };
}
