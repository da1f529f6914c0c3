import type { LegSport, SportEffort } from '@taperline/domain/records';
import {
  convertSportPace,
  formatClockTime,
  formatMinutes,
  getSpeedQuantity,
  type UnitFormatter,
} from '@taperline/domain/units';
import type { Option } from '@/components/common';
import { formatLegName } from '@/i18n/races';

/** Returns the word that athletes of `sport` use for how fast they go. */
export function getPaceTerm(sport: LegSport): 'pace' | 'speed' {
  return getSpeedQuantity(sport) === 'speed' ? 'speed' : 'pace';
}

export function getEffortTerm({
  sport,
  effortType,
}: Omit<SportEffort, 'effortValue'>): SportEffort['effortType'] | 'speed' {
  return effortType === 'pace' ? getPaceTerm(sport) : effortType;
}

/** Formats s/km as the figure alone: `4:36` for a run, `34.2` for a ride. */
export function formatPaceFigure(
  sport: LegSport,
  paceSecPerKm: number,
  units: UnitFormatter,
  decimals?: number,
): string {
  return units.formatValue(
    getSpeedQuantity(sport),
    convertSportPace(sport, paceSecPerKm),
    decimals,
  );
}

/** Formats s/km with its unit: `4:36/km`, `1:50/100 m` or `34.2 km/h`. */
export function formatSportPace(
  sport: LegSport,
  paceSecPerKm: number,
  units: UnitFormatter,
  decimals?: number,
): string {
  return units.formatQuantity(
    getSpeedQuantity(sport),
    convertSportPace(sport, paceSecPerKm),
    decimals,
  );
}

export function formatEffort(
  { sport, effortType, effortValue }: SportEffort,
  units: UnitFormatter,
): { value: string; unit?: string; text: string } {
  if (effortType === 'time') {
    const time = formatClockTime(effortValue);
    return { value: time, text: time };
  }
  const quantity = effortType === 'power' ? 'power' : getSpeedQuantity(sport);
  const storedValue = effortType === 'power' ? effortValue : convertSportPace(sport, effortValue);
  return {
    ...units.formatParts(quantity, storedValue),
    text: units.formatQuantity(quantity, storedValue),
  };
}

/** Returns the sign that `gradePct` has once it is rounded for display. */
export function getGradeSign(gradePct: number): -1 | 0 | 1 {
  if (Math.abs(gradePct) < 0.05) return 0;
  return gradePct > 0 ? 1 : -1;
}

const SIGN_SYMBOLS = { [-1]: '−', 0: '', 1: '+' };

export function formatGrade(gradePct: number, units: UnitFormatter): string {
  const magnitude = Math.abs(gradePct).toFixed(1).replace('.', units.decimalSeparator);
  return `${SIGN_SYMBOLS[getGradeSign(gradePct)]}${magnitude}%`;
}

/** Formats the size of a margin in whole minutes, rounded against the athlete. */
export function formatCutoffMargin(marginSec: number): string {
  return formatMinutes(Math.abs(Math.floor(marginSec / 60)));
}

export function listLegOptions(legs: readonly { sport: LegSport }[]): Option<number>[] {
  return legs.map((_, legIndex) => ({ value: legIndex, label: formatLegName(legs, legIndex) }));
}
