import { greatest } from 'd3-array';
import type { NutritionHour } from '../records';
import { MAX_CAFFEINE_DOSE_MG } from './caffeine';
import { sumNutrient } from './nutrients';
import type { Product } from './products';
import { addServing, sumDeficits, type Slot } from './slots';
import { getHourOfMinute } from './timeline';

interface CaffeineRequest {
  hourly: readonly NutritionHour[];
  capMg: number;
  lateDoseMinute: number | null;
  /** The selected products that contain caffeine. */
  products: readonly Product[];
}

/** Returns the caffeine that is due by `minute`. The late dose is not due before its own minute. */
function sumDueCaffeine(
  { hourly, capMg, lateDoseMinute }: CaffeineRequest,
  minute: number,
): number {
  const hour = getHourOfMinute(minute);
  const isBeforeLateDose =
    lateDoseMinute !== null && minute < lateDoseMinute && hour === getHourOfMinute(lateDoseMinute);
  const dueHours = hourly.filter((row) => (isBeforeLateDose ? row.hour < hour : row.hour <= hour));
  return Math.min(sumNutrient(dueHours, 'caffeineMg'), capMg);
}

/**
 * Adds caffeine to `slots` as it falls due, strongest product first. What the dose before the
 * start leaves unused is added to the first dose of the race.
 */
export function scheduleCaffeine(slots: readonly Slot[], request: CaffeineRequest): void {
  const preStartMg = sumDueCaffeine(request, -1);
  const budget = sumDeficits(slots);
  let scheduledMg = 0;

  function findProduct(slot: Slot, dueMg: number): Product | undefined {
    const slotMg = sumNutrient(slot.servings, 'caffeineMg');
    const maxCaffeineMg = Math.min(dueMg - scheduledMg, MAX_CAFFEINE_DOSE_MG - slotMg);
    const hasCarbs = sumNutrient(slot.servings, 'carbG') > 0;
    const candidates = request.products.filter(
      ({ caffeineMg, carbG, fluidMl }) =>
        caffeineMg <= maxCaffeineMg &&
        carbG <= (hasCarbs ? 0 : budget.carbG) &&
        fluidMl <= budget.fluidMl,
    );
    const prefersTablets = slot.minute < 0 && request.products.some(({ carbG }) => carbG === 0);
    return greatest(
      prefersTablets ? candidates.filter(({ carbG }) => carbG === 0) : candidates,
      ({ caffeineMg }) => caffeineMg,
    );
  }

  for (const slot of slots) {
    const dueMg = sumDueCaffeine(request, slot.minute);
    if (slot.minute >= 0 && dueMg === preStartMg) continue;
    for (let product = findProduct(slot, dueMg); product; product = findProduct(slot, dueMg)) {
      addServing(slot, product);
      scheduledMg += product.caffeineMg;
      budget.carbG -= product.carbG;
      budget.fluidMl -= product.fluidMl;
    }
  }
}
