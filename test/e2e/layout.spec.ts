import { DEVICES, emulate, testFit } from '../support/checks';
import { expect, test } from '../support/e2e';
import { pipe, tab } from '../support/records';

testFit(DEVICES.small, 1);

test('results grow with the text size', async ({ app, page }) => {
  await emulate(page, DEVICES.tall, 2);
  await app.openWith(tab('rolling', { set: 12, roll: 16 }));
  await expect(app.result('run')).toHaveCSS('font-size', '80px');
});

test('at 360×640 the keypad covers neither the results nor the field', async ({ app, page }) => {
  await emulate(page, DEVICES.usual);
  await app.openWith(pipe('butt-weld', '2', { rootGap: 1 / 8 }));
  await app.tap('field-set', 'key-1', 'key-2', 'key-next', 'key-1', 'key-6');
  await expect(app.result('cut')).toHaveText('25-5/16″');
  const keypad = await app.get('keypad').boundingBox();
  for (const id of ['result-trueOffset-main', 'result-cut-main', 'add-to-list', 'field-roll']) {
    await expect(app.get(id)).toBeInViewport({ ratio: 0.95 });
    const { y, height } = await app.get(id).boundingBox();
    expect(y + height).toBeLessThanOrEqual(keypad.y);
  }
});

test('at 390×844 no calculator scrolls', async ({ app, page }) => {
  await emulate(page, DEVICES.tall);
  await app.openWith({
    ...pipe('butt-weld', '2'),
    ...tab('rolling', { set: 12, roll: 16 }),
    ...tab('simple', { offset: 12, spread: 8 }),
  });
  for (const id of [
    'angle-30',
    'tab-simple',
    'tab-grade',
    'tab-cut',
    'mode-elbow',
    'mode-miter',
    'welds-3',
    'mode-branch',
  ]) {
    await app.tap(id);
    await expect(app.get('diagram')).toBeVisible();
    expect(
      await app.get('results').evaluate((view) => view.scrollHeight - view.clientHeight),
      id,
    ).toBe(0);
  }
});

test('at 360×640 every calculator has its whole diagram in view', async ({ app }) => {
  await app.openWith({
    ...pipe('butt-weld', '2'),
    ...tab('rolling', { set: 12, roll: 16, run: 30 }),
  });
  for (const id of 'angle-custom angle-from-run tab-simple mode-rack mode-jump tab-grade mode-grade tab-cut mode-spool mode-elbow angle-custom mode-miter welds-3 mode-branch'.split(
    ' ',
  )) {
    await app.tap(id);
    await expect(app.get('diagram'), id).toBeInViewport({ ratio: 0.99 });
  }
});

test('at 320×568 the reason for a blank cut is in view, and a sheet shows that it scrolls', async ({
  app,
  page,
}) => {
  await emulate(page, DEVICES.small);
  await app.openWith({
    ...pipe('threaded-150', '2'),
    ...tab('rolling', { set: 12, roll: 16 }, { angleDeg: 30 }),
  });
  await app.tap('field-roll');
  for (const id of ['field-roll', 'no-fitting'])
    await expect(app.get(id)).toBeInViewport({ ratio: 0.99 });
  await app.tap('key-done', 'pipe', 'family-butt-weld');
  await expect(page.getByRole('dialog').getByTestId('more-below')).toBeVisible();
});

test('a desktop puts the controls beside the results', async ({ app, page }) => {
  await emulate(page, DEVICES.desktop);
  await app.settle();
  const [results, field] = [
    await app.get('results').boundingBox(),
    await app.get('field-set').boundingBox(),
  ];
  expect(field.x).toBeGreaterThan(results.x + results.width);
});

test('at 360×640 the picker hides none of its choices, with the pipe unfolded or a stack built', async ({
  app,
  page,
}) => {
  await app.tap('tab-cut');
  for (const taps of [
    'calc-A',
    'size-4 group-tee fitting-TEE port-branch',
    'group-flange fitting-WN150 add-part valve-gate',
  ]) {
    await app.tap(...taps.split(' '));
    for (const choice of await page.getByRole('dialog').getByRole('radio').all())
      await expect(choice).toBeInViewport({ ratio: 0.99 });
  }
});

test('a table’s headings stay in view, and the next table opens at its top', async ({
  app,
  page,
}) => {
  await app.tap('tab-reference', 'reference-tables', 'group-tee');
  await app.get('passages').evaluate((view) => (view.scrollTop = 1500));
  await expect(page.getByRole('columnheader', { name: 'On its branch' })).toBeInViewport();
  await app.tap('family-copper');
  expect(await app.get('passages').evaluate((view) => view.scrollTop)).toBe(0);
});
