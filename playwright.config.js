const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/support/browser');

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  reporter: 'line',
  use: {
    launchOptions,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  projects: [
    { name: 'browser', testDir: 'test/e2e' },
    { name: 'sweeps', testDir: 'test/sweeps' },
    { name: 'release', testDir: 'test/release', timeout: 1_200_000 },
  ],
});
