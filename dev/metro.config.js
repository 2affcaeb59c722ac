require('promise.withresolvers/auto');
const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [resolve(__dirname, '..')] };
