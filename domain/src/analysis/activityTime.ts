import { getUtcDate, type CalendarDate } from '../dates';
import type { Activity } from '../records';

export type ActivitySpan = Pick<Activity, 'startTime' | 'durationSec' | 'elapsedSec'>;
type ActivityStart = Pick<Activity, 'startTime' | 'utcOffsetMin'>;

export function getElapsedSec(activity: ActivitySpan): number {
  return activity.elapsedSec ?? activity.durationSec;
}

export function getStartMs(activity: Pick<Activity, 'startTime'>): number {
  return Date.parse(activity.startTime);
}

export function getEndMs(activity: ActivitySpan): number {
  return getStartMs(activity) + getElapsedSec(activity) * 1000;
}

/** Returns the date and `HH:mm` on local clocks at the start. An unknown offset counts as UTC. */
export function getLocalStart(activity: ActivityStart): { date: CalendarDate; time: string } {
  const wallClockMs = getStartMs(activity) + (activity.utcOffsetMin ?? 0) * 60_000;
  return { date: getUtcDate(wallClockMs), time: new Date(wallClockMs).toISOString().slice(11, 16) };
}

export function getActivityDate(activity: Pick<Activity, 'startTime' | 'localDate'>): CalendarDate {
  return activity.localDate ?? getUtcDate(getStartMs(activity));
}
