import { groups } from 'd3-array';
import type { Nutrients } from '../records';
import { SINGLE_SUGAR_LIMIT } from './carbohydrate';
import { generateSchedule } from './generateSchedule';
import { applyItemEdits, type ScheduledItem } from './itemEdits';
import { sumNutrients } from './nutrients';
import type { NutritionPlanFields } from './planFields';
import { planNutrition, type NutritionTargets } from './planNutrition';
import type { Product } from './products';
import { getPositionAtMinute, type RacePosition } from './timeline';

/** One serving in the schedule. */
export interface FuelEntry extends ScheduledItem {
  product: Product;
}

/** The servings that are taken at the same minute. */
export interface FuelStop {
  minute: number;
  position: RacePosition | null;
  aidStationName: string | null;
  entries: FuelEntry[];
}

/** A stored plan with everything that is derived from it. */
export interface FuelPlan extends Omit<NutritionTargets, 'hourly'> {
  fields: NutritionPlanFields;
  entries: FuelEntry[];
  stops: FuelStop[];
  /** Totals for the whole race. */
  target: Nutrients;
  planned: Nutrients;
  needsMixedSugars: boolean;
}

export function sumEntries(entries: readonly FuelEntry[]): Nutrients {
  return sumNutrients(entries.map(({ product }) => product));
}

function groupIntoStops(fields: NutritionPlanFields, entries: readonly FuelEntry[]): FuelStop[] {
  const stationsByMinute = new Map(
    fields.aidStations.map((station) => [Math.round(station.minute), station]),
  );
  return groups(entries, ({ minute }) => minute).map(([minute, stopEntries]) => {
    const station = stationsByMinute.get(minute);
    return {
      minute,
      position: getPositionAtMinute(fields, station?.minute ?? minute),
      aidStationName: station?.name ?? null,
      entries: stopEntries,
    };
  });
}

/** `products` holds every known product. An item whose product was deleted is left out. */
export function buildFuelPlan(fields: NutritionPlanFields, products: readonly Product[]): FuelPlan {
  const { rates, caffeineCapMg, carbShortfallG } = planNutrition(fields);
  const generatedItems = generateSchedule({
    timeline: fields,
    hourly: fields.hourly,
    caffeineCapMg,
    products: products.filter(({ id }) => fields.productIds.includes(id)),
  });
  const productsById = new Map(products.map((product) => [product.id, product]));
  const entries = applyItemEdits(generatedItems, fields, fields).flatMap((item) => {
    const product = productsById.get(item.productId);
    return product ? { ...item, product } : [];
  });

  return {
    fields,
    rates,
    caffeineCapMg,
    carbShortfallG,
    entries,
    stops: groupIntoStops(fields, entries),
    target: sumNutrients(fields.hourly),
    planned: sumEntries(entries),
    needsMixedSugars: [rates, ...fields.hourly].some(({ carbG }) => carbG > SINGLE_SUGAR_LIMIT),
  };
}
