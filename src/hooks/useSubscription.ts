import { getLocalDate } from '@taperline/domain/dates';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '@/i18n/dates';
import { useSession } from '@/stores/session';
import { useIsPro } from './useClock';

interface Subscription {
  status: 'free' | 'active' | 'expired';
  /** The status in words, with the end date if there is one. */
  label: string;
}

export function useSubscription(): Subscription {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const expiresAt = useSession((state) => state.session?.account.proExpiresAt);
  if (!expiresAt) return { status: 'free', label: t('subscription.status.free') };
  const status = isPro ? 'active' : 'expired';
  const date = formatCalendarDate(getLocalDate(new Date(expiresAt)), 'dayMonthYear');
  return { status, label: t(`subscription.status.${status}`, { date }) };
}
