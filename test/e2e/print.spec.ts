import { expect, test } from '../support/e2e';
import { measurePdf } from '../support/pdf';
import { cutList, pipe, spool, tab } from '../support/records';

const WRAP_LINE = '0,86,94';

/** Taps Print, and opens what went to the print dialog as a page of its own. */
async function print(app, ...choices) {
  await app.tap('print', ...choices, 'print-now');
  await expect(app.get('print-now')).toHaveCount(0);
  const sheet = await app.page.context().newPage();
  await sheet.setContent(await app.page.locator('#print-frame').getAttribute('srcdoc'));
  return sheet;
}

const TEMPLATES = [
  ['6″ 45° miter', 'miter', '6', 20.813],
  ['3″ on 4″ 45° lateral', 'branch', '4', 10.996],
];

for (const [name, mode, size, girth] of TEMPLATES) {
  for (const [lengths, paper, paperWidth] of [
    ['inches', 'letter', 8.5],
    ['mm', 'a4', 8.27],
  ]) {
    test(`a ${name} prints at full size, in ${lengths} on ${paper}`, async ({ app }) => {
      await app.openWith({
        ...pipe('butt-weld', size),
        ...tab('branch', {}, { branchSize: '3' }),
        settings: { lengths },
      });
      await app.tap('tab-cut', `mode-${mode}`, 'open-marks');
      const sheet = await print(app, `paper-${paper}`);
      const pages = await measurePdf(await sheet.pdf({ preferCSSPageSize: true }));

      const wrap = pages.flatMap(({ lines }) => lines.filter(({ color }) => color === WRAP_LINE));
      expect(wrap).toHaveLength(pages.length);
      expect(Math.abs(wrap.reduce((sum, { length }) => sum + length, 0) - girth)).toBeLessThan(
        1 / 64,
      );
      for (const { width, text } of pages) {
        expect(width).toBeCloseTo(paperWidth, 1);
        expect(text).toContain('Check this scale bar');
      }
    });
  }
}

test('the cut list prints with its plan, and a typed name stays text', async ({ app }) => {
  const name = '<img src=x onerror=alert(1)> & "B"';
  await app.openWith(cutList(3, () => ({ name })));
  await app.tap('open-list');
  const sheet = await print(app);
  await expect(sheet.locator('body')).toContainText(`#1 ${name}`);
  await expect(sheet.locator('h3')).toHaveText(
    "Pull 1 stick, fewest possible · 20' sticks · 1/8″ kerf",
  );
  await expect(sheet.locator('img')).toHaveCount(0);
});

test('a spool prints its iso, cuts and materials, and its name stays text', async ({ app }) => {
  await app.openWith(spool(3, { name: '<img src=x>' }));
  await app.tap('tab-cut', 'mode-spool');
  const sheet = await print(app, 'paper-a4');
  await expect(sheet.locator('h1')).toHaveText('<img src=x>');
  await expect(sheet.locator('svg')).toContainText('42″');
  await expect(sheet.locator('.amount')).toHaveText(['26-7/8″', '29-3/4″', '38-7/8″']);
  await expect(sheet.getByRole('row', { name: '2″ butt weld 4' })).toBeVisible();
});
