import type { Workout, WorkoutStatus } from '@taperline/domain/records';
import { useTranslation } from 'react-i18next';
import { playOutcomeHaptic, useAsyncAction } from '@/components/common';
import { useRecordWriter } from '@/hooks';

interface WorkoutActions {
  setStatus: (workout: Workout, status: WorkoutStatus) => Promise<void>;
}

/** Each action reports its own failure in a toast. */
export function useWorkoutActions(): WorkoutActions {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const [setStatus] = useAsyncAction(async ({ id }: Workout, status: WorkoutStatus) => {
    await writeRecords([
      { action: 'update', kind: 'workout', id, fields: { status, activityId: null } },
    ]);
    if (status === 'done') playOutcomeHaptic('success');
  }, t('common.errors.save'));
  return { setStatus };
}
