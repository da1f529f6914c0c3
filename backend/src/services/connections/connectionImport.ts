import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInWeek } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { updateConnection, type StoredConnection } from '../../db/connections';
import { hasProviderErrorCode, ProviderError } from '../../providers/providerError';
import type { ServerContext } from '../context';
import { importActivities, isStillRetried, type ActivityFailures } from './activityImport';
import { openProviderSession, type ProviderSession } from './providerSession';
import { importReadiness } from './readinessImport';
import { isBackingOff } from './scheduling';

type ConnectionUpdate = Partial<StoredConnection>;

/** Each import lists these days again, to find activities that were uploaded late. */
const OVERLAP_DAYS = 14;
const MIN_BACKOFF_SEC = 15 * 60;
const POLL_INTERVAL_HOURS = 1;
const POLL_INTERVAL_WITH_WEBHOOK_HOURS = 12;
const EXPIRED_RETRY_PERIOD_DAYS = 14;

export function buildFailureUpdate(
  { lastSyncAt }: StoredConnection,
  { code, retryAfterSec }: ProviderError,
): ConnectionUpdate {
  const now = new Date();
  if (code === 'unauthorized') {
    // Providers have rejected valid tokens during outages, so the tokens are kept and tried daily.
    const isRecent = lastSyncAt !== null && lastSyncAt > subDays(now, EXPIRED_RETRY_PERIOD_DAYS);
    return { errorCode: code, nextSyncAt: isRecent ? addDays(now, 1) : null };
  }
  const nextSyncAt = addSeconds(
    now,
    Math.min(Math.max(MIN_BACKOFF_SEC, retryAfterSec), secondsInWeek),
  );
  // Other failures leave `backoffUntil` unchanged, because a concurrent job may have set it.
  return {
    errorCode: code,
    nextSyncAt,
    ...(code === 'rate_limited' && { backoffUntil: nextSyncAt }),
  };
}

function buildSuccessUpdate(
  { client, connection }: ProviderSession,
  activityFailures: ActivityFailures,
): ConnectionUpdate {
  const now = new Date();
  const isWindowComplete = !Object.values(activityFailures).some(isStillRetried);
  return {
    errorCode: null,
    activityFailures,
    importFrom: isWindowComplete ? subDays(now, OVERLAP_DAYS) : connection.importFrom,
    lastSyncAt: now,
    nextSyncAt: addHours(
      now,
      client.webhook ? POLL_INTERVAL_WITH_WEBHOOK_HOURS : POLL_INTERVAL_HOURS,
    ),
  };
}

/** An athlete can grant one kind of data and withhold the other. What was granted is imported. */
async function importWindow(
  session: ProviderSession,
  signal: AbortSignal,
): Promise<ActivityFailures> {
  const failures = await importActivities(session, signal).catch(async (error: unknown) => {
    if (hasProviderErrorCode(error, 'missing_scope')) await importReadiness(session);
    throw error;
  });
  await importReadiness(session);
  return failures;
}

async function attemptImport(
  session: ProviderSession,
  signal: AbortSignal,
): Promise<ConnectionUpdate> {
  const { context, connection } = session;
  if (isBackingOff(connection)) return { nextSyncAt: connection.backoffUntil };
  try {
    return buildSuccessUpdate(session, await importWindow(session, signal));
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    context.logger.warn({ err: error, provider: connection.provider }, 'Import failed');
    return buildFailureUpdate(connection, error);
  }
}

/** Records a provider's failure on the connection. Any other failure rejects, to retry the job. */
export async function importConnection(
  context: ServerContext,
  grantId: string,
  signal: AbortSignal,
): Promise<void> {
  const session = await openProviderSession(context, grantId);
  const update = session
    ? await attemptImport(session, signal)
    : { nextSyncAt: addHours(new Date(), POLL_INTERVAL_HOURS) };
  await updateConnection(context.database, grantId, { ...update, syncRequestedAt: null });
}
