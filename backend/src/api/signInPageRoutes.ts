import formbody from '@fastify/formbody';
import { defineEnum, defineText } from '@taperline/domain/records';
import type { FastifyError, FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import type { ServerContext } from '../services/context';
import {
  assertSignInRedirect,
  parseEmail,
  sendSignInCode,
  verifySignInCode,
} from '../services/signIn';
import { prepareErrorReply } from './errorHandling';
import { sendErrorPage, sendPage } from './pages/layout';
import { renderCodePage, renderEmailPage } from './pages/signInPages';

const authorizationFields = {
  redirectUri: defineText(500),
  state: defineText(500).default(''),
  codeChallenge: defineText(43).matches(/^[\w-]{43}$/),
};

// These names are OAuth's, as expo-auth-session sends them.
const authorizeQuerySchema = yup.object({
  redirect_uri: authorizationFields.redirectUri,
  state: authorizationFields.state,
  code_challenge: authorizationFields.codeChallenge,
  code_challenge_method: defineEnum(['S256']),
});
const emailFormSchema = yup.object({ ...authorizationFields, email: defineText(500) });
const codeFormSchema = emailFormSchema.shape({ attemptId: defineText(100), code: defineText(100) });

export async function registerSignInPageRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(formbody);
  app.setErrorHandler(sendErrorPage);

  app.get<{ Querystring: yup.InferType<typeof authorizeQuerySchema> }>(
    '/auth/authorize',
    {
      config: { access: 'public' },
      schema: { summary: 'Show the sign-in page', querystring: toJsonSchema(authorizeQuerySchema) },
    },
    async (request, reply) => {
      const { redirect_uri: redirectUri, code_challenge: codeChallenge, state } = request.query;
      assertSignInRedirect(context.settings, redirectUri);
      return sendPage(reply, renderEmailPage({ redirectUri, state, codeChallenge, email: '' }));
    },
  );

  app.post<{ Body: yup.InferType<typeof emailFormSchema> }>(
    '/auth/email',
    { config: { access: 'public' }, schema: { hide: true, body: toJsonSchema(emailFormSchema) } },
    async ({ body: form, ip }, reply) => {
      try {
        const email = parseEmail(form.email);
        const attemptId = await sendSignInCode(context, form, email, ip);
        return sendPage(reply, renderCodePage({ ...form, email, attemptId }));
      } catch (error) {
        const { message } = prepareErrorReply(error as FastifyError, reply);
        return sendPage(reply, renderEmailPage(form, message));
      }
    },
  );

  app.post<{ Body: yup.InferType<typeof codeFormSchema> }>(
    '/auth/code',
    { config: { access: 'public' }, schema: { hide: true, body: toJsonSchema(codeFormSchema) } },
    async ({ body: form, ip }, reply) => {
      try {
        return reply.redirect(await verifySignInCode(context, form.attemptId, form.code, ip), 303);
      } catch (error) {
        const { message } = prepareErrorReply(error as FastifyError, reply);
        return sendPage(reply, renderCodePage(form, message));
      }
    },
  );
}
