import { getUsualTransitionSec } from '@taperline/domain/pacing';
import { getRaceLegs, moveLegSettings, type TrackedLeg } from '@taperline/domain/races';
import {
  deriveRecordId,
  type Course,
  type FieldsOf,
  type PacingPlan,
  type PlannedRace,
} from '@taperline/domain/records';
import type { RecordEdit } from '@/db';

export interface LegChange {
  race: PlannedRace;
  fields: Partial<FieldsOf<'plannedRace'>> & { disciplines: TrackedLeg[] };
  /** Replaces the usual transition time. Transitions with a time of their own keep it. */
  defaultTransitionSec?: number;
}

/** A course's id derives from its leg's index, so a move is a delete and then a create. */
export function buildCourseEdits(moves: { course: Course; legIndex: number }[]): RecordEdit[] {
  const changes = moves.filter(({ course, legIndex }) => legIndex !== course.legIndex);
  const deletions = changes.map(({ course }): RecordEdit => ({
    action: 'delete',
    kind: 'course',
    id: course.id,
  }));
  const creations = changes
    .filter(({ legIndex }) => legIndex >= 0)
    .map(({ course, legIndex }): RecordEdit => ({
      action: 'create',
      kind: 'course',
      id: deriveRecordId('course', course.plannedRaceId, legIndex),
      fields: { ...course, legIndex },
    }));
  return [...deletions, ...creations];
}

export function buildPacingEdit(plan: PacingPlan, change: LegChange): RecordEdit {
  const { race, fields } = change;
  const usualSec = getUsualTransitionSec(fields.sport ?? race.sport, plan.transitionSec);
  const { defaultTransitionSec = usualSec } = change;
  const transitionSec = plan.transitionSec.map((sec) =>
    sec === usualSec ? defaultTransitionSec : sec,
  );
  return {
    action: 'update',
    kind: 'pacingPlan',
    id: plan.id,
    fields: moveLegSettings(
      { ...plan, transitionSec },
      getRaceLegs(race),
      fields.disciplines,
      defaultTransitionSec,
    ),
  };
}
