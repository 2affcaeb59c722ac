import { drive } from '../support/drive';
import { clipboardOf, expect, test } from '../support/e2e';
import { cutList, pipe } from '../support/records';

async function secondWindow({ page }) {
  const other = drive(await page.context().newPage(), page.url());
  await other.open();
  return other;
}

test('an earlier offset comes back in two taps, with its pipe, after a restart', async ({
  app,
}) => {
  await app.openWith(pipe('butt-weld', '2', { rootGap: 1 / 8 }));
  await app.enter({ set: 12, roll: 16 });
  await app.tap('tab-simple');
  await app.choosePipe('butt-weld', '4');
  await app.enter({ offset: 12 });
  await app.open();
  await app.tap('open-recent');
  await expect(app.get('recent-1')).toHaveText(
    /SimpleCut11-3\/4″Offset 12″ · 45° · LR 454″ butt-weld.*Today/,
  );
  await app.tap('recent-2');
  await expect(app.result('cut')).toHaveText('25-5/16″');
  await expect(app.get('toast')).toHaveText('Pipe changed to 2″ butt-weld · 1/8″ gap');

  await app.tap('open-recent', 'edit-recent-2');
  await app.get('field-name').fill('Pump');
  await app.tap('save', 'edit-recent-1', 'delete');
  await expect(app.get('recent-1')).toHaveText(/^Pump.*Pinned$/);
  await app.tap('undo');
  await expect(app.get('recent-1')).toContainText('11-3/4″');
});

test('a setting picked in one window outlasts a change in another, and what is being typed there', async ({
  app,
}) => {
  await app.tap('field-set', 'key-1', 'key-0');
  await (await secondWindow(app)).tap('open-settings', 'setting-lengths-mm');
  await app.tap('key-done');
  await expect(app.get('field-set')).toContainText('254 mm');
  await app.tap('tab-grade');
  expect(JSON.parse(await app.stored('settings'))).toMatchObject({
    lengths: 'mm',
    lastTab: 'grade',
  });
});

test('a form saves only what was changed in it', async ({ app }) => {
  await app.openWith(cutList(1));
  await app.tap('open-list', 'edit-piece-1');
  await app.get('field-name').fill('Riser');
  const other = await secondWindow(app);
  await other.tap('open-list', 'edit-piece-1', 'quantity-plus');
  await other.enter({ length: 40 });
  await other.tap('save');
  await expect(app.get('field-quantity')).toHaveValue('2');
  await app.tap('save');
  await expect(other.get('piece-1')).toContainText('#1 Riser40″ × 2');
});

test('one bad piece is named and can be copied, and the rest of the list works', async ({
  app,
  page,
}) => {
  await app.openWith(cutList(2, (i) => (i ? {} : { name: 'Riser', length: 'long' })));
  await app.tap('open-list', 'piece-2');
  await app.open();
  await app.tap('open-list');
  await expect(app.get('piece-2')).toBeChecked();
  await expect(app.get('set-aside')).toContainText('#1 Riser');
  await app.tap('copy-set-aside');
  expect(await clipboardOf(page)).toContain('"length":"long"');
});

test('the browser’s Back closes one layer at a time, asks about a changed form, and then leaves', async ({
  app,
  page,
}) => {
  await app.openWith(cutList(1));
  await app.enter({ set: 12 });
  await app.tap('open-list', 'edit-piece-1', 'field-length', 'key-7');
  const backTo = async (id) => {
    await page.goBack();
    await expect(app.get(id)).toBeVisible();
    await app.settle();
  };
  await backTo('save');
  await backTo('confirm');
  await backTo('save');
  await expect(app.get('field-length')).toContainText('7″');
  await app.tap('save', 'print');
  await backTo('piece-1');
  await expect(app.get('print-now')).toHaveCount(0);
  await backTo('tab-rolling');
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL(/metadata\.json$/);
});

test('the browser is asked to keep the storage once there is something in it to keep', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.asked = 0;
    navigator.storage.persist = async () => ++window.asked > 0;
  });
  await app.open();
  await app.enter({ set: 12 });
  expect(await page.evaluate('asked')).toBe(0);
  await app.enter({ roll: 16, set: 3 });
  expect(await page.evaluate('asked')).toBe(1);
});
