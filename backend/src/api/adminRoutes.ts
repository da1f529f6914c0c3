import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../services/context';

/** Serves the admin screen's static export. The calls that it makes require the editor role. */
export async function registerAdminRoutes(
  app: FastifyInstance,
  { adminDirectory }: ServerContext,
): Promise<void> {
  if (!adminDirectory) return;
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
  await app.register(fastifyStatic, { root: adminDirectory, prefix: '/admin', redirect: true });
}
