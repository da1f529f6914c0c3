import { group, least } from 'd3-array';
import type { Nutrients, NutritionHour } from '../records';
import { findLateDoseMinute, PRE_START_MINUTE } from './caffeine';
import { listFuelMinutes } from './fuelMinutes';
import { buildNutrients, sumNutrients } from './nutrients';
import type { Product } from './products';
import { getHourOfMinute, type RaceTimeline } from './timeline';

/** A minute that the scheduler fills. It is mutable, and lives for one `generateSchedule` call. */
export interface Slot {
  minute: number;
  /** The slot's share of the targets minus its servings. An amount can be negative. */
  deficit: Nutrients;
  servings: Product[];
}

/** Divides each hour's targets among its slots. An hour without a slot uses the nearest one. */
export function createSlots(timeline: RaceTimeline, hourly: readonly NutritionHour[]): Slot[] {
  const lateDoseMinute = findLateDoseMinute(timeline) ?? PRE_START_MINUTE;
  const minutes = new Set([PRE_START_MINUTE, ...listFuelMinutes(timeline), lateDoseMinute]);
  const slots = [...minutes].map((minute): Slot => ({
    minute,
    deficit: buildNutrients(() => 0),
    servings: [],
  }));
  const slotsByHour = group(slots, ({ minute }) => getHourOfMinute(minute));

  function listSlotsOfHour(hour: number): Slot[] {
    const hourSlots = slotsByHour.get(hour);
    if (hourSlots) return hourSlots;
    const nearestSlot = least(slots.slice(1), ({ minute }) => Math.abs(minute - (hour - 0.5) * 60));
    return nearestSlot ? [nearestSlot] : [];
  }

  for (const target of hourly) {
    const hourSlots = listSlotsOfHour(target.hour);
    for (const slot of hourSlots) {
      slot.deficit = buildNutrients((name) => slot.deficit[name] + target[name] / hourSlots.length);
    }
  }
  return slots;
}

export function addServing(slot: Slot, product: Product): void {
  slot.servings.push(product);
  slot.deficit = buildNutrients((name) => slot.deficit[name] - product[name]);
}

/** The amounts are rounded to whole numbers, as thirds of an hour leave floating-point residue. */
export function sumDeficits(slots: readonly Slot[]): Nutrients {
  const totals = sumNutrients(slots.map(({ deficit }) => deficit));
  return buildNutrients((name) => Math.round(totals[name]));
}
