import formbody from '@fastify/formbody';
import { fastify, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { ProviderSettings } from '../../../backend/src/providers/providerSettings';
import { StandInAthlete } from './standInAthlete';
import { generateTrainingLog, type TrainingSession } from './trainingLog';

export const STAND_IN_CREDENTIALS = {
  clientId: 'local-client-id',
  clientSecret: 'local-client-secret',
  subscriptionKey: 'local-subscription-key',
  webhookSecret: 'local-webhook-secret',
};

export type StringMap = Record<string, string | undefined>;
export type StandInRequest = FastifyRequest<{ Querystring: StringMap; Params: StringMap }>;

export interface CannedResponse {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}

/** What distinguishes one provider's server from the others. */
export interface ProviderBehaviour {
  name: string;
  paths: { api: string; token: string; revoke: string };
  clientAuthentication: 'basic' | 'fields';
  accessTokenLifetimeSec: number;
  /** When a refresh invalidates the previous token pair. */
  tokenRotation: 'onRefresh' | 'onFirstUse';
  /** The parameters that the redirect carries besides `code` or `error`. */
  redirectParameters: ('state' | 'scope')[];
  responses: Record<'invalidGrant' | 'invalidToken' | 'rateLimited', CannedResponse>;
  getExtraTokenFields(athlete: StandInAthlete): object;
  registerRoutes(server: StandInServer): void;
}

export function sendCannedResponse(reply: FastifyReply, response: CannedResponse): FastifyReply {
  return reply
    .code(response.status)
    .headers(response.headers ?? {})
    .send(response.body);
}

export function hasBasicCredentials({ headers }: FastifyRequest): boolean {
  const { clientId, clientSecret } = STAND_IN_CREDENTIALS;
  return headers.authorization === `Basic ${btoa(`${clientId}:${clientSecret}`)}`;
}

/** A local HTTP server that speaks one provider's protocol. Its state is in memory. */
export class StandInServer {
  readonly app: FastifyInstance = fastify({ forceCloseConnections: true });
  readonly athletes: StandInAthlete[] = [];
  /** Called with each request's URL. A returned response replaces the regular one. */
  interceptRequest?: (url: string) => CannedResponse | undefined | Promise<undefined>;
  /** Returns the training log of a new account. */
  listInitialSessions = (): TrainingSession[] => generateTrainingLog(new Date());
  url = '';

  constructor(readonly behaviour: ProviderBehaviour) {
    this.app.register(formbody);
    this.app.addHook('onRequest', async (request, reply) => {
      const response = await this.interceptRequest?.(request.url);
      return response && sendCannedResponse(reply, response);
    });
  }

  addAthlete(scope: string): StandInAthlete {
    const athlete = new StandInAthlete(scope, this.listInitialSessions());
    this.athletes.push(athlete);
    return athlete;
  }

  /** Adds a route that requires a valid access token and counts against the rate limit. */
  addApiRoute(
    method: 'GET' | 'DELETE',
    url: string,
    handleRequest: (
      athlete: StandInAthlete,
      request: StandInRequest,
      reply: FastifyReply,
    ) => unknown,
  ): void {
    const { responses } = this.behaviour;
    this.app.route({
      method,
      url,
      handler: async (request: StandInRequest, reply) => {
        const athlete = this.authenticateRequest(request);
        if (!athlete) return sendCannedResponse(reply, responses.invalidToken);
        if (athlete.isRateLimited) return sendCannedResponse(reply, responses.rateLimited);
        return handleRequest(athlete, request, reply);
      },
    });
  }

  /** Revokes every token of the athlete who holds `token`. An unknown token is ignored. */
  revokeToken(token: string | undefined): void {
    const athlete = this.athletes.find(({ tokenPairs }) =>
      tokenPairs.some((pair) => pair.accessToken === token || pair.refreshToken === token),
    );
    if (athlete) athlete.tokenPairs = [];
  }

  /** Listens on an ephemeral port and returns the settings that point a client at it. */
  async listen(host: string): Promise<ProviderSettings> {
    this.url = await this.app.listen({ host, port: 0 });
    const { paths } = this.behaviour;
    return {
      ...STAND_IN_CREDENTIALS,
      apiUrl: this.url + paths.api,
      authorizeUrl: `${this.url}/oauth/authorize`,
      tokenUrl: this.url + paths.token,
      revokeUrl: this.url + paths.revoke,
      fileOrigins: [this.url],
    };
  }

  private authenticateRequest({ headers }: FastifyRequest): StandInAthlete | undefined {
    for (const athlete of this.athletes) {
      const pairIndex = athlete.tokenPairs.findIndex(
        (pair) =>
          headers.authorization === `Bearer ${pair.accessToken}` && pair.expiresAtMs > Date.now(),
      );
      if (pairIndex < 0) continue;
      if (this.behaviour.tokenRotation === 'onFirstUse') athlete.tokenPairs.splice(0, pairIndex);
      return athlete;
    }
    return undefined;
  }
}
