import { setTimeout as sleep } from 'node:timers/promises';

import { apart, BOUNCE } from '../../src/services/touch/bounce';
import { tapsFor } from './keys';
import { asStored } from './records';

/** Works the web build by touch, through its test ids. */
export function drive(page, url) {
  const get = (id) => page.getByTestId(id).filter({ visible: true }).last();
  const centerOf = async (id) => {
    const { x, y, width, height } = await get(id).evaluate((control) => {
      control.scrollIntoViewIfNeeded();
      return control.getBoundingClientRect().toJSON();
    });
    return { x: x + width / 2, y: y + height / 2 };
  };
  let last;
  /** Taps as someone who means each tap does: never so soon in one place that it is a bounce. */
  const tap = async (...ids) => {
    for (const id of ids) {
      const point = await centerOf(id);
      const repeats = id === last?.id && /^key-(\d|back|plus|minus)$/.test(id);
      if (last && !repeats && apart(last, point) <= 2 * BOUNCE.reach)
        await sleep(Math.max(0, last.time + BOUNCE.ms - Date.now()));
      await get(id).tap();
      last = { ...point, id, time: Date.now() };
    }
  };
  const open = async () => {
    await page.goto(url);
    await get('tab-rolling').waitFor();
  };
  /** Replaces all that is stored, from a page of the same origin that does not run the app. */
  const store = async (records) => {
    await page.goto(`${url}metadata.json`);
    await page.evaluate((entries) => {
      localStorage.clear();
      for (const [key, text] of entries) localStorage.setItem(key, text);
    }, asStored(records));
  };
  return {
    page,
    get,
    centerOf,
    tap,
    open,
    enter: (values) => tap(...tapsFor(values)),
    result: (name) => get(`result-${name}-main`),
    choosePipe: (family, size, ...more) =>
      tap('pipe', `family-${family}`, `size-${size}`, ...more, 'sheet-done'),
    stored: (key) => page.evaluate((name) => localStorage.getItem(name), key),

    /** Waits until the page has stopped changing. */
    async settle() {
      let [before, now] = ['', await page.content()];
      while (now !== before) {
        await page.waitForTimeout(120);
        await page.evaluate('new Promise(requestAnimationFrame)');
        [before, now] = [now, await page.content()];
      }
    },

    store,
    openWith: (records) => store(records).then(open),
  };
}
