import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../test/server/testServer';

const REQUESTS_PER_MINUTE = 20;

const server = await startTestServer({ settings: { requestsPerMinute: REQUESTS_PER_MINUTE } });
afterAll(() => server.close());

let user;
beforeEach(async () => {
  vi.setSystemTime(Date.now());
  user = await server.createUser({ pro: true });
});
afterEach(() => vi.useRealTimers());

describe('once an account has reached requestsPerMinute', () => {
  beforeEach(async () => {
    for (let count = 0; count < REQUESTS_PER_MINUTE; count += 1) await user.request('GET', '/me');
  });

  it('its next request gets a 429 with the time to wait', async () => {
    const response = await user.request('GET', '/sync');
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('another account is served', async () => {
    const otherUser = await server.createUser();
    expect((await otherUser.request('GET', '/sync')).statusCode).toBe(200);
  });

  it('it is served again a minute later', async () => {
    vi.setSystemTime(Date.now() + 60_000);
    expect((await user.request('GET', '/sync')).statusCode).toBe(200);
  });
});

it('counts a plan as 20 requests', async () => {
  await user.request('POST', '/plans', {});
  expect((await user.request('GET', '/me')).statusCode).toBe(429);
});
