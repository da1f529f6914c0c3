import { millisecondsInWeek } from 'date-fns/constants';
import { findConnectionByGrant } from '../../db/connections';
import type { ActivityFailure } from '../../db/connectionTables';
import type { ProviderActivity } from '../../providers/providerClient';
import { hasProviderErrorCode } from '../../providers/providerError';
import { prepareActivities } from '../activityPreparation';
import { findKnownExternalIds, saveActivities } from '../activityStorage';
import { loadImportSettings } from '../athleteSettings';
import { runWhileConnected, type ProviderSession } from './providerSession';

export type ActivityFailures = Record<string, ActivityFailure>;

const RETRY_PERIOD_MS = millisecondsInWeek;

export function isStillRetried({ firstFailedAtMs, lastFailedAtMs }: ActivityFailure): boolean {
  return lastFailedAtMs - firstFailedAtMs < RETRY_PERIOD_MS;
}

/** The wait doubles with each failure, so that one bad activity cannot use up a provider's quota. */
function isRetryDue({ firstFailedAtMs, lastFailedAtMs }: ActivityFailure): boolean {
  return Date.now() - lastFailedAtMs >= lastFailedAtMs - firstFailedAtMs;
}

export async function storeActivity(
  session: ProviderSession,
  { recording, fitFile }: ProviderActivity,
): Promise<void> {
  const { database, activityFileReader } = session.context;
  const { userId, provider } = session.connection;
  const settings = await loadImportSettings(database, userId);
  const candidates = fitFile
    ? await activityFileReader.readActivities({
        provider,
        bytes: fitFile,
        summary: recording,
        settings,
      })
    : await prepareActivities(provider, [recording], settings);
  await runWhileConnected(session, (transaction) => saveActivities(transaction, candidates));
}

/**
 * Imports the unknown activities in the connection's window, each in its own transaction, and
 * returns those that failed. It rejects only for a failure that affects the whole connection.
 */
export async function importActivities(
  session: ProviderSession,
  signal: AbortSignal,
): Promise<ActivityFailures> {
  const { context, connection, client, runAuthorized } = session;
  const { database, logger } = context;
  const { userId, provider, grantId } = connection;
  const activities = await client.listActivities(runAuthorized, connection.importFrom);
  const listedIds = activities.map((activity) => activity.externalId);
  const knownIds = await findKnownExternalIds(database, userId, provider, listedIds);

  const failures: ActivityFailures = {};
  for (const { externalId, download } of activities) {
    if (knownIds.has(externalId)) continue;
    const previousFailure = connection.activityFailures[externalId];
    if (previousFailure && !isRetryDue(previousFailure)) {
      failures[externalId] = previousFailure;
      continue;
    }

    signal.throwIfAborted();
    if (!(await findConnectionByGrant(database, grantId))) break;
    try {
      const activity = await download();
      if (activity) await storeActivity(session, activity);
    } catch (error) {
      if (hasProviderErrorCode(error, 'unauthorized', 'rate_limited', 'app_rejected')) throw error;
      logger.warn({ err: error, provider, externalId }, 'Could not import an activity');
      const firstFailedAtMs = previousFailure?.firstFailedAtMs ?? Date.now();
      failures[externalId] = { firstFailedAtMs, lastFailedAtMs: Date.now() };
    }
  }
  return failures;
}
