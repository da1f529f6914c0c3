import type { Generated, GeneratedAlways } from 'kysely';
import type { CatalogueChangesTable } from './catalogueChanges';
import type { CatalogueRacesTable } from './catalogueRaces';
import type { ConnectionTables } from './connectionTables';

export interface UsersTable {
  id: Generated<string>;
  /** The verified, lower-case address, which is the authentication subject. */
  email: string;
  createdAt: Generated<Date>;
  /** Set while the account waits for the job that removes its rows. */
  deletedAt: Date | null;
  isEditor: Generated<boolean>;
  grantedProExpiresAt: Date | null;
  purchasedProExpiresAt: Date | null;
  /** The later of the granted and the purchased expiry. */
  proExpiresAt: GeneratedAlways<Date | null>;
  /** The version of the user's most recently written record. */
  syncVersion: Generated<number>;
  /** A random id of the transaction that reached `syncVersion`. */
  syncCommitId: Generated<string>;
}

interface SessionsTable {
  tokenHash: string;
  userId: string;
  createdAt: Generated<Date>;
  lastUsedAt: Generated<Date>;
}

interface DeletedAccountTokensTable {
  tokenHash: string;
  deletedAt: Generated<Date>;
}

export interface SignInAttemptsTable {
  id: string;
  email: string;
  codeHash: string;
  tryCount: Generated<number>;
  /** Set once the code has been entered correctly. */
  grantHash: string | null;
  redirectUri: string;
  state: string;
  codeChallenge: string;
  expiresAt: Date;
}

interface RateLimitsTable {
  keyHash: string;
  requestCount: number;
  expiresAt: Date;
}

interface SyncCommitsTable {
  userId: string;
  id: string;
  supersededAt: Generated<Date>;
}

export interface ActivitySamplesTable {
  userId: string;
  activityId: string;
  /** The gzip of `EncodedSamples` as JSON. */
  compressedColumns: Uint8Array;
}

/**
 * Names are camelCase here and snake_case in PostgreSQL. The tables of synced records are absent:
 * `records.ts` reads and writes them generically.
 */
export interface Tables extends ConnectionTables {
  users: UsersTable;
  sessions: SessionsTable;
  deletedAccountTokens: DeletedAccountTokensTable;
  signInAttempts: SignInAttemptsTable;
  rateLimits: RateLimitsTable;
  catalogueRaces: CatalogueRacesTable;
  catalogueChanges: CatalogueChangesTable;
  syncCommits: SyncCommitsTable;
  activitySamples: ActivitySamplesTable;
}
