import { minIndex, sort } from 'd3-array';
import type { FieldsOf, FuelItem } from '../records';
import { PRE_START_MINUTE } from './caffeine';
import { listFuelMinutes } from './fuelMinutes';
import { findNextFuelMinute, isInWater, listFuelWindows, type RaceTimeline } from './timeline';

export type ItemEdits = Pick<FieldsOf<'nutritionPlan'>, 'addedItems' | 'removedItems'>;

export interface ScheduledItem extends FuelItem {
  /** The item's index in `addedItems`, or null for a generated item. */
  addedIndex: number | null;
}

/** Moves a `minute` that a new timeline put in a swim or past the finish onto land. */
function fitMinute(timeline: RaceTimeline, minute: number): number {
  if (minute < timeline.durationMin && !isInWater(timeline, minute)) return minute;
  return (
    findNextFuelMinute(listFuelWindows(timeline), minute) ??
    listFuelMinutes(timeline).at(-1) ??
    PRE_START_MINUTE
  );
}

/**
 * Returns `generatedItems` with `edits` applied, in time order. A removal applies to the nearest
 * serving of its product, so it still holds after the schedule's times have changed.
 */
export function applyItemEdits(
  generatedItems: readonly FuelItem[],
  edits: ItemEdits,
  timeline: RaceTimeline,
): ScheduledItem[] {
  const keptItems = generatedItems.map((item): ScheduledItem => ({ ...item, addedIndex: null }));
  for (const removed of edits.removedItems) {
    const index = minIndex(keptItems, ({ minute, productId }) =>
      productId === removed.productId ? Math.abs(minute - removed.minute) : undefined,
    );
    if (index >= 0) keptItems.splice(index, 1);
  }
  const addedItems = edits.addedItems.map(({ minute, productId }, addedIndex) => ({
    minute: fitMinute(timeline, minute),
    productId,
    addedIndex,
  }));
  return sort([...keptItems, ...addedItems], ({ minute }) => minute);
}

/** Returns the edits after `items` are removed and `replacements` added. Either list can be empty. */
export function replaceFuelItems(
  { addedItems, removedItems }: ItemEdits,
  items: readonly ScheduledItem[],
  replacements: readonly FuelItem[],
): ItemEdits {
  const addedIndexes = items.map(({ addedIndex }) => addedIndex);
  const generatedItems = items
    .filter(({ addedIndex }) => addedIndex === null)
    .map(({ minute, productId }) => ({ minute, productId }));
  return {
    addedItems: [
      ...addedItems.filter((_, index) => !addedIndexes.includes(index)),
      ...replacements,
    ],
    removedItems: [...removedItems, ...generatedItems],
  };
}
