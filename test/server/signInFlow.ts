import { createHash } from 'node:crypto';

const CODE_VERIFIER = 'v'.repeat(64);

export const AUTHORIZATION_REQUEST = {
  redirectUri: 'taperline://auth',
  state: 'opaque-state',
  codeChallenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
};

function submitForm(url: string, fields: Record<string, string>): Promise<Response> {
  const body = new URLSearchParams({ ...AUTHORIZATION_REQUEST, ...fields });
  return fetch(url, { method: 'POST', body, redirect: 'manual' });
}

/** Drives the sign-in pages over HTTP, as a browser does. `readCode` returns the mailed code. */
export function createSignInFlow(apiUrl: string, readCode: () => string | Promise<string>) {
  const submitEmail = (fields) => submitForm(`${apiUrl}/auth/email`, fields);
  const submitCode = (attempt) => submitForm(`${apiUrl}/auth/code`, attempt);

  async function startAttempt(email = `${crypto.randomUUID()}@example.com`) {
    const page = await (await submitEmail({ email })).text();
    const [, attemptId] = /name="attemptId" value="([^"]+)"/.exec(page);
    return { email, attemptId, code: await readCode() };
  }

  async function obtainGrant(email?: string) {
    const response = await submitCode(await startAttempt(email));
    return new URL(response.headers.get('location')).searchParams.get('code');
  }

  function exchangeGrant(code, overrides = {}) {
    const { redirectUri } = AUTHORIZATION_REQUEST;
    return fetch(`${apiUrl}/auth/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ code, codeVerifier: CODE_VERIFIER, redirectUri, ...overrides }),
    });
  }

  async function signIn(email?: string) {
    return (await exchangeGrant(await obtainGrant(email))).json();
  }

  return { submitEmail, submitCode, startAttempt, obtainGrant, exchangeGrant, signIn };
}
