import { sum } from 'd3-array';
import type { RaceIntensity } from '../records';
import { listFuelWindows, type FuelWindow, type MinuteRange, type RaceTimeline } from './timeline';

export interface Band {
  min: number;
  max: number;
}

/** The most that the gut absorbs of one sugar, in g/h. */
export const SINGLE_SUGAR_LIMIT = 60;

const BAND_FRACTIONS: Record<RaceIntensity, number> = { easy: 0, moderate: 0.5, hard: 1 };

const MIN_LOADING_DURATION_MIN = 90;
export const LOADING_GRAMS_PER_KG: Band = { min: 10, max: 12 };
export const BREAKFAST_GRAMS_PER_KG: Band = { min: 1, max: 4 };

/** Returns the range of carbohydrate rates, in g/h, for a race of `durationMin`. */
function getCarbBand(durationMin: number): Band {
  if (durationMin < 75) return { min: 0, max: 30 };
  return durationMin <= 150 ? { min: 30, max: 60 } : { min: 60, max: 90 };
}

/** Returns g/h. */
export function getRecommendedCarbRate(durationMin: number, intensity: RaceIntensity): number {
  const { min, max } = getCarbBand(durationMin);
  return min + (max - min) * BAND_FRACTIONS[intensity];
}

export function needsCarbLoading(durationMin: number): boolean {
  return durationMin > MIN_LOADING_DURATION_MIN;
}

export function scaleBand({ min, max }: Band, factor: number): Band {
  return { min: min * factor, max: max * factor };
}

function getLengthMin({ startMin, endMin }: MinuteRange): number {
  return endMin - startMin;
}

/**
 * Returns each fuel window with its rate in g/h: `baseRate` plus its share of the adjacent swims,
 * limited to the top of the band, or to `baseRate` when that is higher.
 */
export function computeWindowCarbRates(
  timeline: RaceTimeline,
  baseRate: number,
): (FuelWindow & { carbRate: number })[] {
  const windows = listFuelWindows(timeline);
  const maxRate = Math.max(getCarbBand(timeline.durationMin).max, baseRate);

  /** Returns the minutes of the swim at `legIndex` per minute of its adjacent windows. */
  function getSwimRatio(legIndex: number): number {
    const leg = timeline.legs[legIndex];
    if (leg?.sport !== 'swim') return 0;
    const adjacentWindows = windows.filter((window) => Math.abs(window.legIndex - legIndex) === 1);
    return getLengthMin(leg) / sum(adjacentWindows, getLengthMin);
  }

  return windows.map((window) => {
    const swimRatio = getSwimRatio(window.legIndex - 1) + getSwimRatio(window.legIndex + 1);
    return { ...window, carbRate: Math.min(baseRate * (1 + swimRatio), maxRate) };
  });
}
