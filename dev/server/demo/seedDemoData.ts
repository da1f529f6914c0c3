import { getLocalDate, type CalendarDate } from '@taperline/domain/dates';
import { PROFILE_ID } from '@taperline/domain/records';
import { findOrCreateUser } from '../../../backend/src/db/users';
import { importRaces } from '../../../backend/src/services/catalogueImport';
import type { ServerContext } from '../../../backend/src/services/context';
import {
  runRecordTransaction,
  type RecordTransaction,
} from '../../../backend/src/services/recordTransaction';
import { loadStarterCatalogue } from '../../../backend/src/services/starterCatalogue';
import { prepareDevUser, type DevLogin } from '../devUsers';
import type { ProviderStandIns } from '../providers/startProviderStandIns';
import { connectDemoProviders } from './demoConnections';
import { DEMO_LOGINS } from './demoLogins';
import { listDemoRaces } from './demoRaces';
import { seedRunner } from './runnerSeason';
import { seedTriathlete } from './triathleteSeason';

// These functions run on every start of the dev server, so each is idempotent.

export async function seedCatalogue({ database }: ServerContext): Promise<void> {
  await loadStarterCatalogue(database);
  await importRaces(database, listDemoRaces(getLocalDate(new Date())));
}

async function seedEditor(transaction: RecordTransaction): Promise<void> {
  await transaction.writeRecords([
    { kind: 'profile', id: PROFILE_ID, fields: { sports: ['run'] } },
  ]);
}

/** Leaves an account that already has records unchanged. */
async function seedAccount(
  context: ServerContext,
  login: DevLogin,
  seedRecords: (transaction: RecordTransaction, today: CalendarDate) => Promise<void>,
): Promise<void> {
  const user = await findOrCreateUser(context.database, login.email);
  if (user.syncVersion > 0) return;
  await prepareDevUser(context, login);
  await runRecordTransaction(context.database, user.id, (transaction) =>
    seedRecords(transaction, getLocalDate(new Date())),
  );
}

/** The Pro login's activities are imported by background jobs after this resolves. */
export async function seedDemoAccounts(
  context: ServerContext,
  standIns: ProviderStandIns,
): Promise<void> {
  await seedAccount(context, DEMO_LOGINS.pro, seedTriathlete);
  await seedAccount(context, DEMO_LOGINS.free, seedRunner);
  await seedAccount(context, DEMO_LOGINS.editor, seedEditor);
  await connectDemoProviders(context, standIns);
}
