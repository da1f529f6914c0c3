// Saves the demo athlete's server and phone databases, which later versions must keep opening.
import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { startDevServer } from '../../dev/server/startDevServer';
import packageJson from '../../package.json' with { type: 'json' };
import { createTestDatabase } from '../server/testDatabase';
import { SAMPLE_FUEL_PRODUCT } from '../support/sampleFields';
import { listRecordsByKind, openReleasePhone, writeReleaseFile } from './releaseFiles';

const EMAIL = 'pro@example.com';

const DUE_JOBS_SQL = 'select from graphile_worker.jobs where run_at <= now()';

// A few rows of each bulky table cover its format.
const TRIM_SQL = `
  delete from catalogue_races where id not in (
    select catalogue_race_id from planned_races where catalogue_race_id is not null);
  delete from activity_samples where ctid not in (
    select samples.ctid from activity_samples as samples join users on users.id = user_id
    where email = '${EMAIL}' limit 2)`;

/** Returns plain SQL, without the psql meta-commands that other clients reject. */
function dumpDatabase(url: string) {
  const args = ['--no-owner', '--no-privileges', '--inserts', url];
  return execFileSync('pg_dump', args, { encoding: 'utf8', maxBuffer: Infinity }).replace(
    /^\\.*$/gm,
    '',
  );
}

const database = await createTestDatabase();
const server = await startDevServer({
  databaseUrl: database.url,
  port: 0,
  appOrigins: [],
  hasDemoAccounts: true,
});
try {
  const { pool } = server.context;
  // The demo activities are imported by jobs.
  while ((await pool.query(DUE_JOBS_SQL)).rowCount) await sleep(200);
  await pool.query(TRIM_SQL);
  const session = await server.app.inject({
    method: 'POST',
    url: '/dev/session',
    payload: { email: EMAIL, pro: true },
  });
  const { token, user } = session.json();

  const phone = await openReleasePhone(server.url, { id: user.id, token });
  await phone.createRecord('fuelProduct', SAMPLE_FUEL_PRODUCT);
  await phone.createRecord('zone', { sport: 'run', metric: 'hr', index: 1, lower: 90, upper: 120 });
  await phone.runSync();
  const [workout] = await phone.listRecords('workout');
  await phone.updateRecord('workout', workout.id, { title: 'Edited offline' });

  const exported = await server.app.inject({
    url: '/me/export',
    headers: { authorization: `Bearer ${token}` },
  });
  const { records, activitySamples } = exported.json();
  const expected = {
    email: EMAIL,
    serverExport: { records, activitySamples },
    phoneRecords: await listRecordsByKind(phone),
    unsentWorkout: { id: workout.id, title: 'Edited offline' },
  };
  writeReleaseFile(packageJson.version, 'expected.json', JSON.stringify(expected));
  writeReleaseFile(packageJson.version, 'server.sql', dumpDatabase(database.url));
  writeReleaseFile(packageJson.version, 'phone.db', await phone.serializeDatabase());
} finally {
  await server.close();
  await database.drop();
}
