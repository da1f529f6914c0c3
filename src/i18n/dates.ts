import {
  addCalendarDays,
  getLocalDate,
  getLocalTime,
  type CalendarDate,
} from '@taperline/domain/dates';
import { preventLineBreaks } from '@taperline/domain/text';
import { DEVICE_LOCALE } from './locale';

/** Each comment is an example in en-GB. */
const STYLE_OPTIONS = {
  /** 19 */
  day: { day: 'numeric' },
  /** 19 Apr */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 19 Apr 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Mon 19 Apr */
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Mon 19 Apr 2027 */
  weekdayDateYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 19 April 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** April 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Monday */
  weekdayLong: { weekday: 'long' },
  /** Mon */
  weekday: { weekday: 'short' },
  /** M */
  weekdayNarrow: { weekday: 'narrow' },
  /** 09:30 */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLE_OPTIONS;
export type DateStyle = Exclude<Style, 'time'>;

const REFERENCE_MONDAY = '2024-01-01';
const formatsByStyle: Partial<Record<Style, Intl.DateTimeFormat>> = {};

/** Formats in UTC, so that a calendar date never shifts with the phone's time zone. */
function formatUtc(isoText: string, style: Style): string {
  const format = (formatsByStyle[style] ??= new Intl.DateTimeFormat(DEVICE_LOCALE, {
    ...STYLE_OPTIONS[style],
    timeZone: 'UTC',
  }));
  return format.format(new Date(isoText));
}

export function formatCalendarDate(date: CalendarDate, style: DateStyle = 'weekdayDate'): string {
  return formatUtc(date, style);
}

export function formatDateRange(
  from: CalendarDate,
  to: CalendarDate,
  style: DateStyle = 'dayMonth',
): string {
  return [from, to].map((date) => preventLineBreaks(formatUtc(date, style))).join(' – ');
}

/** Formats an ISO weekday, where Monday is 1. */
export function formatWeekday(
  isoWeekday: number,
  style: 'weekday' | 'weekdayLong' | 'weekdayNarrow' = 'weekday',
): string {
  return formatUtc(addCalendarDays(REFERENCE_MONDAY, isoWeekday - 1), style);
}

/** Formats `HH:mm` on the locale's clock. */
export function formatTimeOfDay(time: string): string {
  return formatUtc(`${REFERENCE_MONDAY}T${time}:00Z`, 'time');
}

/** Formats an ISO instant as its date and time in the phone's time zone. */
export function formatInstant(instant: string, style: DateStyle = 'weekdayDate'): string {
  const date = new Date(instant);
  return `${formatUtc(getLocalDate(date), style)}, ${formatTimeOfDay(getLocalTime(date))}`;
}
