import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../core/logger';
import type { Tables } from './tables';

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of a host that fails mid-transaction. It exceeds a provider's timeout.
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

// pg reports these failures as plain errors, without a code.
const CONNECTION_FAILURE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser shifts a date by the time zone of the process.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // Without both listeners a dropped connection ends the process. The pool reconnects on demand.
  pool.on('error', (error) => logger.debug({ err: error }, 'Removed an idle database connection'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Lost a database connection'));
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** True if `error` means that PostgreSQL is unreachable, rather than that a statement is wrong. */
export function isConnectionError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) return error.severity === 'FATAL';
  // This includes the ENOENT of a stopped server's Unix socket.
  if (error.syscall === 'connect') return true;
  return (
    NETWORK_ERROR_CODES.includes(error.code ?? '') || CONNECTION_FAILURE_PATTERN.test(error.message)
  );
}
