import { UNIT_SYSTEMS, type UnitSystem } from '../records';
import { getUnit, isPaceQuantity, type Quantity } from './conversion';

// Each parser returns every value that the text can mean: none when it is malformed, and two when
// it is ambiguous. The caller drops those outside the field's range and reports what remains.

/**
 * Parses `72.5`, `72,5`, `1 500` and `1.500,5`. One separator before exactly three digits is a
 * decimal mark or a group mark, so `1,500` returns 1.5 and 1500, in that order.
 */
export function parseNumber(text: string): number[] {
  const compact = text
    .replace(/[\s'’](?=\d{3}(\D|$))/g, '')
    .replace('−', '-')
    .trim();
  const candidates: number[] = [];
  if (/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(compact))
    candidates.push(Number(compact.replace(',', '.')));
  if (/^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(compact))
    candidates.push(Number(compact.replaceAll(',', '')));
  if (/^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/.test(compact)) {
    candidates.push(Number(compact.replaceAll('.', '').replace(',', '.')));
  }
  return candidates;
}

/** `minutes` reads `5:30` as m:ss. `hours` also reads it as h:mm, as a race time may be. */
export type DurationScale = 'minutes' | 'hours';

const DECIMAL = String.raw`(\d+(?:[.,]\d+)?)`;
const LABELLED_DURATION = new RegExp(
  `^(?:${DECIMAL}(?:h|hrs?|hours?))?(?:${DECIMAL}(?:m|mins?|minutes?|['’′]))?` +
    `(?:${DECIMAL}(s|secs?|seconds?|''|["”″])?)?$`,
);

/** Parses `3h30`, `5'30`, `90 s` and `1 h 5 min`. */
function parseLabelledDuration(text: string): number[] {
  const match = LABELLED_DURATION.exec(text.replace(/\s/g, '').replaceAll(',', '.'));
  if (!match) return [];
  const [, hours, minutes, remainder, secondsLabel] = match;
  const remainderUnitSec = minutes === undefined && secondsLabel === undefined ? 60 : 1;
  return [
    Number(hours ?? 0) * 3600 +
      Number(minutes ?? 0) * 60 +
      Number(remainder ?? 0) * remainderUnitSec,
  ];
}

/** Splits `3:30:00`, `3.30.00` or `33000` into its parts. Returns none when malformed. */
function splitClockParts(text: string): number[] {
  if (/^\d+(:\d\d){1,2}[.,]\d+$/.test(text)) return text.replace(',', '.').split(':').map(Number);
  if (/^\d+([:., ]\d\d){1,2}$/.test(text)) return text.split(/\D/).map(Number);
  if (/^\d{1,6}$/.test(text)) return text.split(/(?=(?:\d\d){1,2}$)/).map(Number);
  return [];
}

/** Parses a duration into seconds. A number pad has no colon, so `5.30` and `530` mean `5:30`. */
export function parseDuration(text: string, scale: DurationScale): number[] {
  const trimmed = text.trim().toLowerCase();
  if (/[^\d:., ]/.test(trimmed)) return parseLabelledDuration(trimmed);
  const parts = splitClockParts(trimmed);
  if (parts.length === 0 || parts.slice(1).some((part) => part >= 60)) return [];
  const total = parts.reduce((sum, part) => sum * 60 + part);
  const seconds = parts.length === 1 ? total * 60 : total;
  return scale === 'hours' && parts.length < 3 && seconds > 0 ? [seconds * 60, seconds] : [seconds];
}

const SYMBOLS_BY_ALIAS = new Map([
  ['k', 'km'],
  ['kms', 'km'],
  ['mile', 'mi'],
  ['miles', 'mi'],
  ['/mile', '/mi'],
  ['kgs', 'kg'],
  ['lbs', 'lb'],
  ['yds', 'yd'],
  ['feet', 'ft'],
  ['oz', 'floz'],
  ['kph', 'km/h'],
  ['watts', 'w'],
]);

function normalizeSymbol(symbol: string): string {
  const compact = symbol.replace(/\s/g, '').toLowerCase();
  return SYMBOLS_BY_ALIAS.get(compact) ?? compact;
}

/** Parses a quantity into its stored unit. A typed symbol, as in `160 lb`, overrides `system`. */
export function parseQuantity(text: string, quantity: Quantity, system: UnitSystem): number[] {
  const isPace = isPaceQuantity(quantity);
  const pattern = isPace ? /^(.*?)(?:(?:min)?(\/.*))?$/i : /^([^a-z]*)(.*)$/i;
  const [, figure = '', symbol] = pattern.exec(text.trim()) ?? [];
  const expectedSymbol = normalizeSymbol(symbol || getUnit(quantity, system).symbol);
  const units = UNIT_SYSTEMS.map((name) => getUnit(quantity, name));
  const unit = units.find((candidate) => normalizeSymbol(candidate.symbol) === expectedSymbol);
  if (!unit) return [];
  const values = isPace ? parseDuration(figure, 'minutes') : parseNumber(figure);
  return values.map((value) => value * unit.factor);
}

/** Parses `7:30`, `730`, `7h30` or `7.30 pm` into `HH:mm`. Returns null when malformed. */
export function parseTimeOfDay(text: string): string | null {
  const match = /^(\d\d??)[:.,h]?([0-5]\d)?(am|pm)?$/.exec(text.replace(/\s/g, '').toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = '00', period] = match;
  const typedHour = Number(hourText);
  if (typedHour > (period ? 12 : 23)) return null;
  const hour = period ? (typedHour % 12) + (period === 'pm' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
