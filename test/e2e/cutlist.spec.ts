import { drive } from '../support/drive';
import { clipboardOf, expect, test } from '../support/e2e';
import { cutList } from '../support/records';

const planOrder = (page) =>
  page.locator('[data-testid^=cut-]').evaluateAll((rows) => rows.map((row) => row.dataset.testid));

test('three offsets are added, survive a relaunch, are planned, ticked off and copied', async ({
  app,
  page,
}) => {
  await app.choosePipe('butt-weld', '2', 'gap-1/8');
  for (const [set, roll] of [
    [12, 16],
    [60, 80],
    [48, 64],
  ]) {
    await app.enter({ set, roll });
    await app.tap('add-to-list');
  }
  await app.open();
  await expect(app.get('open-list')).toHaveText('3');

  await app.tap('open-list', 'view-plan');
  await expect(app.get('plan-headline')).toHaveText('Pull 2 sticks, fewest possible');
  expect(await planOrder(page)).toEqual(['cut-2-1', 'cut-1-1', 'cut-3-1']);
  await app.tap('cut-2-1');
  await app.open();
  await app.tap('open-list');
  await expect(app.get('cut-2-1')).toBeChecked();
  await expect(app.get('plan-headline')).toHaveText('Pull 1 stick, fewest possible');
  expect(await planOrder(page)).toEqual(['cut-2-1', 'cut-1-1', 'cut-3-1']);

  await app.tap('view-pieces', 'copy-list');
  await expect(app.get('toast')).toHaveText('Copied the cut list');
  expect((await clipboardOf(page)).split('\n')).toEqual([
    'Cut list: 3 pieces, 2 to cut',
    '',
    '2″ butt-weld',
    "From 20' sticks · 1/8″ kerf · 101-7/16″ left on started sticks",
    '#1: 25-5/16″ (LR 45 · 1/8″ gap, both ends)',
    '#2: 138-7/16″ (LR 45 · 1/8″ gap, both ends) [cut]',
    '#3: 110-1/8″ (LR 45 · 1/8″ gap, both ends)',
  ]);
});

test('a piece is typed in, given a quantity, deleted, brought back and cleared', async ({
  app,
  page,
}) => {
  await app.tap('open-list', 'type-piece', 'save');
  await expect(app.get('message')).toHaveText('Enter a length greater than 0');
  await app.enter({ length: "20'6" });
  await app.get('field-name').fill('Riser');
  await app.tap('piece-pipe', 'family-copper', 'size-3/4', 'sheet-done', 'quantity-plus', 'save');
  await expect(app.get('piece-1')).toHaveText('#1 Riser246″ × 2');
  await expect(page.getByRole('heading', { name: '3/4″ copper' })).toBeVisible();

  await app.tap('edit-piece-1', 'delete', 'undo', 'view-plan');
  await expect(app.get('message')).toHaveText('#1 Riser, 246″ × 2, is longer than the stick');
  await app.tap('stock', 'stick-21', 'sheet-done');
  await expect(app.get('plan-headline')).toHaveText('Pull 2 sticks, fewest possible');
  await app.tap('view-pieces', 'piece-1', 'piece-1', 'clear-cut', 'confirm');
  await expect(page.getByText('Nothing to cut yet')).toBeVisible();
});

test('a full list refuses more, and mounts only the rows in view', async ({ app, page }) => {
  await app.openWith(cutList(2000));
  await app.choosePipe('butt-weld', '2');
  await app.enter({ set: 12, roll: 16 });
  await app.tap('add-to-list');
  await expect(app.get('toast')).toHaveText('The cut list holds 2,000 pieces, and is full');
  await app.tap('open-list', 'view-plan');
  await expect(app.get('plan-headline')).toHaveText(/^Pull \d{3} sticks/, { timeout: 60_000 });
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('two windows add to one list without erasing each other', async ({ app, page, context }) => {
  await app.choosePipe('butt-weld', '2');
  await app.enter({ set: 12, roll: 16 });
  const other = drive(await context.newPage(), page.url());
  await other.open();
  await other.tap('add-to-list');
  await expect(app.get('open-list')).toHaveText('1');
  await app.tap('add-to-list');
  await expect(other.get('open-list')).toHaveText('2');
});
