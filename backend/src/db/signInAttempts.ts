import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from './database';
import type { SignInAttemptsTable } from './tables';

type SignInAttempt = Selectable<SignInAttemptsTable>;

interface CodeTry {
  attemptId: string;
  codeHash: string;
  grantHash: string;
  grantExpiresAt: Date;
  maxTryCount: number;
}

export async function insertSignInAttempt(
  database: Database,
  attempt: Insertable<SignInAttemptsTable>,
): Promise<void> {
  await database.insertInto('signInAttempts').values(attempt).execute();
}

/**
 * Counts a try and, if `codeHash` matches, stores the grant. It is one statement, so parallel tries
 * cannot exceed `maxTryCount`. Returns undefined for an expired, used or exhausted attempt.
 */
export function recordCodeTry(
  database: Database,
  { attemptId, codeHash, grantHash, grantExpiresAt, maxTryCount }: CodeTry,
): Promise<SignInAttempt | undefined> {
  return database
    .updateTable('signInAttempts')
    .set({
      tryCount: sql`try_count + 1`,
      grantHash: sql`case when code_hash = ${codeHash} then ${grantHash} end`,
      expiresAt: sql`case when code_hash = ${codeHash} then ${grantExpiresAt} else expires_at end`,
    })
    .where('id', '=', attemptId)
    .where('grantHash', 'is', null)
    .where('tryCount', '<', maxTryCount)
    .where('expiresAt', '>', new Date())
    .returningAll()
    .executeTakeFirst();
}

/** Deletes and returns the unexpired attempt that holds `grantHash`. */
export function consumeGrant(
  database: Database,
  grantHash: string,
): Promise<SignInAttempt | undefined> {
  return database
    .deleteFrom('signInAttempts')
    .where('grantHash', '=', grantHash)
    .where('expiresAt', '>', new Date())
    .returningAll()
    .executeTakeFirst();
}

export async function deleteSignInAttempts(database: Database, email: string): Promise<void> {
  await database.deleteFrom('signInAttempts').where('email', '=', email).execute();
}
