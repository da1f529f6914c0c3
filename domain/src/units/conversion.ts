import type { UnitSystem } from '../records';

export const KM_PER_MILE = 1.609344;
const METRES_PER_YARD = 0.9144;

export interface Unit {
  symbol: string;
  /** Stored units in one displayed unit. */
  factor: number;
  /** The most decimals shown by default. */
  decimals: number;
}

function defineUnit(symbol: string, factor: number, decimals = 0): Unit {
  return { symbol, factor, decimals };
}

/** Each comment names the unit in which the quantity is stored. */
const UNITS = {
  /** km */
  distance: { metric: defineUnit('km', 1, 1), imperial: defineUnit('mi', KM_PER_MILE, 1) },
  /** m */
  swimDistance: { metric: defineUnit('m', 1), imperial: defineUnit('yd', METRES_PER_YARD) },
  /** m */
  elevation: { metric: defineUnit('m', 1), imperial: defineUnit('ft', 0.3048) },
  /** kg */
  weight: { metric: defineUnit('kg', 1, 1), imperial: defineUnit('lb', 0.45359237, 1) },
  /** m/s */
  speed: {
    metric: defineUnit('km/h', 1 / 3.6, 1),
    imperial: defineUnit('mph', KM_PER_MILE / 3.6, 1),
  },
  /** ml */
  fluid: { metric: defineUnit('ml', 1), imperial: defineUnit('fl oz', 29.5735295625) },
  /** s/km */
  pace: { metric: defineUnit('/km', 1), imperial: defineUnit('/mi', 1 / KM_PER_MILE) },
  /** s/km */
  swimPace: {
    metric: defineUnit('/100 m', 10),
    imperial: defineUnit('/100 yd', 10 / METRES_PER_YARD),
  },
  /** W */
  power: { metric: defineUnit('W', 1), imperial: defineUnit('W', 1) },
  /** bpm */
  heartRate: { metric: defineUnit('bpm', 1), imperial: defineUnit('bpm', 1) },
};

export type Quantity = keyof typeof UNITS;
export type PaceQuantity = Extract<Quantity, 'pace' | 'swimPace'>;

export function isPaceQuantity(quantity: Quantity): quantity is PaceQuantity {
  return quantity === 'pace' || quantity === 'swimPace';
}

export function getUnit(quantity: Quantity, system: UnitSystem): Unit {
  return UNITS[quantity][system];
}

export function convertToDisplay(
  quantity: Quantity,
  storedValue: number,
  system: UnitSystem,
): number {
  return storedValue / getUnit(quantity, system).factor;
}

export function convertToStored(
  quantity: Quantity,
  displayValue: number,
  system: UnitSystem,
): number {
  return displayValue * getUnit(quantity, system).factor;
}
