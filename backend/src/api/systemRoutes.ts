import { createReadStream } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { PAGE_FONT_FILE } from '../core/paths';
import type { ServerContext } from '../services/context';

export function registerSystemRoutes(app: FastifyInstance, { pool }: ServerContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { summary: 'Check that the server can reach its database' },
    },
    async () => {
      await pool.query('select 1');
      return { status: 'ok' };
    },
  );

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'Get this description of the API' } },
    async () => app.swagger(),
  );

  app.get(
    '/fonts/inter.woff2',
    { config: { access: 'public' }, schema: { hide: true } },
    async (_request, reply) =>
      reply
        .type('font/woff2')
        .header('cache-control', 'public, max-age=2592000')
        .send(createReadStream(PAGE_FONT_FILE)),
  );
}
