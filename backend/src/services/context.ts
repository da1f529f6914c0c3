import type pg from 'pg';
import type { Logger } from '../core/logger';
import type { Settings } from '../core/settings';
import type { Database } from '../db/database';
import type { EntitlementSource } from '../providers/entitlementSource';
import type { Mailer } from '../providers/mailer';
import type { ProviderClients } from '../providers/providerClient';
import type { ActivityFileReader } from './activityFileReader';
import type { RaceIndexLoader } from './raceSearch/raceIndexLoader';

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  /** A provider without a client shows as unavailable. */
  providerClients: ProviderClients;
  /** The absolute path of the module that worker threads load to read activity files. */
  activityFileWorkerPath: string;
  /** Without one, only an operator can grant Pro. */
  entitlementSource?: EntitlementSource;
  /** The absolute path of the admin screen's static export. */
  adminDirectory?: string;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  /** The pool under `database`, for named statements and the job queue. */
  pool: pg.Pool;
  activityFileReader: ActivityFileReader;
  getRaceIndex: RaceIndexLoader;
}
