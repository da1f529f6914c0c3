import type { CalendarDate } from '@taperline/domain/dates';
import type { FieldsOf, PlannedRace, Workout } from '@taperline/domain/records';
import type { RecordEdit, RecordStore } from '@/db';
import { listRaceWorkouts } from '@/db/planQueries';

const LATEST_DATE = '2199-12-31';

export interface Withdrawal {
  action: 'cancel' | 'remove';
  race: PlannedRace;
  futureWorkouts: readonly Workout[];
  keepsWorkouts: boolean;
}

interface ReversibleEdit {
  edit: RecordEdit;
  undoEdit: RecordEdit;
}

/** Lists the workouts of the race's plans that are on the calendar from `today` and not yet done. */
export async function listFutureWorkouts(
  store: RecordStore,
  raceId: string,
  today: CalendarDate,
): Promise<Workout[]> {
  const workouts = await listRaceWorkouts(store, raceId, { from: today, to: LATEST_DATE });
  return workouts.filter(({ status }) => status !== 'done');
}

function buildDeletion(kind: 'plannedRace' | 'workout', id: string): ReversibleEdit {
  return { edit: { action: 'delete', kind, id }, undoEdit: { action: 'restore', kind, id } };
}

function buildCancellation(race: PlannedRace, keepsWorkouts: boolean): ReversibleEdit {
  const buildUpdate = (fields: Partial<FieldsOf<'plannedRace'>>): RecordEdit => ({
    action: 'update',
    kind: 'plannedRace',
    id: race.id,
    fields,
  });
  return {
    edit: buildUpdate({ status: 'cancelled', keepsWorkouts }),
    undoEdit: buildUpdate({ status: race.status }),
  };
}

/** Makes `workout` the athlete's own, so that it outlives its plan. */
function buildDetachment({ id, planId }: Workout): ReversibleEdit {
  return {
    edit: { action: 'update', kind: 'workout', id, fields: { planId: null } },
    undoEdit: { action: 'update', kind: 'workout', id, fields: { planId } },
  };
}

function listWithdrawalEdits({
  action,
  race,
  futureWorkouts,
  keepsWorkouts,
}: Withdrawal): ReversibleEdit[] {
  const raceEdit =
    action === 'cancel'
      ? buildCancellation(race, keepsWorkouts)
      : buildDeletion('plannedRace', race.id);
  if (keepsWorkouts)
    return [raceEdit, ...(action === 'remove' ? futureWorkouts.map(buildDetachment) : [])];
  // The calendar hides the untouched workouts together with their race.
  const editedWorkouts = futureWorkouts.filter((workout) => workout.isEdited);
  return [raceEdit, ...editedWorkouts.map(({ id }) => buildDeletion('workout', id))];
}

/** Cancels or removes a race. Resolves to a function that reverses the whole write. */
export async function withdrawRace(
  store: RecordStore,
  withdrawal: Withdrawal,
): Promise<() => Promise<void>> {
  const edits = listWithdrawalEdits(withdrawal);
  await store.writeRecords(edits.map(({ edit }) => edit));
  return () => store.writeRecords(edits.map(({ undoEdit }) => undoEdit));
}
