import { expect, test } from '../support/e2e';
import { JOBS } from '../support/jobs';

for (const { name, records, taps, most = Infinity, shows } of JOBS) {
  test(name, async ({ app }) => {
    if (records) await app.openWith(records);
    await app.tap(...taps);
    expect(taps.length).toBeLessThanOrEqual(most);
    for (const [id, text] of Object.entries(shows)) {
      if (id.endsWith('-main')) await expect(app.get(id)).toHaveText(text);
      else await expect(app.get(id)).toContainText(text);
    }
  });
}

test('switching units converts what is shown and leaves what is stored', async ({ app }) => {
  await app.enter({ set: '12 3/16', roll: "2'" });
  const stored = await app.stored('tab:rolling');
  await app.tap('open-settings', 'setting-lengths-mm', 'back', 'field-set');
  await expect(app.get('field-set')).toContainText('309.6 mm');
  await expect(app.get('key-plus')).toHaveText('+1 mm');
  await expect(app.get('key-feet')).toHaveCount(0);
  await app.tap('key-done', 'open-settings', 'setting-lengths-inches', 'back');
  await expect(app.get('field-roll')).toContainText("2'-0″");
  expect(await app.stored('tab:rolling')).toBe(stored);
});

test('an unlisted fitting is measured once, and then used and marked as the user’s', async ({
  app,
}) => {
  await app.tap('tab-simple', 'angle-30');
  await app.enter({ offset: 10 });
  await app.choosePipe('threaded-150', '1');
  await expect(app.result('cut')).toHaveText('—');
  await expect(app.get('no-fitting')).toContainText('No 30° fitting is listed for 1″ threaded 150');
  await app.tap('measure-takeout');
  await app.get('field-name').fill('Shop 30');
  await app.enter({ takeout: '3/4' });
  await app.tap('sheet-close', 'cancel', 'save');
  await app.open();
  await expect(app.result('cut')).toHaveText('18-1/2″');
  await expect(app.get('pipe')).toContainText('My fitting: Shop 30');

  await app.tap('tab-reference', 'reference-fittings', 'edit-fitting-1');
  await app.enter({ takeout: 1 });
  await app.tap('save', 'fittings-back', 'tab-simple');
  await expect(app.result('cut')).toHaveText('18″');
  await app.tap(
    'pipe',
    'my-fittings',
    'edit-fitting-1',
    'delete',
    'confirm',
    'fittings-back',
    'sheet-done',
  );
  await expect(app.result('cut')).toHaveText('—');
});

test('Reference marks where a rule misses, and turns a decimal into sixteenths', async ({
  app,
  page,
}) => {
  await app.tap('tab-reference', 'reference-rules');
  await expect(page.getByRole('row').filter({ hasText: /^2″/ })).toHaveText(
    '2″3″2″1-3/8″ rule 1-1/4″',
  );
  await app.tap('back', 'reference-sixteenths', 'sixteenth-3');
  await expect(app.get('toast')).toHaveText('Copied 3/16 = 0.1875');
  await app.get('field-decimal').fill('27.19');
  await expect(app.result('nearest')).toHaveText('27-3/16″');
});
