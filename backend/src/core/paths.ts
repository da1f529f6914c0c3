import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolves by package name, which gives the same directory from the source and from the bundle. */
function getWorkspaceDirectory(packageName: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`));
}

export const STARTER_CATALOGUE_DIRECTORY = path.join(
  getWorkspaceDirectory('@taperline/backend'),
  'catalogue',
);

export const PAGE_FONT_FILE = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);
