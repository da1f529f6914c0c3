import { subDays } from 'date-fns/subDays';
import type { Database } from './database';

export interface RetentionDays {
  idleSessions: number;
  syncCommits: number;
  deletedAccountTokens: number;
  releasedGrants: number;
}

export async function deleteExpiredRows(
  database: Database,
  retentionDays: RetentionDays,
): Promise<void> {
  const now = new Date();
  const deletions = [
    database.deleteFrom('signInAttempts').where('expiresAt', '<', now),
    database.deleteFrom('rateLimits').where('expiresAt', '<', now),
    database
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', subDays(now, retentionDays.idleSessions)),
    database
      .deleteFrom('syncCommits')
      .where('supersededAt', '<', subDays(now, retentionDays.syncCommits)),
    database
      .deleteFrom('deletedAccountTokens')
      .where('deletedAt', '<', subDays(now, retentionDays.deletedAccountTokens)),
    database.deleteFrom('connectionAttempts').where('expiresAt', '<', now),
    database
      .deleteFrom('providerGrants')
      .where('releasedAt', '<', subDays(now, retentionDays.releasedGrants)),
  ];
  for (const deletion of deletions) await deletion.execute();
}
