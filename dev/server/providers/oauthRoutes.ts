import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { renderPage, sendPage } from '../../../backend/src/api/pages/layout';
import { html, type Html } from '../../../backend/src/core/html';
import type { StandInAthlete } from './standInAthlete';
import {
  hasBasicCredentials,
  sendCannedResponse,
  STAND_IN_CREDENTIALS,
  type StandInServer,
  type StringMap,
} from './standInServer';

type FormRequest = FastifyRequest<{ Querystring: StringMap; Body: StringMap }>;

function renderConsentPage(providerName: string): Html {
  return renderPage(
    `Local ${providerName}`,
    html`<p>This development server stands in for ${providerName} and holds generated training.</p>
      <form method="post">
        <button class="primary" name="decision" value="allow">Allow</button>
        <button name="decision" value="deny">Deny</button>
      </form>`,
  );
}

function hasFieldCredentials({ body }: FormRequest): boolean {
  const { clientId, clientSecret } = STAND_IN_CREDENTIALS;
  return body.client_id === clientId && body.client_secret === clientSecret;
}

/** Adds the consent page and the token endpoint. Each consent without `athleteId` is a new account. */
export function registerOAuthRoutes(server: StandInServer): void {
  const { app, athletes, behaviour } = server;
  const athletesByCode = new Map<string, StandInAthlete>();

  function issueCode(scope: string, athleteId: string | undefined): string {
    const athlete = athletes.find(({ id }) => String(id) === athleteId) ?? server.addAthlete(scope);
    const code = randomUUID();
    athletesByCode.set(code, athlete);
    return code;
  }

  function consumeCode(code = ''): StandInAthlete | undefined {
    const athlete = athletesByCode.get(code);
    athletesByCode.delete(code);
    return athlete;
  }

  function consumeRefreshToken(token = ''): StandInAthlete | undefined {
    const athlete = athletes.find(({ tokenPairs }) =>
      tokenPairs.some((pair) => pair.refreshToken === token),
    );
    if (athlete && behaviour.tokenRotation === 'onRefresh') athlete.tokenPairs = [];
    return athlete;
  }

  app.get('/oauth/authorize', async ({ query }: FormRequest, reply) => {
    const isValid =
      query.client_id === STAND_IN_CREDENTIALS.clientId && query.response_type === 'code';
    if (!isValid) return reply.code(400).send({ error: 'invalid_request' });
    return sendPage(reply, renderConsentPage(behaviour.name));
  });

  app.post('/oauth/authorize', async ({ query, body }: FormRequest, reply) => {
    const values = { state: query.state ?? '', scope: body.scope ?? query.scope ?? '' };
    const parameters = new URLSearchParams(
      body.decision === 'allow'
        ? { code: issueCode(values.scope, body.athleteId) }
        : { error: 'access_denied' },
    );
    for (const name of behaviour.redirectParameters) parameters.set(name, values[name]);
    return reply.redirect(`${query.redirect_uri}?${parameters}`, 303);
  });

  app.post(behaviour.paths.token, async (request: FormRequest, reply) => {
    const hasCredentials =
      behaviour.clientAuthentication === 'basic' ? hasBasicCredentials : hasFieldCredentials;
    if (!hasCredentials(request)) return reply.code(401).send({ error: 'invalid_client' });

    const { grant_type: grantType, code, refresh_token: refreshToken } = request.body;
    const athlete =
      grantType === 'refresh_token' ? consumeRefreshToken(refreshToken) : consumeCode(code);
    if (!athlete) return sendCannedResponse(reply, behaviour.responses.invalidGrant);

    const pair = athlete.issueTokens(behaviour.accessTokenLifetimeSec);
    return {
      access_token: pair.accessToken,
      refresh_token: pair.refreshToken,
      expires_in: behaviour.accessTokenLifetimeSec,
      ...behaviour.getExtraTokenFields(athlete),
    };
  });
}
