module.exports = {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  // The default on phones is 14, which would shrink every spacing class.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
