import { sum } from 'd3-array';
import { getSportThreshold, suggestEffort } from '../../pacing/endurance';
import { convertPowerToPace, DEFAULT_WEIGHT_KG } from '../../pacing/power';
import { sumLegsBySport } from '../../races';
import type { FinishRange, LegSport, PlanRequest, SportEffort } from '../../records';
import type { EventType } from '../event/eventType';
import {
  computeVdotFromThresholdPace,
  predictTimeByRiegel,
  predictTimeFromVdot,
} from '../performance';

type RaceRequest = Pick<PlanRequest, 'profile' | 'race'>;

export interface SportEstimate {
  effort: SportEffort;
  durationSec: number;
}

/** The flat kilometres that 100 m of ascent cost. Rolling ground returns most of it downhill. */
const KM_PER_100_M_ASCENT = {
  run: { rolling: 0.15, hilly: 0.8 },
  bike: { rolling: 1, hilly: 2.2 },
};
const TRANSITION_SEC = 180;
const ITERATION_COUNT = 4;
const RIEGEL_REFERENCE_KM = 10;
const MAX_VDOT_DISTANCE_KM = 45;

/** Predictions are optimistic for long races, most of all for beginners. */
const SLOWDOWN_PER_HOUR = { beginner: 0.025, intermediate: 0.015, advanced: 0.01 };
const MIN_SLOWDOWN = 0.02;
const MAX_SLOWDOWN = 0.12;

function getAscentKm(sport: LegSport, { race }: RaceRequest, event: EventType): number {
  if (sport !== event.sports[0] || (sport !== 'run' && sport !== 'bike')) return 0;
  const costs = KM_PER_100_M_ASCENT[sport];
  return ((race.ascentM ?? 0) / 100) * (event.isHilly ? costs.hilly : costs.rolling);
}

/** Returns each sport's effort and time, from typical thresholds where the athlete has none. */
export function estimateSports(request: RaceRequest, event: EventType): SportEstimate[] {
  const { profile } = request;
  let elapsedSec = 0;
  return sumLegsBySport(event.legs).map(({ sport, km }) => {
    const flatKm = km + getAscentKm(sport, request, event);
    let effort = suggestEffort(profile, sport, 3600);
    let durationSec = 0;
    // The sustainable effort depends on the duration that it gives.
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
      const paceSecPerKm =
        effort.effortType === 'power'
          ? convertPowerToPace(sport, effort.effortValue, profile.weightKg ?? DEFAULT_WEIGHT_KG)
          : effort.effortValue;
      durationSec = flatKm * paceSecPerKm;
      effort = suggestEffort(profile, sport, elapsedSec + durationSec);
    }
    elapsedSec += durationSec;
    return { effort, durationSec };
  });
}

function isFlatRoadRun({ legs, hasTrailRun, isHilly }: EventType): boolean {
  return !hasTrailRun && !isHilly && legs.every((leg) => leg.sport === 'run');
}

/** Returns the seconds that the race would take today. */
export function estimateRaceDuration(request: RaceRequest, event: EventType): number {
  const { thresholdPaceSecPerKm } = request.profile;
  if (thresholdPaceSecPerKm && isFlatRoadRun(event) && event.distanceKm <= MAX_VDOT_DISTANCE_KM) {
    const vdot = computeVdotFromThresholdPace(thresholdPaceSecPerKm);
    const flatKm = event.distanceKm + getAscentKm('run', request, event);
    const referenceResult = {
      distanceKm: RIEGEL_REFERENCE_KM,
      timeSec: predictTimeFromVdot(vdot, RIEGEL_REFERENCE_KM),
    };
    return Math.max(
      predictTimeFromVdot(vdot, flatKm),
      predictTimeByRiegel(referenceResult, flatKm),
    );
  }
  const estimates = estimateSports(request, event);
  return sum(estimates, ({ durationSec }) => durationSec) + TRANSITION_SEC * (estimates.length - 1);
}

/** Returns null off the road, on a hilly run, and without a threshold for every leg. */
export function predictFinishRange(request: RaceRequest, event: EventType): FinishRange | null {
  const { profile } = request;
  const isPredictable = event.legs.every(
    (leg) => leg.terrain !== 'trail' && getSportThreshold(profile, leg.sport) !== null,
  );
  if (!isPredictable || (event.sports[0] === 'run' && event.isHilly)) return null;
  const fastSec = estimateRaceDuration(request, event);
  const slowdown = MIN_SLOWDOWN + (SLOWDOWN_PER_HOUR[profile.experience] * fastSec) / 3600;
  const slowSec = fastSec * (1 + Math.min(slowdown, MAX_SLOWDOWN));
  return { fastSec, likelySec: (fastSec + slowSec) / 2, slowSec };
}
