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
  // An unconfirmed purchase has been paid for, so it must not be offered again.
  const isUnconfirmed = failure === 'unconfirmed';
  return (
    <>
      {failure && <Notice tone="error" message={t(`subscription.failures.${failure}`)} />}
      {!isPro && !isUnconfirmed && (
        <Button
          isLarge
          label={t('subscription.purchase')}
          isBusy={runningAction === 'purchase'}
          onPress={() => unlockPro('purchase')}
        />
      )}
      <Button
        variant={isUnconfirmed ? 'brand' : 'ghost'}
        label={t('subscription.restore')}
        isBusy={runningAction === 'restore'}
        onPress={() => unlockPro('restore')}
      />
    </>
  );
}
