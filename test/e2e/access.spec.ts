import { testAccess } from '../support/checks';
import { expect, test } from '../support/e2e';
import { TOURS } from '../support/scenes';

for (const tour of Object.keys(TOURS)) testAccess(tour, 'light');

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
      const top = keypad?.checkVisibility() && keypad.getBoundingClientRect().top;
      if (top && top < innerHeight) window.keypadTops.add(top);
      requestAnimationFrame(watch);
    });
  });
  await app.tap('field-set', 'key-1');
  expect(await page.evaluate(() => window.keypadTops.size)).toBe(1);
});
