import { bisector } from 'd3-array';
import { interpolateValue } from '../math';
import type { FieldsOf, LegSport, TimedLeg } from '../records';

/** The race's legs and aid stations by minute. With no `legs`, the race is one stretch on land of unknown length. */
export type RaceTimeline = Pick<FieldsOf<'nutritionPlan'>, 'durationMin' | 'legs' | 'aidStations'>;

export interface MinuteRange {
  startMin: number;
  endMin: number;
}

/** A leg on land with the transition before it, and the one after it when a swim follows. */
export interface FuelWindow extends MinuteRange {
  legIndex: number;
}

export interface RacePosition {
  legIndex: number;
  sport: LegSport;
  /** Distance from the start of the leg. */
  km: number;
}

/** Returns the row of the hourly table that holds `minute`: 0 before the start, then 1, 2, … */
export function getHourOfMinute(minute: number): number {
  return minute < 0 ? 0 : Math.floor(minute / 60) + 1;
}

export function listFuelWindows({
  durationMin,
  legs,
}: Omit<RaceTimeline, 'aidStations'>): FuelWindow[] {
  if (legs.length === 0) return [{ legIndex: 0, startMin: 0, endMin: durationMin }];
  return legs.flatMap((leg, legIndex) => {
    if (leg.sport === 'swim') return [];
    const nextLeg = legs[legIndex + 1];
    const startMin = legs[legIndex - 1]?.endMin ?? 0;
    return {
      legIndex,
      startMin,
      endMin: nextLeg?.sport === 'swim' ? nextLeg.startMin : leg.endMin,
    };
  });
}

/** Returns the first whole minute in `windows` at or after `minute`, or null if there is none. */
export function findNextFuelMinute(windows: readonly MinuteRange[], minute: number): number | null {
  for (const { startMin, endMin } of windows) {
    const candidate = Math.ceil(Math.max(minute, startMin));
    if (candidate < endMin) return candidate;
  }
  return null;
}

export function isInWater({ legs }: Pick<RaceTimeline, 'legs'>, minute: number): boolean {
  return legs.some((leg) => leg.sport === 'swim' && minute >= leg.startMin && minute < leg.endMin);
}

const splitBisector = bisector((split: TimedLeg['splits'][number]) => split.minute);

/** A `minute` in a transition is at km 0 of the next leg. Returns null outside the race. */
export function getPositionAtMinute(
  { legs }: Pick<RaceTimeline, 'legs'>,
  minute: number,
): RacePosition | null {
  const legIndex = legs.findIndex(({ endMin }) => minute < endMin);
  const leg = legs[legIndex];
  if (!leg || minute < 0) return null;

  const splitIndex = splitBisector.right(leg.splits, minute);
  const previous = leg.splits[splitIndex - 1] ?? { minute: leg.startMin, km: 0 };
  const next = leg.splits[splitIndex];
  if (!next) return null;
  const fraction = Math.max(minute - previous.minute, 0) / (next.minute - previous.minute);
  return { legIndex, sport: leg.sport, km: interpolateValue(previous.km, next.km, fraction) };
}

/** Returns `timeline` with every minute multiplied so that it ends at `durationMin`. */
export function scaleTimeline(timeline: RaceTimeline, durationMin: number): RaceTimeline {
  const scaleMinute = (minute: number): number => (minute / timeline.durationMin) * durationMin;
  return {
    durationMin,
    legs: timeline.legs.map(({ sport, startMin, endMin, splits }) => ({
      sport,
      startMin: scaleMinute(startMin),
      endMin: scaleMinute(endMin),
      splits: splits.map(({ minute, km }) => ({ minute: scaleMinute(minute), km })),
    })),
    aidStations: timeline.aidStations.map(({ name, minute }) => ({
      name,
      minute: scaleMinute(minute),
    })),
  };
}
