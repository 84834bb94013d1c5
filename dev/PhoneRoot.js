import Constants from 'expo-constants';
import { createApp } from '../src/App';
import { deviceServices } from '../src/device/deviceServices';
import { createConfig } from './createConfig';

// hostUri is the address at which the phone reached Metro; the API listens on the same host.
const [hostname] = Constants.expoConfig.hostUri.split(':');

export const Root = createApp({ deviceServices, config: createConfig({ hostname }) });
