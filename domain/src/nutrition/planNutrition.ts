import { range, sum } from 'd3-array';
import { assertInRange, assertOneOf, assertPositive } from '../assertions';
import {
  MAX_DURATION_MIN,
  RACE_INTENSITIES,
  SWEAT_LEVELS,
  type Nutrients,
  type NutritionHour,
  type RaceIntensity,
  type SweatLevel,
} from '../records';
import { findLateDoseMinute, getCaffeineCapMg } from './caffeine';
import { computeWindowCarbRates, getRecommendedCarbRate } from './carbohydrate';
import { sumNutrient } from './nutrients';
import { getHydrationRates } from './sweat';
import { getHourOfMinute, type MinuteRange, type RaceTimeline } from './timeline';

export interface NutritionRequest extends Partial<RaceTimeline> {
  durationMin: number;
  intensity: RaceIntensity;
  sweat: SweatLevel;
  weightKg?: number | null;
  /** Replaces the rate that `durationMin` and `intensity` select. */
  carbGramsPerHour?: number | null;
  sweatLossMlPerHour?: number | null;
  usesCaffeine?: boolean;
}

export interface NutritionTargets {
  /** Hour 0 is before the start. A last part-hour is prorated. */
  hourly: NutritionHour[];
  /** The amounts per hour, before any swim's share is moved. */
  rates: Omit<Nutrients, 'caffeineMg'>;
  caffeineCapMg: number;
  /** The swims' carbohydrate that the adjacent legs could not take. */
  carbShortfallG: number;
}

const CAFFEINE_STEP_MG = 10;

/** Returns the part of `hour` (1 is the first) that lies in the range, from 0 to 1. */
function getHourOverlap({ startMin, endMin }: MinuteRange, hour: number): number {
  return Math.max(Math.min(endMin, hour * 60) - Math.max(startMin, (hour - 1) * 60), 0) / 60;
}

/** Removes floating-point residue, which could put an amount outside its band. */
function roundAmount(amount: number): number {
  return Number(amount.toFixed(6));
}

function validateRequest({ durationMin, intensity, sweat, weightKg }: NutritionRequest): void {
  assertInRange('durationMin', durationMin, 1, MAX_DURATION_MIN);
  assertOneOf('intensity', intensity, RACE_INTENSITIES);
  assertOneOf('sweat', sweat, SWEAT_LEVELS);
  if (weightKg != null) assertPositive('weightKg', weightKg);
}

/** Throws a `RangeError` for an invalid `request`. */
export function planNutrition(request: NutritionRequest): NutritionTargets {
  validateRequest(request);
  const { durationMin, legs = [], aidStations = [], usesCaffeine = true } = request;
  const timeline = { durationMin, legs, aidStations };
  const rates = {
    carbG: request.carbGramsPerHour ?? getRecommendedCarbRate(durationMin, request.intensity),
    ...getHydrationRates(request.sweat, request.sweatLossMlPerHour),
  };
  const windows = computeWindowCarbRates(timeline, rates.carbG);

  const caffeineCapMg = getCaffeineCapMg(request.weightKg);
  const doseMg = Math.floor(caffeineCapMg / 2 / CAFFEINE_STEP_MG) * CAFFEINE_STEP_MG;
  const lateDoseMinute = findLateDoseMinute(timeline);
  const doseHours = lateDoseMinute === null ? [0] : [0, getHourOfMinute(lateDoseMinute)];

  const hourly = range(Math.ceil(durationMin / 60) + 1).map((hour) => {
    const landFraction = sum(windows, (window) => getHourOverlap(window, hour));
    return {
      hour,
      carbG: roundAmount(sum(windows, (window) => window.carbRate * getHourOverlap(window, hour))),
      fluidMl: roundAmount(rates.fluidMl * landFraction),
      sodiumMg: roundAmount(rates.sodiumMg * landFraction),
      caffeineMg: usesCaffeine && doseHours.includes(hour) ? doseMg : 0,
    };
  });

  const carbShortfallG = (rates.carbG * durationMin) / 60 - sumNutrient(hourly, 'carbG');
  return { hourly, rates, caffeineCapMg, carbShortfallG: Math.max(Math.round(carbShortfallG), 0) };
}
