import * as yup from 'yup';
import { defineEnum, defineInstant, PROVIDERS, type Provider } from '../records';

export const CONNECTION_STATUSES = ['connected', 'expired', 'error', 'disconnected'] as const;
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

export const CONNECTION_ERROR_CODES = [
  'unauthorized',
  'missing_scope',
  'membership_lapsed',
  'rate_limited',
  'app_rejected',
  'invalid_response',
  'unavailable',
] as const;
export type ConnectionErrorCode = (typeof CONNECTION_ERROR_CODES)[number];

export const INITIAL_IMPORT_DAY_COUNT = 90;

export const connectionSchema = yup.object({
  provider: defineEnum(PROVIDERS),
  /** False when the server has no keys for the provider. */
  isAvailable: yup.boolean().defined(),
  status: defineEnum(CONNECTION_STATUSES),
  isSyncing: yup.boolean().defined(),
  lastSyncAt: defineInstant().nullable(),
  errorCode: defineEnum(CONNECTION_ERROR_CODES).nullable(),
  /** Set while a rate limit forbids requests to the provider. */
  backoffUntil: defineInstant().nullable(),
  activityCount: yup.number().defined(),
  failedActivityCount: yup.number().defined(),
});
export type Connection = yup.InferType<typeof connectionSchema>;

/** The terms of these providers require their data to be deleted when the athlete disconnects. */
export function removesDataOnDisconnect(provider: Provider): boolean {
  return provider === 'strava' || provider === 'wahoo';
}

export type ConnectionAction = 'connect' | 'reconnect' | 'disconnect';

/** Returns null when the provider is neither available nor connected. */
export function getMainConnectionAction(connection: Connection): ConnectionAction | null {
  const { status, errorCode, isAvailable } = connection;
  if (status === 'disconnected') return isAvailable ? 'connect' : null;
  const needsAuthorization = status === 'expired' || errorCode === 'missing_scope';
  return needsAuthorization && isAvailable ? 'reconnect' : 'disconnect';
}
