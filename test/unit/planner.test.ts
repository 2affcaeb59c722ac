import * as fc from 'fast-check';

import { planInSteps, planSticks } from '../../src/services/cutlist';
import { STOCK_LISTS } from '../support/stockLists';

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
  expect(plan([300, 20])).toEqual({
    sticks: [[1]],
    from: [{ length: 252, drop: false }],
    lowerBound: 1,
    proven: true,
  });
  expect(() => plan([NaN])).toThrow(RangeError);
});

test('2,000 slivers are planned', () => {
  expect(plan(Array(2000).fill(1 / 16)).sticks).toHaveLength(2);
});

describe('real stock', () => {
  const planOf = (cuts, stock) => planSticks({ cuts, stick: 252, kerf: 1 / 8, ...stock });
  const pulled = ({ from }) => from.filter(({ drop }) => !drop).map(({ length }) => length);
  const total = (result) => pulled(result).reduce((sum, length) => sum + length, 0);
  const layout = (cuts, stock) => {
    const { sticks, from } = planOf(cuts, stock);
    return sticks
      .map(
        (stick, at) =>
          `${from[at].drop ? 'drop' : 'new'} ${from[at].length}: ${stick.map((i) => cuts[i])}`,
      )
      .sort();
  };

  /** Plans a list whose every cut fits, and checks that it can be sawn from that stock. */
  function sawable(cuts, stock) {
    const { stick, otherSticks = [], drops = [], trim = 0 } = stock;
    const result = planOf(cuts, stock);
    expect(result.sticks.flat().sort((a, b) => a - b)).toEqual([...cuts.keys()]);
    expect(result.from).toHaveLength(result.sticks.length);
    const rack = [...drops];
    result.from.forEach(({ length, drop }, at) => {
      expect(drop ? rack : [stick, ...otherSticks]).toContain(length);
      if (drop) rack.splice(rack.indexOf(length), 1);
      expect(used(cuts, result.sticks[at])).toBeLessThanOrEqual(drop ? length : length - trim);
    });
    expect(result.lowerBound).toBeLessThanOrEqual(pulled(result).length);
    return result;
  }

  /** Tries every cut on every stick. Infinity if some cut has no place. */
  function least(cuts, { stick, otherSticks, drops, trim }) {
    const place = ([cut, ...rest], rooms) =>
      cut === undefined
        ? 0
        : Math.min(
            ...rooms.map((room, i) =>
              cut <= room ? place(rest, rooms.with(i, room - cut - 1 / 8)) : Infinity,
            ),
            ...[stick, ...otherSticks].map((length) =>
              cut <= length - trim
                ? length + place(rest, [...rooms, length - trim - cut - 1 / 8])
                : Infinity,
            ),
          );
    return place(cuts, drops);
  }

  const stocks = fc.record({
    stick: fc.constantFrom(120, 240, 252),
    otherSticks: fc.subarray([96, 120, 288], { maxLength: 2 }),
    drops: fc.array(fc.noBias(fc.integer({ min: 10, max: 300 })), { maxLength: 4 }),
    trim: fc.constantFrom(0, 1.5),
  });

  test.each(STOCK_LISTS)('%s from %j takes %d″', (pieces, stock, inches) => {
    const cuts = pieces.split(', ').flatMap((piece) => {
      const [count, length] = piece.split(' × ').map(Number);
      return Array(count).fill(length);
    });
    const result = sawable(cuts, stock);
    expect([total(result), result.proven]).toEqual([inches, true]);
  });

  test('on small lists the plan pulls the true least, and proves it', () => {
    fc.assert(
      fc.property(cutsOf(0, 7), stocks, (cuts, stock) => {
        const inches = least(cuts, stock);
        fc.pre(inches < Infinity);
        const result = sawable(cuts, stock);
        expect([total(result), result.proven]).toEqual([inches, true]);
      }),
      { numRuns: 120, seed: 14 },
    );
  });

  test.each([
    ['the shortest drop that fits', [30], { drops: [100, 40, 20] }, ['drop 40: 30']],
    [
      'a drop, though a stick has room',
      [200, 30],
      { drops: [40] },
      ['drop 40: 30', 'new 252: 200'],
    ],
    [
      'each drop once',
      [40, 40, 40],
      { drops: [40, 40] },
      ['drop 40: 40', 'drop 40: 40', 'new 252: 40'],
    ],
    ['a drop as long as a stick', [200], { drops: [252] }, ['drop 252: 200']],
    [
      'two short sticks for one long',
      [110, 110],
      { otherSticks: [120] },
      ['new 120: 110', 'new 120: 110'],
    ],
    ['a longer stick for a long cut', [280], { otherSticks: [288] }, ['new 288: 280']],
    [
      'the trim once, with no kerf of its own',
      [125, 125.875],
      { trim: 1 },
      ['new 252: 125.875,125'],
    ],
    ['no trim from a drop', [252, 252], { trim: 1, drops: [252] }, ['drop 252: 252']],
    [
      'a drop for the cut that fits nothing else',
      [149, 150, 260],
      { drops: [300] },
      ['drop 300: 260', 'new 252: 149', 'new 252: 150'],
    ],
    [
      'drops for all such cuts, where best fit fails',
      [60, 45, 44, 39],
      { stick: 20, drops: [90, 100] },
      ['drop 100: 60,39', 'drop 90: 45,44'],
    ],
    ['nothing from a stick that is all trim', [10], { trim: 300 }, []],
  ])('takes %s', (_, cuts, stock, expected) => {
    expect(layout(cuts, stock)).toEqual(expected);
  });

  test('metric lengths come back as they went in', () => {
    const [stick, drop] = [6000 / 25.4, 1234.5 / 25.4];
    expect(planOf([drop, 100], { stick, drops: [drop] }).from).toEqual([
      { length: drop, drop: true },
      { length: stick, drop: false },
    ]);
  });

  test.each([{ drops: [-1] }, { otherSticks: [Infinity] }, { trim: NaN }])(
    '%p is refused',
    (stock) => {
      expect(() => planOf([10], stock)).toThrow(RangeError);
    },
  );

  test('2,000 cuts are planned on 100 drops and four stick lengths', () => {
    const cuts = fc.sample(pipeCut, { numRuns: 2000, seed: 1 });
    const drops = fc.sample(pipeCut, { numRuns: 100, seed: 2 });
    sawable(cuts, {
      stick: 252,
      otherSticks: [120, 6000 / 25.4, 240],
      drops,
      trim: 1,
    });
  });

  test('plans that take turns, step by step, come out as they do alone', () => {
    const requests = fc
      .sample(fc.tuple(cutsOf(20, 30), stocks), { numRuns: 3, seed: 3 })
      .map(([cuts, stock]) => ({ cuts, kerf: 1 / 8, ...stock }));
    const runs = requests.map(planInSteps);
    let steps = runs.map((run) => run.next());
    while (steps.some(({ done }) => !done))
      steps = steps.map((step, i) => (step.done ? step : runs[i].next()));
    expect(steps.map(({ value }) => value)).toEqual(requests.map(planSticks));
  });
});
