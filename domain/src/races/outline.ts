import { greatest } from 'd3-array';
import type { Position } from '../records';

const OUTLINE_POINT_COUNT = 40;

/** Returns the longest course, which represents its race in thumbnails. */
export function findMainCourse<Course extends { totalKm: number }>(
  courses: readonly Course[],
): Course | undefined {
  return greatest(courses, (course) => course.totalKm);
}

/** Samples `points` evenly, including both ends, as space-separated `lat,lon` pairs. */
export function encodeOutline(points: readonly Position[]): string {
  const sampleCount = Math.min(points.length, OUTLINE_POINT_COUNT);
  return Array.from({ length: sampleCount }, (_, index) => {
    const { lat, lon } = points[Math.round((index * (points.length - 1)) / (sampleCount - 1))]!;
    return `${lat.toFixed(4)},${lon.toFixed(4)}`;
  }).join(' ');
}

export function decodeOutline(outline: string): Position[] {
  return outline.split(' ').map((pair) => {
    const [lat = 0, lon = 0] = pair.split(',').map(Number);
    return { lat, lon };
  });
}

/** Returns the first sentence of a course's `credit`, for maps and thumbnails. */
export function abbreviateCredit(credit: string): string {
  return credit.split(/\.\s|\n/, 1).join('');
}
