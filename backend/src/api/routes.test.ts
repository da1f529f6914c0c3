import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/server/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const { paths } = (await server.app.inject('/openapi.json')).json();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => [method.toUpperCase(), path]),
);

const INVALID_BODIES = ['', 'null', '[]', '{}', '"text"', '1e999', '{"__proto__":{}}'];
const PARAMETER_VALUES = ['%00', '%27', '-1', 'strava', crypto.randomUUID()];

const fillPath = (path, value) => path.replace(/\{\w+\}/g, value);

it('requires a token on every route but these', async () => {
  const publicRoutes = [];
  for (const [method, path] of routes) {
    const { statusCode } = await server.app.inject({ method, url: fillPath(path, 'strava') });
    if (statusCode !== 401) publicRoutes.push(`${method} ${path}`);
  }
  expect(publicRoutes.sort()).toEqual([
    'GET /auth/authorize',
    'GET /connections/{provider}/authorize',
    'GET /connections/{provider}/callback',
    'GET /health',
    'GET /openapi.json',
    'GET /webhooks/{provider}/{secret}',
    'POST /auth/session',
    'POST /webhooks/{provider}/{secret}',
  ]);
});

it.each(routes)('answers invalid input to %s %s without a 5xx', async (method, path) => {
  const { token } = await server.createUser({ pro: true, editor: true });
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const parameters = paths[path][method.toLowerCase()].parameters ?? [];

  for (const value of PARAMETER_VALUES) {
    const url = `${fillPath(path, value)}?${parameters.map(({ name }) => `${name}=${value}`).join('&')}`;
    for (const payload of method === 'GET' ? [undefined] : INVALID_BODIES) {
      const { statusCode } = await server.app.inject({ method, url, headers, payload });
      expect(statusCode, `${url} ${payload}`).toBeLessThan(500);
    }
  }
});

it('accepts a JSON content type on a request without a body', async () => {
  const { token } = await server.createUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  expect((await server.app.inject({ method: 'DELETE', url: '/me', headers })).statusCode).toBe(204);
});
