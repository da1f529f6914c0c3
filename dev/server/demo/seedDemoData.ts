import { getLocalDate } from '@taperline/domain/dates';
import { PROFILE_ID, type NewFieldsOf } from '@taperline/domain/records';
import { findOrCreateUser } from '../../../backend/src/db/users';
import { importRaces } from '../../../backend/src/services/catalogueImport';
import type { ServerContext } from '../../../backend/src/services/context';
import { runRecordTransaction } from '../../../backend/src/services/recordTransaction';
import { loadStarterCatalogue } from '../../../backend/src/services/starterCatalogue';
import { prepareDevUser, type DevLogin } from '../devUsers';
import { DEMO_LOGINS } from './demoLogins';
import { listDemoRaces } from './demoRaces';

const TRIATHLETE_PROFILE: NewFieldsOf<'profile'> = {
  sports: ['tri', 'run', 'bike'],
  experience: 'intermediate',
  weeklyHours: 10,
  weightKg: 70,
  thresholdPaceSecPerKm: 255,
  swimThresholdPaceSecPerKm: 1050,
  ftpW: 245,
  thresholdHr: 170,
};

const NEW_RUNNER_PROFILE: NewFieldsOf<'profile'> = {
  sports: ['run'],
  experience: 'beginner',
  weeklyHours: 4,
};

/** Leaves an account that already has records unchanged. */
async function seedAccount(
  context: ServerContext,
  login: DevLogin,
  profile: NewFieldsOf<'profile'>,
): Promise<void> {
  const user = await findOrCreateUser(context.database, login.email);
  if (user.syncVersion > 0) return;
  await prepareDevUser(context, login);
  await runRecordTransaction(context.database, user.id, (transaction) =>
    transaction.writeRecords([{ kind: 'profile', id: PROFILE_ID, fields: profile }]),
  );
}

/** Runs on every start of the dev server, so each step is idempotent. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  await loadStarterCatalogue(context.database);
  await importRaces(context.database, listDemoRaces(getLocalDate(new Date())));
  await seedAccount(context, DEMO_LOGINS.pro, TRIATHLETE_PROFILE);
  await seedAccount(context, DEMO_LOGINS.free, NEW_RUNNER_PROFILE);
  await seedAccount(context, DEMO_LOGINS.editor, NEW_RUNNER_PROFILE);
}
