import cookie, { type CookieSerializeOptions } from '@fastify/cookie';
import { defineText, type Provider } from '@taperline/domain/records';
import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import {
  ATTEMPT_LIFETIME_MIN,
  buildConsentUrl,
  issueTicket,
} from '../services/connections/authorization';
import type { ServerContext } from '../services/context';
import { PROVIDER_PARAMS_SCHEMA, type ProviderRoute } from './connectionRoutes';
import { sendErrorPage } from './pages/layout';

// Wahoo does not document that it echoes `state`, so the browser carries it in a cookie too.
const STATE_COOKIE_NAME = 'connectionState';

const authorizeQuerySchema = yup.object({ state: defineText(100) });
const callbackQuerySchema = yup.object({
  state: defineText(100).optional(),
  code: defineText(2000).optional(),
});

/** The routes that the browser passes on its way to and from a provider's consent page. */
export async function registerConnectionPageRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(cookie);
  app.setErrorHandler(sendErrorPage);

  const getCookieOptions = (provider: Provider): CookieSerializeOptions => ({
    path: `/connections/${provider}`,
    maxAge: ATTEMPT_LIFETIME_MIN * 60,
    httpOnly: true,
    sameSite: 'lax',
    secure: context.settings.publicUrl.startsWith('https:'),
  });

  app.get<ProviderRoute & { Querystring: yup.InferType<typeof authorizeQuerySchema> }>(
    '/connections/:provider/authorize',
    {
      config: { access: 'public' },
      schema: {
        summary: "Redirect to the provider's consent page",
        params: PROVIDER_PARAMS_SCHEMA,
        querystring: toJsonSchema(authorizeQuerySchema),
      },
    },
    async ({ params: { provider }, query: { state } }, reply) =>
      reply
        .setCookie(STATE_COOKIE_NAME, state, getCookieOptions(provider))
        .redirect(buildConsentUrl(context, provider, state)),
  );

  app.get<ProviderRoute & { Querystring: yup.InferType<typeof callbackQuerySchema> }>(
    '/connections/:provider/callback',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Redirect to the app with a ticket',
        params: PROVIDER_PARAMS_SCHEMA,
        querystring: toJsonSchema(callbackQuerySchema),
      },
    },
    async ({ params: { provider }, query, cookies }, reply) => {
      const state = query.state ?? cookies[STATE_COOKIE_NAME];
      const appUrl = await issueTicket(context, provider, { state, code: query.code });
      return reply.clearCookie(STATE_COOKIE_NAME, getCookieOptions(provider)).redirect(appUrl);
    },
  );
}
