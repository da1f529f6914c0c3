import * as yup from 'yup';
import {
  sendProviderRequest,
  type FailureClassifier,
  type ProviderRequest,
  type ProviderResponse,
} from './providerHttp';
import { compileParser, readJson } from './providerParsing';
import type { ProviderSettings } from './providerSettings';

export interface ProviderTokens {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

interface OAuthOptions {
  scope?: string;
  clientAuthentication: 'basic' | 'fields';
  classifyFailure: FailureClassifier;
}

interface OAuthClient {
  buildAuthorizationUrl(redirectUri: string, state: string): string;
  /** `body` is the whole token response, for a provider's own fields. */
  exchangeCode(
    code: string,
    redirectUri: string,
  ): Promise<{ tokens: ProviderTokens; body: Buffer }>;
  refreshTokens(refreshToken: string): Promise<ProviderTokens>;
}

const tokenFields = { access_token: yup.string().required(), expires_in: yup.number().defined() };
const parseExchange = compileParser(
  yup.object({ ...tokenFields, refresh_token: yup.string().required() }),
);
const parseRefresh = compileParser(yup.object({ ...tokenFields, refresh_token: yup.string() }));

function toTokens(fields: ReturnType<typeof parseExchange>): ProviderTokens {
  return {
    accessToken: fields.access_token,
    refreshToken: fields.refresh_token,
    expiresAtMs: Date.now() + fields.expires_in * 1000,
  };
}

/** Returns the parts of a form POST that authenticates as the registered app. */
export function buildClientPost(
  { clientId, clientSecret }: ProviderSettings,
  clientAuthentication: OAuthOptions['clientAuthentication'],
  form: Record<string, string>,
): Omit<ProviderRequest, 'url'> {
  if (clientAuthentication === 'fields') {
    return { method: 'POST', form: { ...form, client_id: clientId, client_secret: clientSecret } };
  }
  const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  return { method: 'POST', form, headers: { authorization: `Basic ${credentials}` } };
}

/**
 * A strict OAuth library does not fit these providers: Strava's errors are not OAuth's, and Wahoo
 * does not document the mandatory `token_type`.
 */
export function createOAuthClient(settings: ProviderSettings, options: OAuthOptions): OAuthClient {
  const { scope, clientAuthentication } = options;

  const classifyTokenFailure: FailureClassifier = (response) => {
    if (response.body.includes('invalid_grant')) return { code: 'unauthorized' };
    // At this endpoint, a 401 rejects the app's credentials and not the athlete's token.
    return response.status === 401 ? { code: 'app_rejected' } : options.classifyFailure(response);
  };

  function postGrant(form: Record<string, string>): Promise<ProviderResponse> {
    const request = buildClientPost(settings, clientAuthentication, form);
    return sendProviderRequest({ ...request, url: settings.tokenUrl }, classifyTokenFailure);
  }

  return {
    buildAuthorizationUrl(redirectUri, state) {
      const query = new URLSearchParams({
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
        ...(scope && { scope }),
      });
      return `${settings.authorizeUrl}?${query}`;
    },

    async exchangeCode(code, redirectUri) {
      const { body } = await postGrant({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      return { tokens: toTokens(parseExchange(readJson(body))), body };
    },

    async refreshTokens(refreshToken) {
      const { body } = await postGrant({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      return toTokens({ refresh_token: refreshToken, ...parseRefresh(readJson(body)) });
    },
  };
}
