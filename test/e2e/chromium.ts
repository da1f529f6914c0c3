import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function listCandidatePaths(): string[] {
  if (process.env.CHROMIUM_PATH) return [process.env.CHROMIUM_PATH];
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
}

export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath = listCandidatePaths().find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `Chromium was not found ${process.env.CHROMIUM_PATH ? `at CHROMIUM_PATH=${process.env.CHROMIUM_PATH}` : 'on PATH'}. ` +
        'Install it (Debian: `sudo apt-get install chromium`), or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--font-render-hinting=none',
    ],
  };
}
