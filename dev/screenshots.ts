// Takes the README's pictures from the web build.
import { chromium } from '@playwright/test';

import { launchOptions, serve } from '../test/support/browser';
import { drive } from '../test/support/drive';
import { SAMPLES } from './samples';

const SHOTS = {
  rolling: ['light', []],
  keypad: ['dark', ['field-roll']],
  sticks: ['dark', ['open-list', 'view-plan', 'cut-2-1']],
  spool: ['light', ['tab-cut', 'mode-spool']],
};

async function main() {
  const [server, browser] = await Promise.all([serve('dist'), chromium.launch(launchOptions)]);
  for (const [name, [colorScheme, taps]] of Object.entries(SHOTS)) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 780 },
      deviceScaleFactor: 1.5,
      hasTouch: true,
      colorScheme,
    });
    const app = drive(page, server.url);
    await app.openWith(SAMPLES);
    await app.tap(...taps);
    await app.settle();
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await browser.close();
  server.close();
}

void main();
