import type { SessionResponse } from '@taperline/domain/accounts';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { AccountDeletedError, HttpError } from '../core/errors';
import { generateToken, hashToken } from '../core/secrets';
import {
  deleteSession,
  findSessionUser,
  insertSession,
  isDeletedAccountToken,
  touchSession,
  type SessionUser,
} from '../db/sessions';
import type { User } from '../db/users';
import { toAccount } from './accounts';
import type { ServerContext } from './context';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;

// Recording every use would turn each read into a write.
const TOUCH_INTERVAL_MS = millisecondsInHour;

export async function createSession(context: ServerContext, user: User): Promise<SessionResponse> {
  const token = generateToken();
  await insertSession(context.database, user.id, hashToken(token));
  return { token, user: toAccount(user) };
}

/** Returns the owner of `token`, or throws a 401. */
export async function authenticateToken(
  { database, pool }: ServerContext,
  token: string,
): Promise<SessionUser> {
  if (!token) throw new HttpError(401, 'unauthenticated', 'A bearer token is required.');

  const tokenHash = hashToken(token);
  const user = await findSessionUser(pool, tokenHash);
  if (!user) {
    if (await isDeletedAccountToken(database, tokenHash)) throw new AccountDeletedError();
    throw new HttpError(401, 'unauthenticated', 'The bearer token is not valid.');
  }

  const idleMs = Date.now() - user.lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_TIMEOUT_DAYS * millisecondsInDay) {
    throw new HttpError(401, 'unauthenticated', 'The session has expired.');
  }
  if (idleMs > TOUCH_INTERVAL_MS) await touchSession(database, tokenHash);
  return user;
}

export function endSession(context: ServerContext, token: string): Promise<void> {
  return deleteSession(context.database, hashToken(token));
}
