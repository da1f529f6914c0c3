import { PROVIDERS, type Provider } from '@taperline/domain/records';
import { parseList, SettingsError, type Environment } from '../core/settings';

interface ProviderUrls {
  apiUrl: string;
  authorizeUrl: string;
  tokenUrl: string;
  revokeUrl: string;
}

export interface ProviderSettings extends ProviderUrls {
  clientId: string;
  clientSecret: string;
  /** Strava and Suunto. Without it, the provider's webhook is disabled. */
  webhookSecret?: string;
  /** Suunto only. */
  subscriptionKey?: string;
  /** Wahoo only: the origins from which workout files may be downloaded. */
  fileOrigins?: string[];
}

export type SettingsByProvider = Partial<Record<Provider, ProviderSettings>>;

const DEFAULT_URLS: Record<Provider, ProviderUrls> = {
  strava: {
    apiUrl: 'https://www.strava.com/api/v3',
    authorizeUrl: 'https://www.strava.com/oauth/authorize',
    tokenUrl: 'https://www.strava.com/oauth/token',
    revokeUrl: 'https://www.strava.com/oauth/revoke',
  },
  suunto: {
    apiUrl: 'https://cloudapi.suunto.com',
    authorizeUrl: 'https://cloudapi-oauth.suunto.com/oauth/authorize',
    tokenUrl: 'https://cloudapi-oauth.suunto.com/oauth/token',
    revokeUrl: 'https://cloudapi-oauth.suunto.com/oauth/deauthorize',
  },
  oura: {
    apiUrl: 'https://api.ouraring.com/v2/usercollection',
    authorizeUrl: 'https://cloud.ouraring.com/oauth/authorize',
    // The documented endpoints on api.ouraring.com are reported to refuse newly registered apps.
    tokenUrl: 'https://moi.ouraring.com/oauth/v2/ext/oauth-token',
    revokeUrl: 'https://moi.ouraring.com/oauth/v2/ext/oauth-revoke',
  },
  wahoo: {
    apiUrl: 'https://api.wahooligan.com',
    authorizeUrl: 'https://api.wahooligan.com/oauth/authorize',
    tokenUrl: 'https://api.wahooligan.com/oauth/token',
    revokeUrl: 'https://api.wahooligan.com/v1/permissions',
  },
};

const DEFAULT_WAHOO_FILE_ORIGIN = 'https://cdn.wahooligan.com';

function readProvider(provider: Provider, environment: Environment): ProviderSettings | undefined {
  const prefix = provider.toUpperCase();
  const readOptional = (name: string): string | undefined =>
    environment[`${prefix}_${name}`] || undefined;
  if (!readOptional('CLIENT_ID') && !readOptional('CLIENT_SECRET')) return undefined;

  function readRequired(name: string): string {
    const value = readOptional(name);
    if (!value) throw new SettingsError(`${prefix}_${name} is not set`);
    return value;
  }

  function readUrl(name: string, defaultUrl: string): string {
    const url = readOptional(name) ?? defaultUrl;
    if (!URL.canParse(url)) throw new SettingsError(`${prefix}_${name} must be a URL`);
    return url.replace(/\/$/, '');
  }

  const webhookSecret = readOptional('WEBHOOK_SECRET');
  if (webhookSecret && !/^[\w-]{20,100}$/.test(webhookSecret)) {
    throw new SettingsError(
      `${prefix}_WEBHOOK_SECRET must be 20 to 100 letters, digits or hyphens`,
    );
  }

  const defaults = DEFAULT_URLS[provider];
  return {
    clientId: readRequired('CLIENT_ID'),
    clientSecret: readRequired('CLIENT_SECRET'),
    webhookSecret,
    apiUrl: readUrl('API_URL', defaults.apiUrl),
    authorizeUrl: readUrl('AUTHORIZE_URL', defaults.authorizeUrl),
    tokenUrl: readUrl('TOKEN_URL', defaults.tokenUrl),
    revokeUrl: readUrl('REVOKE_URL', defaults.revokeUrl),
    ...(provider === 'suunto' && { subscriptionKey: readRequired('SUBSCRIPTION_KEY') }),
    ...(provider === 'wahoo' && {
      fileOrigins: parseList(readOptional('FILE_ORIGINS') ?? DEFAULT_WAHOO_FILE_ORIGIN),
    }),
  };
}

/** A provider with neither a client id nor a client secret has no settings. */
export function readProviderSettings(environment: Environment): SettingsByProvider {
  return Object.fromEntries(
    PROVIDERS.map((provider) => [provider, readProvider(provider, environment)]),
  );
}
