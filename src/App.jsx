import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import '../global.css';
import { RootNavigator } from './navigation/RootNavigator';
import { createHttpClient, sendLanguageHeader } from './services/baseQuery';
import { AppShell } from './shell/AppShell';
import { loadFonts } from './shell/loadFonts';
import { connectTranslator } from './store/connectTranslator';
import { createStore } from './store/createStore';
import { restoreState } from './store/restoreState';

/** Creates the root component. The entry point supplies the device services and the settings. */
export function createApp({
  deviceServices,
  config,
  httpClient = createHttpClient(config.apiUrl),
}) {
  SplashScreen.preventAutoHideAsync();
  const store = createStore({ deviceServices, httpClient });
  const i18n = connectTranslator(store, deviceServices.getDeviceLanguage());
  sendLanguageHeader(httpClient, i18n);
  // The app remains usable with system fonts, so a failed step does not stop it from starting.
  const startup = Promise.allSettled([loadFonts(), restoreState(store, deviceServices)]);

  return function App({ initialNavigationState }) {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
      startup.then(() => setIsReady(true));
    }, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <AppShell store={store} i18n={i18n} config={config} deviceServices={deviceServices}>
        <RootNavigator initialState={initialNavigationState} />
      </AppShell>
    );
  };
}
