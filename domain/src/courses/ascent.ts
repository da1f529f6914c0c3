import { pairs, sum } from 'd3-array';
import type { MeasuredPoint } from './geometry';

type ProfilePoint = Pick<MeasuredPoint, 'km' | 'eleM'>;

const SMOOTHING_WINDOW_KM = 0.1;
const SAMPLES_PER_WINDOW = 4;

/**
 * Hills keep most of their ascent when the window widens to `testWindowKm`. Buildings and trees in
 * an elevation model do not, so a long, low segment that keeps less is smoothed over `windowKm`.
 */
const NOISE = {
  minLengthKm: 5,
  maxAscentMPerKm: 12,
  testWindowKm: 0.3,
  maxKeptShare: 0.6,
  windowKm: 1,
};

/** Returns a function that integrates elevation from `first` to `km`, which must not decrease. */
function createIntegrator(points: ProfilePoint[], first: ProfilePoint): (km: number) => number {
  let from = first;
  let toIndex = 1;
  let area = 0;
  return (km) => {
    let to = points[toIndex];
    while (to && to.km <= km) {
      area += ((from.eleM + to.eleM) / 2) * (to.km - from.km);
      from = to;
      to = points[++toIndex];
    }
    const slope = to ? (to.eleM - from.eleM) / (to.km - from.km) : 0;
    const remainderKm = km - from.km;
    return area + (from.eleM + (slope * remainderKm) / 2) * remainderKm;
  };
}

/** Returns moving means over `windowKm`. The window narrows towards the ends, which are kept. */
function smoothElevations(segment: ProfilePoint[], windowKm: number): number[] {
  const first = segment[0];
  const last = segment.at(-1);
  if (!first || !last) return [];

  const integrateToWindowStart = createIntegrator(segment, first);
  const integrateToWindowEnd = createIntegrator(segment, first);
  const elevations = [first.eleM];
  let nextSampleKm = first.km;
  for (const { km } of segment) {
    if (km <= nextSampleKm || km === last.km) continue;
    const radiusKm = Math.min(windowKm / 2, km - first.km, last.km - km);
    const area = integrateToWindowEnd(km + radiusKm) - integrateToWindowStart(km - radiusKm);
    elevations.push(area / (2 * radiusKm));
    nextSampleKm = km + windowKm / SAMPLES_PER_WINDOW;
  }
  elevations.push(last.eleM);
  return elevations;
}

function sumSmoothedRises(segment: ProfilePoint[], windowKm: number): number {
  return sum(pairs(smoothElevations(segment, windowKm), (from, to) => Math.max(0, to - from)));
}

function isMostlyNoise(segment: ProfilePoint[], ascentM: number): boolean {
  const lengthKm = (segment.at(-1)?.km ?? 0) - (segment[0]?.km ?? 0);
  return (
    lengthKm >= NOISE.minLengthKm &&
    ascentM < NOISE.maxAscentMPerKm * lengthKm &&
    sumSmoothedRises(segment, NOISE.testWindowKm) < NOISE.maxKeptShare * ascentM
  );
}

/** Returns the ascent of one gapless segment whose `km` increases strictly; 0 when `eleM` is `NaN`. */
export function computeAscentM(segment: ProfilePoint[]): number {
  const ascentM = sumSmoothedRises(segment, SMOOTHING_WINDOW_KM);
  return isMostlyNoise(segment, ascentM) ? sumSmoothedRises(segment, NOISE.windowKm) : ascentM;
}
