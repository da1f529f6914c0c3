import { defineText } from '@taperline/domain/records';
import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import type { ServerContext } from '../services/context';
import { endSession } from '../services/sessions';
import { exchangeGrant, type GrantExchange } from '../services/signIn';
import { getBearerToken } from './guards';

const grantExchangeSchema = yup.object({
  code: defineText(100),
  codeVerifier: defineText(128).min(43),
  redirectUri: defineText(500),
});

export function registerSessionRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post<{ Body: GrantExchange }>(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in grant for a session token',
        body: toJsonSchema(grantExchangeSchema),
      },
    },
    (request) => exchangeGrant(context, request.body),
  );

  app.delete('/auth/session', { schema: { summary: 'Sign out' } }, async (request, reply) => {
    await endSession(context, getBearerToken(request));
    return reply.code(204).send();
  });
}
