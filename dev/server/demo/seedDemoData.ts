import { getLocalDate } from '@taperline/domain/dates';
import { PROFILE_ID, type NewFieldsOf } from '@taperline/domain/records';
import { findOrCreateUser } from '../../../backend/src/db/users';
import { importRaces } from '../../../backend/src/services/catalogueImport';
import type { ServerContext } from '../../../backend/src/services/context';
import {
  runRecordTransaction,
  type RecordWrite,
} from '../../../backend/src/services/recordTransaction';
import { loadStarterCatalogue } from '../../../backend/src/services/starterCatalogue';
import { prepareDevUser, type DevLogin } from '../devUsers';
import { DEMO_LOGINS } from './demoLogins';
import { listDemoRaces } from './demoRaces';
import { listDemoSeasonWrites, TRIATHLETE_PROFILE } from './demoSeason';

function buildProfileWrite(fields: NewFieldsOf<'profile'>): RecordWrite {
  return { kind: 'profile', id: PROFILE_ID, fields };
}

/** Leaves an account that already has records unchanged. */
async function seedAccount(
  context: ServerContext,
  login: DevLogin,
  writes: RecordWrite[],
): Promise<void> {
  const user = await findOrCreateUser(context.database, login.email);
  if (user.syncVersion > 0) return;
  await prepareDevUser(context, login);
  await runRecordTransaction(context.database, user.id, (transaction) =>
    transaction.writeRecords(writes),
  );
}

/** Runs on every start of the dev server, so each step is idempotent. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  const today = getLocalDate(new Date());
  await loadStarterCatalogue(context.database);
  await importRaces(context.database, listDemoRaces(today));

  const beginnerProfile = buildProfileWrite({
    sports: ['run'],
    experience: 'beginner',
    weeklyHours: 4,
  });
  await seedAccount(context, DEMO_LOGINS.free, [beginnerProfile]);
  await seedAccount(context, DEMO_LOGINS.editor, [beginnerProfile]);
  await seedAccount(context, DEMO_LOGINS.pro, [
    buildProfileWrite({ ...TRIATHLETE_PROFILE, sports: ['tri', 'run', 'bike'] }),
    ...listDemoSeasonWrites(today),
  ]);
}
