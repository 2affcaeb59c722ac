import { test as base, expect } from '@playwright/test';

import { serve } from './browser';
import { drive } from './drive';

export { expect };

/** `app` is the web build, freshly opened from a sub-path. Any crash or outside request fails the test. */
export const test = base.extend({
  async app({ page, context }, run) {
    const server = await serve('dist', '/crew/soapstone/');
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== new URL(server.url).origin)
        faults.push(url);
    });
    const app = drive(page, server.url);
    await app.open();
    await run(app);
    server.close();
    expect(faults).toEqual([]);
  },
});

export const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());
