// Playwright's `webServer` command. It runs until SIGTERM.
import { startBrowserServers } from './servers.mjs';

const { appUrl, apiServer, close } = await startBrowserServers();
process.once('SIGTERM', close);

console.log(`app=${appUrl} api=${apiServer.url}`);
