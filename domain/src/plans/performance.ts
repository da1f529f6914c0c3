import { profileFields, type UnitSystem } from '../records';
import { getUnit } from '../units';

const RIEGEL_EXPONENT = 1.06;
const THRESHOLD_FRACTION_OF_VDOT = 0.88;

/** Daniels and Gilbert's oxygen cost of running, a quadratic in metres per minute. */
const OXYGEN_COST = { constant: -4.6, linear: 0.182258, quadratic: 0.000104 };

/** The iteration in `predictTimeFromVdot` converges to under 0.01 s within this many steps. */
const PREDICTION_ITERATION_COUNT = 12;

export interface RaceResult {
  distanceKm: number;
  timeSec: number;
}

export function predictTimeByRiegel(result: RaceResult, distanceKm: number): number {
  return result.timeSec * (distanceKm / result.distanceKm) ** RIEGEL_EXPONENT;
}

function computeOxygenCost(paceSecPerKm: number): number {
  const metresPerMin = 60_000 / paceSecPerKm;
  const { constant, linear, quadratic } = OXYGEN_COST;
  return constant + linear * metresPerMin + quadratic * metresPerMin ** 2;
}

/** The inverse of `computeOxygenCost`, in s/km. */
function computePaceAtOxygenCost(oxygenCost: number): number {
  const { constant, linear, quadratic } = OXYGEN_COST;
  const discriminant = linear ** 2 - 4 * quadratic * (constant - oxygenCost);
  return 60_000 / ((Math.sqrt(discriminant) - linear) / (2 * quadratic));
}

/** Returns the fraction of VDOT that a runner sustains for `timeSec`. */
function computeSustainableFraction(timeSec: number): number {
  const minutes = timeSec / 60;
  return (
    0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes)
  );
}

export function computeVdot({ distanceKm, timeSec }: RaceResult): number {
  return computeOxygenCost(timeSec / distanceKm) / computeSustainableFraction(timeSec);
}

export function computeThresholdPace(vdot: number): number {
  return computePaceAtOxygenCost(vdot * THRESHOLD_FRACTION_OF_VDOT);
}

export function computeVdotFromThresholdPace(paceSecPerKm: number): number {
  return computeOxygenCost(paceSecPerKm) / THRESHOLD_FRACTION_OF_VDOT;
}

/** Returns seconds. The sustainable fraction depends on the time, so it is a fixed point. */
export function predictTimeFromVdot(vdot: number, distanceKm: number): number {
  let timeSec = computeThresholdPace(vdot) * distanceKm;
  for (let iteration = 0; iteration < PREDICTION_ITERATION_COUNT; iteration += 1) {
    timeSec = computePaceAtOxygenCost(vdot * computeSustainableFraction(timeSec)) * distanceKm;
  }
  return timeSec;
}

/** Returns s/km from a 400 m and a 200 m time trial. */
export function computeSwimThresholdPace(time400mSec: number, time200mSec: number): number {
  return (time400mSec - time200mSec) / 0.2;
}

/** Times over 400 and 200 metres, or yards for imperial units. */
interface SwimTimes {
  time400Sec: number;
  time200Sec: number;
}

export function computeSwimTrialPace(
  { time400Sec, time200Sec }: SwimTimes,
  system: UnitSystem,
): number {
  const metresPerUnit = getUnit('swimDistance', system).factor;
  return computeSwimThresholdPace(time400Sec, time200Sec) / metresPerUnit;
}

/** A 400 at a faster pace than the 200 means that the 200 was not all-out. */
export function areSwimTimesConsistent(times: SwimTimes, system: UnitSystem): boolean {
  const pace = computeSwimTrialPace(times, system);
  return (
    times.time400Sec >= 2 * times.time200Sec &&
    profileFields.swimThresholdPaceSecPerKm.isValidSync(pace)
  );
}
