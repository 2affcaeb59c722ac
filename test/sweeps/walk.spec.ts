import * as fc from 'fast-check';

import { expect, test } from '../support/e2e';
import { fingers } from '../support/fingers';
import { NONSENSE } from '../support/nonsense';
import { inchesIn, takenBy } from '../support/oracle';
import { fittings, pipe, tab } from '../support/records';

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
    words: Object.fromEntries(
      shown('[data-testid^=field-t], [data-testid=pipe], [data-testid$=-decimal]').map(
        (element) => [element.dataset.testid, element.innerText],
      ),
    ),
    saved: JSON.parse(localStorage.fittings ?? '{}').items,
    covered: root.id !== 'root',
    text: exempt.reduce((text, element) => text.replace(element.innerText, ''), root.innerText),
    answers: shown(
      '[data-testid=results] :is([data-testid$=-main], [data-testid^=line-cut])',
      document,
    ).map((element) => element.innerText),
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
    : /^key-(\d|back)$|^field|^leg-|^open-(marks|hangers)|^mode/.test(id)
      ? 2
      : 1;

/** The cut that the screen's own words come to, where they are in inches and a cut is showing. */
function namedCut({ words, saved }) {
  if (!words['result-cut-decimal']?.endsWith('″') || !/^\S+″/.test(words.pipe)) return null;
  const decimalOf = (id) => inchesIn(/(\d+\.\d+)″/.exec(words[id])[1]);
  if (words['result-travel-decimal']) {
    const [a, b = a] = words.pipe.split('\n')[1].split(' and ');
    return (
      decimalOf('result-travel-decimal') -
      takenBy(a, words.pipe, saved) -
      takenBy(b, words.pipe, saved)
    );
  }
  const titles = ['A', 'B'].map((side) => / · (.*)/.exec(words[`field-takeout${side}`] ?? '')?.[1]);
  if (titles.includes(undefined) || Object.values(words).some((text) => text.includes('=')))
    return null;
  return titles.reduce(
    (rest, title, i) => {
      if (!/^(as typed|Adjusted)/.test(title)) return rest - takenBy(title, words.pipe, saved);
      const typed = words[`field-takeout${'AB'[i]}`];
      return (
        rest - inchesIn(/\S+$/.exec(typed)[0]) - inchesIn(/(\S+″) gap/.exec(title)?.[1] ?? '0')
      );
    },
    inchesIn(/\S+$/.exec(words['field-travel'])[0]),
  );
}

const AMONG_ENDS =
  /^(calc|group|fitting|valve|class|port|other-size|size|family|gap|gasket|sheet|remove-part|my-fitting|angle)(-|$)|^(pipe|add-part|same-both-ends|my-fittings|fittings-back|tab-(cut|rolling)|field-takeout.|key-(plus|1\/2|done)|entry-cancel)$/;

async function walk({ app, page, context }, steps, allowed) {
  test.setTimeout(900_000);
  const { tapAt } = await fingers(app);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openWith({
    ...pipe('butt-weld', '4'),
    ...fittings(2, (i) => ({ takeout: 1.5 + i })),
    ...tab('rolling', { set: 12, roll: 16 }),
    ...tab('grade', { run: 450, grade: 0.25 }),
    ...tab('cut', { travel: 400, takeoutA: 3, takeoutB: 3 }),
  });
  const fresh = await context.newPage();
  // A page that is behind another gets one frame a second.
  await page.bringToFront();
  const used = new Set();
  let [compared, worked, clock] = [0, 0, Date.now()];

  for (const [step, draw] of fc
    .sample(fc.noBias(fc.nat()), { seed: 1609, numRuns: steps })
    .entries()) {
    const screen = await page.evaluate(look);
    const { invalid, covered, text, answers, controls } = screen;
    if (NONSENSE.test(text) || text.includes('Something went wrong'))
      throw new Error(`Step ${step} shows:\n${text}`);
    if (invalid && answers.some((answer) => answer !== '—') && !covered)
      throw new Error(`Step ${step} answers a bad entry`);

    const cut = namedCut(screen);
    if (cut !== null) {
      expect(Math.abs(inchesIn(screen.words['result-cut-decimal']) - cut), text).toBeLessThan(
        0.025,
      );
      worked++;
    }

    // A window opened anew has no past, so its answers cannot be stale.
    if (step % 10 === 0 && !invalid && answers.some((answer) => answer !== '—')) {
      await page.evaluate(() => dispatchEvent(new Event('pagehide')));
      await fresh.goto(page.url());
      await fresh.getByTestId('results').waitFor();
      expect((await fresh.evaluate(look)).answers, `step ${step}`).toEqual(answers);
      compared++;
    }

    const pool = controls
      .filter(({ id }) => allowed.test(id))
      .flatMap((control) => Array(weightOf(control)).fill(control));
    const { id, isText } = pool[draw % pool.length];
    used.add(id);
    // A toast's Undo may have gone since the screen was read.
    const [point] = await app.get(id).evaluateAll((found) =>
      found.map((control) => {
        control.scrollIntoViewIfNeeded();
        const { x, y, width, height } = control.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      }),
    );
    if (point && isText) await app.get(id).fill(TEXTS[step % TEXTS.length]);
    else if (point) await tapAt((clock = Math.max(clock + 400, Date.now())), point);
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
  return { used, compared, worked };
}

test('2,000 random touches show no nonsense and no stale answer', async ({
  app,
  page,
  context,
}) => {
  const { used, compared } = await walk({ app, page, context }, 2000, /./);
  expect(used.size).toBeGreaterThan(100);
  expect(compared).toBeGreaterThan(5);
});

test('after any touches among pipes and ends, the cut is the one that the screen names', async ({
  app,
  page,
  context,
}) => {
  const { worked } = await walk({ app, page, context }, 800, AMONG_ENDS);
  expect(worked).toBeGreaterThan(50);
});
