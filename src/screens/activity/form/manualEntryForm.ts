import { getLocalStart, type ManualEntry } from '@taperline/domain/analysis';
import { getLocalDate, getLocalInstant, getLocalTime } from '@taperline/domain/dates';
import {
  ACTIVITY_EFFORTS,
  activityFields,
  defineCalendarDate,
  defineEnum,
  defineInteger,
  defineNumber,
  defineTimeOfDay,
  MAX_DISTANCE_KM,
  type Activity,
} from '@taperline/domain/records';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import * as yup from 'yup';
import { i18n } from '@/i18n';

const MAX_HOUR_COUNT = 200;
const MAX_MINUTE_COUNT = 1440;

type DurationParts = Record<'hours' | 'minutes' | 'seconds', number | null>;

function sumDurationParts({ hours, minutes, seconds }: DurationParts): number {
  return (hours ?? 0) * 3600 + (minutes ?? 0) * 60 + (seconds ?? 0);
}

// The duration has three fields because `20:00` could mean 20 minutes or 20 hours.
export const manualEntrySchema = yup.object({
  sport: activityFields.sport,
  title: activityFields.title,
  date: defineCalendarDate(),
  time: defineTimeOfDay(),
  hours: defineInteger(0, MAX_HOUR_COUNT).nullable(),
  minutes: defineInteger(0, MAX_MINUTE_COUNT)
    .nullable()
    .test(
      'duration',
      () => i18n.t('activities.form.durationRequired'),
      (_, { parent }) => sumDurationParts(parent) !== 0,
    ),
  seconds: defineInteger(0, 59).nullable(),
  distanceKm: defineNumber(0, MAX_DISTANCE_KM).nullable(),
  swimDistanceM: activityFields.distanceM.nullable(),
  avgHr: activityFields.avgHr,
  effort: defineEnum(ACTIVITY_EFFORTS),
});

type ManualEntryValues = yup.InferType<typeof manualEntrySchema>;

/** A new entry starts at the top of the previous hour. */
export function buildBlankValues(now: Date): ManualEntryValues {
  const start = startOfHour(subHours(now, 1));
  return {
    sport: 'run',
    title: '',
    date: getLocalDate(start),
    time: getLocalTime(start),
    hours: null,
    minutes: null,
    seconds: null,
    distanceKm: null,
    swimDistanceM: null,
    avgHr: null,
    effort: 'easy',
  };
}

export function convertToFormValues(activity: Activity): ManualEntryValues {
  const { sport, title, distanceM, avgHr, effort } = activity;
  const durationSec = Math.round(activity.durationSec);
  return {
    ...getLocalStart(activity),
    sport,
    title,
    hours: Math.floor(durationSec / 3600) || null,
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60 || null,
    distanceKm: distanceM / 1000 || null,
    swimDistanceM: distanceM || null,
    avgHr,
    effort: effort ?? 'easy',
  };
}

/** The start is read in the phone's time zone, unless it is unchanged from `activity`. */
export function convertToEntry(values: ManualEntryValues, activity: Activity | null): ManualEntry {
  const { sport, date, time, avgHr, effort } = values;
  const storedStart = activity && getLocalStart(activity);
  const isStartUnchanged = storedStart?.date === date && storedStart.time === time;
  const phoneOffsetMin = 0 - getLocalInstant(date, time).getTimezoneOffset();
  const distanceM =
    sport === 'swim' ? (values.swimDistanceM ?? 0) : (values.distanceKm ?? 0) * 1000;
  return {
    sport,
    date,
    time,
    avgHr,
    effort,
    title: values.title.trim(),
    utcOffsetMin: isStartUnchanged ? (activity?.utcOffsetMin ?? 0) : phoneOffsetMin,
    durationSec: sumDurationParts(values),
    // Rounding to a micrometre makes an unchanged distance survive the conversion to km and back.
    distanceM: sport === 'strength' ? 0 : Number(distanceM.toFixed(6)),
  };
}
