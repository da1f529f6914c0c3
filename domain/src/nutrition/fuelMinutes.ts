import { least, range } from 'd3-array';
import { findNextFuelMinute, isInWater, listFuelWindows, type RaceTimeline } from './timeline';

const FIRST_FUEL_MINUTE = 10;
const FUEL_INTERVAL_MIN = 20;
/** Fuel taken closer to the finish than this is not absorbed in time. */
const FINISH_MARGIN_MIN = 10;

/**
 * Returns the whole minutes at which the schedule may put servings: every `FUEL_INTERVAL_MIN`,
 * moved to an aid station within half an interval, or from a swim to its exit.
 */
export function listFuelMinutes(timeline: RaceTimeline): number[] {
  const windows = listFuelWindows(timeline);
  const lastMinute = timeline.durationMin - FINISH_MARGIN_MIN;
  const aidMinutes = timeline.aidStations
    .map(({ minute }) => Math.round(minute))
    .filter((minute) => minute <= lastMinute && !isInWater(timeline, minute));

  function snapToAidStation(minute: number): number {
    // The range is half-open, so that a station midway between two stops does not merge them.
    const startMin = minute - FUEL_INTERVAL_MIN / 2;
    const candidates = aidMinutes.filter(
      (aidMinute) => aidMinute >= startMin && aidMinute < startMin + FUEL_INTERVAL_MIN,
    );
    return least(candidates, (aidMinute) => Math.abs(aidMinute - minute)) ?? minute;
  }

  const minutes = range(FIRST_FUEL_MINUTE, timeline.durationMin, FUEL_INTERVAL_MIN)
    .flatMap((minute) => findNextFuelMinute(windows, snapToAidStation(minute)) ?? [])
    .filter((minute) => minute <= lastMinute);
  return [...new Set(minutes)];
}
