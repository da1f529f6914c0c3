import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from '../core/errors';
import type { SessionUser } from '../db/sessions';
import { isProUser } from '../services/accounts';
import type { ServerContext } from '../services/context';
import { createAccountRateLimiter, enforceRateLimit, type RateLimit } from '../services/rateLimits';
import { authenticateToken } from '../services/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The default is `user`. */
    access?: 'public' | 'user' | 'pro' | 'editor';
    /** Counted per user and route. */
    rateLimit?: RateLimit;
    /** How many requests one call counts as in `settings.requestsPerMinute`. The default is 1. */
    requestWeight?: number;
  }

  interface FastifyRequest {
    /** The owner of the bearer token. Not set on `public` routes. */
    user: SessionUser;
  }
}

/** Returns an empty string if the request has no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Enforces each route's `config.access` and `config.rateLimit` before its body is read. */
export function registerGuards(app: FastifyInstance, context: ServerContext): void {
  const enforceAccountRateLimit = createAccountRateLimiter(context.settings.requestsPerMinute);
  app.decorateRequest('user');

  app.addHook('onRequest', async (request, reply) => {
    const { access = 'user', rateLimit, requestWeight = 1, url } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    // A phone's HTTP cache would keep personal data on disk after sign-out.
    reply.header('cache-control', 'no-store');
    const user = await authenticateToken(context, getBearerToken(request));
    enforceAccountRateLimit(user.id, requestWeight);
    if (access === 'pro' && !isProUser(user)) {
      throw new HttpError(403, 'pro_required', 'This route requires Pro.');
    }
    if (access === 'editor' && !user.isEditor) {
      throw new HttpError(403, 'editor_required', 'This route requires the editor role.');
    }
    if (rateLimit) await enforceRateLimit(context, `${url}:${user.id}`, rateLimit);
    request.user = user;
  });
}
