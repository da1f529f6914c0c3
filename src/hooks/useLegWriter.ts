import { getUsualTransitionSec } from '@taperline/domain/pacing';
import {
  getRaceLegs,
  moveCourses,
  moveLegSettings,
  sumLegDistances,
  untrackLegs,
  type TrackedLeg,
} from '@taperline/domain/races';
import {
  deriveRecordId,
  type Course,
  type FieldsOf,
  type PacingPlan,
  type PlannedRace,
} from '@taperline/domain/records';
import type { RecordEdit } from '@/db';
import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmations';
import { useIsPro } from './useClock';
import { useAccount } from './useServices';

interface LegChange {
  race: PlannedRace;
  fields: Partial<FieldsOf<'plannedRace'>> & { disciplines: TrackedLeg[] };
  /** Replaces the usual transition time. Transitions with a time of their own keep it. */
  defaultTransitionSec?: number;
}

/** A course's id derives from its leg's index, so a move is a delete and then a create. */
function buildCourseEdits(moves: { course: Course; legIndex: number }[]): RecordEdit[] {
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

function buildPacingEdit(plan: PacingPlan, change: LegChange): RecordEdit {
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

function confirmCourseRemoval(count: number): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('legs.removeCourses.title', { count }),
    message: i18n.t('legs.removeCourses.message', { count }),
    confirmLabel: i18n.t('common.actions.remove'),
    isDestructive: true,
  });
}

/**
 * Returns a function that saves a race whose legs may have changed, and moves each course,
 * checkpoint and transition with its leg. It resolves to false, having written nothing, when the
 * athlete declines to lose a course of their own.
 */
export function useLegWriter(): (change: LegChange) => Promise<boolean> {
  const { store } = useAccount();
  const isPro = useIsPro();

  return async (change) => {
    const { race, fields } = change;
    const courses = await store.listRecords('course', { where: { plannedRaceId: race.id } });
    const moves = moveCourses(courses, getRaceLegs(race), fields.disciplines);
    const lostCourses = moves.filter(
      ({ course, legIndex }) => legIndex < 0 && course.source !== 'catalogue',
    );
    if (lostCourses.length > 0 && !(await confirmCourseRemoval(lostCourses.length))) return false;

    const plan = await store.getRecord('pacingPlan', deriveRecordId('pacingPlan', race.id));
    const disciplines = untrackLegs(fields.disciplines);
    await store.writeRecords([
      {
        action: 'update',
        kind: 'plannedRace',
        id: race.id,
        fields: { ...fields, disciplines, distanceKm: sumLegDistances(disciplines) },
      },
      ...buildCourseEdits(moves),
      ...(plan && isPro ? [buildPacingEdit(plan, change)] : []),
    ]);
    return true;
  };
}
