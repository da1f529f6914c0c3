import type { ImportResult } from '@taperline/domain/analysis';
import type { Activity, Provider } from '@taperline/domain/records';
import { saveSamples } from '../db/activitySamples';
import type { Database } from '../db/database';
import { listRecords } from '../db/records';
import { completeWorkouts, deduplicateActivities, finishRaces } from './activityLinks';
import type { PreparedActivity } from './activityPreparation';
import type { RecordTransaction } from './recordTransaction';

/** Returns those of `externalIds` that need no import. One that the athlete deleted stays known. */
export async function findKnownExternalIds(
  database: Database,
  userId: string,
  provider: Provider,
  externalIds: string[],
): Promise<Set<string>> {
  const activities = await listRecords(database, userId, 'activity', {
    where: { provider, externalId: externalIds },
    includeDeleted: true,
  });
  return new Set(activities.map((activity) => activity.externalId));
}

/** A deleted activity returns when its file is imported again, or after its data was erased. */
function isReplaceable({ provider, externalId, deletedAt }: Activity): boolean {
  return deletedAt !== null && (provider === 'file' || externalId === '');
}

/** Stores the unknown ones among `candidates`, then de-duplicates and matches them. */
export async function saveActivities(
  transaction: RecordTransaction,
  candidates: readonly PreparedActivity[],
): Promise<ImportResult> {
  const { database, userId } = transaction;
  const storedActivities = await transaction.listRecords('activity', {
    where: { id: candidates.map(({ activity }) => activity.id) },
    includeDeleted: true,
  });
  const candidatesById = new Map(candidates.map((candidate) => [candidate.activity.id, candidate]));
  for (const stored of storedActivities) {
    if (!isReplaceable(stored)) candidatesById.delete(stored.id);
  }
  const additions = [...candidatesById.values()];
  const activities = additions.map(({ activity }) => activity);

  await transaction.writeRecords(
    activities.map(({ id, ...fields }) => ({
      kind: 'activity',
      id,
      fields: { ...fields, deletedAt: null },
    })),
  );
  await saveSamples(
    database,
    additions.flatMap(({ activity, compressedColumns }) =>
      compressedColumns ? { userId, activityId: activity.id, compressedColumns } : [],
    ),
  );
  const { countedActivities, addedIds } = await deduplicateActivities(transaction, activities);
  await completeWorkouts(transaction, countedActivities);
  await finishRaces(transaction, countedActivities);
  return {
    addedIds,
    duplicateCount: activities.length - addedIds.length,
    knownCount: candidates.length - activities.length,
  };
}
