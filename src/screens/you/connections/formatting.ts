import type { Connection } from '@taperline/domain/connections';
import { getLocalDate, getLocalTime, type CalendarDate } from '@taperline/domain/dates';
import type { Tone } from '@/components/common';
import { i18n } from '@/i18n';
import { formatCalendarDate, formatTimeOfDay } from '@/i18n/dates';

export interface StatusLabel {
  text: string;
  tone: Tone;
}

function formatSyncTime(instant: string, today: CalendarDate): string {
  const date = getLocalDate(new Date(instant));
  if (date !== today) return formatCalendarDate(date, 'dayMonth');
  return i18n.t('connections.status.today', {
    time: formatTimeOfDay(getLocalTime(new Date(instant))),
  });
}

export function describeStatus(connection: Connection, today: CalendarDate): StatusLabel {
  const { status, errorCode, lastSyncAt } = connection;
  const time = lastSyncAt && formatSyncTime(lastSyncAt, today);
  const appendLastSync = (text: string): string =>
    time ? i18n.t('connections.status.lastSync', { status: text, time }) : text;

  if (!connection.isAvailable)
    return { text: i18n.t('connections.status.unavailable'), tone: 'muted' };
  if (status === 'disconnected')
    return { text: i18n.t('connections.status.disconnected'), tone: 'secondary' };
  if (connection.isSyncing)
    return { text: i18n.t('connections.status.syncing'), tone: 'secondary' };
  if (status === 'expired')
    return { text: appendLastSync(i18n.t('connections.status.expired')), tone: 'warning' };
  if (status === 'error')
    return { text: appendLastSync(i18n.t('connections.status.failed')), tone: 'error' };
  if (errorCode === 'rate_limited')
    return { text: appendLastSync(i18n.t('connections.status.paused')), tone: 'warning' };
  return {
    text: time
      ? i18n.t('connections.status.synced', { time })
      : i18n.t('connections.status.connected'),
    tone: 'success',
  };
}

export function describeError(
  { provider, errorCode, backoffUntil }: Connection,
  today: CalendarDate,
): string | null {
  if (!errorCode) return null;
  const message = i18n.t(`connections.errors.${errorCode}`, {
    provider: i18n.t(`connections.providers.${provider}`),
  });
  if (!backoffUntil) return message;
  return `${message} ${i18n.t('connections.nextTry', { time: formatSyncTime(backoffUntil, today) })}`;
}
