import { run, type JobHelpers, type Runner, type TaskList } from 'graphile-worker';
import { deleteExpiredRows, type RetentionDays } from '../db/expiredRows';
import { createJobLogger, type JobName, type JobPayloads } from '../db/jobs';
import { purgeAccount } from '../services/accountDeletion';
import { rescoreProvisionalActivities } from '../services/activityRescoring';
import { importConnection } from '../services/connections/connectionImport';
import { revokeGrant } from '../services/connections/grants';
import { handleProviderEvent } from '../services/connections/providerEvents';
import { requestDueImports } from '../services/connections/scheduling';
import type { ServerContext } from '../services/context';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../services/sessions';

type JobHandlers = {
  [Name in JobName]: (payload: JobPayloads[Name], helpers: JobHelpers) => Promise<void>;
};

const JOB_CONCURRENCY = 4;

const CRONTAB = ['17 * * * * deleteExpiredRows', '* * * * * requestDueImports'].join('\n');

const RETENTION_DAYS: RetentionDays = {
  idleSessions: SESSION_IDLE_TIMEOUT_DAYS,
  // A phone with an older cursor pushes and pulls everything again, which loses nothing.
  syncCommits: 180,
  deletedAccountTokens: 365,
  // Tokens whose revocation a provider never confirms are still deleted within 30 days.
  releasedGrants: 28,
};

export function createTaskList(context: ServerContext): TaskList {
  const handlers: JobHandlers = {
    purgeAccount: ({ userId }) => purgeAccount(context, userId),
    rescoreActivities: ({ userId }) => rescoreProvisionalActivities(context, userId),
    deleteExpiredRows: () => deleteExpiredRows(context.database, RETENTION_DAYS),
    requestDueImports: () => requestDueImports(context.database),
    importConnection: ({ grantId }, { abortSignal }) =>
      importConnection(context, grantId, abortSignal),
    handleProviderEvent: (job) => handleProviderEvent(context, job),
    revokeGrant: ({ grantId }) => revokeGrant(context, grantId),
  };
  // Payloads come only from `enqueueJob`, which checks their types.
  return handlers as TaskList;
}

export function startWorker(context: ServerContext): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
    taskList: createTaskList(context),
    crontab: CRONTAB,
  });
}
