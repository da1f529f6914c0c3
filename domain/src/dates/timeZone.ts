import { getUtcDate, type CalendarDate } from './calendarDate';

const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the wall clock in `timeZone`, to the minute, encoded as if it were UTC. It parses
 * formatted digits because Hermes lacks `timeZoneName: 'longOffset'`, which zone libraries need.
 */
function getWallClockMs(epochMs: number, timeZone: string): number {
  const text = getWallClockFormatter(timeZone).format(epochMs);
  const [day, month = 1, year = 1970, hour, minute] = text.split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export function getDateInZone(instant: Date, timeZone: string): CalendarDate {
  return getUtcDate(getWallClockMs(instant.getTime(), timeZone));
}

/** Returns the minutes by which clocks in `timeZone` are ahead of UTC at `instant`. */
export function getUtcOffsetMin(instant: Date, timeZone: string): number {
  return (
    getWallClockMs(instant.getTime(), timeZone) / 60_000 - Math.floor(instant.getTime() / 60_000)
  );
}

/** Returns the time of day in `timeZone` as `HH:mm`. */
export function getTimeInZone(instant: Date, timeZone: string): string {
  return new Date(getWallClockMs(instant.getTime(), timeZone)).toISOString().slice(11, 16);
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time` (`HH:mm`). */
export function getInstantInZone(date: CalendarDate, time: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (epochMs: number): number => getWallClockMs(epochMs, timeZone) - epochMs;
  // The second lookup corrects an estimate that fell on the other side of a clock change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs));
}
