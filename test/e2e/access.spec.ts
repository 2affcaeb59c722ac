import { testAccess } from '../support/checks';
import { expect, test } from '../support/e2e';

testAccess('fresh', 'light');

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

test('a hidden tab, mode or keypad is out of the accessibility tree and the tab order', async ({
  app,
  page,
}) => {
  await app.tap('field-set', 'key-done', 'tab-simple', 'mode-rack', 'mode-jump');
  const cdp = await page.context().newCDPSession(page);
  const { nodes } = await cdp.send('Accessibility.getFullAXTree');
  const heard = nodes.flatMap(({ ignored, name }) => (ignored ? [] : name?.value)).join('|');
  const focused = [];
  while (focused.length < 60) {
    await page.keyboard.press('Tab');
    focused.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  for (const names of [heard, focused.join('|')]) {
    expect(names).toContain('Clearance');
    expect(names).not.toMatch(/Set \/ Rise|Spread|Backspace/);
  }
});
