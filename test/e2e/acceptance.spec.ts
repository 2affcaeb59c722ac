import { clipboardOf, expect, test } from '../support/e2e';

test('1. rolling at 45°', async ({ app }) => {
  await app.enter({ set: 12, roll: 16 });
  await app.tap('angle-45');
  await expect(app.result('trueOffset')).toHaveText('20″');
  await expect(app.result('travel')).toHaveText('28-5/16″');
  await expect(app.get('result-travel-decimal')).toHaveText('28.28″');
  await expect(app.result('run')).toHaveText('20″');
  await expect(app.get('diagram')).toContainText('Set 12″');
});

test('2. simple at 22½°', async ({ app }) => {
  await app.tap('tab-simple');
  await app.enter({ offset: 10 });
  await app.tap('angle-22.5');
  await expect(app.result('travel')).toHaveText('26-1/8″');
  await expect(app.get('result-travel-decimal')).toHaveText('26.13″');
  await expect(app.result('run')).toHaveText('24-1/8″');
  await expect(app.get('result-run-decimal')).toHaveText('24.14″');
});

test('3. find drop', async ({ app }) => {
  await app.tap('tab-grade', 'mode-drop');
  await app.enter({ run: "20'" });
  await app.tap('preset-1/4');
  await expect(app.result('drop')).toHaveText('5″');
  await expect(app.get('field-grade')).toContainText('2.08%');
});

test('4. find grade', async ({ app }) => {
  await app.tap('tab-grade', 'mode-grade');
  await app.enter({ run: 120, drop: 1.25 });
  await expect(app.result('gradeInPerFt')).toHaveText('1/8 in/ft');
  await expect(app.result('gradePercent')).toHaveText('1.04%');
});

test('5. cut length', async ({ app }) => {
  await app.tap('tab-cut');
  await app.enter({ travel: '42-1/2' });
  await app.tap('calc-A', 'fitting-LR90', 'size-2', 'sheet-done');
  await app.enter({ takeoutB: 3 });
  await expect(app.get('field-takeoutA')).toHaveText(/gap3″$/);
  await expect(app.result('cut')).toHaveText('36-1/2″');
  await expect(app.get('equation')).toHaveText('42-1/2 − 3 − 3 = 36-1/2″');
});

test('6. takeouts too large', async ({ app }) => {
  await app.tap('tab-cut');
  await app.enter({ travel: 4, takeoutA: 3, takeoutB: 3 });
  await expect(app.result('cut')).toHaveText('Takeouts exceed travel');
  await expect(app.get('result-cut')).toHaveCSS('background-color', 'rgb(160, 20, 20)');
});

test('7. nudge', async ({ app }) => {
  await app.tap('field-set', 'key-2', 'key-7', 'key-16ths', 'key-3/16', 'key-plus', 'key-plus');
  await expect(app.get('field-set')).toContainText('27-5/16″');
});

test('8. bad custom angle', async ({ app }) => {
  await app.enter({ set: 12, roll: 16 });
  await app.tap('angle-custom');
  await app.get('field-angle').pressSequentially('95');
  await expect(app.get('message')).toHaveText('Angle must be above 0° and at most 90°');
  for (const name of ['trueOffset', 'travel', 'run'])
    await expect(app.result(name)).toHaveText('—');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('9. saved per tab, and reopened with no network', async ({ app, page, context }) => {
    await app.enter({ set: 12, roll: 16 });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.tap('tab-grade');
    await app.enter({ run: "20'" });
    await app.tap('preset-1/4');
    await context.setOffline(true);
    await app.open();
    await expect(app.get('field-run')).toContainText("20'-0″");
    await expect(app.result('drop')).toHaveText('5″');
    await app.tap('tab-rolling');
    await expect(app.result('travel')).toHaveText('28-5/16″');
    await app.tap('tab-simple');
    await expect(app.get('field-offset')).toHaveAccessibleName(/^Offset, empty/);
  });
});

test('10. copy', async ({ app, page }) => {
  await app.enter({ set: 12, roll: 16 });
  await app.tap('result-travel');
  await expect(app.get('toast')).toHaveText('Copied 28-5/16″');
  expect(await clipboardOf(page)).toBe('28-5/16″');
});

test('11. reset', async ({ app }) => {
  await app.enter({ set: 12, roll: 16 });
  await app.tap('reset', 'confirm');
  await expect(app.get('field-set')).toHaveAccessibleName(/^Set \/ Rise, empty/);
  await app.open();
  await expect(app.get('field-set')).toHaveAccessibleName(/^Set \/ Rise, empty/);
  await expect(app.get('field-roll')).toHaveAccessibleName(/^Roll, empty/);
});

test('12. dark theme', async ({ app }) => {
  await app.tap('open-settings', 'setting-theme-dark', 'back');
  await app.enter({ set: 12, roll: 16 });
  await expect(app.get('result-travel')).toHaveCSS('background-color', 'rgb(28, 34, 40)');
  await expect(app.result('travel')).toHaveCSS('color', 'rgb(255, 170, 102)');
  for (const tab of ['simple', 'grade', 'cut', 'rolling']) {
    await app.tap(`tab-${tab}`);
    await expect(
      app.get('diagram').locator('[stroke="#FFAA66"], [stroke="#B3B8FF"]').first(),
    ).toBeAttached();
    await expect(app.get('diagram').locator('[stroke="#8A3200"], [stroke="#3A3EA6"]')).toHaveCount(
      0,
    );
  }
});
