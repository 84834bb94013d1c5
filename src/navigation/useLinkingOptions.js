import { useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { LINK_PREFIX } from '../constants/links';
import { selectIsNewAccount, selectIsSignedIn } from '../features/sessionSlice';
import { authRoutes } from '../screens/Auth/routes';
import { signedInRoutes } from './signedInRoutes';

const stackPaths = [...authRoutes, ...signedInRoutes]
  .filter((route) => route.path)
  .map((route) => [route.name, route.path]);

const STATIC_OPTIONS = {
  prefixes: [LINK_PREFIX],
  // The default discards the link if a slow start delays this call by 150 ms.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Markets: 'markets', Vault: 'vault', Activity: 'activity' } },
      ...Object.fromEntries(stackPaths),
    },
  },
};

/** Returns the `linking` prop. A link that is opened while signed out is followed after sign-in. */
export function useLinkingOptions() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isNewAccount = useSelector(selectIsNewAccount);
  const deferredUrlRef = useRef(null);

  return useMemo(
    () => ({
      ...STATIC_OPTIONS,
      filter(url) {
        if (!isSignedIn) deferredUrlRef.current = url;
        return isSignedIn;
      },
      // React Navigation subscribes again when this function changes, which it does at sign-in.
      subscribe(openUrl) {
        if (isSignedIn && deferredUrlRef.current) {
          // A new account opens on Verification instead.
          if (!isNewAccount) openUrl(deferredUrlRef.current);
          deferredUrlRef.current = null;
        }
        const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
        return () => subscription.remove();
      },
    }),
    [isNewAccount, isSignedIn],
  );
}
