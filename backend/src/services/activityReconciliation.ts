import { getLocalStart } from '@taperline/domain/analysis';
import type { Activity } from '@taperline/domain/records';
import type { Thresholds } from '@taperline/domain/zones';
import { enqueueJob } from '../db/jobs';
import { completeWorkouts, deduplicateActivities, finishRaces } from './activityLinks';
import { rescoreActivity } from './activityRescoring';
import { loadZoneSettings } from './athleteSettings';
import type { RecordBatch } from './recordBatch';
import type { RecordTransaction } from './recordTransaction';

const THRESHOLD_NAMES: (keyof Thresholds)[] = [
  'thresholdPaceSecPerKm',
  'swimThresholdPaceSecPerKm',
  'ftpW',
  'thresholdHr',
];

function hasNewThreshold(batch: RecordBatch): boolean {
  const profiles = batch.getModifiedRecords().filter(({ kind }) => kind === 'profile');
  return profiles.some((profile) =>
    THRESHOLD_NAMES.some((name) => profile.fields[name] && !batch.getStoredFields(profile)?.[name]),
  );
}

/** `localDate` is optional in a change, but activities are listed and de-duplicated by it. */
function fillLocalDates(transaction: RecordTransaction, activities: Activity[]): Promise<void> {
  return transaction.writeInferredRecords(
    activities
      .filter(({ localDate, deletedAt }) => localDate === null && deletedAt === null)
      .map((activity) => ({
        kind: 'activity',
        id: activity.id,
        fields: { localDate: getLocalStart(activity).date },
      })),
  );
}

/** Updates scores, duplicates, matches and race results after a phone's `batch` is saved. */
export async function reconcileActivities(
  transaction: RecordTransaction,
  batch: RecordBatch,
): Promise<void> {
  const { database, userId } = transaction;
  if (hasNewThreshold(batch)) {
    await enqueueJob(database, 'rescoreActivities', { userId }, { jobKey: `rescore:${userId}` });
  }

  const ids = batch.getModifiedRecords().flatMap(({ kind, id }) => (kind === 'activity' ? id : []));
  if (ids.length === 0) return;
  const activities = await transaction.listRecords('activity', {
    where: { id: ids },
    includeDeleted: true,
  });
  await fillLocalDates(transaction, activities);

  const reclassifiedActivities = activities.filter(
    ({ id, provider, sport }) =>
      provider === 'file' && sport !== batch.getStoredFields({ kind: 'activity', id })?.sport,
  );
  for (const activity of reclassifiedActivities) {
    await rescoreActivity(transaction, activity, await loadZoneSettings(database, userId));
  }

  const { countedActivities: sessions } = await deduplicateActivities(transaction, activities);
  const reclassifiedSessions = sessions.filter((session) =>
    reclassifiedActivities.some(({ id }) => id === session.id),
  );
  const manualSessions = sessions.filter(({ provider }) => provider === 'manual');
  // The phone matches a manual activity itself, so that matching works offline.
  await completeWorkouts(transaction, reclassifiedSessions);
  await finishRaces(transaction, [...reclassifiedSessions, ...manualSessions]);
}
