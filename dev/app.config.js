const createConfig = require('../app.config');

module.exports = () => {
  const { name, slug, scheme, version, userInterfaceStyle, extra } = createConfig();
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/icon.png' },
    // ACMA reserves this phone number for fictional use.
    extra: {
      ...extra,
      supportPhone: '1800 160 401',
      supportEmail: 'help@boab.example',
      supportHours: {
        en: 'Every day, 8 am to 8 pm Sydney time',
        fr: 'Tous les jours de 8 h à 20 h, heure de Sydney',
      },
    },
  };
};
