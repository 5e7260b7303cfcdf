const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A screen's code then runs when the screen is first opened, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
