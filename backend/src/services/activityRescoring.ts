import { PROVISIONAL_LOAD_SOURCES, scoreActivity } from '@taperline/domain/analysis';
import type { Activity } from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';
import { listRecords } from '../db/records';
import { loadSamples } from './activitySamples';
import { loadZoneSettings } from './athleteSettings';
import type { ServerContext } from './context';
import { runRecordTransaction, type RecordTransaction } from './recordTransaction';

/** Scores `activity` from its stored samples, and writes the score if the load changes. */
export async function rescoreActivity(
  transaction: RecordTransaction,
  activity: Activity,
  settings: ZoneSettings,
): Promise<void> {
  const samples = await loadSamples(transaction.database, transaction.userId, activity.id);
  const fields = scoreActivity(activity, samples, settings);
  if (fields.loadSource === activity.loadSource && fields.load === activity.load) return;
  await transaction.writeInferredRecords([{ kind: 'activity', id: activity.id, fields }]);
}

/** Scores the activities that had no threshold again, each in a transaction of its own. */
export async function rescoreProvisionalActivities(
  { database }: ServerContext,
  userId: string,
): Promise<void> {
  const settings = await loadZoneSettings(database, userId);
  const where = { loadSource: PROVISIONAL_LOAD_SOURCES };
  for (const { id } of await listRecords(database, userId, 'activity', { where })) {
    await runRecordTransaction(database, userId, async (transaction) => {
      // It may have been edited or removed since it was listed.
      const [activity] = await transaction.listRecords('activity', { where: { ...where, id } });
      if (activity) await rescoreActivity(transaction, activity, settings);
    });
  }
}
