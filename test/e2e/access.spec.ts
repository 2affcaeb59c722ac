import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/e2e';
import { takeTour, TOURS } from '../support/scenes';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const colorScheme of ['light', 'dark']) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`axe finds nothing on the ${name} screens in ${colorScheme}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme });
      const found = [];
      await takeTour(app, tour, async (stop) => {
        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_22_AA)
          .setLegacyMode()
          .analyze();
        found.push(
          ...violations.flatMap(({ id, nodes }) =>
            nodes.map(({ target }) => `${stop}: ${id} at ${target}`),
          ),
        );
      });
      expect(found).toEqual([]);
    });
  }
}

test('a result is announced in words, and its diagram is described', async ({ app, page }) => {
  await app.enter({ set: 12, roll: 16 });
  await expect(page.locator('#announcer')).toContainText('Travel, 28 and 5 sixteenths inches');
  await expect(app.get('diagram')).toHaveAccessibleName(/rolled 53.1 degrees from plumb/);
});

test('the keypad appears without sliding, so no key moves under a finger', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    window.keypadTops = new Set();
    requestAnimationFrame(function watch() {
      const keypad = document.querySelector('[data-testid=keypad]');
      if (keypad?.checkVisibility()) window.keypadTops.add(keypad.getBoundingClientRect().top);
      requestAnimationFrame(watch);
    });
  });
  await app.tap('field-set', 'key-1');
  expect(await page.evaluate(() => window.keypadTops.size)).toBe(1);
});
