import { group, sum } from 'd3-array';
import type { FuelItem, NutritionHour } from '../records';
import { findLateDoseMinute } from './caffeine';
import { sumNutrient, type NutrientName } from './nutrients';
import { getProductRole, type Product, type ProductRole } from './products';
import { scheduleCaffeine } from './scheduleCaffeine';
import { selectCarbServings, selectServings } from './selectServings';
import { addServing, createSlots, sumDeficits, type Slot } from './slots';
import type { RaceTimeline } from './timeline';

interface ScheduleRequest {
  timeline: RaceTimeline;
  hourly: readonly NutritionHour[];
  caffeineCapMg: number;
  products: readonly Product[];
}

/** Spreads `servings` over `slots`, in order, in proportion to each slot's deficit of `nutrient`. */
function distributeServings(
  slots: readonly Slot[],
  servings: readonly Product[],
  nutrient: NutrientName,
): void {
  const scale = sumNutrient(servings, nutrient) / sum(slots, ({ deficit }) => deficit[nutrient]);
  const queue = [...servings];
  let accrued = 0;
  for (const slot of slots) {
    accrued += slot.deficit[nutrient] * scale;
    while (queue[0] && accrued >= queue[0][nutrient] / 2) {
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

  function fillDeficit(role: ProductRole, nutrient: NutrientName): void {
    const servings = selectServings(listProducts(role), nutrient, sumDeficits(slots)[nutrient]);
    distributeServings(slots, servings, nutrient);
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
  distributeServings(slots, drinks, 'carbG');
  distributeServings(slots, foods, 'carbG');

  fillDeficit('plainDrink', 'fluidMl');
  fillDeficit('salt', 'sodiumMg');

  return slots.flatMap(({ minute, servings }) =>
    servings.map(({ id }) => ({ minute, productId: id })),
  );
}
