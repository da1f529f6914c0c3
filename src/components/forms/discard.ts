import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmations';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before the screen is left with unsaved changes, by button, gesture or Android's back. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
