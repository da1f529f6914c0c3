import type { CalendarDate } from '../dates';
import { applyFieldDefaults, type Activity, type FieldsOf } from '../records';
import type { ZoneSettings } from '../zones';
import { scoreActivity } from './scoreActivity';

const MEASURE_NAMES = ['sport', 'durationSec', 'distanceM', 'avgHr', 'effort'] as const;

export interface ManualEntry extends Pick<Activity, 'title' | (typeof MEASURE_NAMES)[number]> {
  date: CalendarDate;
  /** `HH:mm` on local clocks. */
  time: string;
  utcOffsetMin: number;
}

export function buildManualActivity(
  { date, time, ...entry }: ManualEntry,
  settings: ZoneSettings,
): FieldsOf<'activity'> {
  const startMs = Date.parse(`${date}T${time}:00Z`) - entry.utcOffsetMin * 60_000;
  return applyFieldDefaults('activity', {
    ...entry,
    ...scoreActivity({ ...entry, avgPowerW: null, weightedPowerW: null }, null, settings),
    provider: 'manual',
    externalId: '',
    startTime: new Date(startMs).toISOString(),
    localDate: date,
  });
}

/** Returns the fields to update. The score changes only if a measure does, whatever `settings`. */
export function reviseManualActivity(
  activity: FieldsOf<'activity'>,
  entry: ManualEntry,
  settings: ZoneSettings,
): Partial<FieldsOf<'activity'>> {
  const revised = buildManualActivity(entry, settings);
  if (MEASURE_NAMES.some((name) => entry[name] !== activity[name])) return revised;
  const { title, startTime, localDate, utcOffsetMin } = revised;
  return { title, startTime, localDate, utcOffsetMin };
}
