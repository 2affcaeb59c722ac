import { cutLength } from '../../src/services/calc';
import {
  clearCut,
  deletePiece,
  EMPTY_LIST,
  groupByPipe,
  holdPlans,
  layOut,
  planHeadline,
  planSticks,
  requestFor,
  restorePiece,
  savePiece,
  tickPiece,
} from '../../src/services/cutlist';
import { pieceFrom } from '../../src/services/solvers';
import { INCHES, MM } from '../support/arbitraries';

const draft = (more) => ({
  name: '',
  length: 100,
  quantity: 1,
  pipe: { family: 'butt-weld', size: '2' },
  ends: '',
  equation: '',
  ...more,
});
const listOf = (...drafts) =>
  drafts.reduce((list, more) => savePiece(list, draft(more)).value, EMPTY_LIST);
const plannedCuts = (list) => groupByPipe(list).map((group) => requestFor(group).cuts);

test.each([
  [INCHES, 25.3125],
  [MM, 642 / 25.4],
])('a piece keeps its length as displayed in %j', (display, length) => {
  const end = { takeout: 1.5, gap: 0 };
  expect(
    pieceFrom(cutLength(28.2843, end, end).value, { pipe: null, fittings: [] }, display).length,
  ).toBe(length);
});

test('sizes and families never share a stick', () => {
  const list = listOf(
    { length: 1 },
    { length: 2, pipe: { family: 'pvc-dwv', size: '2' } },
    { length: 3, pipe: { family: 'butt-weld', size: '3' } },
    { length: 4 },
  );
  expect(plannedCuts(list)).toEqual([[1, 4], [3], [2]]);
});

test('a plan starts from the uncut pieces, holds through ticks and renames, and starts over on a new piece', () => {
  let list = listOf({ length: 10 }, { length: 20 }, { length: 30 });
  list = holdPlans(tickPiece(list, list.pieces[0], true));
  expect(plannedCuts(list)).toEqual([[20, 30]]);
  list = tickPiece(list, list.pieces[1], true);
  list = savePiece(list, draft({ number: 3, length: 30, name: 'Riser' })).value;
  list = savePiece(list, draft({ pipe: null })).value;
  expect(plannedCuts(list)).toEqual([[20, 30], [100]]);
  expect(plannedCuts(savePiece(list, draft({ length: 40 })).value)).toEqual([[30, 40], [100]]);
});

test('"fewest possible" is said only at the bound', () => {
  const [group] = groupByPipe(listOf({ quantity: 2 }));
  expect(planHeadline(layOut(group, planSticks(requestFor(group))))).toBe(
    'Pull 1 stick, fewest possible',
  );
  expect(planHeadline(layOut(group, { sticks: [[0], [1]], lowerBound: 1 }))).toBe('Pull 2 sticks');
});

test.each([
  [{ quantity: 3 }, 'has room for 2 pieces'],
  [{ quantity: 1e12 }, 'has room for 2 pieces'],
  [{ quantity: 1.5 }, 'whole number'],
  [{ length: 0.01 }, 'greater than 0'],
  [{ length: 12001 }, 'at most 12,000″'],
  [{ name: 'x'.repeat(61) }, 'at most 60'],
])('with 1,998 pieces listed, %j is refused', (more, cause) => {
  expect(savePiece(listOf({ quantity: 1998 }), draft(more)).reason).toContain(cause);
});

test('clearing removes only the copies that were cut', () => {
  const list = listOf({ quantity: 3 });
  expect(clearCut(tickPiece(list, list.pieces[0], true, 1)).pieces[0].copies).toEqual([
    'uncut',
    'uncut',
  ]);
});

test('a deleted number is not reused, and undo never replaces another piece', () => {
  const list = listOf({}, { name: 'Gone' });
  const gone = list.pieces[1];
  const later = savePiece(deletePiece(list, gone), draft()).value;
  expect(restorePiece(later, gone).value.pieces.map(({ number }) => number)).toEqual([1, 2, 3]);
  expect(restorePiece(listOf({}, {}), gone).value.pieces.map(({ name }) => name)).toEqual([
    '',
    '',
    'Gone',
  ]);
});
