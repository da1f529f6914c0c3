import type { TokenStorage } from '../device';

/** Stores the token under `key` in `storage`: `localStorage` or `sessionStorage`. */
export function createWebTokenStorage(storage: Storage, key: string): TokenStorage {
  return {
    readToken: async () => storage.getItem(key),
    writeToken: async (token) => storage.setItem(key, token),
    deleteToken: async () => storage.removeItem(key),
  };
}
