import {
  buildCopyFields,
  buildMoveFields,
  findAdjacentHardWorkout,
} from '@taperline/domain/calendar';
import { getSurroundingRange, type CalendarDate } from '@taperline/domain/dates';
import type { FieldsOf, Workout, WorkoutStatus } from '@taperline/domain/records';
import { buildDoneFields } from '@taperline/domain/workouts';
import { useTranslation } from 'react-i18next';
import { playOutcomeHaptic, presentUndoToast, useAsyncAction } from '@/components/common';
import type { RecordEdit } from '@/db';
import { listVisibleWorkouts } from '@/db/trainingQueries';
import { formatCalendarDate } from '@/i18n/dates';
import { createRecordId } from './useRecords';
import { useAccount } from './useServices';

interface WorkoutActions {
  setStatus: (workout: Workout, status: WorkoutStatus) => Promise<void>;
  moveWorkout: (workout: Workout, date: CalendarDate) => Promise<void>;
  duplicateWorkout: (workout: Workout) => Promise<void>;
  deleteWorkout: (workout: Workout) => Promise<void>;
}

function buildUpdate({ id }: Workout, fields: Partial<FieldsOf<'workout'>>): RecordEdit {
  return { action: 'update', kind: 'workout', id, fields };
}

/** Each action reports its own outcome or failure in a toast. */
export function useWorkoutActions(): WorkoutActions {
  const { t } = useTranslation();
  const { store } = useAccount();

  function offerUndo(message: string, inverseEdit: RecordEdit): void {
    presentUndoToast({ tone: 'success', message }, () => store.writeRecords([inverseEdit]));
  }

  const [setStatus] = useAsyncAction(async (workout: Workout, status: WorkoutStatus) => {
    // Only a done workout has a matched activity.
    const fields = status === 'done' ? buildDoneFields(workout) : { status, activityId: null };
    await store.writeRecords([buildUpdate(workout, fields)]);
    if (status === 'done') playOutcomeHaptic('success');
  });

  const [moveWorkout] = useAsyncAction(async (workout: Workout, date: CalendarDate) => {
    if (date === workout.date) return;
    const adjacentDays = getSurroundingRange(date, 1);
    const hardWorkout = findAdjacentHardWorkout(
      workout,
      date,
      await listVisibleWorkouts(store, adjacentDays),
    );
    await store.writeRecords([buildUpdate(workout, buildMoveFields(workout, date))]);
    const message = hardWorkout
      ? t('workouts.movedBesideHard', { date: formatCalendarDate(date), title: hardWorkout.title })
      : t('workouts.moved', { date: formatCalendarDate(date) });
    offerUndo(message, buildUpdate(workout, { date: workout.date, isEdited: workout.isEdited }));
  });

  const [duplicateWorkout] = useAsyncAction(async (workout: Workout) => {
    const id = createRecordId();
    await store.writeRecords([
      { action: 'create', kind: 'workout', id, fields: buildCopyFields(workout) },
    ]);
    offerUndo(t('workouts.duplicated'), { action: 'delete', kind: 'workout', id });
  });

  const [deleteWorkout] = useAsyncAction(async ({ id }: Workout) => {
    await store.writeRecords([{ action: 'delete', kind: 'workout', id }]);
    offerUndo(t('workouts.deleted'), { action: 'restore', kind: 'workout', id });
  });

  return { setStatus, moveWorkout, duplicateWorkout, deleteWorkout };
}
