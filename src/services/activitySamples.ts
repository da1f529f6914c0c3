import { decodeSamples, type EncodedSamples, type Samples } from '@taperline/domain/analysis';
import { addCalendarDays, type CalendarDate } from '@taperline/domain/dates';
import {
  deleteOrphanedSamples,
  listActivitiesMissingSamples,
  readStoredSamples,
  storeSamples,
} from '@/db/activitySamples';
import type { AccountServices } from './accountServices';
import { fetchSamples } from './activitiesApi';
import { RequestError } from './http';

type SampleServices = Pick<AccountServices, 'http' | 'store'>;

const PREFETCH_DAY_COUNT = 42;

async function downloadSamples(
  { http, store }: SampleServices,
  activityId: string,
): Promise<EncodedSamples> {
  const samples = await fetchSamples(http, activityId);
  await storeSamples(store, activityId, samples);
  return samples;
}

/** Reads the samples from the phone, or downloads and keeps them. */
export async function loadSamples(services: SampleServices, activityId: string): Promise<Samples> {
  const storedSamples = await readStoredSamples(services.store, activityId);
  return decodeSamples(storedSamples ?? (await downloadSamples(services, activityId)));
}

/** Deletes the samples of removed activities, and downloads those of the last six weeks. */
export async function refreshStoredSamples(
  services: SampleServices,
  today: CalendarDate,
): Promise<void> {
  await deleteOrphanedSamples(services.store);
  const fromDate = addCalendarDays(today, -PREFETCH_DAY_COUNT);
  for (const activityId of await listActivitiesMissingSamples(services.store, fromDate)) {
    try {
      await downloadSamples(services, activityId);
    } catch (error) {
      const wasRemoved = error instanceof RequestError && error.status === 404;
      if (!wasRemoved) throw error;
    }
  }
}
