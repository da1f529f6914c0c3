import { expect, it } from 'vitest';
import { readProviderSettings } from './providerSettings';

const STRAVA_KEYS = { STRAVA_CLIENT_ID: '1', STRAVA_CLIENT_SECRET: 'secret' };

it('has no settings for a provider without keys', () => {
  expect(readProviderSettings(STRAVA_KEYS).oura).toBeUndefined();
});

it('takes a base URL from the environment', () => {
  const { strava } = readProviderSettings({
    ...STRAVA_KEYS,
    STRAVA_API_URL: 'https://api.example.com/',
  });
  expect(strava.apiUrl).toBe('https://api.example.com');
});

it.each([
  ['WAHOO_CLIENT_SECRET', { WAHOO_CLIENT_ID: '1' }],
  ['SUUNTO_SUBSCRIPTION_KEY', { SUUNTO_CLIENT_ID: '1', SUUNTO_CLIENT_SECRET: 'secret' }],
  ['STRAVA_WEBHOOK_SECRET', { ...STRAVA_KEYS, STRAVA_WEBHOOK_SECRET: 'short' }],
])('names a missing or weak %s', (name, environment) => {
  expect(() => readProviderSettings(environment)).toThrow(name);
});
