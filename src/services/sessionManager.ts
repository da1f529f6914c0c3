import { ACCOUNT_DELETED_CODE, type Account } from '@taperline/domain/accounts';
import { shallow } from 'zustand/shallow';
import { createKeyValueCache, deleteOwnerData, DEVICE_OWNER_ID, type Database } from '@/db';
import type { TokenStorage } from '@/device';
import { useSession, type Session, type SessionEndReason } from '@/stores/session';
import { useSyncStatus } from '@/stores/syncStatus';
import { exchangeGrant, fetchAccount, revokeSession, type SignInGrant } from './accountApi';
import { createHttpClient, type HttpClient } from './http';

/** Starts and ends sessions, and publishes the current one in `useSession`. */
export interface SessionManager {
  restoreSession(): Promise<void>;
  signIn(grant: SignInGrant): Promise<void>;
  updateAccount(session: Session, account: Account): Promise<void>;
  /** The account's rows stay on the phone unless `clearsData` is set. */
  endSession(
    session: Session,
    options: { reason: SessionEndReason; clearsData: boolean },
  ): Promise<void>;
  /** Returns a client that works for as long as `session` lasts, and ends it on a 401. */
  createSessionClient(session: Session): HttpClient;
}

export interface SessionManagerOptions {
  apiUrl: string;
  database: Database;
  tokenStorage: TokenStorage;
  /** Removes what the account left outside the database. */
  onClearData: () => void;
}

/** Lets the app start offline. `tokenSuffix` pairs it with the token, which is stored elsewhere. */
interface StoredAccount {
  tokenSuffix: string;
  account: Account;
}

const ACCOUNT_KEY = 'account';
const TOKEN_SUFFIX_LENGTH = 8;

export function createSessionManager({
  apiUrl,
  database,
  tokenStorage,
  onClearData,
}: SessionManagerOptions): SessionManager {
  const deviceCache = createKeyValueCache(database, DEVICE_OWNER_ID);
  let controller = new AbortController();

  function storeAccount(token: string, account: Account): Promise<void> {
    const stored: StoredAccount = { tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH), account };
    return deviceCache.write(ACCOUNT_KEY, stored);
  }

  async function startSession(token: string, account: Account): Promise<void> {
    await storeAccount(token, account);
    controller = new AbortController();
    useSyncStatus.setState(useSyncStatus.getInitialState());
    useSession.setState({
      session: { token, account, signal: controller.signal },
      endReason: null,
    });
  }

  function createTokenClient(token: string): HttpClient {
    return createHttpClient({ baseUrl: apiUrl, getToken: () => token });
  }

  /** A token that cannot be revoked now is gone from the phone, and expires on the server. */
  function revokeToken(token: string): Promise<void> {
    return revokeSession(createTokenClient(token)).catch((error) =>
      console.warn('Revoking the session failed', error),
    );
  }

  /** The token can exist without its account: the iOS keychain survives a reinstall. */
  async function findAccount(token: string): Promise<Account | null> {
    const stored = await deviceCache.read<StoredAccount>(ACCOUNT_KEY);
    if (stored && token.endsWith(stored.tokenSuffix)) return stored.account;
    try {
      return await fetchAccount(createTokenClient(token));
    } catch (error) {
      console.warn('Fetching the account of the stored token failed', error);
      return null;
    }
  }

  const manager: SessionManager = {
    async restoreSession() {
      const token = await tokenStorage.readToken();
      const account = token && (await findAccount(token));
      if (account) await startSession(token, account);
      else useSession.setState({ session: null, endReason: null });
    },

    async signIn(grant) {
      const { token, user } = await exchangeGrant(createHttpClient({ baseUrl: apiUrl }), grant);
      await tokenStorage.writeToken(token);
      await startSession(token, user);
    },

    async updateAccount(session, account) {
      const currentAccount = useSession.getState().session?.account;
      if (session.signal.aborted || shallow(account, currentAccount)) return;
      useSession.setState({ session: { ...session, account } });
      await storeAccount(session.token, account);
    },

    async endSession(session, { reason, clearsData }) {
      if (session.signal.aborted) return;
      controller.abort();
      useSession.setState({ session: null, endReason: reason });
      // The token goes last: if the app is killed first, its next 401 repeats the clearing.
      if (clearsData) await deleteOwnerData(database, session.account.id);
      await deviceCache.remove(ACCOUNT_KEY);
      await tokenStorage.deleteToken();
      if (clearsData) onClearData();
      if (reason === 'signedOut') await revokeToken(session.token);
    },

    createSessionClient: (session) =>
      createHttpClient({
        baseUrl: apiUrl,
        getToken: () => session.token,
        signal: session.signal,
        onUnauthorized: ({ code }) =>
          code === ACCOUNT_DELETED_CODE
            ? manager.endSession(session, { reason: 'deleted', clearsData: true })
            : manager.endSession(session, { reason: 'expired', clearsData: false }),
      }),
  };
  return manager;
}
