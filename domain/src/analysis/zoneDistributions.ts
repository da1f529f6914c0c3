import type { ActivitySport, EnduranceSport, ZoneDistribution, ZoneMetric } from '../records';
import {
  findZoneIndex,
  getThreshold,
  getZoneRanges,
  METRICS_BY_SPORT,
  ZONE_COUNT,
  type ZoneSettings,
} from '../zones';
import type { Samples, Series } from './samples';
import { getSampleDuration } from './series';
import { computeEffortSpeeds } from './terrain';

/** Returns the sport whose zones apply. Sports without their own use running's heart-rate zones. */
export function getZoneSport(sport: ActivitySport): EnduranceSport {
  return sport === 'strength' || sport === 'other' ? 'run' : sport;
}

/** Returns the metrics that measure intensity in `sport`, the preferred one first. */
export function listIntensityMetrics(sport: ActivitySport): readonly ZoneMetric[] {
  return sport === 'strength' || sport === 'other' ? ['hr'] : METRICS_BY_SPORT[sport];
}

/** Returns s/km. Standing still is an infinite pace, in zone 1. */
function computeEffortPaces(samples: Samples, sport: ActivitySport): Series | undefined {
  return computeEffortSpeeds(samples, sport)?.map((speed) =>
    speed === null ? null : 1000 / speed,
  );
}

function computeZoneDistribution(
  samples: Samples,
  sport: ActivitySport,
  metric: ZoneMetric,
  settings: ZoneSettings,
): ZoneDistribution | null {
  const ranges = getZoneRanges(settings, getZoneSport(sport), metric);
  if (!ranges) return null;
  const values = metric === 'pace' ? computeEffortPaces(samples, sport) : samples[metric];
  if (!values) return null;

  const zoneSec = new Array<number>(ZONE_COUNT).fill(0);
  values.forEach((value, index) => {
    if (value === null) return;
    zoneSec[findZoneIndex(ranges, metric, value) - 1]! += getSampleDuration(samples.t, index);
  });
  return { metric, threshold: getThreshold(settings, getZoneSport(sport), metric), zoneSec };
}

/**
 * Returns the time in zones for each metric that has both samples and zones. An entry of
 * `storedDistributions` is kept, so that a later threshold does not rewrite it.
 */
export function listZoneDistributions(
  samples: Samples,
  sport: ActivitySport,
  settings: ZoneSettings,
  storedDistributions: readonly ZoneDistribution[] = [],
): ZoneDistribution[] {
  return listIntensityMetrics(sport).flatMap(
    (metric) =>
      storedDistributions.find((distribution) => distribution.metric === metric) ??
      computeZoneDistribution(samples, sport, metric, settings) ??
      [],
  );
}
