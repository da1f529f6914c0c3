// Playwright's `webServer` command. It runs until SIGTERM.
import { fileURLToPath } from 'node:url';
import { startBrowserServers } from './servers.mjs';

const adminDirectory = fileURLToPath(new URL('../../admin/dist', import.meta.url));
const { appUrl, apiServer, close } = await startBrowserServers(adminDirectory);
process.once('SIGTERM', close);

console.log(`app=${appUrl} api=${apiServer.url}`);
