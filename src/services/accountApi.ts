import type { Account, SessionResponse } from '@taperline/domain/accounts';
import * as yup from 'yup';
import type { HttpClient } from './http';

const HEALTH_TIMEOUT_MS = 8000;

const accountSchema = yup.object({
  id: yup.string().required(),
  email: yup.string().required(),
  createdAt: yup.string().required(),
  isPro: yup.boolean().required(),
  proExpiresAt: yup.string().nullable().defined(),
  isEditor: yup.boolean().required(),
});

const sessionSchema = yup.object({
  token: yup.string().required(),
  user: accountSchema.required(),
});

export interface SignInGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export function checkHealth(http: HttpClient): Promise<void> {
  return http.send({ path: '/health', timeoutMs: HEALTH_TIMEOUT_MS });
}

export function exchangeGrant(http: HttpClient, grant: SignInGrant): Promise<SessionResponse> {
  return http.requestJson({
    method: 'POST',
    path: '/auth/session',
    body: grant,
    schema: sessionSchema,
  });
}

export function revokeSession(http: HttpClient): Promise<void> {
  return http.send({ method: 'DELETE', path: '/auth/session' });
}

export function fetchAccount(http: HttpClient): Promise<Account> {
  return http.requestJson({ path: '/me', schema: accountSchema });
}

/** Asks the server to check the subscription with its own entitlement source. */
export function refreshEntitlement(http: HttpClient): Promise<Account> {
  return http.requestJson({ method: 'POST', path: '/me/entitlement', schema: accountSchema });
}

export function requestAccountDeletion(http: HttpClient): Promise<void> {
  return http.send({ method: 'DELETE', path: '/me' });
}
