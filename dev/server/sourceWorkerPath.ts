import { fileURLToPath, URL } from 'node:url';

/** The `activityFileWorkerPath` of a server that runs from source instead of from the bundle. */
export const SOURCE_WORKER_PATH = fileURLToPath(new URL('sourceWorker.mjs', import.meta.url));
