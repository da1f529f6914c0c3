import { defineEnum, defineText, PROVIDERS, type Provider } from '@taperline/domain/records';
import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import { redeemTicket, startAuthorization } from '../services/connections/authorization';
import { unlinkProvider } from '../services/connections/linking';
import { requestProviderImport } from '../services/connections/scheduling';
import { listConnections } from '../services/connections/status';
import type { ServerContext } from '../services/context';

export interface ProviderRoute {
  Params: { provider: Provider };
}

export const PROVIDER_PARAMS_SCHEMA = toJsonSchema(yup.object({ provider: defineEnum(PROVIDERS) }));

const startSchema = yup.object({ redirectUri: defineText(500).optional() }).nullable();

// The providers' quotas are shared by all athletes.
const RATE_LIMIT = { maxRequestCount: 30, windowSec: 3600 };

export function registerConnectionRoutes(app: FastifyInstance, context: ServerContext): void {
  const params = PROVIDER_PARAMS_SCHEMA;

  app.get(
    '/connections',
    { schema: { summary: 'List the providers and their status' } },
    async ({ user }) => ({
      connections: await listConnections(context, user.id),
    }),
  );

  app.post<ProviderRoute & { Body: yup.InferType<typeof startSchema> }>(
    '/connections/:provider/start',
    {
      config: { rateLimit: RATE_LIMIT },
      schema: {
        summary: 'Start connecting a provider',
        params,
        body: toJsonSchema(startSchema),
      },
    },
    async ({ user, params: { provider }, body }) => ({
      authorizationUrl: await startAuthorization(context, user.id, provider, body?.redirectUri),
    }),
  );

  app.post<ProviderRoute & { Body: { ticket: string } }>(
    '/connections/:provider/redeem',
    {
      schema: {
        summary: 'Finish connecting a provider',
        params,
        body: toJsonSchema(yup.object({ ticket: defineText(100) })),
      },
    },
    async ({ user, params: { provider }, body }, reply) => {
      await redeemTicket(context, user.id, provider, body.ticket);
      return reply.code(204).send();
    },
  );

  app.post<ProviderRoute>(
    '/connections/:provider/sync',
    { config: { rateLimit: RATE_LIMIT }, schema: { summary: 'Request an import', params } },
    async ({ user, params: { provider } }, reply) => {
      await requestProviderImport(context, user.id, provider);
      return reply.code(202).send();
    },
  );

  app.delete<ProviderRoute>(
    '/connections/:provider',
    { schema: { summary: 'Disconnect a provider', params } },
    async ({ user, params: { provider } }, reply) => {
      await unlinkProvider(context, user.id, provider);
      return reply.code(204).send();
    },
  );
}
