import { createTaskQueue } from '@taperline/domain/concurrency';
import { applyMigrations } from './migrations';
import type { SqlConnection, SqlDriver } from './sql';

export const DATABASE_NAME = 'taperline.db';

/** A task must use the connection that it is given: calling the `Database` from it deadlocks. */
export type SqlTask<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  transact<Result>(task: SqlTask<Result>): Promise<Result>;
}

/**
 * Migrates the database and serializes all access to it. The driver has one connection, so a
 * statement issued during another caller's transaction would become part of that transaction.
 */
export async function initializeDatabase(driver: SqlDriver): Promise<Database> {
  const enqueueTask = createTaskQueue();

  async function runTransaction<Result>(task: SqlTask<Result>): Promise<Result> {
    let result!: Result;
    await driver.withTransactionAsync(async () => {
      result = await task(driver);
    });
    return result;
  }

  await driver.execAsync('PRAGMA journal_mode = WAL');
  await runTransaction(applyMigrations);
  return {
    read: (task) => enqueueTask(() => task(driver)),
    transact: (task) => enqueueTask(() => runTransaction(task)),
  };
}
