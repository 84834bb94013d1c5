import Constants from 'expo-constants';

const DEV_API_PORT = 4000;

export function createConfig({ hostname, apiPort = DEV_API_PORT }) {
  const { extra, version } = Constants.expoConfig;
  return { ...extra, version, apiUrl: `http://${hostname}:${apiPort}` };
}
