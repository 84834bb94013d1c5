import Constants from 'expo-constants';

const DEV_API_PORT = 4000;

const SUPPORT_CONTACT = {
  // ACMA reserves this phone number for fictional use.
  supportPhone: '1800 160 401',
  supportEmail: 'help@boab.example',
  supportHours: {
    en: 'Every day, 8 am to 8 pm Sydney time',
    fr: 'Tous les jours de 8 h à 20 h, heure de Sydney',
  },
};

export function createConfig({ hostname, apiPort = DEV_API_PORT }) {
  const { extra, version } = Constants.expoConfig;
  return { ...extra, ...SUPPORT_CONTACT, version, apiUrl: `http://${hostname}:${apiPort}` };
}
