import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import type { Logger } from '../core/logger';
import { createDatabase } from './database';
import { createJobLogger } from './jobs';
import { MIGRATION_SCRIPTS } from './migrations';

async function getMigrations(): Promise<Record<string, Migration>> {
  const entries = Object.entries(MIGRATION_SCRIPTS).map(([name, script]): [string, Migration] => [
    name,
    {
      async up(database): Promise<void> {
        await sql.raw(script).execute(database);
      },
    },
  ]);
  return Object.fromEntries(entries);
}

/** Applies pending migrations, the job queue's included. Concurrent calls wait on a lock. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
}
