import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { closeAccount } from '../services/accountDeletion';
import { exportAccount } from '../services/accountExport';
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

  app.get(
    '/me/export',
    {
      config: { rateLimit: { maxRequestCount: 20, windowSec: 3600 } },
      schema: { summary: 'Download everything stored about the account' },
    },
    async (request, reply) => {
      const chunks = await exportAccount(context, request.user);
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="taperline-export.json"')
        .send(Readable.from(chunks, { objectMode: false }));
    },
  );

  app.delete('/me', { schema: { summary: 'Delete the account' } }, async (request, reply) => {
    await closeAccount(context, request.user);
    return reply.code(204).send();
  });
}
