import * as fc from 'fast-check';

import { cutLength } from '../../src/services/calc';
import {
  addPieces,
  clearCut,
  deletePieces,
  EMPTY_LIST,
  firstStock,
  groupByPipe,
  leftOf,
  listAsText,
  movePieces,
  needsPlanning,
  planHeadline,
  savePiece,
  setStock,
  tick,
  unplacedOf,
} from '../../src/services/cutlist';
import { pieceFrom } from '../../src/services/solvers';
import { INCHES, MM } from '../support/arbitraries';
import { draft, listOf, planned, STOCK } from '../support/lists';

const KEY = 'butt-weld|2';
const groupOf = (list) => groupByPipe(list, STOCK)[0];
const saw = (list, number, sawn = true) => tick(list, number, sawn, STOCK);
const sticksOf = (list) =>
  groupOf(list).sticks.map(({ cuts }) => cuts.map((cut) => `${cut.length}${cut.sawn ? '✓' : ''}`));

test.each([
  [INCHES, 25.3125],
  [MM, 642 / 25.4],
])('a piece keeps its length as displayed in %j', (display, length) => {
  const end = { takeout: 1.5, gap: 0 };
  expect(
    pieceFrom(cutLength(28.2843, end, end).value, { pipe: null, ends: [] }, display).length,
  ).toBe(length);
});

test('pipes that differ in any way never share a stick', () => {
  const { pipe } = draft();
  const list = listOf(
    ...[{}, { family: 'pvc-dwv' }, { size: '3' }, { schedule: '80' }, { material: 'A106' }].map(
      (more) => ({ pipe: { ...pipe, ...more } }),
    ),
    { pipe: { ...pipe, material: 'a106' } },
  );
  expect(
    groupByPipe(list, STOCK)
      .map(({ pieces }) => pieces.length)
      .sort(),
  ).toEqual([1, 1, 1, 1, 2]);
});

test('a started stick is remembered, and a new piece goes in a leftover', () => {
  const started = saw(
    planned(listOf({ length: 140, quantity: 2 }, { length: 90, quantity: 2 })),
    1,
  );
  const list = planned(savePiece(started, draft({ length: 6 })).value);
  expect(sticksOf(list)).toHaveLength(2);
  expect(sticksOf(list)[0][0]).toBe('140✓');
  expect(planHeadline(groupOf(list))).toBe('Pull 1 stick, fewest possible');
});

test('putting one piece back leaves the other sawn sticks as they are', () => {
  let list = planned(listOf(...[140, 95, 120, 100, 99].map((length) => ({ length }))));
  list = planned(saw(list, 5));
  const other = groupOf(list).sticks.find(({ cuts }) => !cuts.some(({ sawn }) => sawn));
  list = other.cuts.reduce((now, { number }) => saw(now, number), list);
  const sawn = groupOf(list).sticks.find(({ number }) => number === other.number);
  expect(groupOf(planned(saw(list, 5, false))).sticks).toContainEqual(sawn);
});

test.each([
  [{ length: 36 }, 0],
  [{ pipe: { family: 'butt-weld', size: '6' } }, 0],
  [{ name: 'Riser' }, 1],
])('a cut 30″ piece edited to %j has %i cut', (change, cut) => {
  const list = saw(planned(listOf({ length: 30 })), 1);
  expect(savePiece(list, { ...list.pieces[0], ...change }).value.pieces[0].cut).toBe(cut);
});

test('a tick starts its stick though no plan was seen, and a schedule added later keeps both', () => {
  const list = saw(listOf({ length: 140 }, { length: 90 }), 1);
  const named = movePieces(list, new Set([1, 2]), { ...draft().pipe, schedule: '40' });
  expect([list, named].map(sticksOf)).toEqual([[['140✓', '90']], [['140✓', '90']]]);
});

test('whatever is done to a list, what was sawn stays on its stick, and every stick can be cut', () => {
  const nth = fc.nat(20);
  const length = fc.integer({ min: 16, max: 3200 }).map((n) => n / 16);
  const at = (list, i) => list.pieces[i % list.pieces.length] ?? draft();
  const action = fc.oneof(
    fc.tuple(length, fc.integer({ min: 1, max: 4 })).map(
      ([length, quantity]) =>
        (list) =>
          savePiece(list, draft({ length, quantity })).value,
    ),
    { weight: 3, arbitrary: nth.map((i) => (list) => saw(list, at(list, i).number)) },
    fc.tuple(nth, length).map(
      ([i, length]) =>
        (list) =>
          savePiece(list, { ...at(list, i), length }).value,
    ),
    nth.map((i) => (list) => deletePieces(list, new Set([at(list, i).number]))),
    fc.tuple(fc.array(length, { maxLength: 3 }), fc.constantFrom(0, 1)).map(
      ([drops, trim]) =>
        (list) =>
          setStock(list, KEY, { ...STOCK, drops, trim }, STOCK),
    ),
  );
  const sawnOf = ({ plans }) =>
    (plans[KEY]?.sticks ?? []).flatMap((stick) =>
      stick.cuts.filter(({ sawn }) => sawn).map((cut) => `${cut.length} from ${stick.number}`),
    );
  fc.assert(
    fc.property(fc.array(action, { minLength: 10, maxLength: 25 }), (actions) => {
      actions.reduce((before, act) => {
        const list = planned(act(before));
        expect(sawnOf(list)).toEqual(expect.arrayContaining(sawnOf(before)));
        for (const group of groupByPipe(list, STOCK)) {
          expect(unplacedOf(group)).toEqual([]);
          for (const stick of group.sticks)
            expect(leftOf({ ...stick, length: stick.length + stick.kerf + 1e-6 })).toBeGreaterThan(
              0,
            );
        }
        return list;
      }, EMPTY_LIST);
    }),
    { numRuns: 60 },
  );
});

test('only a pipe that changed is planned again, and a tick or a new name changes none', () => {
  const list = planned(listOf({}, { pipe: null }, { length: 20 }));
  const stale = (changed) => groupByPipe(changed, STOCK).map(needsPlanning);
  expect(stale(saw(list, 1))).toEqual([false, false]);
  expect(stale(savePiece(list, draft({ number: 1, name: 'Riser' })).value)).toEqual([false, false]);
  expect(stale(savePiece(list, draft({ pipe: null })).value)).toEqual([false, true]);
  expect(stale(movePieces(list, new Set([2]), draft().pipe))).toEqual([true]);
});

test('the plan uses the drops, and is copied with what is worth keeping', () => {
  const list = setStock(
    listOf({ length: 230 }, { length: 30 }),
    KEY,
    { ...STOCK, drops: [48] },
    STOCK,
  );
  expect(
    listAsText('', groupByPipe(planned(list), STOCK), INCHES, true)
      .split('\n')
      .slice(3, 7),
  ).toEqual([
    "From 20' sticks · 1/8″ kerf · 48″ drops",
    'Pull 1 stick, fewest possible',
    "Stick 1 (20'): #1 230″, 9-7/8″ left, scrap",
    'Stick 2 (48″ drop): #2 30″, 17-7/8″ left, keep it',
  ]);
});

test('in millimeters the stock is 6 m with a 3 mm kerf, and ends read in millimeters', () => {
  const list = listOf({ ends: 'LR 45 · 1/8″ gap, both ends' });
  const text = listAsText('', groupByPipe(planned(list, firstStock(MM)), firstStock(MM)), MM, true);
  expect(text).toContain('From 6 m sticks · 3 mm kerf');
  expect(text).toContain('#1: 2540 mm (LR 45 · 3.2 mm gap, both ends)');
});

test.each([
  [{ quantity: 1.5 }, 'whole number'],
  [{ length: 0.01 }, 'greater than 0'],
  [{ length: 12001 }, 'at most 12,000″'],
  [{ name: 'x'.repeat(61) }, 'at most 60'],
])('%j is refused', (more, cause) => {
  expect(savePiece(EMPTY_LIST, draft(more)).reason).toContain(cause);
});

test('clearing removes only what was cut, and a finished pipe’s leftover becomes a drop', () => {
  const once = saw(planned(listOf({ quantity: 2 })), 1);
  expect(clearCut(once).pieces).toMatchObject([{ quantity: 1, cut: 0 }]);
  expect(clearCut(saw(once, 1))).toMatchObject({
    pieces: [],
    stock: { [KEY]: { drops: [39.75] } },
  });
});

test('a deleted number is not reused, and undo never replaces another piece', () => {
  const list = listOf({}, { name: 'Gone' });
  const gone = list.pieces[1];
  const later = savePiece(deletePieces(list, new Set([2])), draft()).value;
  expect(addPieces(later, [gone]).pieces.map(({ number }) => number)).toEqual([1, 2, 3]);
  expect(addPieces(listOf({}, {}), [gone]).pieces.map(({ name }) => name)).toEqual([
    '',
    '',
    'Gone',
  ]);
});
