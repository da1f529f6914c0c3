import { Logger as JobLogger } from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from '../core/logger';
import type { ProviderEvent } from '../providers/providerClient';
import type { Database } from './database';

export interface JobPayloads {
  purgeAccount: { userId: string };
  deleteExpiredRows: object;
  requestDueImports: object;
  importConnection: { grantId: string };
  handleProviderEvent: { grantId: string; event: ProviderEvent };
  revokeGrant: { grantId: string };
  rescoreActivities: { userId: string };
}

export type JobName = keyof JobPayloads;

interface JobOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  runAt?: Date;
}

/** Enqueues through SQL, so that the job commits or rolls back with the caller's transaction. */
export async function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  { jobKey, runAt }: JobOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}, job_key => ${jobKey ?? null}, run_at => ${runAt ?? null}
    )`.execute(database);
}

export function createJobLogger(logger: Logger): JobLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;
  return new JobLogger((scope) => (level, message) => logger[levels[level]](scope, message));
}
