import { measurePoints, type BuiltCourse } from '../courses';
import type { Terrain } from '../records';
import { replaceLegCourse, type SourcedCourse } from './courseLegs';
import { getEquivalentEffort } from './efforts';
import { planRace, type PacingSettings } from './planRace';
import type { PacingContext } from './settings';

/** A course that the athlete reviews before it replaces a leg's course. */
export type CourseCandidate = BuiltCourse & Pick<SourcedCourse, 'source' | 'credit'>;

export function createCandidate({
  source,
  credit,
  points,
  checkpoints,
  totalKm,
  ascentM,
}: SourcedCourse): CourseCandidate {
  return {
    source,
    credit,
    points: measurePoints(points),
    checkpoints,
    totalKm,
    ascentM,
    warnings: [],
  };
}

/** Returns the finish with `course` as a road and as a trail, at the same effort. */
export function predictTerrainTimes(
  { legs, athlete }: PacingContext,
  settings: PacingSettings,
  course: SourcedCourse,
): Record<Terrain, number> {
  const road = planRace(replaceLegCourse(legs, course, 'road'), settings, athlete.weightKg);
  // A target time would give both terrains the same finish, so the road's paces are held instead.
  const sportEfforts = settings.sportEfforts.map(({ sport }) =>
    getEquivalentEffort(road, sport, 'pace'),
  );
  const trail = planRace(
    replaceLegCourse(legs, course, 'trail'),
    { ...settings, sportEfforts, targetFinishSec: null },
    athlete.weightKg,
  );
  return { road: road.finishSec, trail: trail.finishSec };
}
