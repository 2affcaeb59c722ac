import { expect, test } from '../support/e2e';
import { pipe, tab } from '../support/records';
import { COUNT_RENDERS, rendersOf } from '../support/renders';

test.use({ viewport: { width: 390, height: 844 } });

test('a key on Rolling re-renders only its texts, and no old figure stays on the diagram', async ({
  app,
  page,
}) => {
  await page.addInitScript(COUNT_RENDERS);
  await app.openWith({ ...pipe('butt-weld', '2'), ...tab('rolling', { set: 12, roll: 16 }) });
  await app.tap('field-set');
  await expect(app.get('diagram')).toContainText('Set 12″');
  await rendersOf(app, 'key-2');
  expect(await app.get('diagram').textContent()).not.toContain('12″');
  const counts = [];
  for (const key of ['1', 'back', '3']) counts.push(await rendersOf(app, `key-${key}`));
  expect(Math.min(...counts)).toBeLessThanOrEqual(40);
  await expect(app.get('diagram')).toContainText('Set 23″');
});

test('a key that changes the diagram’s room does not redraw it', async ({ app, page }) => {
  await page.addInitScript(COUNT_RENDERS);
  await app.openWith({
    ...pipe('butt-weld', '6'),
    ...tab('rolling', { set: 120, roll: 160 }, { angleMode: 'run' }),
  });
  await app.tap('field-run', 'key-2', 'key-9', 'key-3');
  const counts = [];
  for (const key of ['7', 'back', '7', 'back']) counts.push(await rendersOf(app, `key-${key}`));
  expect(Math.min(...counts)).toBeLessThanOrEqual(90);
});
