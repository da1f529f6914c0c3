import { sum } from 'd3-array';
import {
  MAX_INTENSITY_FACTOR,
  type Activity,
  type ActivityEffort,
  type LoadSource,
  type ZoneMetric,
} from '../records';
import {
  computeEnduranceLoad,
  computeIntensityFactor,
  computeStrengthLoad,
  findZoneIndex,
  getThreshold,
  getZoneIntensityFactor,
  getZoneRanges,
  ZONE_COUNT,
  type ZoneSettings,
} from '../zones';
import { MIN_CHANNEL_COVERAGE } from './buildSamples';
import type { Samples } from './samples';
import { computeCoveredSec } from './series';
import { computeMeanGradeFactor } from './terrain';
import { getZoneSport, listIntensityMetrics, listZoneDistributions } from './zoneDistributions';

export type ActivityMeasures = Pick<
  Activity,
  'sport' | 'durationSec' | 'distanceM' | 'avgHr' | 'avgPowerW' | 'weightedPowerW' | 'effort'
>;

export type ActivityScore = Pick<
  Activity,
  'load' | 'loadSource' | 'intensityFactor' | 'zoneSec' | 'zoneDistributions'
>;

interface Intensity {
  loadSource: LoadSource;
  intensityFactor: number;
  zoneIndex: number;
}

/** The sources that use no threshold. Such an activity is scored again once there is one. */
export const PROVISIONAL_LOAD_SOURCES: LoadSource[] = ['effort', 'default'];

const ZONE_BY_EFFORT: Record<ActivityEffort, number> = { easy: 2, moderate: 3, hard: 4 };
const DEFAULT_ZONE_INDEX = 2;

/** Returns the value of `metric` for the whole activity, or null if too little was recorded. */
function getOverallValue(
  metric: ZoneMetric,
  activity: ActivityMeasures,
  samples: Samples | null,
): number | null {
  const { sport, durationSec, distanceM } = activity;
  if (metric === 'pace') {
    const gradeFactor = samples && sport === 'run' ? computeMeanGradeFactor(samples) : 1;
    return distanceM > 0 ? (durationSec * 1000) / (distanceM * gradeFactor) : null;
  }
  const values = samples?.[metric];
  if (values && computeCoveredSec(samples.t, values) < durationSec * MIN_CHANNEL_COVERAGE) {
    return null;
  }
  return metric === 'hr' ? activity.avgHr : (activity.weightedPowerW ?? activity.avgPowerW);
}

function measureIntensity(
  activity: ActivityMeasures,
  samples: Samples | null,
  settings: ZoneSettings,
): Intensity | null {
  const zoneSport = getZoneSport(activity.sport);
  for (const metric of listIntensityMetrics(activity.sport)) {
    const threshold = getThreshold(settings, zoneSport, metric);
    const ranges = getZoneRanges(settings, zoneSport, metric);
    const value = getOverallValue(metric, activity, samples);
    if (!threshold || !ranges || !value) continue;
    const intensityFactor = computeIntensityFactor(metric, value, threshold);
    if (intensityFactor > MAX_INTENSITY_FACTOR) continue;
    return { loadSource: metric, intensityFactor, zoneIndex: findZoneIndex(ranges, metric, value) };
  }
  return null;
}

function assumeIntensity(effort: ActivityEffort | null): Intensity {
  const zoneIndex = effort ? ZONE_BY_EFFORT[effort] : DEFAULT_ZONE_INDEX;
  const intensityFactor = getZoneIntensityFactor(zoneIndex);
  return { loadSource: effort ? 'effort' : 'default', intensityFactor, zoneIndex };
}

/** Spreads `durationSec` as `sampledZoneSec` is spread, or else puts all of it in `zoneIndex`. */
function allocateZoneSec(
  durationSec: number,
  zoneIndex: number,
  sampledZoneSec: readonly number[] = [],
): number[] {
  const sampledSec = sum(sampledZoneSec);
  if (sampledSec > 0) return sampledZoneSec.map((seconds) => durationSec * (seconds / sampledSec));
  return Array.from({ length: ZONE_COUNT }, (_, index) =>
    index + 1 === zoneIndex ? durationSec : 0,
  );
}

/** Computes the load over timer time from the best available measure of intensity. */
export function scoreActivity(
  activity: ActivityMeasures,
  samples: Samples | null,
  settings: ZoneSettings,
): ActivityScore {
  const { sport, durationSec } = activity;
  const zoneDistributions = samples ? listZoneDistributions(samples, sport, settings) : [];
  if (sport === 'strength') {
    const load = computeStrengthLoad(durationSec);
    return { load, loadSource: 'strength', intensityFactor: null, zoneSec: [], zoneDistributions };
  }

  const { loadSource, intensityFactor, zoneIndex } =
    measureIntensity(activity, samples, settings) ?? assumeIntensity(activity.effort);
  const distribution = zoneDistributions.find(({ metric }) => metric === loadSource);
  return {
    load: computeEnduranceLoad(durationSec, intensityFactor),
    loadSource,
    intensityFactor,
    zoneSec: allocateZoneSec(durationSec, zoneIndex, distribution?.zoneSec),
    zoneDistributions,
  };
}

/** Returns whether the load is provisional because a recorded metric has no threshold. */
export function isAwaitingThreshold(
  activity: ActivityMeasures & Pick<Activity, 'loadSource'>,
  settings: ZoneSettings,
): boolean {
  const lacksThreshold = (metric: ZoneMetric): boolean =>
    getOverallValue(metric, activity, null) !== null &&
    getThreshold(settings, getZoneSport(activity.sport), metric) === null;
  return (
    PROVISIONAL_LOAD_SOURCES.includes(activity.loadSource) &&
    listIntensityMetrics(activity.sport).some(lacksThreshold)
  );
}
