import * as fc from 'fast-check';

import { findDrop, findGrade, findRun, formatGrade, formatInches } from '../../src/services/calc';
import { between, tapeLength } from '../support/arbitraries';

test.each([
  [240, 0.25, '5″'],
  [450, 0.25, '9-3/8″'],
  [98, 0.9375, '7-11/16″'],
])('a run of %d at %d in/ft drops %s', (run, inPerFt, drop) => {
  expect(formatInches(findDrop(run, inPerFt).value.drop)).toBe(drop);
});

test.each([
  [120, 1.25, ['1/8 in/ft', '1.04%', '1:96']],
  [1200, 10, ['0.100 in/ft', '0.83%', '1:120']],
  [10, 10, ['12 in/ft', '100.00%', '1:1']],
  [10, 0, ['0 in/ft', '0.00%', 'Level']],
])('a run of %d dropping %d is %j', (run, drop, texts) => {
  const { inPerFt } = findGrade(run, drop).value;
  expect(['inPerFt', 'percent', 'ratio'].map((unit) => formatGrade(inPerFt, unit))).toEqual(texts);
});

test('impossible slopes name their cause', () => {
  expect(findDrop(0, 0.25).reason).toBe('Enter a run greater than 0');
  expect(findGrade(0, 1).reason).toBe('Enter a run greater than 0');
  expect(findGrade(10, 11).reason).toContain('Drop is more than the run');
  expect(findRun(5, 0).reason).toContain('a level line never drops');
  expect(findRun(5, 1e-9).reason).toContain('too flat');
});

test('the three directions agree', () => {
  fc.assert(
    fc.property(tapeLength, between(0.01, 12), (run, inPerFt) => {
      const { drop } = findDrop(run, inPerFt).value;
      expect(findGrade(run, drop).value.inPerFt).toBeCloseTo(inPerFt, 9);
      expect(findRun(drop, inPerFt).value.run).toBeCloseTo(run, 7);
    }),
  );
});
