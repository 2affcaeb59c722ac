import { tapsFor } from './keys';
import { asStored } from './records';

/** Works the web build by touch, through its test ids. */
export function drive(page, url) {
  const get = (id) => page.getByTestId(id).filter({ visible: true }).last();
  const tap = async (...ids) => {
    for (const id of ids) await get(id).tap();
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
