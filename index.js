import { registerRootComponent } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { createApp } from './src/App';
import { startCrashReporting } from './src/device/crashReporting';
import { deviceServices } from './src/device/deviceServices';

const config = { ...Constants.expoConfig.extra, version: nativeApplicationVersion };
if (!config.apiUrl) throw new Error('API_URL was not set when this bundle was built');

startCrashReporting({ dsn: config.sentryDsn });
registerRootComponent(createApp({ deviceServices, config }));
