import { least, pairs, range } from 'd3-array';
import { clampValue, interpolateValue } from '../math';
import { MAX_CHECKPOINT_COUNT, type Checkpoint, type Position } from '../records';
import {
  computeDistanceKm,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type MeasuredPoint,
} from './geometry';
import type { Waypoint } from './gpxPoints';
import { wrapLongitude } from './interpolation';

const MAX_OFFSET_KM = 0.15;
/** A later pass counts when it comes this close to being the nearest one. */
const PASS_TOLERANCE_KM = 0.03;
/** Approaches within this distance along the course, as on a hairpin, are one pass. */
const MIN_PASS_SPACING_KM = 1;
/** A waypoint this close to an end of the course marks the start or the finish. */
const END_MARGIN_KM = 0.05;
/** Route planners export turn instructions as waypoints, often cut to ten characters. */
const TURN_INSTRUCTION_PATTERN =
  /^(turn|keep|bear|slight|sharp) (left|right|sligh|sharp)|^(left|right|straight)$/i;
const EDGES_PER_SECTION = 50;

interface Projection {
  km: number;
  offsetKm: number;
}

/** Consecutive points, all within `radiusKm` of `origin`. */
interface Section {
  points: MeasuredPoint[];
  origin: Position;
  radiusKm: number;
}

function splitIntoSections(coursePoints: MeasuredPoint[]): Section[] {
  return range(0, coursePoints.length - 1, EDGES_PER_SECTION).flatMap((startIndex) => {
    const points = coursePoints.slice(startIndex, startIndex + EDGES_PER_SECTION + 1);
    const origin = points[Math.floor(points.length / 2)];
    if (!origin) return [];
    const radiusKm = Math.max(...points.map((point) => computeDistanceKm(origin, point)));
    return { points, origin, radiusKm };
  });
}

/** Projects `target` onto an edge, on a plane that is tangent at `target`. */
function projectOntoEdge(target: Position, from: MeasuredPoint, to: MeasuredPoint): Projection {
  const lonScale = Math.cos(target.lat * RADIANS_PER_DEGREE);
  const targetX = wrapLongitude(target.lon - from.lon) * lonScale;
  const targetY = target.lat - from.lat;
  const edgeX = wrapLongitude(to.lon - from.lon) * lonScale;
  const edgeY = to.lat - from.lat;
  const isGap = from.km === to.km;
  const unclamped = isGap ? 0 : (targetX * edgeX + targetY * edgeY) / (edgeX ** 2 + edgeY ** 2);
  const fraction = clampValue(unclamped, 0, 1);
  return {
    km: interpolateValue(from.km, to.km, fraction),
    offsetKm: Math.hypot(targetX - edgeX * fraction, targetY - edgeY * fraction) * KM_PER_DEGREE,
  };
}

/** Returns the distance along the course of each pass by `target`. */
function findPassKms(sections: Section[], target: Position): number[] {
  const projections = sections
    .filter(({ origin, radiusKm }) => computeDistanceKm(origin, target) <= radiusKm + MAX_OFFSET_KM)
    .flatMap(({ points }) => pairs(points, (from, to) => projectOntoEdge(target, from, to)))
    .filter(({ offsetKm }) => offsetKm <= MAX_OFFSET_KM);

  const passes: Projection[] = [];
  for (const projection of projections) {
    const previous = passes.at(-1);
    if (!previous || projection.km - previous.km > MIN_PASS_SPACING_KM) passes.push(projection);
    else if (projection.offsetKm < previous.offsetKm) passes[passes.length - 1] = projection;
  }
  const minOffsetKm = least(passes, (pass) => pass.offsetKm)?.offsetKm ?? 0;
  return passes
    .filter((pass) => pass.offsetKm <= minOffsetKm + PASS_TOLERANCE_KM)
    .map((pass) => pass.km);
}

/**
 * Returns a checkpoint for each time that the course passes a waypoint, in course order, and
 * whether some were left out to stay within `MAX_CHECKPOINT_COUNT`.
 */
export function matchWaypoints(
  points: MeasuredPoint[],
  waypoints: Waypoint[],
): { checkpoints: Checkpoint[]; isTruncated: boolean } {
  const sections = waypoints.length > 0 ? splitIntoSections(points) : [];
  const totalKm = points.at(-1)?.km ?? 0;
  const isBetweenEnds = (km: number): boolean => Math.min(km, totalKm - km) > END_MARGIN_KM;
  const checkpoints: Checkpoint[] = [];
  for (const waypoint of waypoints) {
    if (checkpoints.length > MAX_CHECKPOINT_COUNT) break;
    const { name, aid } = waypoint;
    if (TURN_INSTRUCTION_PATTERN.test(name)) continue;
    const passKms = findPassKms(sections, waypoint).filter(isBetweenEnds);
    checkpoints.push(...passKms.map((km) => ({ name, km, aid })));
  }
  return {
    checkpoints: checkpoints.slice(0, MAX_CHECKPOINT_COUNT).sort((a, b) => a.km - b.km),
    isTruncated: checkpoints.length > MAX_CHECKPOINT_COUNT,
  };
}
