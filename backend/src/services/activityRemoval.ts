import { applyFieldDefaults, type FieldsOf, type Provider } from '@taperline/domain/records';
import { min } from 'd3-array';
import { deleteSamples } from '../db/activitySamples';
import { markDuplicates, reassignWorkouts } from './activityLinks';
import type { RecordTransaction } from './recordTransaction';

/** The row stays so that phones learn of the deletion, and it keeps none of the provider's data. */
function buildErasedFields(provider: Provider): FieldsOf<'activity'> {
  return applyFieldDefaults('activity', {
    provider,
    externalId: '',
    startTime: new Date(0).toISOString(),
    sport: 'other',
    durationSec: 0,
    distanceM: 0,
    load: 0,
  });
}

/**
 * Erases the activities from `provider`, or only those with `externalId`. A copy from another
 * source takes over. Done workouts and race results stay, and a later import stores them again.
 */
export async function removeActivities(
  transaction: RecordTransaction,
  { provider, externalId }: { provider: Provider; externalId?: string },
): Promise<{ earliestStartTime: string | undefined }> {
  const storedActivities = await transaction.listRecords('activity', {
    where: externalId === undefined ? { provider } : { provider, externalId },
    includeDeleted: true,
  });
  const ids = storedActivities.filter((activity) => activity.externalId !== '').map(({ id }) => id);
  const fields = { ...buildErasedFields(provider), deletedAt: new Date().toISOString() };
  await transaction.writeRecords(ids.map((id) => ({ kind: 'activity', id, fields })));
  await deleteSamples(transaction.database, transaction.userId, ids);

  const copies = await transaction.listRecords('activity', { where: { duplicateOfId: ids } });
  const countedIds = await markDuplicates(transaction, copies);
  const successorIds = new Map(copies.map((copy) => [copy.duplicateOfId, countedIds.get(copy.id)]));
  await reassignWorkouts(transaction, new Map(ids.map((id) => [id, successorIds.get(id) ?? null])));

  const liveActivities = storedActivities.filter((activity) => activity.deletedAt === null);
  return { earliestStartTime: min(liveActivities, (activity) => activity.startTime) };
}
