import type { MeasuredCourse } from './buildCourse';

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
