import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './e2e';
import { layoutFaults } from './layoutFaults';
import { takeTour, TOURS } from './scenes';

export const DEVICES = {
  small: [320, 568, { top: 20, bottom: 0 }],
  usual: [360, 640, { top: 24, bottom: 48 }],
  tall: [390, 844, { top: 47, bottom: 34 }],
  tablet: [768, 1024, { top: 24, bottom: 20 }],
  desktop: [1280, 720, { top: 0, bottom: 0 }],
};

export async function emulate(page, [width, height, insets], textScale = 1) {
  const cdp = await page.context().newCDPSession(page);
  await page.setViewportSize({ width, height });
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
}

/** A test that `findFaults` finds none on any screen of these tours. */
function onEveryScreen(title, tours, prepare, findFaults) {
  test(title, async ({ app, page }) => {
    test.slow();
    await prepare(page);
    const faults = [];
    for (const name of tours)
      await takeTour(app, TOURS[name], async (stop) =>
        faults.push(...(await findFaults(page)).map((fault) => `${name}, ${stop}: ${fault}`)),
      );
    expect(faults).toEqual([]);
  });
}

export const testFit = (device, textScale) =>
  onEveryScreen(
    `every screen fits ${device[0]}×${device[1]} at ${textScale * 100}% text`,
    Object.keys(TOURS),
    (page) => emulate(page, device, textScale),
    (page) => page.evaluate(layoutFaults, device[2]),
  );

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export const testAccess = (tour, colorScheme) =>
  onEveryScreen(
    `axe finds nothing on the ${tour} screens in ${colorScheme}`,
    [tour],
    (page) => page.emulateMedia({ colorScheme }),
    async (page) => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_22_AA)
        .setLegacyMode()
        .analyze();
      return violations.flatMap(({ id, nodes }) => nodes.map(({ target }) => `${id} at ${target}`));
    },
  );
