import { cpSync, readFileSync, writeFileSync } from 'node:fs';

import { writeServiceWorker } from '../../scripts/serviceWorker';
import { serve } from '../support/browser';
import { drive } from '../support/drive';
import { expect, test } from '../support/e2e';
import { takeTour, TOURS } from '../support/scenes';

test.use({ serviceWorkers: 'allow' });

test('Chromium finds the build installable from a sub-path', async ({ app, context }) => {
  const cdp = await context.newCDPSession(app.page);
  const { errors, manifest } = await cdp.send('Page.getAppManifest');
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  expect([
    ...errors,
    ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ]).toEqual([]);
  expect(manifest.startUrl).toBe(app.page.url());
});

test('a run through every screen asks for nothing outside the app’s own path', async ({
  app,
  context,
}) => {
  test.slow();
  const home = app.page.url();
  const asked = new Set();
  context.on('request', (request) => asked.add(request.url()));
  for (const tour of Object.values(TOURS)) await takeTour(app, tour, () => {});
  expect(asked.size).toBeGreaterThan(3);
  expect([...asked].filter((url) => !url.startsWith(home))).toEqual([]);
});

test('a new release replaces the old, offline too, and the numbers stay', async ({
  page,
  context,
}, info) => {
  const site = info.outputPath('site');
  cpSync('dist', site, { recursive: true });
  const server = await serve(site, '/tools/');
  const app = drive(page, server.url);
  await app.open();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await app.enter({ set: 12, roll: 16 });

  const index = `${site}/index.html`;
  writeFileSync(index, readFileSync(index, 'utf8').replace('<title>', '<title>Next '));
  await writeServiceWorker(site);
  await expect(async () => {
    await app.open();
    await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
    expect(await page.title()).toBe('Next Soapstone');
  }).toPass();

  server.close();
  await context.setOffline(true);
  await app.open();
  await expect(page).toHaveTitle('Next Soapstone');
  await expect(app.result('travel')).toHaveText('28-5/16″');
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    'loaded',
    'loaded',
  ]);
});

test('leaving the page right after a key keeps that key', async ({ app }) => {
  await app.tap('field-set', 'key-7');
  await app.open();
  await expect(app.get('field-set')).toContainText('7″');
});

test('the splash has the saved theme before the app has loaded', async ({ browser }) => {
  const server = await serve('dist');
  const page = await (
    await browser.newContext({ serviceWorkers: 'block', colorScheme: 'light' })
  ).newPage();
  await drive(page, server.url).openWith({ settings: { theme: 'dark' } });
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(14, 17, 20)');
  server.close();
});
