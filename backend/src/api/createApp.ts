import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';
import { HttpError } from '../core/errors';
import { jsonAjv, urlAjv } from '../core/validation';
import type { ServerContext } from '../services/context';
import { sendJsonError } from './errorHandling';
import { registerGuards } from './guards';
import { ROUTE_GROUPS } from './routes';

const DEFAULT_BODY_LIMIT_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;
const PREFLIGHT_MAX_AGE_SEC = 7200;

async function registerHeaders(app: FastifyInstance, appOrigins: string[]): Promise<void> {
  await app.register(helmet, {
    // An opener policy disconnects the sign-in popup from the window that opened it.
    crossOriginOpenerPolicy: false,
    // `form-action` also applies to the redirect to the app. TLS is the reverse proxy's concern.
    contentSecurityPolicy: { directives: { formAction: null, upgradeInsecureRequests: null } },
  });
  await app.register(cors, {
    origin: appOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
}

/** Fastify's own parser rejects an empty body, which many HTTP clients label as JSON. */
function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Taperline API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: { ...schema, security: route.config?.access === 'public' ? [] : [{ session: [] }] },
    }),
  });
}

export async function createApp(context: ServerContext): Promise<FastifyInstance> {
  const { settings, logger } = context;
  const app = fastify({
    loggerInstance: logger,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendJsonError,
  });

  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? jsonAjv : urlAjv).compile(schema),
  );
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No route matches the method and path.');
  });

  await registerHeaders(app, settings.appOrigins);
  await registerOpenApi(app);
  registerJsonParser(app);
  registerGuards(app, context);
  for (const registerRoutes of ROUTE_GROUPS) {
    await app.register(async (scope) => registerRoutes(scope, context));
  }
  return app;
}
