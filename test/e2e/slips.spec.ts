import { expect, test } from '../support/e2e';
import { fingers } from '../support/fingers';
import { cutList, pipe, tab } from '../support/records';

const JOB = { ...tab('rolling', { set: 12, roll: 16 }), ...pipe('butt-weld', '2') };

test('a field tapped twice opens, and types nothing', async ({ app }) => {
  await app.openWith(JOB);
  const { doubleTap } = await fingers(app);
  for (const id of ['field-roll', 'field-set']) {
    await doubleTap(id);
    await expect(app.get('keypad')).toBeVisible();
    await doubleTap('key-done');
    await expect(app.get('keypad')).toHaveCount(0);
    await expect(app.result('trueOffset')).toHaveText('20″');
  }
});

test('keys, nudges and steppers repeat, and a key that swaps the pad counts once', async ({
  app,
}) => {
  await app.tap('open-list', 'type-piece');
  const { doubleTap } = await fingers(app);
  await doubleTap('quantity-plus');
  for (const id of 'field-length key-1 key-16ths key-3/16 key-plus key-more key-multiply key-2'.split(
    ' ',
  ))
    await doubleTap(id);
  await expect(app.get('field-length')).toContainText('11-5/16″×22');
  await doubleTap('key-done');
  await doubleTap('save');
  await expect(app.get('piece-1')).toHaveText('#1248-7/8″ × 3');
  await expect(app.get('save')).toHaveCount(0);
});

test('+ List tapped twice adds one piece, and tapped again later a second', async ({ app }) => {
  await app.openWith(JOB);
  await (await fingers(app)).doubleTap('add-to-list');
  await expect(app.get('open-list')).toHaveText('1');
  await app.tap('add-to-list');
  await expect(app.get('open-list')).toHaveText('2');
});

for (const hand of ['right', 'left']) {
  test(`only Save lies under a ${hand}-hand Done`, async ({ app, page }) => {
    await app.openWith({ ...cutList(1), settings: { hand } });
    await app.tap('open-list', 'edit-piece-1', 'field-length');
    const point = await app.centerOf('key-done');
    await app.tap('key-done');
    expect(
      await page.evaluate(
        ({ x, y }) => document.elementFromPoint(x, y).closest('button').dataset.testid,
        point,
      ),
    ).toBe('save');
  });
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
]) {
  test(`no pick moves from under the thumb at ${viewport.width} wide`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    for (const [way, picks] of [
      [
        'pipe',
        'size-2 size-1/2 gap-1/8 family-pvc-dwv family-socket-weld-3000 family-butt-weld size-3/4',
      ],
      [
        'sheet-done tab-cut calc-A',
        'fitting-LR90 group-reducer fitting-REDUCER group-other fitting-open',
      ],
      ['sheet-done mode-branch branch', 'branch-size-2 layout-outside layout-inside'],
      ['sheet-done mode-miter', 'welds-3 welds-1 angle-custom angle-45'],
      ['open-settings', 'setting-angle-custom setting-angle-30'],
    ]) {
      await app.tap(...way.split(' '));
      for (const id of picks.split(' ')) {
        const before = await app.centerOf(id);
        await app.tap(id);
        expect(await app.centerOf(id), id).toEqual(before);
      }
    }
  });
}

test('sizes scrolled to their end stay put when a pick shortens the summary', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tap('pipe', 'family-grooved', 'size-4');
  await app.get('size-4').hover();
  await page.mouse.wheel(0, 1000);
  await app.settle();
  const before = await app.centerOf('size-22');
  await app.tap('size-22');
  await app.settle();
  expect(await app.centerOf('size-22')).toEqual(before);
});

test('the closed keypad is in nothing’s way after the window turns', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.enter({ set: 12 });
  await page.setViewportSize({ width: 768, height: 1024 });
  await app.tap('field-roll', 'key-1');
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.settle();
  await app.tap('key-6', 'key-done', 'tab-simple', 'tab-rolling');
  await expect(app.result('trueOffset')).toHaveText('20″');
});
