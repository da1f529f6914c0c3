import type { EnduranceSport, StepTarget, UnitSystem } from '../../records';
import { getPrimaryMetric, getZoneRanges, type ZoneSettings } from '../../zones';
import type { Segment } from './sessionTemplate';

export type RaceTargets = Partial<Record<EnduranceSport, StepTarget>>;

export interface TargetSettings {
  zoneSettings: ZoneSettings;
  units: UnitSystem;
  raceTargets?: RaceTargets;
  /** True when the athlete runs on trails, where pace says little about effort. */
  runsOnTrails?: boolean;
}

const DEFAULT_RACE_ZONE = 3;

/** Returns the athlete's own pace, power or heart rate for a segment, or else its zone. */
export function resolveTarget(
  { effort, isByFeel }: Pick<Segment, 'effort' | 'isByFeel'>,
  sport: EnduranceSport,
  { zoneSettings, raceTargets, runsOnTrails }: Omit<TargetSettings, 'units'>,
): StepTarget {
  const raceTarget = effort === 'race' && raceTargets?.[sport];
  if (raceTarget) return raceTarget;
  const zone = effort === 'race' ? DEFAULT_RACE_ZONE : effort;
  if (isByFeel) return { zone };

  const isEasyTrailRun = runsOnTrails && sport === 'run' && zone <= 2;
  const metric = isEasyTrailRun ? 'hr' : getPrimaryMetric(zoneSettings, sport);
  const range = metric && getZoneRanges(zoneSettings, sport, metric)?.[zone - 1];
  // A custom zone 1 may start at 0, which is not a valid step target.
  if (!metric || !range || range.lower < 1) return { zone };
  return { metric, lower: Math.round(range.lower), upper: Math.round(range.upper) };
}
