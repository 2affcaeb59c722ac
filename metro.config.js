// Expo's dev server calls Promise.withResolvers on every reload, and Node 20 lacks it.
require('promise.withresolvers/auto');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(__dirname);
