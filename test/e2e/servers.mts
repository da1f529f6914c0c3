import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startDevServer } from '../../dev/server/startDevServer';
import { createTestDatabase } from '../server/testDatabase';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/browser/dist', import.meta.url));

export type BrowserServers = Awaited<ReturnType<typeof startBrowserServers>>;

/** Serves the static export, and the dev server on a database of its own, on ephemeral ports. */
export async function startBrowserServers(adminDirectory?: string) {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist. Run \`npm run export:browser\` first.`);
  }

  const appServer = Fastify({ forceCloseConnections: true });
  await appServer.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  appServer.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const appUrl = await appServer.listen({ host: '127.0.0.1', port: 0 });

  const database = await createTestDatabase();
  const apiServer = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    appOrigins: [appUrl],
    adminDirectory,
  });

  async function close() {
    await Promise.all([appServer.close(), apiServer.close()]);
    await database.drop();
  }

  return { appUrl, apiServer, close };
}
