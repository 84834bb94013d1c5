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
    web: { favicon: require.resolve('../assets/icon.png') },
    extra,
  };
};
