import { isPlanUndoable } from '@taperline/domain/plans';
import type { TrainingPlan } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useAsyncAction } from '@/components/common';
import { useAccount, useToday } from '@/hooks';
import { undoPlan } from '@/services/planWrites';
import { presentToast } from '@/stores/toasts';

/** Offers to undo a recent adjustment. */
export function UndoNotice({ plan }: { plan: TrainingPlan }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const [undoAdjustment] = useAsyncAction(async () => {
    await undoPlan(store, plan, today);
    presentToast({ message: t('plan.changes.undone') });
  });

  if (!isPlanUndoable(plan, today)) return null;
  return (
    <Notice
      message={t('plan.changes.adjusted')}
      action={{ label: t('common.actions.undo'), onPress: undoAdjustment }}
    />
  );
}
