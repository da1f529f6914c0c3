import NetInfo from '@react-native-community/netinfo';
import { openDatabaseAsync } from 'expo-sqlite';
import {
  createKeyValueCache,
  DATABASE_NAME,
  DEVICE_OWNER_ID,
  initializeDatabase,
  type Database,
} from '@/db';
import type { Device } from '@/device';
import { usePreferences, type Preferences } from '@/stores/preferences';
import { createSessionManager, type SessionManager } from './sessionManager';

/** Everything that lives as long as the app, signed in or not. */
export interface AppServices {
  apiUrl: string;
  database: Database;
  sessionManager: SessionManager;
  savePreferences(updates: Partial<Preferences>): Promise<void>;
}

const PREFERENCES_KEY = 'preferences';

/** By default, netinfo requests a Google address. */
function configureReachability(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
}

/** Opens the database and restores the preferences and the session, without the network. */
export async function startAppServices(
  apiUrl: string,
  { tokenStorage, shareSheet }: Pick<Device, 'tokenStorage' | 'shareSheet'>,
): Promise<AppServices> {
  configureReachability(apiUrl);
  // Android remounts the app when it recreates the activity. A shared connection would then be
  // closed as soon as the previous mount's handle is garbage-collected.
  const driver = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  const database = await initializeDatabase(driver);
  const deviceCache = createKeyValueCache(database, DEVICE_OWNER_ID);
  const sessionManager = createSessionManager({
    apiUrl,
    database,
    tokenStorage,
    onClearData: shareSheet.deleteSharedFiles,
  });

  usePreferences.setState({
    ...usePreferences.getInitialState(),
    ...(await deviceCache.read<Preferences>(PREFERENCES_KEY)),
  });
  await sessionManager.restoreSession();

  function savePreferences(updates: Partial<Preferences>): Promise<void> {
    usePreferences.setState(updates);
    return deviceCache.write(PREFERENCES_KEY, usePreferences.getState());
  }

  return { apiUrl, database, sessionManager, savePreferences };
}
