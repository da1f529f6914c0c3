import type { EnduranceSport, FieldsOf, ZoneMetric } from '../records';
import type { Quantity } from '../units';
import { buildZoneRanges, type ZoneRange } from './boundaries';

export type Thresholds = Partial<
  Pick<
    FieldsOf<'profile'>,
    'thresholdPaceSecPerKm' | 'swimThresholdPaceSecPerKm' | 'ftpW' | 'thresholdHr'
  >
>;

/** What an athlete's zones are computed from. `{}` is an athlete with no thresholds. */
export interface ZoneSettings extends Thresholds {
  customZones?: readonly FieldsOf<'zone'>[];
}

export const ZONE_COUNT = 5;

/** The metrics that have zones in each sport, the preferred one first. */
export const METRICS_BY_SPORT: Record<EnduranceSport, readonly ZoneMetric[]> = {
  swim: ['pace', 'hr'],
  bike: ['power', 'hr'],
  run: ['pace', 'hr'],
};

/** Returns the six boundaries of five zones, in percent of threshold power, heart rate or speed. */
function getBoundaryPercents(sport: EnduranceSport, metric: ZoneMetric): number[] {
  if (metric === 'power') return [40, 55, 75, 90, 105, 130];
  if (metric === 'hr') return [55, 68, 83, 94, 105, 112];
  return sport === 'swim' ? [75, 85, 92, 97, 103, 112] : [65, 78, 88, 94, 101, 115];
}

export function getThreshold(
  thresholds: Thresholds,
  sport: EnduranceSport,
  metric: ZoneMetric,
): number | null {
  if (!METRICS_BY_SPORT[sport].includes(metric)) return null;
  if (metric === 'hr') return thresholds.thresholdHr ?? null;
  if (metric === 'power') return thresholds.ftpW ?? null;
  if (sport === 'swim') return thresholds.swimThresholdPaceSecPerKm ?? null;
  return thresholds.thresholdPaceSecPerKm ?? null;
}

/** Returns zones 1 to 5 as the athlete edited them, or null if they follow the threshold. */
export function getCustomZones(
  settings: ZoneSettings,
  sport: EnduranceSport,
  metric: ZoneMetric,
): ZoneRange[] | null {
  const zones = settings.customZones?.filter(
    (zone) => zone.sport === sport && zone.metric === metric,
  );
  return zones?.length === ZONE_COUNT ? zones.sort((a, b) => a.index - b.index) : null;
}

/** Returns zones 1 to 5: the athlete's own, else those from the threshold, else null. */
export function getZoneRanges(
  settings: ZoneSettings,
  sport: EnduranceSport,
  metric: ZoneMetric,
): ZoneRange[] | null {
  const customZones = getCustomZones(settings, sport, metric);
  if (customZones) return customZones;

  const threshold = getThreshold(settings, sport, metric);
  if (threshold === null) return null;
  const boundaries = getBoundaryPercents(sport, metric).map((percent) =>
    metric === 'pace' ? (threshold * 100) / percent : (threshold * percent) / 100,
  );
  return buildZoneRanges(boundaries);
}

/** Returns the preferred metric for which the athlete has zones in `sport`. */
export function getPrimaryMetric(settings: ZoneSettings, sport: EnduranceSport): ZoneMetric | null {
  return METRICS_BY_SPORT[sport].find((metric) => getZoneRanges(settings, sport, metric)) ?? null;
}

/** Returns the zone of `value`, 1 to 5. A value on a boundary belongs to the easier zone. */
export function findZoneIndex(
  ranges: readonly ZoneRange[],
  metric: ZoneMetric,
  value: number,
): number {
  const range = ranges.find(({ lower, upper }) =>
    metric === 'pace' ? value >= lower : value <= upper,
  );
  return range?.index ?? ZONE_COUNT;
}

/** Returns the quantity that formats and parses values of `metric` in `sport`. */
export function getMetricQuantity(sport: EnduranceSport, metric: ZoneMetric): Quantity {
  if (metric === 'hr') return 'heartRate';
  if (metric === 'power') return 'power';
  return sport === 'swim' ? 'swimPace' : 'pace';
}
