import type { UnitSystem } from '../records';
import { preventLineBreaks } from '../text';
import { convertToDisplay, getUnit, isPaceQuantity, type Quantity } from './conversion';

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Formats seconds as `m:ss` or `h:mm:ss`. With `decimals`, a non-zero fraction is appended. */
export function formatClockTime(totalSec: number, decimals = 0): string {
  const rounded = Number(Math.abs(totalSec).toFixed(decimals));
  const hours = Math.floor(rounded / 3600);
  const minutes = Math.floor(rounded / 60) % 60;
  const fraction = Number.isInteger(rounded) ? '' : (rounded % 1).toFixed(decimals).slice(1);
  const seconds = padTwoDigits(Math.floor(rounded) % 60) + fraction;
  const sign = totalSec < 0 && rounded > 0 ? '−' : '';
  return hours > 0
    ? `${sign}${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${sign}${minutes}:${seconds}`;
}

/** Formats minutes as `55 min`, `2 h` or `1 h 51`. */
export function formatMinutes(totalMin: number): string {
  const rounded = Math.round(totalMin);
  if (rounded <= 60) return preventLineBreaks(`${rounded} min`);
  const hours = Math.floor(rounded / 60);
  const minutes = rounded % 60;
  return preventLineBreaks(minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)}`);
}

/** Formats minutes from a start as `2:05`, or as `−0:45` when before it. */
export function formatHoursAndMinutes(totalMin: number): string {
  const rounded = Math.round(Math.abs(totalMin));
  const sign = totalMin < 0 && rounded > 0 ? '−' : '';
  return `${sign}${Math.floor(rounded / 60)}:${padTwoDigits(rounded % 60)}`;
}

export interface FigureText {
  value: string;
  unit: string;
}

/** Formats stored values in one unit system and locale. `decimals` is always a maximum. */
export interface UnitFormatter {
  system: UnitSystem;
  decimalSeparator: string;
  getSymbol(quantity: Quantity): string;
  formatNumber(value: number, decimals?: number): string;
  /** Returns the figure alone, such as `26.2` or `8:03`. */
  formatValue(quantity: Quantity, storedValue: number, decimals?: number): string;
  /** Returns the figure and its symbol, such as `26.2 mi` or `8:03/mi`. */
  formatQuantity(quantity: Quantity, storedValue: number, decimals?: number): string;
  /** Returns the figure and its symbol separately. */
  formatParts(quantity: Quantity, storedValue: number, decimals?: number): FigureText;
}

export function createUnitFormatter(system: UnitSystem, locale: string): UnitFormatter {
  const numberFormats: Intl.NumberFormat[] = [];

  function formatNumber(value: number, decimals = 0): string {
    const format = (numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits: decimals,
    }));
    // Rounding first keeps a small negative value from being shown as "-0".
    return format.format(Number(value.toFixed(decimals)) || 0);
  }

  function getSymbol(quantity: Quantity): string {
    return getUnit(quantity, system).symbol;
  }

  function formatValue(
    quantity: Quantity,
    storedValue: number,
    decimals = getUnit(quantity, system).decimals,
  ): string {
    const value = convertToDisplay(quantity, storedValue, system);
    return isPaceQuantity(quantity)
      ? formatClockTime(value, decimals)
      : formatNumber(value, decimals);
  }

  function formatQuantity(quantity: Quantity, storedValue: number, decimals?: number): string {
    const { value, unit } = formatParts(quantity, storedValue, decimals);
    return preventLineBreaks(isPaceQuantity(quantity) ? value + unit : `${value} ${unit}`);
  }

  function formatParts(quantity: Quantity, storedValue: number, decimals?: number): FigureText {
    return { value: formatValue(quantity, storedValue, decimals), unit: getSymbol(quantity) };
  }

  const decimalSeparator = formatNumber(1.5, 1).includes(',') ? ',' : '.';
  return {
    system,
    decimalSeparator,
    getSymbol,
    formatNumber,
    formatValue,
    formatQuantity,
    formatParts,
  };
}
