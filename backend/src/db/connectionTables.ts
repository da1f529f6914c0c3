import type { ConnectionErrorCode } from '@taperline/domain/connections';
import type { Provider } from '@taperline/domain/records';
import type { Generated } from 'kysely';

export interface ActivityFailure {
  firstFailedAtMs: number;
  lastFailedAtMs: number;
}

export interface ProviderGrantsTable {
  id: Generated<string>;
  provider: Provider;
  externalUserId: string;
  encryptedTokens: Buffer;
  /** Set once no connection uses the grant and it waits for revocation. */
  releasedAt: Date | null;
}

export interface ConnectionsTable {
  userId: string;
  provider: Provider;
  /** Null while disconnected. */
  grantId: string | null;
  errorCode: ConnectionErrorCode | null;
  /** The start of the window that the next import lists. */
  importFrom: Date;
  /** The activities in that window that could not be imported, by external id. */
  activityFailures: Generated<Record<string, ActivityFailure>>;
  lastSyncAt: Date | null;
  /** When the scheduler starts the next import; null for never. */
  nextSyncAt: Date | null;
  /** Set while an import is queued or running. */
  syncRequestedAt: Date | null;
  backoffUntil: Date | null;
}

export interface ConnectionAttemptsTable {
  stateHash: string;
  userId: string;
  provider: Provider;
  redirectUri: string;
  /** Set, with `encryptedCode`, by the provider's callback. */
  ticketHash: string | null;
  encryptedCode: Buffer | null;
  expiresAt: Date;
}

export interface ConnectionTables {
  providerGrants: ProviderGrantsTable;
  connections: ConnectionsTable;
  connectionAttempts: ConnectionAttemptsTable;
}
