import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { AUTHORIZATION_REQUEST, createSignInFlow } from '../../../test/server/signInFlow';
import { findTablesContaining } from '../../../test/server/tableSearch';
import { startTestServer } from '../../../test/server/testServer';
import { createLogger } from '../core/logger';

const server = await startTestServer({ logger: createLogger('silent') });
const { pool } = server.context;
const flow = createSignInFlow(
  await server.listen(),
  () => /\d{8}/.exec(server.sentMail.at(-1).text)[0],
);
afterAll(() => server.close());
beforeEach(() => pool.query('delete from rate_limits'));

const expireAttempts = () =>
  pool.query("update sign_in_attempts set expires_at = expires_at - interval '10 minutes'");
const repeatRequest = (count, send) =>
  Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length;

function openSignInPage(overrides = {}) {
  const query = {
    redirect_uri: AUTHORIZATION_REQUEST.redirectUri,
    code_challenge: AUTHORIZATION_REQUEST.codeChallenge,
    code_challenge_method: 'S256',
    ...overrides,
  };
  return server.app.inject({ url: '/auth/authorize', query });
}

describe('the sign-in page', () => {
  it.each(['https://other.example/auth', 'taperline://auth/extra', 'taperline://auth?next=1'])(
    'refuses the unlisted redirect %s',
    async (redirectUri) => {
      expect((await openSignInPage({ redirect_uri: redirectUri })).statusCode).toBe(400);
      expect((await flow.submitEmail({ email: 'a@example.com', redirectUri })).status).toBe(400);
    },
  );

  it('refuses the plain PKCE method', async () => {
    expect((await openSignInPage({ code_challenge_method: 'plain' })).statusCode).toBe(400);
  });

  it('sends no header that blocks the return to the app', async () => {
    const { headers } = await openSignInPage();
    expect(headers['cross-origin-opener-policy']).toBeUndefined();
    expect(headers['content-security-policy']).not.toContain('form-action');
  });

  it('escapes the text that it echoes', async () => {
    const page = await (await flow.submitEmail({ email: '"><b>bold</b>' })).text();
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;bold&lt;/b&gt;"');
  });
});

describe('requesting a code', () => {
  it('answers known and unknown addresses identically', async () => {
    await server.createUser({ email: 'known@example.com' });
    const getPage = async (email) => {
      const page = await (await flow.submitEmail({ email })).text();
      return page.replaceAll(email, '').replace(/name="attemptId" value="[^"]+"/, '');
    };
    expect(await getPage('known@example.com')).toBe(await getPage('unknown@example.com'));
  });

  it.each(['a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com', 'alex@gmail', ''])(
    'refuses the address %j',
    async (email) => {
      expect((await flow.submitEmail({ email })).status).toBe(400);
    },
  );

  it('limits the codes per address', async () => {
    const responses = await repeatRequest(12, () => flow.submitEmail({ email: 'a@example.com' }));
    expect(countStatus(responses, 429)).toBe(2);
  });

  it('limits the codes per client', async () => {
    const responses = await repeatRequest(103, (index) =>
      flow.submitEmail({ email: `a${index}@example.com` }),
    );
    expect(countStatus(responses, 429)).toBe(3);
  });

  it('reports a mail failure on the form', async () => {
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));
    const response = await flow.submitEmail({ email: 'a@example.com' });
    expect(await response.text()).toContain('We could not send the email');
  });
});

describe('a code', () => {
  it('redirects to the app with the state', async () => {
    const response = await flow.submitCode(await flow.startAttempt());
    expect(response.headers.get('location')).toMatch(
      /^taperline:\/\/auth\?code=[\w-]{43}&state=opaque-state$/,
    );
  });

  it('may be typed with separators', async () => {
    const attempt = await flow.startAttempt();
    const code = ` ${attempt.code.slice(0, 4)}-${attempt.code.slice(4)} `;
    expect((await flow.submitCode({ ...attempt, code })).status).toBe(303);
  });

  it('works once', async () => {
    const attempt = await flow.startAttempt();
    expect(countStatus(await repeatRequest(3, () => flow.submitCode(attempt)), 303)).toBe(1);
  });

  it('expires after 10 minutes', async () => {
    const attempt = await flow.startAttempt();
    await expireAttempts();
    expect((await flow.submitCode(attempt)).status).toBe(400);
  });

  it('is compared with at most 5 of 100 parallel tries', async () => {
    const attempt = await flow.startAttempt();
    const pages = await repeatRequest(100, async (index) =>
      (await flow.submitCode({ ...attempt, code: String(index) })).text(),
    );
    expect(pages.filter((page) => page.includes('That code is not right'))).toHaveLength(5);
    expect((await flow.submitCode(attempt)).status).toBe(400);
  });

  it('is not stored in plain text', async () => {
    const { code } = await flow.startAttempt();
    expect(await findTablesContaining(pool, code)).toEqual([]);
  });
});

describe('a grant', () => {
  it('opens the same account for any letter case of the address', async () => {
    const { user } = await flow.signIn('casey@example.com');
    expect((await flow.signIn(' Casey@Example.COM ')).user.id).toBe(user.id);
  });

  it('works once', async () => {
    const grant = await flow.obtainGrant();
    expect(countStatus(await repeatRequest(3, () => flow.exchangeGrant(grant)), 200)).toBe(1);
  });

  it('expires', async () => {
    const grant = await flow.obtainGrant();
    await expireAttempts();
    expect((await flow.exchangeGrant(grant)).status).toBe(400);
  });

  it.each([{ codeVerifier: 'w'.repeat(64) }, { redirectUri: 'http://127.0.0.1/admin/' }])(
    'is refused with the mismatched %j',
    async (overrides) => {
      const response = await flow.exchangeGrant(await flow.obtainGrant(), overrides);
      expect(await response.json()).toMatchObject({ code: 'invalid_grant' });
    },
  );
});
