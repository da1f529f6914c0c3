import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../device';

const TOKEN_KEY = 'sessionToken';

// The token is readable while the screen is locked, and a backup never copies it to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
