import type { FastifyInstance } from 'fastify';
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
}
