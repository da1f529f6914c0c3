import { getLocalDate } from '@taperline/domain/dates';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '@/i18n/dates';
import { useSession } from '@/stores/session';
import { useIsPro } from './useClock';

/** Returns the state of the subscription in words, with its end date if it has one. */
export function useSubscriptionLabel(): string {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const expiresAt = useSession((state) => state.session?.account.proExpiresAt);
  if (!expiresAt) return t('subscription.status.free');
  const date = formatCalendarDate(getLocalDate(new Date(expiresAt)), 'dayMonthYear');
  return t(isPro ? 'subscription.status.active' : 'subscription.status.expired', { date });
}
