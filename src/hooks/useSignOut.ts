import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/components/common';
import { requestConfirmation } from '@/stores/confirmations';
import { useAccount, useAppServices } from './useServices';

/** Signing out clears the account's rows from the phone, unless some of them are unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const { session, replica } = useAccount();

  async function countUnsentChanges(): Promise<number> {
    const { pendingCount, refusedCount } = await replica.countChanges();
    return pendingCount + refusedCount;
  }

  const [signOut] = useAsyncAction(async () => {
    const count = await countUnsentChanges();
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message', { count }),
      confirmLabel: t(count > 0 ? 'auth.signOut.confirmUnsent' : 'auth.signOut.confirm'),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;
    const clearsData = (await countUnsentChanges()) === 0;
    await sessionManager.endSession(session, { reason: 'signedOut', clearsData });
  });
  return signOut;
}
