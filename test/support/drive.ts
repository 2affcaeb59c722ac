import { tapsFor } from './keys';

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

    /** Opens the app over the given storage, and nothing else. Text is stored as it is. */
    async openWith(records) {
      await page.goto(`${url}icon-192.png`);
      await page.evaluate((entries) => {
        localStorage.clear();
        for (const [key, value] of entries) {
          localStorage.setItem(
            key,
            typeof value === 'string' ? value : JSON.stringify({ version: 1, ...value }),
          );
        }
      }, Object.entries(records));
      await open();
    },
  };
}
