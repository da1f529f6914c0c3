import type { EnduranceSport, StepTarget, ZoneMetric } from '../records';
import { getPrimaryMetric, getZoneRanges, type ZoneSettings } from '../zones';

export interface TargetRange {
  metric: ZoneMetric;
  lower: number;
  upper: number;
}

/** Resolves a zone to the athlete's own range. Returns null when `sport` has no zones. */
export function getTargetRange(
  target: StepTarget,
  sport: EnduranceSport,
  settings: ZoneSettings,
): TargetRange | null {
  if (!('zone' in target)) return target;
  const metric = getPrimaryMetric(settings, sport);
  const range = metric && getZoneRanges(settings, sport, metric)?.[target.zone - 1];
  return range ? { metric, lower: range.lower, upper: range.upper } : null;
}
