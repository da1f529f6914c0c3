import { clampValue } from '../../math';
import { getSportThreshold } from '../../pacing/endurance';
import type { EnduranceSport, StepTarget } from '../../records';
import type { PlanContext } from '../planContext';
import { estimateRaceDuration, estimateSports, predictFinishRange } from '../verdict/finishTime';
import { assessGoalTime } from '../verdict/goalTime';
import { resolveTarget, type RaceTargets } from './stepTargets';

const TOLERANCES = { pace: 0.01, power: 0.03 };
const SLOWEST_RUN_PACE_SEC_PER_KM = 900;
/** A multisport goal moves each sport's effort by at most this factor from the sustainable one. */
const MIN_SPEED_FACTOR = 0.95;
const MAX_SPEED_FACTOR = 1.04;
/** The longest races in which a sport is done in a zone. */
const MAX_ZONE_4_HOURS = 1.5;
const MAX_ZONE_3_HOURS = { swim: Infinity, bike: 6.5, run: 4.25 };

function createRangeTarget(metric: 'pace' | 'power', value: number): StepTarget {
  const tolerance = value * TOLERANCES[metric];
  return { metric, lower: Math.round(value - tolerance), upper: Math.round(value + tolerance) };
}

function getRaceZone(sport: EnduranceSport, raceSec: number): 2 | 3 | 4 {
  if (raceSec <= MAX_ZONE_4_HOURS * 3600) return 4;
  return raceSec <= MAX_ZONE_3_HOURS[sport] * 3600 ? 3 : 2;
}

/** Returns the finish time to train for: the goal, unless it is out of reach. */
function getTrainingFinishSec(context: PlanContext): number | null {
  const { request, demands } = context;
  const { goal } = request;
  if (goal.type !== 'time' || !goal.timeSec) {
    return predictFinishRange(request, demands)?.slowSec ?? null;
  }
  const { rating, realisticSec } = assessGoalTime(context, goal.timeSec);
  return rating === 'out_of_reach' ? realisticSec : goal.timeSec;
}

/** Returns the target for the `race` effort in each sport of the race. */
export function computeRaceTargets(context: PlanContext): RaceTargets {
  const { request, demands } = context;
  const finishSec = getTrainingFinishSec(context);
  const isRoadRun = !demands.hasTrailRun && demands.legs.every((leg) => leg.sport === 'run');
  if (finishSec && isRoadRun) {
    const paceSecPerKm = Math.min(finishSec / demands.distanceKm, SLOWEST_RUN_PACE_SEC_PER_KM);
    return { run: createRangeTarget('pace', paceSecPerKm) };
  }

  const estimatedSec = estimateRaceDuration(request, demands);
  const speedFactor = clampValue(
    estimatedSec / (finishSec ?? estimatedSec),
    MIN_SPEED_FACTOR,
    MAX_SPEED_FACTOR,
  );
  const targets: RaceTargets = {};
  for (const { effort } of estimateSports(request, demands)) {
    const { sport, effortType, effortValue } = effort;
    if (sport === 'other') continue;
    const isOnTrails = sport === 'run' && demands.hasTrailRun;
    if (isOnTrails || getSportThreshold(request.profile, sport) === null) {
      const zone = getRaceZone(sport, estimatedSec);
      const zoneSettings = { thresholdHr: request.profile.thresholdHr };
      targets[sport] = resolveTarget({ effort: zone }, sport, { zoneSettings });
    } else if (effortType === 'power') {
      targets[sport] = createRangeTarget('power', effortValue * speedFactor);
    } else {
      targets[sport] = createRangeTarget('pace', effortValue / speedFactor);
    }
  }
  return targets;
}
