import { findOrCreateUser, updateUser, type User } from '../../backend/src/db/users';
import { refreshEntitlement } from '../../backend/src/services/accounts';
import type { ServerContext } from '../../backend/src/services/context';
import { parseEmail } from '../../backend/src/services/signIn';
import { writeLocalEntitlement } from './localEntitlements';

export interface DevLogin {
  email: string;
  pro?: boolean;
  editor?: boolean;
}

/** Finds or creates the user. An omitted `pro` or `editor` keeps its stored value. */
export async function prepareDevUser(
  context: ServerContext,
  { email, pro, editor }: DevLogin,
): Promise<User> {
  const { database, pool } = context;
  const { id, isEditor } = await findOrCreateUser(database, parseEmail(email));
  const user = await updateUser(database, id, { isEditor: editor ?? isEditor });
  if (pro === undefined) return user;
  await writeLocalEntitlement(pool, id, { isPro: pro });
  return refreshEntitlement(context, user);
}
