import { group, sum } from 'd3-array';
import type { FuelItem, NutritionHour } from '../records';
import { findLateDoseMinute } from './caffeine';
import { sumNutrient, type NutrientName } from './nutrients';
import { getProductRole, type Product, type ProductRole } from './products';
import { scheduleCaffeine } from './scheduleCaffeine';
import { selectCarbServings, selectServings } from './selectServings';
import { addServing, createSlots, sumDeficits, type Slot } from './slots';
import type { RaceTimeline } from './timeline';

/** Delays salt, so that it does not share the first food's slot. */
const SALT_DUE_FRACTION = 0.9;

interface ScheduleRequest {
  timeline: RaceTimeline;
  hourly: readonly NutritionHour[];
  caffeineCapMg: number;
  products: readonly Product[];
}

interface WeightedSlot {
  slot: Slot;
  weight: number;
}

function weightByDeficit(slots: readonly Slot[], nutrient: NutrientName): WeightedSlot[] {
  return slots.map((slot) => ({ slot, weight: slot.deficit[nutrient] }));
}

/**
 * Adds `servings` in order, so that each slot's share of `nutrient` follows its weight. A serving
 * is added once `dueFraction` of it has accrued.
 */
function distributeServings(
  weightedSlots: readonly WeightedSlot[],
  servings: readonly Product[],
  nutrient: NutrientName,
  dueFraction = 0.5,
): void {
  const scale = sumNutrient(servings, nutrient) / sum(weightedSlots, ({ weight }) => weight);
  const queue = [...servings];
  let accrued = 0;
  for (const { slot, weight } of weightedSlots) {
    accrued += weight * scale;
    while (queue[0] && accrued >= queue[0][nutrient] * dueFraction) {
      accrued -= queue[0][nutrient];
      addServing(slot, queue[0]);
      queue.shift();
    }
  }
}

/**
 * Turns hourly targets into whole servings. Each pass counts what the earlier ones supplied:
 * caffeine, then carbohydrate, then the remaining fluid, then the remaining sodium.
 */
export function generateSchedule(request: ScheduleRequest): FuelItem[] {
  const { timeline, hourly } = request;
  const productsByRole = group(request.products, getProductRole);
  const listProducts = (role: ProductRole): Product[] => productsByRole.get(role) ?? [];
  const slots = createSlots(timeline, hourly);

  function fillDeficit(role: ProductRole, nutrient: NutrientName, dueFraction?: number): void {
    const servings = selectServings(listProducts(role), nutrient, sumDeficits(slots)[nutrient]);
    distributeServings(weightByDeficit(slots, nutrient), servings, nutrient, dueFraction);
  }

  scheduleCaffeine(slots, {
    hourly,
    capMg: request.caffeineCapMg,
    lateDoseMinute: findLateDoseMinute(timeline),
    products: listProducts('caffeine'),
  });

  const { drinks, foods } = selectCarbServings(
    {
      drinks: listProducts('sportsDrink'),
      foods: listProducts('food'),
      hasPlainDrink: productsByRole.has('plainDrink'),
    },
    sumDeficits(slots),
  );
  const foodSlots = weightByDeficit(slots, 'carbG');
  distributeServings(foodSlots, foods, 'carbG');
  // The remaining deficit moves drinks between foods, and the initial one keeps the fluid even.
  const drinkSlots = foodSlots.map(({ slot, weight }) => ({
    slot,
    weight: weight + slot.deficit.carbG,
  }));
  distributeServings(drinkSlots, drinks, 'carbG');

  fillDeficit('plainDrink', 'fluidMl');
  fillDeficit('salt', 'sodiumMg', SALT_DUE_FRACTION);

  return slots.flatMap(({ minute, servings }) =>
    servings.map(({ id }) => ({ minute, productId: id })),
  );
}
