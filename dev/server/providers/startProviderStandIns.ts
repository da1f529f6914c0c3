import { PROVIDERS, type Provider } from '@taperline/domain/records';
import type { SettingsByProvider } from '../../../backend/src/providers/providerSettings';
import { registerOAuthRoutes } from './oauthRoutes';
import { OURA_BEHAVIOUR } from './oura';
import { StandInServer, type ProviderBehaviour } from './standInServer';
import { STRAVA_BEHAVIOUR } from './strava';
import { SUUNTO_BEHAVIOUR } from './suunto';
import { WAHOO_BEHAVIOUR } from './wahoo';

export interface ProviderStandIns {
  servers: Record<Provider, StandInServer>;
  settings: SettingsByProvider;
  close(): Promise<void>;
}

function createStandIn(behaviour: ProviderBehaviour): StandInServer {
  const server = new StandInServer({ ...behaviour });
  registerOAuthRoutes(server);
  behaviour.registerRoutes(server);
  return server;
}

/** Starts a local server for each provider, on ephemeral ports of `host`. */
export async function startProviderStandIns(host = '127.0.0.1'): Promise<ProviderStandIns> {
  const servers = {
    strava: createStandIn(STRAVA_BEHAVIOUR),
    suunto: createStandIn(SUUNTO_BEHAVIOUR),
    oura: createStandIn(OURA_BEHAVIOUR),
    wahoo: createStandIn(WAHOO_BEHAVIOUR),
  };
  const settings: SettingsByProvider = {};
  for (const provider of PROVIDERS) settings[provider] = await servers[provider].listen(host);
  return {
    servers,
    settings,
    async close() {
      await Promise.all(Object.values(servers).map((server) => server.app.close()));
    },
  };
}
