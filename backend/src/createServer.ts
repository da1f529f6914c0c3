import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { createApp } from './api/createApp';
import { getCatalogueRevision } from './db/catalogueChanges';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createActivityFileReader } from './services/activityFileReader';
import type { ServerContext, ServerDependencies } from './services/context';
import { createRaceIndexLoader } from './services/raceSearch/raceIndexLoader';
import { startWorker } from './tasks/worker';

export interface Server {
  /** Not yet listening. `app.close()` also stops the job worker and closes the database pool. */
  app: FastifyInstance;
  context: ServerContext;
}

interface ServerOptions {
  /** False leaves the queued jobs to another process. */
  hasWorker?: boolean;
}

function registerLifecycle(app: FastifyInstance, context: ServerContext, hasWorker: boolean): void {
  let worker: Runner | undefined;
  app.addHook('onReady', async () => {
    await context.getRaceIndex(await getCatalogueRevision(context.database));
    if (hasWorker) worker = await startWorker(context);
  });
  app.addHook('onClose', async () => {
    await worker?.stop();
    await context.activityFileReader.close();
    await context.pool.end();
  });
}

/** Connects to the database, migrates it and builds the API. */
export async function createServer(
  dependencies: ServerDependencies,
  { hasWorker = true }: ServerOptions = {},
): Promise<Server> {
  const { settings, logger } = dependencies;
  const pool = createPool(settings.databaseUrl, logger);
  try {
    await migrateDatabase(pool, logger);
    const database = createDatabase(pool);
    const context = {
      ...dependencies,
      pool,
      database,
      activityFileReader: createActivityFileReader(dependencies.activityFileWorkerPath),
      getRaceIndex: createRaceIndexLoader(database),
    };
    const app = await createApp(context);
    registerLifecycle(app, context, hasWorker);
    return { app, context };
  } catch (error) {
    await pool.end();
    throw error;
  }
}
