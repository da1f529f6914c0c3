import type { Course, FieldsOf, RaceLeg } from '../records';
import { areLengthsSimilar } from './legs';

/** A leg in a form. `originalIndex` is its index when the form opened; absent for a new leg. */
export interface TrackedLeg extends RaceLeg {
  originalIndex?: number;
}

type LegSettings = Pick<FieldsOf<'pacingPlan'>, 'transitionSec' | 'flatLegCheckpoints'>;

export function trackLegs(legs: readonly RaceLeg[]): TrackedLeg[] {
  return legs.map((leg, originalIndex) => ({ ...leg, originalIndex }));
}

export function untrackLegs(legs: readonly TrackedLeg[]): RaceLeg[] {
  return legs.map(({ sport, km, terrain }) => (terrain ? { sport, km, terrain } : { sport, km }));
}

export function areLegsSimilar(first: RaceLeg | undefined, second: RaceLeg | undefined): boolean {
  if (!first || first.sport !== second?.sport) return false;
  return areLengthsSimilar(second.km, first.km);
}

/**
 * Returns the index in `editedLegs` of each of `originalLegs`, or -1 when it is gone. A leg that
 * was retyped or came from a preset matches an original of its sport and length.
 */
function matchLegIndexes(
  originalLegs: readonly RaceLeg[],
  editedLegs: readonly TrackedLeg[],
): number[] {
  const indexes: number[] = [];
  for (const [originalIndex, original] of originalLegs.entries()) {
    const trackedIndex = editedLegs.findIndex((leg) => leg.originalIndex === originalIndex);
    const retypedIndex = editedLegs.findIndex(
      (leg, index) =>
        leg.originalIndex === undefined &&
        !indexes.includes(index) &&
        areLegsSimilar(original, leg),
    );
    indexes.push(trackedIndex >= 0 ? trackedIndex : retypedIndex);
  }
  return indexes;
}

/**
 * Returns the new `legIndex` of each course, or -1 when it has no leg. A catalogue course also loses
 * its leg when that changes sport or length, since it then describes another race.
 */
export function moveCourses<Item extends Pick<Course, 'legIndex' | 'source'>>(
  courses: readonly Item[],
  originalLegs: readonly RaceLeg[],
  editedLegs: readonly TrackedLeg[],
): { course: Item; legIndex: number }[] {
  const indexes = matchLegIndexes(originalLegs, editedLegs);
  return courses.map((course) => {
    const legIndex = indexes[course.legIndex] ?? -1;
    const isStale =
      course.source === 'catalogue' &&
      !areLegsSimilar(originalLegs[course.legIndex], editedLegs[legIndex]);
    return { course, legIndex: isStale ? -1 : legIndex };
  });
}

/** Moves checkpoints with their leg, and each transition with the leg that it follows. */
export function moveLegSettings(
  settings: LegSettings,
  originalLegs: readonly RaceLeg[],
  editedLegs: readonly TrackedLeg[],
  defaultTransitionSec: number,
): LegSettings {
  const indexes = matchLegIndexes(originalLegs, editedLegs);
  return {
    transitionSec: editedLegs
      .slice(0, -1)
      .map((_, index) => settings.transitionSec[indexes.indexOf(index)] ?? defaultTransitionSec),
    flatLegCheckpoints: settings.flatLegCheckpoints
      .map((checkpoint) => ({ ...checkpoint, legIndex: indexes[checkpoint.legIndex] ?? -1 }))
      .filter(({ legIndex }) => legIndex >= 0),
  };
}
