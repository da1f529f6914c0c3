import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  Button,
  Card,
  presentUndoToast,
  Sheet,
  SwitchRow,
  Text,
  useAsyncAction,
} from '@/components/common';
import { useAccount, useRecordQuery, useToday } from '@/hooks';
import { listFutureWorkouts, withdrawRace, type Withdrawal } from '@/services/raceWithdrawal';

interface WithdrawalSheetProps extends Pick<Withdrawal, 'race' | 'action'> {
  onClose: () => void;
  onRemoved: () => void;
}

/** Confirms cancelling or removing a race, and offers to clear its future workouts. */
export function WithdrawalSheet({
  race,
  action,
  onClose,
  onRemoved,
}: WithdrawalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const [clearsWorkouts, setClearsWorkouts] = useState(true);
  const workouts = useRecordQuery({
    queryKey: ['futureWorkouts', race.id, today],
    kinds: ['workout', 'trainingPlan'],
    read: () => listFutureWorkouts(store, race.id, today),
  });

  const [confirmWithdrawal, isSaving] = useAsyncAction(
    async (futureWorkouts: Withdrawal['futureWorkouts']) => {
      const undo = await withdrawRace(store, {
        action,
        race,
        futureWorkouts,
        keepsWorkouts: !clearsWorkouts,
      });
      presentUndoToast({ message: t(`race.${action}.done`) }, undo);
      if (action === 'remove') onRemoved();
      else onClose();
    },
    t('common.errors.save'),
  );

  return (
    <Sheet title={t(`race.${action}.title`, { name: race.name })} onClose={onClose}>
      <Text tone="secondary">{t(`race.${action}.message`)}</Text>
      <AsyncContent source={workouts} skeletonHeights={[48]}>
        {(futureWorkouts) => (
          <>
            {futureWorkouts.length > 0 && (
              <Card isFlush>
                <SwitchRow
                  title={t('race.clearWorkouts', { count: futureWorkouts.length })}
                  hint={t('race.clearWorkoutsHint')}
                  value={clearsWorkouts}
                  onChange={setClearsWorkouts}
                />
              </Card>
            )}
            <Button
              variant="surface"
              tone="error"
              label={t(`race.${action}.action`)}
              isBusy={isSaving}
              onPress={() => confirmWithdrawal(futureWorkouts)}
            />
          </>
        )}
      </AsyncContent>
    </Sheet>
  );
}
