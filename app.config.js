const { description, version } = require('./package.json');

const APP_ID = 'app.soapstone.calculator';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Soapstone',
  slug: 'soapstone',
  description,
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      'VIBRATE',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((permission) => `android.permission.${permission}`),
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
      backgroundColor: '#14181C',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F3F2EE',
        dark: { image: './assets/splash.png', backgroundColor: '#0E1114' },
      },
    ],
    './plugins/withOfflineRelease',
  ],
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
};
