import { computeAscentM } from '../courses/ascent';
import { computeRunGradeFactor } from '../pacing/gradeFactors';
import type { ActivitySport } from '../records';
import type { Samples, Series } from './samples';
import { smoothSeries } from './series';

/** Grade is measured over this distance, as altimeter noise dominates shorter ones. */
const GRADE_STEP_M = 100;

/** Returns the multiplier that turns each sample's running speed into its flat equivalent. */
function computeGradeFactors({ t, distanceM, eleM }: Samples): number[] {
  const factors = new Array<number>(t.length).fill(1);
  if (!distanceM || !eleM) return factors;

  let startIndex = eleM.findIndex((elevation) => elevation !== null);
  eleM.forEach((elevation, index) => {
    const stepM = distanceM[index]! - distanceM[startIndex]!;
    if (elevation === null || stepM < GRADE_STEP_M) return;
    const gradePct = ((elevation - eleM[startIndex]!) / stepM) * 100;
    factors.fill(computeRunGradeFactor(gradePct), startIndex + 1, index + 1);
    startIndex = index;
  });
  return factors;
}

/** Returns smoothed speeds, adjusted for grade in a run. */
export function computeEffortSpeeds(samples: Samples, sport: ActivitySport): Series | undefined {
  if (!samples.speed) return undefined;
  const speeds = smoothSeries(samples.t, samples.speed);
  if (sport !== 'run') return speeds;
  const gradeFactors = computeGradeFactors(samples);
  return speeds.map((speed, index) => (speed === null ? null : speed * gradeFactors[index]!));
}

/** Returns the flat distance that costs a runner as much as one metre of the activity. */
export function computeMeanGradeFactor(samples: Samples): number {
  const { distanceM } = samples;
  const totalM = distanceM?.at(-1);
  if (!distanceM || !totalM) return 1;
  const flatEquivalentM = computeGradeFactors(samples).reduce(
    (total, factor, index) => total + factor * (distanceM[index]! - (distanceM[index - 1] ?? 0)),
    0,
  );
  return flatEquivalentM / totalM;
}

/** Returns the ascent by the method used for courses; null without distances and elevations. */
export function measureAscentM({ distanceM, eleM }: Samples): number | null {
  if (!distanceM || !eleM) return null;
  const profile: { km: number; eleM: number }[] = [];
  eleM.forEach((elevation, index) => {
    const km = distanceM[index]! / 1000;
    if (elevation !== null && km !== profile.at(-1)?.km) profile.push({ km, eleM: elevation });
  });
  return computeAscentM(profile);
}
