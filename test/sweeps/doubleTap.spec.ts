import { expect, test } from '../support/e2e';
import { fingers } from '../support/fingers';
import { asStored } from '../support/records';
import { TOURS } from '../support/scenes';

const REPEATS = /^key-(\d|\d\/[248]|dot|feet|sep|back|plus|minus)$|^quantity-/;

const EVERYWHERE = /^(tab-|mode-|open-(recent|list|settings)$)/;
const GRID = /^(?:.*size|family|wall|sixteenth|job)(?=-)/;

/** The bars that all screens share are tried in one tour, and of a grid of like choices, its first and last. */
function worthTrying(ids, tour) {
  const gridOf = (id) => GRID.exec(id)?.[0] ?? id;
  const grids = ids.map(gridOf);
  return ids.filter(
    (id, i) =>
      !REPEATS.test(id) &&
      (tour === 'fresh' || !EVERYWHERE.test(id)) &&
      [grids.indexOf(gridOf(id)), grids.lastIndexOf(gridOf(id))].includes(i),
  );
}

/** Runs in the page: the test id of each control that can be touched. */
function controls() {
  const root = document.querySelector('[aria-modal]') ?? document.getElementById('root');
  return [...root.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=tab]')]
    .filter((control) => control.checkVisibility() && control.ariaDisabled !== 'true')
    .map((control) => control.dataset.testid);
}

/** Runs in the page: all that is stored, and where the user is, once both hold still. */
async function outcome() {
  const look = () => {
    dispatchEvent(new Event('pagehide'));
    const places = 'h1, [aria-modal], [aria-selected=true], [aria-label*=editing], input:focus';
    return JSON.stringify([
      Object.entries(localStorage)
        .sort()
        .map((entry) => entry.join().replace(/"(updatedAt|at)":".*?"/g, '')),
      [...document.querySelectorAll(places)]
        .filter((place) => place.checkVisibility())
        .map((place) => place.ariaLabel ?? place.textContent),
    ]);
  };
  const busy = () =>
    document.querySelector('#root [role=status], [data-testid=print-now][aria-disabled=true]');
  let [before, now] = ['', look()];
  while (now !== before || busy()) {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 20)));
    [before, now] = [now, look()];
  }
  return now;
}

/** Runs in the page: the way to a scene, by click because that is quickest. */
async function clickThrough(ids) {
  for (const id of ids) {
    const find = () =>
      [...document.querySelectorAll(`[data-testid="${id}"]`)].findLast((each) =>
        each.checkVisibility(),
      );
    do await new Promise(requestAnimationFrame);
    while (!find() || find().ariaDisabled === 'true');
    find().click();
    if (id.startsWith('copy-')) while (!(await navigator.clipboard.readText()));
  }
}

for (const [tour, [records, stops]] of Object.entries(TOURS)) {
  Object.keys(stops).forEach((stop, i) => {
    const way =
      Object.values(stops)
        .slice(0, i + 1)
        .join(' ')
        .match(/\S+/g) ?? [];

    test(`${tour}, ${stop}: a double tap on any control does what one tap does`, async ({
      app,
      page,
    }) => {
      test.slow();
      const { tapAt } = await fingers(app);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.addInitScript((entries) => {
        if (window !== top) return;
        localStorage.clear();
        for (const [key, text] of entries) localStorage.setItem(key, text);
      }, asStored(records));
      const arrive = async () => {
        await app.open();
        await page.evaluate(clickThrough, way);
        await page.evaluate(outcome);
      };

      await arrive();
      await app.settle();
      const scene = await page.evaluate(controls);
      expect(scene.length).toBeGreaterThan(0);
      let clock = Date.now();
      for (const id of worthTrying(scene, tour)) {
        if (String(await page.evaluate(controls)) !== String(scene)) await arrive();
        const point = await app.centerOf(id);
        clock = Math.max(clock + 500, Date.now());
        await tapAt(clock, point);
        const once = await page.evaluate(outcome);
        await tapAt(clock + 150, point);
        expect(await page.evaluate(outcome), id).toBe(once);
      }
    });
  });
}
