import { getLocalTime, getTimeInZone } from '@taperline/domain/dates';
import { getDateAtRace, getLegKind } from '@taperline/domain/races';
import type { PlannedRace, RaceLeg } from '@taperline/domain/records';
import type { UnitFormatter } from '@taperline/domain/units';
import { formatCalendarDate, formatTimeOfDay, type DateStyle } from './dates';
import { i18n } from './index';

/** Formats the date of `race`, and marks it when it is an estimate. */
export function formatRaceDate(
  race: Pick<PlannedRace, 'date' | 'isDateConfirmed'>,
  style?: DateStyle,
): string {
  const date = formatCalendarDate(race.date, style);
  return race.isDateConfirmed ? date : i18n.t('races.estimatedDate', { date });
}

export function formatRaceLocation(city: string | null, country: string | null): string {
  return [city, country].filter(Boolean).join(', ');
}

/** Formats a leg's distance as organisers publish it: `42.195 km` or `26.22 mi`. */
export function formatLegDistance(km: number, units: UnitFormatter): string {
  return units.formatQuantity('distance', km, units.system === 'metric' ? 3 : 2);
}

/** Formats a leg as `Road run, 42.195 km`. */
export function formatLeg(leg: RaceLeg, units: UnitFormatter): string {
  return `${i18n.t(`races.legKinds.${getLegKind(leg)}`)}, ${formatLegDistance(leg.km, units)}`;
}

/** Returns `Bike` for a sport's only leg and `Swim 3` for one of several. */
export function formatLegName(legs: readonly Pick<RaceLeg, 'sport'>[], legIndex: number): string {
  const legSport = legs[legIndex]?.sport ?? 'other';
  const isSameSport = (leg: Pick<RaceLeg, 'sport'>): boolean => leg.sport === legSport;
  const sport = i18n.t(`common.sports.${legSport}`);
  if (legs.filter(isSameSport).length === 1) return sport;
  const number = legs.slice(0, legIndex + 1).filter(isSameSport).length;
  return i18n.t('pacing.legs.numbered', { sport, number });
}

/** A waypoint in a GPX file may have no name. */
export function formatCheckpointName(name: string): string {
  return name || i18n.t('pacing.checkpoints.unnamed');
}

/** Formats `instant` on the clock at the race, with the weekday once race day has ended. */
export function formatRaceClock(race: PlannedRace, instant: Date): string {
  const date = getDateAtRace(race, instant);
  const time = formatTimeOfDay(
    race.timeZone ? getTimeInZone(instant, race.timeZone) : getLocalTime(instant),
  );
  return date === race.date ? time : `${formatCalendarDate(date, 'weekday')} ${time}`;
}
