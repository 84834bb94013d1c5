const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const nativeWindOptions = require('../nativewind.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](server[\\/]node_modules|test-results|screenshots)([\\/]|$)/,
];

module.exports = withNativeWind(config, nativeWindOptions);
