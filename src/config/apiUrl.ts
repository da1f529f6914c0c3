import Constants from 'expo-constants';

/** Returns the API address that `app.config.ts` embedded in the build. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('The Expo config has no extra.apiUrl');
  return apiUrl;
}
