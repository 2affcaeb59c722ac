import * as fc from 'fast-check';

import { expect, test } from '../support/e2e';
import { NONSENSE } from '../support/nonsense';
import { pipe, tab } from '../support/records';

const TEXTS = ['45', '33.3', '95', '0.1', '7', '', 'x', '22,5', '<b>'];

/** Runs in the page: what is on screen, and the controls that can be used. */
function look() {
  const root = document.querySelector('[aria-modal]') ?? document.getElementById('root');
  const shown = (selector, within = root) =>
    [...within.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const invalid = shown('[data-testid=key-done][aria-disabled=true]').length > 0;
  // The entry being typed, the sixteenths table and a copy from it may rightly hold "16/16" or "'-12".
  const exempt = shown('[aria-label*=editing], [data-testid^=sixteenth-], [data-testid=toast]');
  return {
    invalid,
    covered: root.id !== 'root',
    text: exempt.reduce((text, element) => text.replace(element.innerText, ''), root.innerText),
    answers: shown('[data-testid=results] [data-testid$=-main]', document).map(
      (element) => element.innerText,
    ),
    controls: shown(
      ':is(button, input, [role=radio], [role=checkbox], [role=tab]):not([aria-disabled=true])',
    ).map((element) => ({
      id: element.dataset.testid,
      isText: element.tagName === 'INPUT',
    })),
  };
}

/** Ways out are drawn more often, or the walk would spend itself on one keypad or sheet. */
const weightOf = ({ id }) =>
  /done|cancel|^back$/.test(id)
    ? 6
    : /^key-(\d|back)$|^field|^open-(marks|hangers)|^mode/.test(id)
      ? 2
      : 1;

test('2,000 random actions show no nonsense and no stale answer', async ({
  app,
  page,
  context,
}) => {
  test.setTimeout(900_000);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openWith({
    ...pipe('butt-weld', '4'),
    ...tab('rolling', { set: 12, roll: 16 }),
    ...tab('grade', { run: 450, grade: 0.25 }),
    ...tab('cut', { travel: 400, takeoutA: 3, takeoutB: 3 }),
  });
  const fresh = await context.newPage();
  const used = new Set();
  let compared = 0;

  for (const [step, draw] of fc
    .sample(fc.noBias(fc.nat()), { seed: 1609, numRuns: 2000 })
    .entries()) {
    const { invalid, covered, text, answers, controls } = await page.evaluate(look);
    if (NONSENSE.test(text) || text.includes('Something went wrong'))
      throw new Error(`Step ${step} shows:\n${text}`);
    if (invalid && answers.some((answer) => answer !== '—') && !covered)
      throw new Error(`Step ${step} answers a bad entry`);

    // A window opened anew has no past, so its answers cannot be stale.
    if (step % 10 === 0 && !invalid && answers.some((answer) => answer !== '—')) {
      await page.evaluate(() => dispatchEvent(new Event('pagehide')));
      await fresh.goto(page.url());
      await fresh.getByTestId('results').waitFor();
      expect((await fresh.evaluate(look)).answers, `step ${step}`).toEqual(answers);
      compared++;
    }

    const pool = controls.flatMap((control) => Array(weightOf(control)).fill(control));
    const { id, isText } = pool[draw % pool.length];
    used.add(id);
    if (isText) await app.get(id).fill(TEXTS[step % TEXTS.length]);
    else await app.get(id).evaluateAll(([control]) => control?.click());
  }
  expect(used.size).toBeGreaterThan(100);
  expect(compared).toBeGreaterThan(5);
});
