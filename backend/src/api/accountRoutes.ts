import type { FastifyInstance } from 'fastify';
import { refreshEntitlement, toAccount } from '../services/accounts';
import type { ServerContext } from '../services/context';

export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/me', { schema: { summary: 'Get the account' } }, async (request) =>
    toAccount(request.user),
  );

  app.post(
    '/me/entitlement',
    {
      config: { rateLimit: { maxRequestCount: 120, windowSec: 3600 } },
      schema: { summary: 'Refresh Pro status after a purchase or a restore' },
    },
    async (request) => toAccount(await refreshEntitlement(context, request.user)),
  );
}
