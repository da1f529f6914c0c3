import type { ProviderClients } from '../providerClient';
import type { SettingsByProvider } from '../providerSettings';
import { createOuraClient } from './oura';
import { createStravaClient } from './strava';
import { createSuuntoClient } from './suunto';
import { createWahooClient } from './wahoo';

export function createProviderClients({
  strava,
  suunto,
  oura,
  wahoo,
}: SettingsByProvider): ProviderClients {
  return {
    strava: strava && createStravaClient(strava),
    suunto: suunto && createSuuntoClient(suunto),
    oura: oura && createOuraClient(oura),
    wahoo: wahoo && createWahooClient(wahoo),
  };
}
