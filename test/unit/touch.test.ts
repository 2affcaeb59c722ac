import { createBounceGuard } from '../../src/services/touch/bounce';
import { ALL_KEYS, keyAt, keyLayout, keyMayFollow } from '../../src/services/touch/keyLayout';

test.each([
  [299, 24, false],
  [300, 0, true],
  [50, 25, true],
])('a touch %d ms after a held one lifts, and %d pt from it, is meant: %s', (ms, x, meant) => {
  const guard = createBounceGuard();
  guard.land({ id: 0, x: 0, y: 0, time: 0 });
  guard.lift({ id: 0, x: 0, y: 0, time: 400 });
  const second = { id: 0, x, y: 0, time: 400 + ms };
  guard.land(second);
  expect(guard.admits(second, 'control')).toBe(meant);
});

test.each([
  ['5', '5', true],
  ['1/2', '1/4', true],
  ['16ths', '9/16', true],
  ['multiply', '7', true],
  ['16ths', '16ths', false],
  ['3/16', '1/4', false],
  ['divide', '1/8', false],
  ['more', 'paste', false],
  ['next', 'next', false],
  ['control', '5', false],
])('right after %s, %s counts: %s', (previous, key, counts) => {
  expect(keyMayFollow(key, previous)).toBe(counts);
});

const PADS = ['main', 'sixteenths', 'more'].flatMap((page) =>
  ['right', 'left'].flatMap((hand) =>
    [true, false].flatMap((fine) =>
      [true, false].map((fractions) => ({ page, hand, fine, fractions })),
    ),
  ),
);

test.each(PADS)('the keys of %j fill five rows, and each is found at its own middle', (kind) => {
  const layout = keyLayout(kind);
  expect([...layout.values()].reduce((sum, { width }) => sum + width, 0)).toBeCloseTo(5, 9);
  for (const [name, { row, left, width }] of layout) {
    expect(keyAt(layout, left + width / 2, (row + 0.5) / 5)).toBe(name);
    expect(ALL_KEYS).toContain(name);
  }
});
