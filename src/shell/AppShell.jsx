import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppConfigContext } from '../hooks/useAppConfig';
import { DeviceServicesContext } from '../hooks/useDeviceServices';
import { AppLock } from './AppLock';
import { AppThemeProvider } from './AppThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { MoneyActionSheet } from './MoneyActionSheet';
import { ToastHost } from './ToastHost';
import { TodayProvider } from './TodayProvider';
import { useAccountLanguageSync } from './useAccountLanguageSync';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { useQueryListeners } from './useQueryListeners';
import { useSessionRevocation } from './useSessionRevocation';
import { VersionGate } from './VersionGate';

function BackgroundEffects() {
  useQueryListeners();
  useConnectivityMonitor();
  useSessionRevocation();
  useAccountLanguageSync();
  return null;
}

/** Provides the contexts and overlays that surround every screen. */
export function AppShell({ store, i18n, config, deviceServices, children }) {
  return (
    <StoreProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <AppConfigContext value={config}>
          <DeviceServicesContext value={deviceServices}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <AppThemeProvider>
                    <ErrorBoundary onError={deviceServices.reportCrash}>
                      <BackgroundEffects />
                      <TodayProvider>
                        <VersionGate>
                          <AppLock>{children}</AppLock>
                        </VersionGate>
                      </TodayProvider>
                      <MoneyActionSheet />
                      <ToastHost />
                    </ErrorBoundary>
                  </AppThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </DeviceServicesContext>
        </AppConfigContext>
      </I18nextProvider>
    </StoreProvider>
  );
}
