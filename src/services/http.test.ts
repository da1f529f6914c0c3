import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import * as yup from 'yup';
import { createHttpClient } from './http';

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const onUnauthorized = vi.fn();
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    http: createHttpClient({ baseUrl, getToken: () => 'secret', onUnauthorized }),
    onUnauthorized,
  };
}

function respondWith(status, body) {
  return (_request, response) => response.writeHead(status).end(body);
}

async function echoRequest(request) {
  const { http } = await startServer(async (incoming, response) => {
    response.end(
      JSON.stringify({
        url: incoming.url,
        headers: incoming.headers,
        body: await readText(incoming),
      }),
    );
  });
  return http.requestJson({ ...request, schema: yup.object() });
}

it('sends the bearer token', async () => {
  expect((await echoRequest({ path: '/me' })).headers.authorization).toBe('Bearer secret');
});

it('encodes the query and omits empty values', async () => {
  const { url } = await echoRequest({ path: '/races', query: { q: 'Ö & 5%', from: null } });

  expect(url).toBe('/races?q=%C3%96+%26+5%25');
});

it('sends a form as multipart', async () => {
  const form = new FormData();
  form.append('file', new Blob(['<gpx/>']), 'route.gpx');

  const { headers, body } = await echoRequest({ method: 'POST', path: '/races/gpx', form });

  expect(headers['content-type']).toMatch(/^multipart\/form-data; boundary=/);
  expect(body).toContain('<gpx/>');
});

it('rejects a stream that is cut short', async () => {
  let socket;
  const { http } = await startServer((request, response) => {
    socket = request.socket;
    response.write('{"records":');
  });

  await expect(
    http.requestChunks({ path: '/me/export' }, () => socket.destroy()),
  ).rejects.toMatchObject({ code: 'offline' });
});

it('rejects with the code and status of an error response', async () => {
  const { http } = await startServer(
    respondWith(403, '{"code":"pro_required","message":"No Pro"}'),
  );

  await expect(http.send({ path: '/plans' })).rejects.toMatchObject({
    code: 'pro_required',
    status: 403,
  });
});

it.each(['<html>Hotel Wi-Fi</html>', '{"id":7}', 'null'])(
  'rejects the response body %s',
  async (body) => {
    const { http } = await startServer(respondWith(200, body));
    const schema = yup.object({ id: yup.string().required() });

    await expect(http.requestJson({ path: '/me', schema })).rejects.toMatchObject({
      code: 'invalid_response',
    });
  },
);

it('reports a 401 from the API', async () => {
  const { http, onUnauthorized } = await startServer(
    respondWith(401, '{"code":"unauthenticated"}'),
  );

  await expect(http.send({ path: '/me' })).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

it('does not report a 401 from a proxy', async () => {
  const { http, onUnauthorized } = await startServer(respondWith(401, 'Authorization Required'));

  await expect(http.send({ path: '/me' })).rejects.toMatchObject({ code: 'invalid_response' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('times out on a response body that never ends', async () => {
  const { http } = await startServer((_request, response) => response.write('{'));

  await expect(
    http.requestJson({ path: '/sync', schema: yup.object(), timeoutMs: 50 }),
  ).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('reports a dropped connection as offline', async () => {
  const { http } = await startServer((request) => request.socket.destroy());

  await expect(http.send({ path: '/sync' })).rejects.toMatchObject({ code: 'offline' });
});

it('cancels a request when its signal aborts', async () => {
  const controller = new AbortController();
  const { http } = await startServer(() => controller.abort());

  await expect(http.send({ path: '/sync', signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
});
