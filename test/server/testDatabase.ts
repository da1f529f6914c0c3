import { randomBytes } from 'node:crypto';
import {
  getLocalDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/server/localDatabase';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a database with a random name: empty, or a copy of `template`, which must be idle. */
export async function createTestDatabase(template?: TestDatabase): Promise<TestDatabase> {
  const serverUrl = getLocalDatabaseUrl();
  const name = `taperline_test_${randomBytes(6).toString('hex')}`;
  const source = template ? template.name : "template0 encoding 'UTF8'";
  await runMaintenanceStatement(serverUrl, `create database ${name} template ${source}`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceStatement(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
