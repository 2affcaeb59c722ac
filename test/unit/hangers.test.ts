import { findDrop, hangerRows } from '../../src/services/calc';
import { hangersAsText } from '../../src/services/solvers';
import { INCHES } from '../support/arbitraries';

const rowsOf = (run, spacing) => hangerRows(findDrop(run, 0.25).value, spacing);

test('a hanger that falls on the end is not listed twice', () => {
  expect(rowsOf(96, 48).value).toEqual([
    { hanger: 1, along: 48, drop: 1 },
    { hanger: null, along: 96, drop: 2 },
  ]);
  expect(rowsOf(3600 / 25.4, 1200 / 25.4).value).toHaveLength(3);
});

test('a start height turns drops into heights', () => {
  const table = { rows: rowsOf(120, 48).value, start: { value: 120, feet: true } };
  expect(hangersAsText(table, INCHES).split('\n')).toEqual([
    'Height at each hanger, from the high end',
    "Hanger 1 at 4'-0″: 9'-11″",
    "Hanger 2 at 8'-0″: 9'-10″",
    "End at 10'-0″: 9'-9-1/2″",
  ]);
});

test('the table stops at 500 rows', () => {
  expect(rowsOf(500, 1).value).toHaveLength(500);
  expect(rowsOf(500.5, 1).reason).toContain('wider spacing');
  expect(rowsOf(500, 0).reason).toBe('Enter a spacing greater than 0');
});
