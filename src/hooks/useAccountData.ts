import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/components/common';
import { useDevice } from '@/device';
import { requestAccountDeletion } from '@/services/accountApi';
import { streamExport } from '@/services/dataExport';
import { requestConfirmation } from '@/stores/confirmations';
import { useToday } from './useClock';
import { useAccount, useAppServices } from './useServices';

type AsyncAction = [runAction: () => Promise<void>, isRunning: boolean];

export function useDataExport(): AsyncAction {
  const { t } = useTranslation();
  const shareSheet = useDevice('shareSheet');
  const services = useAccount();
  const today = useToday();
  return useAsyncAction(
    () =>
      shareSheet.shareStreamedFile({
        name: `taperline-${today}.json`,
        mimeType: 'application/json',
        writeContent: (appendBytes) => streamExport(services, appendBytes),
      }),
    t('you.export.failed'),
  );
}

/** The phone is cleared only after the server has confirmed the deletion. */
export function useAccountDeletion(): AsyncAction {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const { session, http } = useAccount();
  const [deleteAccount, isDeleting] = useAsyncAction(async () => {
    await requestAccountDeletion(http);
    await sessionManager.endSession(session, { reason: 'deleted', clearsData: true });
  }, t('you.deletion.failed'));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('you.deletion.title'),
      message: t('you.deletion.message'),
      confirmLabel: t('you.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount();
  }

  return [confirmDeletion, isDeleting];
}
