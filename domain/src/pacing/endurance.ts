import { listSports } from '../races';
import type { EnduranceSport, Experience, FieldsOf, LegSport, SportEffort } from '../records';
import { getThreshold } from '../zones';
import { getEquivalentEffort } from './efforts';
import { sumPacedLegs } from './legTotals';
import { DEFAULT_WEIGHT_KG } from './power';
import type { PacingResult } from './types';

export type Athlete = Partial<FieldsOf<'profile'>>;

export interface UnsustainableEffort {
  /** The hardest effort that the athlete's threshold allows for `durationSec`. */
  limit: SportEffort;
  durationSec: number;
}

/** Defaults for a missing threshold: s/km for swim and run, W/kg for bike. */
const TYPICAL_THRESHOLDS: Record<Experience, Record<EnduranceSport, number>> = {
  beginner: { swim: 1400, bike: 2.2, run: 360 },
  intermediate: { swim: 1150, bike: 2.9, run: 300 },
  advanced: { swim: 950, bike: 3.6, run: 255 },
};
const OTHER_SPORT_PACE_SEC_PER_KM = 360;

const SUGGESTED_SHARE_OF_LIMIT = { swim: 0.96, bike: 0.95, run: 0.98 };
/** Thresholds are estimates, so an effort this close to the limit gets no warning. */
const WARNING_TOLERANCE = 1.02;

/** Returns the fraction of threshold speed, or of FTP, that can be held for `durationSec`. */
function computeSustainableFraction(sport: EnduranceSport, durationSec: number): number {
  const hours = durationSec / 3600;
  if (sport === 'swim') return (hours / 0.5) ** -0.04;
  if (sport === 'bike') return hours ** (hours < 1 ? -0.06 : -0.13);
  // Riegel's curve, with a steeper decline past four hours, where it is too optimistic.
  return hours ** -0.057 * Math.max(1, hours / 4) ** -0.12;
}

/** Returns the share of the limit to start from. Past 12 hours, most runners walk more and more. */
function computeSuggestedShare(sport: EnduranceSport, durationSec: number): number {
  const hours = durationSec / 3600;
  const walkingFactor = sport === 'run' ? Math.max(1, hours / 12) ** -0.2 : 1;
  return SUGGESTED_SHARE_OF_LIMIT[sport] * walkingFactor;
}

function createEffort(sport: EnduranceSport, threshold: number, fraction: number): SportEffort {
  return sport === 'bike'
    ? { sport, effortType: 'power', effortValue: threshold * fraction }
    : { sport, effortType: 'pace', effortValue: threshold / fraction };
}

export function getSportThreshold(athlete: Athlete, sport: LegSport): number | null {
  if (sport === 'other') return null;
  return getThreshold(athlete, sport, sport === 'bike' ? 'power' : 'pace');
}

function getTypicalThreshold({ experience, weightKg }: Athlete, sport: EnduranceSport): number {
  const threshold = TYPICAL_THRESHOLDS[experience ?? 'intermediate'][sport];
  return sport === 'bike' ? threshold * (weightKg ?? DEFAULT_WEIGHT_KG) : threshold;
}

/** Riding and running carry the fatigue of every earlier leg; swimming mostly its own. */
export function getExertionSec({ legs }: PacingResult, sport: LegSport): number {
  const sportLegs = legs.filter((leg) => leg.sport === sport);
  if (sport === 'swim') return sumPacedLegs(sportLegs).timeSec;
  return sportLegs.at(-1)?.endSec ?? 0;
}

/** Returns an effort under the hardest that `athlete` can hold for `durationSec`. */
export function suggestEffort(athlete: Athlete, sport: LegSport, durationSec: number): SportEffort {
  if (sport === 'other')
    return { sport, effortType: 'pace', effortValue: OTHER_SPORT_PACE_SEC_PER_KM };
  const threshold = getSportThreshold(athlete, sport) ?? getTypicalThreshold(athlete, sport);
  return createEffort(
    sport,
    threshold,
    computeSustainableFraction(sport, durationSec) * computeSuggestedShare(sport, durationSec),
  );
}

/** Checks only the sports for which `athlete` has a threshold. */
export function listUnsustainableEfforts(
  result: PacingResult,
  athlete: Athlete,
): UnsustainableEffort[] {
  return listSports(result.legs).flatMap((sport) => {
    const threshold = getSportThreshold(athlete, sport);
    if (sport === 'other' || threshold === null) return [];
    const durationSec = getExertionSec(result, sport);
    const limit = createEffort(sport, threshold, computeSustainableFraction(sport, durationSec));
    const ratio =
      getEquivalentEffort(result, sport, limit.effortType).effortValue / limit.effortValue;
    const intensity = limit.effortType === 'pace' ? 1 / ratio : ratio;
    return intensity > WARNING_TOLERANCE ? { limit, durationSec } : [];
  });
}
