import { randomInt } from 'node:crypto';
import type { SessionResponse } from '@taperline/domain/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import * as yup from 'yup';
import { HttpError, InvalidFieldError } from '../core/errors';
import { generateToken, hashToken, hashWithKey } from '../core/secrets';
import { listAppRedirectUris, type Settings } from '../core/settings';
import { consumeGrant, insertSignInAttempt, recordCodeTry } from '../db/signInAttempts';
import { findOrCreateUser } from '../db/users';
import type { MailMessage } from '../providers/mailer';
import type { ServerContext } from './context';
import { enforceRateLimit } from './rateLimits';
import { createSession } from './sessions';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MIN = 10;
const GRANT_LIFETIME_MIN = 2;
const MAX_TRY_COUNT = 5;

const CODES_PER_EMAIL_LIMIT = { maxRequestCount: 10, windowSec: 3600 };
// Many athletes can share one IP address, on a mobile network or at a race expo.
const CODES_PER_CLIENT_LIMIT = { maxRequestCount: 100, windowSec: 900 };
const TRIES_PER_CLIENT_LIMIT = { maxRequestCount: 300, windowSec: 900 };

/** yup accepts a domain without a dot, such as `alex@gmail`, which no code would reach. */
const DOTTED_DOMAIN_PATTERN = /@[^@.]+\./;
const emailSchema = yup
  .string()
  .trim()
  .lowercase()
  .email()
  .matches(DOTTED_DOMAIN_PATTERN)
  .max(254)
  .required();

export interface AuthorizationRequest {
  redirectUri: string;
  state: string;
  codeChallenge: string;
}

export interface GrantExchange {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Returns the trimmed, lower-case address, or throws a 400. */
export function parseEmail(text: string): string {
  if (emailSchema.isValidSync(text)) return emailSchema.cast(text);
  throw new InvalidFieldError('email', 'Enter one email address, like name@example.com.');
}

export function assertSignInRedirect(settings: Settings, redirectUri: string): void {
  const allowedUris = [...listAppRedirectUris(settings, 'auth'), `${settings.publicUrl}/admin/`];
  if (allowedUris.includes(redirectUri)) return;
  throw new HttpError(400, 'invalid_redirect', 'This sign-in link did not come from Taperline.');
}

function composeCodeMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Taperline sign-in code`,
    text: [
      'Enter this code to sign in to Taperline:',
      code,
      `It works once, for ${CODE_LIFETIME_MIN} minutes. Never share it with anyone.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Mails a code and returns the attempt's id. It never reads whether `email` has an account. */
export async function sendSignInCode(
  context: ServerContext,
  { redirectUri, state, codeChallenge }: AuthorizationRequest,
  email: string,
  clientAddress: string,
): Promise<string> {
  const { database, mailer, settings } = context;
  assertSignInRedirect(settings, redirectUri);
  await enforceRateLimit(context, `codesPerClient:${clientAddress}`, CODES_PER_CLIENT_LIMIT);
  await enforceRateLimit(context, `codesPerEmail:${email}`, CODES_PER_EMAIL_LIMIT);

  const attemptId = generateToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await insertSignInAttempt(database, {
    id: attemptId,
    email,
    codeHash: hashWithKey(settings.secretKey, `${attemptId}:${code}`),
    redirectUri,
    state,
    codeChallenge,
    expiresAt: addMinutes(new Date(), CODE_LIFETIME_MIN),
  });
  await mailer.sendMail(composeCodeMail(email, code)).catch((cause: unknown) => {
    const message = 'We could not send the email. Check the address and try again.';
    throw new HttpError(503, 'mail_unavailable', message, { cause });
  });
  return attemptId;
}

/** Checks `typedCode` and returns the app's redirect URL, which carries a single-use grant. */
export async function verifySignInCode(
  context: ServerContext,
  attemptId: string,
  typedCode: string,
  clientAddress: string,
): Promise<string> {
  await enforceRateLimit(context, `triesPerClient:${clientAddress}`, TRIES_PER_CLIENT_LIMIT);

  const code = typedCode.normalize('NFKC').replace(/\D/g, '');
  const grant = generateToken();
  const attempt = await recordCodeTry(context.database, {
    attemptId,
    codeHash: hashWithKey(context.settings.secretKey, `${attemptId}:${code}`),
    grantHash: hashToken(grant),
    grantExpiresAt: addMinutes(new Date(), GRANT_LIFETIME_MIN),
    maxTryCount: MAX_TRY_COUNT,
  });
  if (!attempt) {
    throw new HttpError(400, 'code_expired', 'This code no longer works. Send a new one.');
  }
  if (!attempt.grantHash) {
    throw new HttpError(400, 'code_incorrect', 'That code is not right. Check the latest email.');
  }
  return `${attempt.redirectUri}?${new URLSearchParams({ code: grant, state: attempt.state })}`;
}

/** A failed exchange also consumes the grant. */
export async function exchangeGrant(
  context: ServerContext,
  { code, codeVerifier, redirectUri }: GrantExchange,
): Promise<SessionResponse> {
  const attempt = await consumeGrant(context.database, hashToken(code));
  if (attempt?.codeChallenge !== hashToken(codeVerifier) || attempt.redirectUri !== redirectUri) {
    const message = 'code is expired or used, or does not match codeVerifier and redirectUri.';
    throw new HttpError(400, 'invalid_grant', message);
  }
  return createSession(context, await findOrCreateUser(context.database, attempt.email));
}
