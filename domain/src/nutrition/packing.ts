import { rollups, sort } from 'd3-array';
import type { LegSport } from '../records';
import type { FuelEntry, FuelPlan, FuelStop } from './fuelPlan';
import {
  getProductRole,
  isServedAtAidStations,
  PRODUCT_ROLES,
  WATER_PRODUCT_ID,
  type Product,
} from './products';
import { listFuelWindows } from './timeline';

export interface ProductCount {
  product: Product;
  count: number;
}

export interface CarrySection {
  /** The aid stations at the ends of the section. Null is the start or the end of the leg. */
  fromName: string | null;
  toName: string | null;
  durationMin: number;
  counts: ProductCount[];
}

export interface LegCarry {
  legIndex: number;
  sport: LegSport;
  counts: ProductCount[];
  /** Empty when the leg has no aid station. */
  sections: CarrySection[];
}

/** Every list has its products in the same order: by role, then by name. */
export function countProducts(entries: readonly FuelEntry[]): ProductCount[] {
  const counts = rollups(
    entries,
    (servings) => servings.length,
    ({ product }) => product,
  ).map(([product, count]) => ({ product, count }));
  return sort(
    counts,
    ({ product }) => PRODUCT_ROLES.indexOf(getProductRole(product)),
    ({ product }) => product.name,
  );
}

/** Counts the servings of `stops` that an aid station does not supply. */
function countCarriedProducts(stops: readonly FuelStop[]): ProductCount[] {
  const carriedEntries = stops.flatMap(({ aidStationName, entries }) =>
    entries.filter(({ product }) => aidStationName === null || !isServedAtAidStations(product)),
  );
  return countProducts(carriedEntries);
}

/** Returns what the athlete brings to the race. Plain water is not packed. */
export function listFuelToPack({ stops }: FuelPlan): ProductCount[] {
  return countCarriedProducts(stops).filter(({ product }) => product.id !== WATER_PRODUCT_ID);
}

/** Returns what to carry on each leg that has fuel, and between its aid stations. */
export function listFuelToCarry({ fields, stops }: FuelPlan): LegCarry[] {
  return listFuelWindows(fields)
    .map(({ legIndex, startMin, endMin }) => {
      const isOnLeg = ({ minute }: { minute: number }): boolean =>
        minute >= startMin && minute < endMin;
      const legStops = stops.filter(isOnLeg);
      const stations = fields.aidStations.filter(isOnLeg);

      // A serving that is taken at an aid station has been carried to it.
      const sections = [null, ...stations].map((from, index) => {
        const to = stations[index];
        const sectionStops = legStops.filter(
          ({ minute }) =>
            minute > Math.round(from?.minute ?? -Infinity) &&
            minute <= Math.round(to?.minute ?? Infinity),
        );
        return {
          fromName: from?.name ?? null,
          toName: to?.name ?? null,
          durationMin: (to?.minute ?? endMin) - (from?.minute ?? startMin),
          counts: countCarriedProducts(sectionStops),
        };
      });

      return {
        legIndex,
        sport: fields.legs[legIndex]?.sport ?? 'other',
        counts: countCarriedProducts(legStops),
        sections: stations.length > 0 ? sections.filter(({ counts }) => counts.length > 0) : [],
      };
    })
    .filter(({ counts }) => counts.length > 0);
}
