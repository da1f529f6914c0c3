import type { Provider } from '@taperline/domain/records';
import { updateConnection } from '../../db/connections';
import type { Database } from '../../db/database';
import { enqueueJob, type JobPayloads } from '../../db/jobs';
import { listActiveGrantIds } from '../../db/providerGrants';
import type { ProviderEvent, WebhookDelivery } from '../../providers/providerClient';
import { hasProviderErrorCode, ProviderError } from '../../providers/providerError';
import { removeActivities } from '../activityRemoval';
import type { ServerContext } from '../context';
import { storeActivity } from './activityImport';
import { buildFailureUpdate } from './connectionImport';
import { unlinkProvider } from './linking';
import { openProviderSession, runWhileConnected, type ProviderSession } from './providerSession';
import { enqueueImport, isBackingOff } from './scheduling';

type EventJob = JobPayloads['handleProviderEvent'];

function enqueueEvent(database: Database, job: EventJob, runAt?: Date): Promise<void> {
  const subject = job.event.type === 'activityChanged' ? job.event.externalId : job.event.type;
  return enqueueJob(database, 'handleProviderEvent', job, {
    jobKey: `event:${job.grantId}:${subject}`,
    runAt,
  });
}

/** Only enqueues, because providers expect a webhook's response within two seconds. */
export async function receiveProviderEvent(
  { database }: ServerContext,
  provider: Provider,
  { externalUserId, event }: WebhookDelivery,
): Promise<void> {
  for (const grantId of await listActiveGrantIds(database, { provider, externalUserId })) {
    await enqueueEvent(database, { grantId, event });
  }
}

async function reconcileActivity(session: ProviderSession, externalId: string): Promise<void> {
  const { client, runAuthorized } = session;
  const { provider } = session.connection;
  if (!client.downloadActivity) return;
  const activity = await client.downloadActivity(runAuthorized, externalId);
  if (activity) return storeActivity(session, activity);
  await runWhileConnected(session, (transaction) =>
    removeActivities(transaction, { provider, externalId }),
  );
}

async function unlinkIfRevoked({
  context,
  connection,
  client,
  runAuthorized,
}: ProviderSession): Promise<void> {
  try {
    await client.listActivities(runAuthorized, new Date());
  } catch (error) {
    if (!hasProviderErrorCode(error, 'unauthorized')) throw error;
    await unlinkProvider(context, connection.userId, connection.provider);
  }
}

/** `event` is not trusted: every change is based on a new request to the provider's API. */
function applyEvent(session: ProviderSession, event: ProviderEvent): Promise<void> {
  switch (event.type) {
    case 'activityChanged':
      return reconcileActivity(session, event.externalId);
    case 'listChanged':
      return enqueueImport(session.context.database, session.connection.grantId);
    case 'accessRevoked':
      return unlinkIfRevoked(session);
  }
}

export async function handleProviderEvent(context: ServerContext, job: EventJob): Promise<void> {
  const { database } = context;
  const session = await openProviderSession(context, job.grantId);
  if (!session) return;
  const { connection } = session;
  if (isBackingOff(connection)) return enqueueEvent(database, job, connection.backoffUntil);

  try {
    await applyEvent(session, job.event);
  } catch (error) {
    // The queue retries a rejected job, which suits an outage.
    if (!(error instanceof ProviderError) || error.code === 'unavailable') throw error;
    const update = buildFailureUpdate(connection, error);
    await updateConnection(database, job.grantId, update);
    if (update.backoffUntil) await enqueueEvent(database, job, update.backoffUntil);
  }
}
