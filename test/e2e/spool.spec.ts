import { expect, test } from '../support/e2e';
import { taps } from '../support/jobs';
import { pipe, spool } from '../support/records';

// Two runs of 3/4″ pipe from a plant's piping models, with the lengths that those give, in millimeters.
const RUNS = [
  [
    'east 149.1 north 149.1, east 346, up 126.2, north 2650, east 959.8, north 426.2, up 936.6, north 3198.4, west 1715.9, west 180 north 180',
    [191.8, 288.9, 50, 2573.8, 883.6, 350, 860.4, 3122.2, 1658.8, 235.5],
  ],
  ['down 451.3, south 110.7 down 110.7, east 376.2', [432.2, 99.4, 338.1]],
];

for (const [run, cuts] of RUNS) {
  test(`a plant’s run of ${cuts.length} legs`, async ({ app }) => {
    await app.openWith({ ...pipe('butt-weld', '3/4'), settings: { lengths: 'mm' } });
    await app.tap('tab-cut', 'mode-spool');
    for (const leg of run.split(', ')) {
      const steps = leg.replace(/([a-z]+) (\S+)/g, 'leg-$1 [$2]');
      await app.tap(...taps(leg.split(' ').length > 2 ? `leg-offset ${steps} key-next` : steps));
    }
    if (await app.get('key-done').isVisible()) await app.tap('key-done');
    for (const [i, cut] of cuts.entries())
      expect(
        Math.abs(parseFloat(await app.get(`spool-cut-${i + 1}`).innerText()) - cut),
      ).toBeLessThan(1.6);
  });
}

test('a leg is picked in the drawing, and stays in view with it above the keypad', async ({
  app,
  page,
}) => {
  await app.openWith(spool(3));
  await app.tap('tab-cut', 'mode-spool');
  await app.settle();
  await page.touchscreen.tap(...Object.values(await app.centerOf('diagram')));
  await expect(app.get('field-leg')).toContainText('Leg 2 · up');
  for (const id of ['diagram', 'spool-cut-2'])
    await expect(app.get(id)).toBeInViewport({ ratio: 1 });
});
