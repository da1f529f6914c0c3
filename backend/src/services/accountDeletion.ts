import { enqueueJob } from '../db/jobs';
import { tombstoneSessions } from '../db/sessions';
import { deleteSignInAttempts } from '../db/signInAttempts';
import { deleteUser, updateUser, type User } from '../db/users';
import { releaseUserGrants } from './connections/linking';
import type { ServerContext } from './context';

/** Invalidates every token of `user` at once, and enqueues the revocations and the purge. */
export async function closeAccount({ database }: ServerContext, user: User): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await updateUser(transaction, user.id, { deletedAt: new Date() });
    await tombstoneSessions(transaction, user.id);
    await deleteSignInAttempts(transaction, user.email);
    await releaseUserGrants(transaction, user.id);
    await enqueueJob(transaction, 'purgeAccount', { userId: user.id });
  });
}

export async function purgeAccount({ database }: ServerContext, userId: string): Promise<void> {
  await deleteUser(database, userId);
}
