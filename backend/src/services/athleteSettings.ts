import { PROFILE_ID } from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';
import { findLatestUtcOffsetMin } from '../db/activities';
import type { Database } from '../db/database';
import { listRecords } from '../db/records';
import type { ImportSettings } from './activityPreparation';

export async function loadZoneSettings(database: Database, userId: string): Promise<ZoneSettings> {
  const profiles = await listRecords(database, userId, 'profile');
  // The app always uses `PROFILE_ID`, but the API accepts a profile under any id.
  const profile = profiles.find(({ id }) => id === PROFILE_ID) ?? profiles[0];
  return { ...profile, customZones: await listRecords(database, userId, 'zone') };
}

export async function loadImportSettings(
  database: Database,
  userId: string,
): Promise<ImportSettings> {
  return {
    zoneSettings: await loadZoneSettings(database, userId),
    defaultUtcOffsetMin: await findLatestUtcOffsetMin(database, userId),
  };
}
