import { defineEnum, defineText, PROVIDERS } from '@taperline/domain/records';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { HttpError } from '../core/errors';
import { toJsonSchema } from '../core/jsonSchema';
import type { ProviderWebhook, WebhookDelivery } from '../providers/providerClient';
import { receiveProviderEvent } from '../services/connections/providerEvents';
import type { ServerContext } from '../services/context';

const WEBHOOK_PATH = '/webhooks/:provider/:secret?';

// The path may hold a secret, so these requests stay out of the request log.
const ROUTE_OPTIONS = { config: { access: 'public' }, logLevel: 'warn' } as const;

const paramsSchema = yup.object({
  provider: defineEnum(PROVIDERS),
  secret: defineText(100).optional(),
});
const challengeSchema = yup.object({ 'hub.challenge': defineText(200) });

interface WebhookRoute {
  Params: yup.InferType<typeof paramsSchema>;
  Body: Buffer | undefined;
}

function authenticateWebhook(
  { providerClients }: ServerContext,
  { params, headers, body = Buffer.of() }: FastifyRequest<WebhookRoute>,
): ProviderWebhook {
  const webhook = providerClients[params.provider]?.webhook;
  if (webhook?.isAuthentic({ pathSecret: params.secret, headers, body })) return webhook;
  throw new HttpError(403, 'unverified_webhook', 'The secret or the signature does not match.');
}

function parseEvent(
  webhook: ProviderWebhook,
  body: Buffer = Buffer.of(),
): WebhookDelivery | undefined {
  try {
    return webhook.parseEvent(body);
  } catch (error) {
    throw new HttpError(400, 'invalid_request', (error as Error).message);
  }
}

export function registerWebhookRoutes(app: FastifyInstance, context: ServerContext): void {
  const params = toJsonSchema(paramsSchema);

  // A signature covers the exact bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.get<WebhookRoute & { Querystring: yup.InferType<typeof challengeSchema> }>(
    WEBHOOK_PATH,
    {
      ...ROUTE_OPTIONS,
      schema: {
        summary: "Answer Strava's subscription challenge",
        params,
        querystring: toJsonSchema(challengeSchema),
      },
    },
    async (request) => {
      authenticateWebhook(context, request);
      return { 'hub.challenge': request.query['hub.challenge'] };
    },
  );

  app.post<WebhookRoute>(
    WEBHOOK_PATH,
    { ...ROUTE_OPTIONS, schema: { summary: "Receive a provider's event", params } },
    async (request) => {
      const delivery = parseEvent(authenticateWebhook(context, request), request.body);
      if (delivery) await receiveProviderEvent(context, request.params.provider, delivery);
      return {};
    },
  );
}
