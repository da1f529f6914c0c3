import type { Connection } from '@taperline/domain/connections';
import { getLocalDate, type CalendarDate } from '@taperline/domain/dates';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from 'i18next';
import type { Tone } from '@/components/common';
import { formatInstant, formatTimeOfDay } from '@/i18n/dates';

interface StatusLabel {
  text: string;
  tone: Tone;
}

function formatSyncTime(instant: string, today: CalendarDate): string {
  if (getLocalDate(new Date(instant)) !== today) return formatInstant(instant, 'dayMonth');
  return t('connections.status.today', { time: formatTimeOfDay(lightFormat(instant, 'HH:mm')) });
}

export function describeStatus(connection: Connection, today: CalendarDate): StatusLabel {
  const { status, errorCode, lastSyncAt } = connection;
  const time = lastSyncAt && formatSyncTime(lastSyncAt, today);
  const appendLastSync = (text: string): string =>
    time ? t('connections.status.lastSync', { status: text, time }) : text;

  if (!connection.isAvailable) return { text: t('connections.status.unavailable'), tone: 'muted' };
  if (status === 'disconnected')
    return { text: t('connections.status.disconnected'), tone: 'secondary' };
  if (connection.isSyncing) return { text: t('connections.status.syncing'), tone: 'secondary' };
  if (status === 'expired')
    return { text: appendLastSync(t('connections.status.expired')), tone: 'warning' };
  if (status === 'error')
    return { text: appendLastSync(t('connections.status.failed')), tone: 'error' };
  if (errorCode === 'rate_limited')
    return { text: appendLastSync(t('connections.status.paused')), tone: 'warning' };
  return {
    text: time ? t('connections.status.synced', { time }) : t('connections.status.connected'),
    tone: 'success',
  };
}

export function describeError(
  { provider, errorCode, backoffUntil }: Connection,
  today: CalendarDate,
): string | null {
  if (!errorCode) return null;
  const message = t(`connections.errors.${errorCode}`, {
    provider: t(`connections.providers.${provider}`),
  });
  if (!backoffUntil) return message;
  return `${message} ${t('connections.nextTry', { time: formatSyncTime(backoffUntil, today) })}`;
}
