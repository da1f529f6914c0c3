import { run, type Runner, type TaskList } from 'graphile-worker';
import { deleteExpiredRows, type RetentionDays } from '../db/expiredRows';
import { createJobLogger, type JobName, type JobPayloads } from '../db/jobs';
import { purgeAccount } from '../services/accountDeletion';
import type { ServerContext } from '../services/context';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../services/sessions';

type JobHandlers = { [Name in JobName]: (payload: JobPayloads[Name]) => Promise<void> };

const JOB_CONCURRENCY = 4;

const CRONTAB = ['17 * * * * deleteExpiredRows'].join('\n');

const RETENTION_DAYS: RetentionDays = {
  idleSessions: SESSION_IDLE_TIMEOUT_DAYS,
  // A phone with an older cursor pushes and pulls everything again, which loses nothing.
  syncCommits: 180,
  deletedAccountTokens: 365,
};

export function createTaskList(context: ServerContext): TaskList {
  const handlers: JobHandlers = {
    purgeAccount: ({ userId }) => purgeAccount(context, userId),
    deleteExpiredRows: () => deleteExpiredRows(context.database, RETENTION_DAYS),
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
