import { getLegKind } from '@taperline/domain/races';
import type { RaceLeg } from '@taperline/domain/records';
import type { UnitFormatter } from '@taperline/domain/units';
import { i18n } from './index';

/** Joins the facts that are present, as in `Berlin, DE · 42.2 km`. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatRaceLocation(city: string | null, country: string | null): string {
  return [city, country].filter(Boolean).join(', ');
}

/** Formats a leg's distance as organisers publish it: `42.195 km` or `26.22 mi`. */
export function formatLegDistance(km: number, units: UnitFormatter): string {
  return units.formatQuantity('distance', km, units.system === 'metric' ? 3 : 2);
}

/** Formats a leg as `Road run, 42.195 km`. */
export function formatLeg(leg: RaceLeg, units: UnitFormatter): string {
  return `${i18n.t(`races.legKinds.${getLegKind(leg)}`)}, ${formatLegDistance(leg.km, units)}`;
}
