import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/common';
import { useIsPro } from '@/hooks';
import { usePurchase, type BillingAction } from '@/hooks/usePurchase';
import { presentToast } from '@/stores/toasts';

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { isAvailable, runningAction, failure, runAction } = usePurchase();

  async function unlockPro(action: BillingAction): Promise<void> {
    if (await runAction(action))
      presentToast({ tone: 'success', message: t('subscription.unlocked') });
  }

  if (!isAvailable) return <Notice message={t('subscription.unavailable')} />;
  return (
    <>
      {failure && <Notice tone="error" message={t(`subscription.failures.${failure}`)} />}
      {!isPro && (
        <Button
          isLarge
          label={t('subscription.purchase')}
          isBusy={runningAction === 'purchase'}
          onPress={() => unlockPro('purchase')}
        />
      )}
      <Button
        variant="ghost"
        label={t('subscription.restore')}
        isBusy={runningAction === 'restore'}
        onPress={() => unlockPro('restore')}
      />
    </>
  );
}
