import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { concurrently } from 'concurrently';
import { SetupError } from './localDatabase';

export const METRO_PORT = 8081;

/** Serves the app for the browser and exports the admin screen. Resolves when Metro exits. */
export async function runBrowserBundlers(apiUrl: string): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'app',
        command: `expo start --web --localhost --port ${METRO_PORT}`,
        cwd: 'dev/browser',
        env: { EXPO_PUBLIC_API_URL: apiUrl, BROWSER: 'none' },
      },
      { name: 'admin', command: 'npm run --silent --if-present build --workspace admin' },
    ],
    { killOthersOn: 'failure' },
  );
  await result.catch((cause: unknown) => {
    throw new SetupError('A bundler failed. Its output is above.', { cause });
  });
}

/** Serves the dev entry for a phone. Metro inherits the terminal for its QR code and shortcuts. */
export async function runPhoneBundler(apiUrl: string): Promise<void> {
  const metro = spawn(`expo start --lan --port ${METRO_PORT}`, {
    cwd: 'dev/phone',
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
    },
  });
  await once(metro, 'exit');
}
