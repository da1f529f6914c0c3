export interface ChartPoint {
  x: number;
  /** Null leaves a gap in the line. */
  y: number | null;
}

/** Returns the lowest and highest points of `bucket` in order, or one gap if it has no value. */
function selectExtremes(bucket: readonly ChartPoint[]): ChartPoint[] {
  let minY = Infinity;
  let maxY = -Infinity;
  let minIndex = 0;
  let maxIndex = 0;
  bucket.forEach(({ y }, index) => {
    if (y === null) return;
    if (y < minY) [minY, minIndex] = [y, index];
    if (y > maxY) [maxY, maxIndex] = [y, index];
  });
  return bucket.filter((_, index) => index === minIndex || index === maxIndex);
}

/** Reduces `points` to at most `maxCount` (4 or more), keeping both ends, peaks and troughs. */
export function downsampleSeries(
  points: readonly ChartPoint[],
  maxCount: number,
): readonly ChartPoint[] {
  if (points.length <= maxCount) return points;
  const interior = points.slice(1, -1);
  const bucketSize = Math.ceil(interior.length / Math.floor(maxCount / 2 - 1));
  const selected = points.slice(0, 1);
  for (let start = 0; start < interior.length; start += bucketSize) {
    selected.push(...selectExtremes(interior.slice(start, start + bucketSize)));
  }
  return [...selected, ...points.slice(-1)];
}
