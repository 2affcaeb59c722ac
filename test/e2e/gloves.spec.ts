import { clipboardOf, expect, test } from '../support/e2e';
import { fingers } from '../support/fingers';
import { cutList } from '../support/records';

test('a tap that slides 20 px counts once, on keys, fields, chips and tabs', async ({ app }) => {
  const { slide } = await fingers(app);
  await slide('field-set', 0, -20);
  await app.settle();
  await slide('key-1', 20, 0);
  await slide('key-2', 0, 20);
  await slide('key-3', -14, -14);
  await slide('key-4', 3, 0);
  await expect(app.get('field-set')).toContainText('1234″');
  await slide('key-done', 0, -20);
  await slide('angle-30', 20, 0);
  await expect(app.get('angle-30')).toBeChecked();
  await slide('tab-grade', -20, 0);
  await expect(app.get('mode-drop')).toBeVisible();
});

test('quick and overlapping taps all count', async ({ app }) => {
  const { send } = await fingers(app);
  const { centerOf } = app;
  await app.tap('field-set');
  await app.settle();
  const [one, two, plus] = [
    await centerOf('key-1'),
    await centerOf('key-2'),
    await centerOf('key-plus'),
  ];
  await send('touchStart', { ...one, id: 1 });
  await send('touchStart', { ...one, id: 1 }, { ...two, id: 2 });
  await send('touchEnd', { ...one, id: 1 });
  await send('touchEnd');
  await Promise.all(
    Array.from({ length: 32 }, () => [send('touchStart', plus), send('touchEnd')]).flat(),
  );
  await expect(app.get('field-set')).toContainText('14″ · 14.00″');
});

test('a short scroll of the list ticks nothing', async ({ app }) => {
  await app.openWith(cutList(30));
  await app.tap('open-list');
  await app.settle();
  await (await fingers(app)).slide('piece-3', 0, -34, 100);
  await expect
    .poll(() => app.get('piece-list').evaluate((list) => list.scrollTop))
    .toBeGreaterThan(0);
  await expect(app.get('piece-3')).not.toBeChecked();
});

test('a long press copies the decimal from a card, and offers to paste it into a field', async ({
  app,
  page,
}) => {
  const { slide } = await fingers(app);
  await app.enter({ set: 12, roll: 16 });
  await slide('result-travel', 0, 0, 900);
  expect(await clipboardOf(page)).toBe('28.28″');
  await slide('field-set', 0, 0, 900);
  await expect(app.get('field-set')).toContainText('12″');
  await app.tap('key-paste');
  await expect(app.get('field-set')).toContainText('28.28″');
});

test('the left-hand keypad has its digits on the left, in the same order', async ({ app }) => {
  await app.tap('open-settings', 'setting-hand-left', 'back', 'field-set');
  const lefts = await Promise.all(
    ['1', '2', '3', '7/8'].map(async (key) => (await app.get(`key-${key}`).boundingBox()).x),
  );
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
});

test('a physical keyboard types into the open field', async ({ app, page }) => {
  await app.get('field-set').click();
  await page.keyboard.type("2' 3 3/16");
  await page.keyboard.press('Tab');
  await page.keyboard.type('16');
  await page.keyboard.press('Enter');
  await expect(app.get('field-set')).toContainText("2'-3-3/16″");
  await expect(app.get('keypad')).toHaveCount(0);
  await app.get('field-roll').click();
  await page.keyboard.type('37-6');
  await page.keyboard.press('Escape');
  await expect(app.get('field-roll')).toContainText('16″');
});

test('a keyboard’s +, * and number-pad minus are operators, and its dash is not', async ({
  app,
  page,
}) => {
  await app.get('field-set').click();
  await page.keyboard.type('30-1/4+2');
  await page.keyboard.press('NumpadSubtract');
  await page.keyboard.type('1/4*2');
  await expect(app.get('field-set')).toContainText('= 64″');
});

test('a mouse works the keys, and its double-click on a field types nothing', async ({ app }) => {
  await app.enter({ set: 12, roll: 16 });
  await app.get('field-roll').dblclick({ delay: 60 });
  await expect(app.result('trueOffset')).toHaveText('20″');
  await app.get('key-1').dblclick();
  await app.get('key-2').click();
  await app.get('key-3').evaluate((key) => key.click());
  await expect(app.get('field-roll')).toContainText('1123″');
});
