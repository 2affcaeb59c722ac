import { BOUNCE } from '../../src/services/touch/bounce';

/** Raw touches in the browser, for what a clean tap cannot show. */
export async function fingers({ page, centerOf }) {
  const cdp = await page.context().newCDPSession(page);
  const sendAt = (ms, type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: ms / 1000 });
  const send = (type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const aimAt = async (id) => {
    await page.waitForTimeout(BOUNCE.ms);
    return centerOf(id);
  };

  /** A tap that carries the time it was made at, so that a slow machine cannot stretch a gap. */
  async function tapAt(ms, point) {
    await sendAt(ms, 'touchStart', point);
    await sendAt(ms, 'touchEnd');
  }

  async function slide(id, dx, dy, holdMs = 0) {
    const { x, y } = await aimAt(id);
    await send('touchStart', { x, y });
    for (const share of [0.25, 0.5, 0.75, 1])
      await send('touchMove', { x: x + dx * share, y: y + dy * share });
    await page.waitForTimeout(holdMs);
    await send('touchEnd');
  }

  async function doubleTap(id) {
    const point = await aimAt(id);
    const now = Date.now();
    await tapAt(now, point);
    await page.waitForTimeout(150);
    await tapAt(now + 150, { x: point.x + 3, y: point.y - 2 });
    await page.waitForTimeout(BOUNCE.ms);
  }

  return { send, tapAt, slide, doubleTap };
}
