import type { IncomingHttpHeaders } from 'node:http';
import type { Recording } from '@taperline/domain/analysis';
import type { FieldsOf, Provider } from '@taperline/domain/records';
import type { ProviderTokens } from './oauth';

/** Calls `sendRequest` with a valid access token, and once more after a refresh if it is rejected. */
export type RunAuthorized = <Result>(
  sendRequest: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

export interface ProviderAuthorization {
  tokens: ProviderTokens;
  externalUserId: string;
}

export interface ProviderActivity {
  recording: Recording;
  /** Holds the samples, laps and legs when `recording` is only a summary. */
  fitFile?: Uint8Array;
}

/** A list entry. It is validated only in `download`, so a malformed one cannot fail its page. */
interface ListedActivity {
  externalId: string;
  /** Returns undefined if there is nothing to import. */
  download: () => Promise<ProviderActivity | undefined>;
}

/** Every method rejects with a `ProviderError` when the provider fails. */
export interface ProviderClient {
  buildAuthorizationUrl(redirectUri: string, state: string): string;
  exchangeCode(code: string, redirectUri: string): Promise<ProviderAuthorization>;
  refreshTokens(refreshToken: string): Promise<ProviderTokens>;
  revokeAccess: (accessToken: string) => Promise<unknown>;
  /** Returns the activities from `since` onwards, in any order. */
  listActivities(runAuthorized: RunAuthorized, since: Date): Promise<ListedActivity[]>;
  /** Returns undefined if the activity does not exist. */
  downloadActivity?(
    runAuthorized: RunAuthorized,
    externalId: string,
  ): Promise<ProviderActivity | undefined>;
  listReadiness?(runAuthorized: RunAuthorized, since: Date): Promise<FieldsOf<'readiness'>[]>;
  webhook?: ProviderWebhook;
}

export type ProviderClients = Partial<Record<Provider, ProviderClient>>;

interface WebhookRequest {
  /** The last segment of the callback URL, for a provider that does not sign its events. */
  pathSecret?: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export type ProviderEvent =
  | { type: 'activityChanged'; externalId: string }
  | { type: 'listChanged' }
  | { type: 'accessRevoked' };

export interface WebhookDelivery {
  externalUserId: string;
  event: ProviderEvent;
}

export interface ProviderWebhook {
  isAuthentic(request: WebhookRequest): boolean;
  /** Returns undefined for an event that needs no action. */
  parseEvent(body: Buffer): WebhookDelivery | undefined;
}
