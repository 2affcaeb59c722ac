// Expo's dev server calls Promise.withResolvers on every reload, and Node 20 lacks it.
require('promise.withresolvers/auto');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module then runs when it is first used, so a page that is never opened costs start-up nothing.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
