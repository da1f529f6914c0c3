import { getRaceLegs, moveCourses, sumLegDistances, untrackLegs } from '@taperline/domain/races';
import { deriveRecordId } from '@taperline/domain/records';
import { i18n } from '@/i18n';
import { buildCourseEdits, buildPacingEdit, type LegChange } from '@/services/legEdits';
import { requestConfirmation } from '@/stores/confirmations';
import { useIsPro } from './useClock';
import { useAccount } from './useServices';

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
