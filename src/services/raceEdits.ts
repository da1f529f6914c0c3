import {
  areLegsSimilar,
  getRaceLegs,
  listPendingAspects,
  mergeCatalogueCheckpoints,
  pickAspectFields,
  pickEventFields,
  type CatalogueRace,
  type LegCourse,
} from '@taperline/domain/races';
import {
  deriveRecordId,
  type Course,
  type NewFieldsOf,
  type PlannedRace,
  type RecordKind,
} from '@taperline/domain/records';
import type { RecordEdit, RecordEditOf } from '@/db';

/**
 * Creates a record, or revives and updates a deleted one. Unlike `create`, it cannot overwrite what
 * another phone has meanwhile written to the same derived id, such as a goal or the active plan.
 */
function buildUpsertEdits<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: NewFieldsOf<Kind>,
): RecordEditOf<Kind>[] {
  return [
    { action: 'createDefault', kind, id, fields },
    { action: 'restore', kind, id },
    { action: 'update', kind, id, fields },
  ];
}

function buildCourseCopy(plannedRaceId: string, course: LegCourse): RecordEdit[] {
  const id = deriveRecordId('course', plannedRaceId, course.legIndex);
  return buildUpsertEdits('course', id, { ...course, plannedRaceId, source: 'catalogue' });
}

function buildCourseDeletion({ id }: Course): RecordEdit {
  return { action: 'delete', kind: 'course', id };
}

function isCatalogueCourse(course: Course): boolean {
  return course.source === 'catalogue';
}

/** The id is derived, so two phones that add the same catalogue race create one record. */
export function getRaceCopyId(race: Pick<CatalogueRace, 'id'>): string {
  return deriveRecordId('plannedRace', race.id);
}

export function buildAddRaceEdits(race: CatalogueRace): RecordEdit[] {
  const plannedRaceId = getRaceCopyId(race);
  const raceEdits = buildUpsertEdits('plannedRace', plannedRaceId, {
    ...pickEventFields(race),
    catalogueRaceId: race.id,
    catalogueVersion: race.version,
    status: 'planned',
    resultTimeSec: null,
  });
  return [
    ...raceEdits,
    ...race.courses.flatMap((course) => buildCourseCopy(plannedRaceId, course)),
  ];
}

/** Replaces the catalogue courses of `race`. A course that the athlete imported or drew stays. */
function buildCourseUpdates(
  race: PlannedRace,
  courses: readonly Course[],
  original: CatalogueRace,
): RecordEdit[] {
  const newCourses = original.courses.filter(({ legIndex }) =>
    areLegsSimilar(getRaceLegs(original)[legIndex], getRaceLegs(race)[legIndex]),
  );
  const copies = newCourses.flatMap((course) => {
    const previous = courses.find(({ legIndex }) => legIndex === course.legIndex);
    if (previous && !isCatalogueCourse(previous)) return [];
    return buildCourseCopy(race.id, {
      ...course,
      checkpoints: mergeCatalogueCheckpoints(course, previous?.checkpoints ?? []),
    });
  });
  const deletions = courses
    .filter(isCatalogueCourse)
    .filter((course) => !newCourses.some(({ legIndex }) => legIndex === course.legIndex))
    .map(buildCourseDeletion);
  return [...copies, ...deletions];
}

/** Applies every pending change of `original` to the athlete's copy and its `courses`. */
export function buildAcceptEdits(
  race: PlannedRace,
  courses: readonly Course[],
  original: CatalogueRace,
): RecordEdit[] {
  const aspects = listPendingAspects(race, original);
  const fields = { ...pickAspectFields(original, aspects), catalogueVersion: original.version };
  const hasNewCourses = aspects.includes('course') || aspects.includes('format');
  return [
    { action: 'update', kind: 'plannedRace', id: race.id, fields },
    ...(hasNewCourses ? buildCourseUpdates({ ...race, ...fields }, courses, original) : []),
  ];
}

/** Marks the changes of `original` as reviewed without applying them. */
export function buildKeepEdits(race: PlannedRace, original: CatalogueRace): RecordEdit[] {
  return [
    {
      action: 'update',
      kind: 'plannedRace',
      id: race.id,
      fields: { catalogueVersion: original.version },
    },
  ];
}
