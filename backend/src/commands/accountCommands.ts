import { isCalendarDate } from '@taperline/domain/dates';
import type { Updateable } from 'kysely';
import type { Database } from '../db/database';
import type { UsersTable } from '../db/tables';
import { findOrCreateUser, findUser, updateUser } from '../db/users';
import { toAccount } from '../services/accounts';
import { parseEmail } from '../services/signIn';
import type { OperatorCommand } from './command';

async function updateAccount(
  database: Database,
  email: string,
  values: Updateable<UsersTable>,
): Promise<string> {
  const user = await findUser(database, parseEmail(email));
  if (!user) throw new Error(`No account has the address "${email}".`);
  return JSON.stringify(toAccount(await updateUser(database, user.id, values)), null, 2);
}

/** Creates the account if needed, so that access can be granted before the first sign-in. */
async function grantAccess(
  database: Database,
  email: string,
  values: Updateable<UsersTable>,
): Promise<string> {
  await findOrCreateUser(database, parseEmail(email));
  return updateAccount(database, email, values);
}

export const ACCOUNT_COMMANDS: Record<string, OperatorCommand> = {
  'grant-pro': {
    usage: '<email> <YYYY-MM-DD>',
    description: 'Grant Pro until the end of that day in UTC',
    async run(database, [email = '', lastDate = '']) {
      if (!isCalendarDate(lastDate)) {
        throw new Error(`Expected YYYY-MM-DD, received "${lastDate}".`);
      }
      const grantedProExpiresAt = new Date(`${lastDate}T23:59:59.999Z`);
      return grantAccess(database, email, { grantedProExpiresAt });
    },
  },
  'revoke-pro': {
    usage: '<email>',
    description: 'Remove a granted Pro period. A purchase is not affected',
    run: (database, [email = '']) => updateAccount(database, email, { grantedProExpiresAt: null }),
  },
  'grant-editor': {
    usage: '<email>',
    description: 'Allow the account to edit the race catalogue',
    run: (database, [email = '']) => grantAccess(database, email, { isEditor: true }),
  },
  'revoke-editor': {
    usage: '<email>',
    description: 'Remove the editor role',
    run: (database, [email = '']) => updateAccount(database, email, { isEditor: false }),
  },
};
