const { getDefaultConfig } = require('expo/metro-config');

// The working directory, so that the dev entry can use this file too.
const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so opening the app does not run every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
