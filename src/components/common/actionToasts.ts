import { i18n } from '@/i18n';
import { presentToast, type Toast } from '@/stores/toasts';

export function reportActionFailure(error: unknown, message?: string): void {
  console.warn('Action failed', error);
  presentToast({ tone: 'error', message: message ?? i18n.t('common.errors.action') });
}

/** Shows `toast` with an Undo action. A rejection of `undo` is logged and shown. */
export function presentUndoToast(toast: Omit<Toast, 'action'>, undo: () => Promise<unknown>): void {
  const onPress = (): void => void undo().catch(reportActionFailure);
  presentToast({ ...toast, action: { label: i18n.t('common.actions.undo'), onPress } });
}
