import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/e2e/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx test/e2e/startServers.mts',
    // Playwright exports each named group as an environment variable.
    wait: { stdout: /app=(?<E2E_APP_URL>\S+) api=(?<E2E_API_URL>\S+)\n/ },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    timeout: 180_000,
  },
});
