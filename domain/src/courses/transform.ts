import { range } from 'd3-array';
import type { MeasuredCourse } from './buildCourse';
import { downsamplePoints, STORED_POINT_LIMIT } from './downsample';

/** Stretches the distances of `course` to `totalKm`. Positions and elevations are unchanged. */
export function scaleCourse<Course extends MeasuredCourse>(
  course: Course,
  totalKm: number,
): Course {
  const scaleKm = <Item extends { km: number }>(item: Item): Item => ({
    ...item,
    km: (item.km / course.totalKm) * totalKm,
  });
  return {
    ...course,
    points: course.points.map(scaleKm),
    checkpoints: course.checkpoints.map(scaleKm),
    totalKm,
  };
}

export const MAX_COURSE_LAP_COUNT = 250;

/** Repeats `course`. The step from a lap's end to the next start is a gap, so it adds nothing. */
export function repeatCourse<Course extends MeasuredCourse>(
  course: Course,
  lapCount: number,
): Course {
  const lapPoints = downsamplePoints(course.points, Math.floor(STORED_POINT_LIMIT / lapCount));
  const lapEndKm = lapPoints.at(-1)?.km ?? course.totalKm;
  // Adding fractions of a lap gives a lap's end and the next start exactly the same `km`.
  const repeatItems = <Item extends { km: number }>(items: Item[]): Item[] =>
    range(lapCount).flatMap((lapIndex) =>
      items.map((item) => ({ ...item, km: (lapIndex + item.km / lapEndKm) * course.totalKm })),
    );
  return {
    ...course,
    points: repeatItems(lapPoints),
    checkpoints: repeatItems(course.checkpoints),
    totalKm: course.totalKm * lapCount,
    ascentM: course.ascentM * lapCount,
  };
}
