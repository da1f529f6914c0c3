import type { FastifyInstance } from 'fastify';
import { createApp } from './api/createApp';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { ServerContext, ServerDependencies } from './services/context';

export interface Server {
  /** Not yet listening. `app.close()` also closes the database pool. */
  app: FastifyInstance;
  context: ServerContext;
}

/** Connects to the database, migrates it and builds the API. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { settings, logger } = dependencies;
  const pool = createPool(settings.databaseUrl, logger);
  try {
    await migrateDatabase(pool, logger);
    const context = { ...dependencies, pool, database: createDatabase(pool) };
    const app = await createApp(context);
    app.addHook('onClose', () => pool.end());
    return { app, context };
  } catch (error) {
    await pool.end();
    throw error;
  }
}
