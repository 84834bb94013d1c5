import { createApp } from '../src/App';
import './browser.css';
import { createConfig } from './createConfig';
import { browserDeviceServices } from './standIns/browserDeviceServices';

// The browser tests set BOAB_API_PORT to the port of their stand-in server.
const config = createConfig({ hostname: window.location.hostname, apiPort: window.BOAB_API_PORT });

export const Root = createApp({ deviceServices: browserDeviceServices, config });
