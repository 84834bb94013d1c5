import { LINK_PREFIX } from '../constants/links';
import { authRoutes } from '../screens/Auth/routes';
import { signedInRoutes } from './signedInRoutes';

const stackPaths = [...authRoutes, ...signedInRoutes]
  .filter((route) => route.path)
  .map((route) => [route.name, route.path]);

export const linking = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Markets: 'markets', Vault: 'vault', Activity: 'activity' } },
      ...Object.fromEntries(stackPaths),
    },
  },
};
