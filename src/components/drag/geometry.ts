import { least } from 'd3-array';

/** How far outside a target a drop still counts, which covers the gaps between targets. */
const DROP_TOLERANCE = 12;
const AUTO_SCROLL_MARGIN = 48;
const AUTO_SCROLL_STEP = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Bounds extends Point {
  width: number;
  height: number;
}

function measureDistance({ x, y }: Point, bounds: Bounds): number {
  return Math.hypot(
    Math.max(bounds.x - x, 0, x - bounds.x - bounds.width),
    Math.max(bounds.y - y, 0, y - bounds.y - bounds.height),
  );
}

/** Returns the target that contains `point`, or the nearest one within the tolerance. */
export function findTargetAt<Target extends Bounds>(
  targets: readonly Target[],
  point: Point,
): Target | undefined {
  const nearest = least(targets, (target) => measureDistance(point, target));
  return nearest && measureDistance(point, nearest) <= DROP_TOLERANCE ? nearest : undefined;
}

/** Returns the dp to scroll per frame: non-zero once `point` has moved to an edge of `viewport`. */
export function getAutoScrollStep(viewport: Bounds, startPoint: Point, point: Point): number {
  const travel = point.y - startPoint.y;
  const isNearTop = point.y < viewport.y + AUTO_SCROLL_MARGIN;
  const isNearBottom = point.y > viewport.y + viewport.height - AUTO_SCROLL_MARGIN;
  if (isNearTop && travel < -DROP_TOLERANCE) return -AUTO_SCROLL_STEP;
  return isNearBottom && travel > DROP_TOLERANCE ? AUTO_SCROLL_STEP : 0;
}
