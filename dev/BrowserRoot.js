import { LogBox } from 'react-native';
import { createApp } from '../src/App';
import './browser.css';
import { createConfig } from './createConfig';
import { browserDeviceServices } from './standIns/browserDeviceServices';

// react-native-svg-charts passes these default props to a DOM element.
LogBox.ignoreLogs([/\b(animate|animationDuration|renderPlaceholder)\b/]);

// The browser tests set BOAB_API_PORT to the port of their stand-in server.
const config = createConfig({ hostname: window.location.hostname, apiPort: window.BOAB_API_PORT });

export const Root = createApp({ deviceServices: browserDeviceServices, config });
