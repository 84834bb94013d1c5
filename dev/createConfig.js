import Constants from 'expo-constants';

const DEV_API_PORT = 4000;

export function createConfig({ hostname, apiPort = DEV_API_PORT }) {
  return { ...Constants.expoConfig.extra, apiUrl: `http://${hostname}:${apiPort}` };
}
