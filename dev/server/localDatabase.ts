import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const UNKNOWN_DATABASE_CODE = '3D000';
const EXAMPLE_SETTING = 'DATABASE_URL=postgres://user:password@localhost:5432/taperline_dev';

/** A missing prerequisite. Its message contains the fix. */
export class SetupError extends Error {}

/** Adds the variables of `.env` that the environment does not already set. */
function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

export function getLocalDatabaseUrl(): string {
  loadEnvFile();
  const configuredUrl = process.env.DATABASE_URL || 'postgres://localhost/taperline_dev';
  if (!URL.canParse(configuredUrl)) {
    throw new SetupError(`DATABASE_URL is not a URL. Expected the form:\n  ${EXAMPLE_SETTING}`);
  }
  const url = new URL(configuredUrl);
  // pg's own default is $USER, which containers often leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function toSetupError(error: NodeJS.ErrnoException, { user, host, port }: pg.Client): Error {
  const alternative = `Or set DATABASE_URL, in the environment or in .env:\n  ${EXAMPLE_SETTING}`;
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return new SetupError(
      `PostgreSQL refused the login of "${user}": ${error.message}\nIf the role is missing, create it:\n` +
        `  sudo -u postgres createuser --createdb --pwprompt ${user}\n` +
        'Put its password in DATABASE_URL, in the environment or in .env:\n' +
        `  DATABASE_URL=postgres://${user}:password@${host}:${port}/taperline_dev`,
    );
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return new SetupError(
      `The PostgreSQL role "${user}" may not create databases. Allow it:\n` +
        `  sudo -u postgres psql -c 'alter role "${user}" createdb'\n${alternative}`,
    );
  }
  if (error instanceof pg.DatabaseError) return error;
  return new SetupError(
    `No PostgreSQL server answers at ${host}:${port} (${error.code ?? error.message}). Start it:\n` +
      '  sudo service postgresql start    # Debian, Ubuntu\n' +
      `  brew services start postgresql   # macOS\n${alternative}`,
  );
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw toSetupError(error as NodeJS.ErrnoException, client);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
  }
}
