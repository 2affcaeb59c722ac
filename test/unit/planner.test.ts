import * as fc from 'fast-check';

import { planSticks } from '../../src/services/cutlist';

const pipeCut = fc.noBias(fc.integer({ min: 12 * 16, max: 144 * 16 })).map((count) => count / 16);
const cutsOf = (minLength, maxLength) => fc.array(pipeCut, { minLength, maxLength, size: 'max' });
const plan = (cuts, stick = 252, kerf = 1 / 8) => planSticks({ cuts, stick, kerf });
const used = (cuts, stick, kerf = 1 / 8) => stick.reduce((sum, i) => sum + cuts[i] + kerf, -kerf);

test('every cut is placed once, no stick is overfilled, and the plan repeats', () => {
  fc.assert(
    fc.property(cutsOf(0, 40), fc.constantFrom(0, 1 / 8, 3 / 25.4), (cuts, kerf) => {
      const { sticks, lowerBound } = plan(cuts, 240, kerf);
      expect(sticks.flat().sort((a, b) => a - b)).toEqual([...cuts.keys()]);
      expect(Math.max(...sticks.map((stick) => used(cuts, stick, kerf)))).toBeLessThanOrEqual(240);
      expect(sticks.length).toBeGreaterThanOrEqual(lowerBound);
      expect(plan(cuts, 240, kerf).sticks).toEqual(sticks);
    }),
    { numRuns: 40 },
  );
});

test('on small lists the plan is the true fewest, and the bound never claims more', () => {
  const fewest = ([cut, ...rest], loads = []) =>
    cut === undefined
      ? loads.length
      : Math.min(
          fewest(rest, [...loads, cut]),
          ...loads.map((load, i) =>
            load + 1 / 8 + cut <= 252 ? fewest(rest, loads.with(i, load + 1 / 8 + cut)) : Infinity,
          ),
        );
  fc.assert(
    fc.property(cutsOf(1, 9), (cuts) => {
      const { sticks, lowerBound } = plan(cuts);
      expect(sticks).toHaveLength(fewest(cuts));
      expect(lowerBound).toBeLessThanOrEqual(sticks.length);
    }),
    { numRuns: 100 },
  );
});

test('long random lists meet the bound', () => {
  for (const cuts of fc.sample(cutsOf(30, 120), 12)) {
    const { sticks, lowerBound } = plan(cuts);
    expect(sticks).toHaveLength(lowerBound);
  }
});

test.each([
  [[119.9375, 119.9375], 240, 1 / 8, 1],
  [[120, 120], 240, 1 / 8, 2],
  [[240], 240, 1 / 8, 1],
  [Array(3).fill(1998 / 25.4), 6000 / 25.4, 3 / 25.4, 1],
  [Array(10).fill(100), 252, 1 / 8, 5],
])(
  'n pieces need n − 1 kerfs: %j from %d with a kerf of %d takes %d',
  (cuts, stick, kerf, count) => {
    const { sticks, lowerBound } = plan(cuts, stick, kerf);
    expect([sticks.length, lowerBound]).toEqual([count, count]);
  },
);

test('one long leftover is preferred to two short ones', () => {
  const cuts = [50, 40, 30, 20];
  expect(plan(cuts, 100, 0).sticks.map((stick) => used(cuts, stick, 0))).toEqual([100, 40]);
});

test('a cut longer than the stick is on none, and a length that is no length is refused', () => {
  expect(plan([300, 20])).toEqual({ sticks: [[1]], lowerBound: 1 });
  expect(() => plan([NaN])).toThrow(RangeError);
});

test('2,000 slivers are planned', () => {
  expect(plan(Array(2000).fill(1 / 16)).sticks).toHaveLength(2);
});
