import { defineInstant, defineText } from '@taperline/domain/records';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { renderPage, sendPage } from '../../backend/src/api/pages/layout';
import { HttpError } from '../../backend/src/core/errors';
import { html, type Html } from '../../backend/src/core/html';
import { toJsonSchema } from '../../backend/src/core/jsonSchema';
import type { ServerContext } from '../../backend/src/services/context';
import { createSession } from '../../backend/src/services/sessions';
import { DEMO_LOGINS } from './demo/demoLogins';
import { prepareDevUser, type DevLogin } from './devUsers';
import { readLocalEntitlement, writeLocalEntitlement } from './localEntitlements';
import type { InboxMessage, MailInbox } from './mailInbox';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const INBOX_REFRESH_INTERVAL_SEC = 5;

const loginSchema = yup.object({
  email: defineText(254),
  pro: yup.boolean(),
  editor: yup.boolean(),
});
const mailQuerySchema = yup.object({ to: defineText(254).optional() });
const entitlementSchema = yup.object({
  isPro: yup.boolean().defined(),
  proExpiresAt: defineInstant().nullable().optional(),
});

/** The hostname check stops a web page whose domain resolves to loopback. */
async function assertLoopback({ ip, hostname }: FastifyRequest): Promise<void> {
  if (LOOPBACK_ADDRESSES.includes(ip) && LOOPBACK_HOSTNAMES.includes(hostname)) return;
  throw new HttpError(403, 'loopback_only', 'This route answers only on loopback.');
}

const LOOPBACK_ONLY = { config: { access: 'public' }, onRequest: assertLoopback } as const;

function renderInboxPage(messages: InboxMessage[]): Html {
  const items = messages.map(
    ({ to, subject, receivedAt }) =>
      html`<p>
        <strong>${subject}</strong><br />${to} · ${new Date(receivedAt).toLocaleTimeString()}
      </p>`,
  );
  const emptyText = html`<p>No mail yet. Ask for a sign-in code in the app.</p>`;
  return renderPage('Local inbox', items.length > 0 ? html`${items}` : emptyText);
}

export function registerDevRoutes(
  app: FastifyInstance,
  context: ServerContext,
  inbox: MailInbox,
): void {
  app.post<{ Body: DevLogin }>(
    '/dev/session',
    { ...LOOPBACK_ONLY, schema: { body: toJsonSchema(loginSchema) } },
    async (request) => createSession(context, await prepareDevUser(context, request.body)),
  );

  app.get('/dev/logins', LOOPBACK_ONLY, async () => ({ logins: Object.values(DEMO_LOGINS) }));

  app.get<{ Querystring: { to?: string } }>(
    '/dev/mail',
    { ...LOOPBACK_ONLY, schema: { querystring: toJsonSchema(mailQuerySchema) } },
    async ({ query }) => ({
      messages: inbox.messages.filter(({ to }) => !query.to || to === query.to.toLowerCase()),
    }),
  );

  app.get('/dev/inbox', LOOPBACK_ONLY, async (_request, reply) =>
    sendPage(reply.header('refresh', INBOX_REFRESH_INTERVAL_SEC), renderInboxPage(inbox.messages)),
  );

  app.get('/dev/entitlement', ({ user }) => readLocalEntitlement(context.pool, user.id));

  app.put<{ Body: yup.InferType<typeof entitlementSchema> }>(
    '/dev/entitlement',
    { schema: { body: toJsonSchema(entitlementSchema) } },
    async ({ user, body }) => {
      await writeLocalEntitlement(context.pool, user.id, body);
      return readLocalEntitlement(context.pool, user.id);
    },
  );
}
