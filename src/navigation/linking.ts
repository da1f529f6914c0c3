import type { LinkingOptions } from '@react-navigation/native';
import type { Links } from '@/device';
import { LINK_PATTERNS, type RootRoutes } from './routes';

export function buildLinkingOptions(links: Links): LinkingOptions<RootRoutes> {
  return {
    prefixes: [links.getPrefix()],
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribeToUrls,
    // `initialRouteName` puts the tabs under a screen that a link opens at start-up.
    config: { initialRouteName: 'Tabs', screens: LINK_PATTERNS },
  };
}
