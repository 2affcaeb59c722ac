import * as fc from 'fast-check';

import {
  formatInches,
  nearestStockAngle,
  offsetAtAngle,
  offsetInRun,
  rackAdvance,
  rollAngle,
  trueOffset,
} from '../../src/services/calc';
import { angle, tapeLength } from '../support/arbitraries';

test.each([
  [20, 90, '20″', '0″'],
  [10, 30, '20″', '17-5/16″'],
  [10, 22.5, '26-1/8″', '24-1/8″'],
  [20, 0.1, '11459-3/16″', '11459-1/8″'],
])('an offset of %d at %d° travels %s in a run of %s', (offset, angleDeg, travel, run) => {
  const { value } = offsetAtAngle(offset, angleDeg);
  expect([value.travel, value.run].map(formatInches)).toEqual([travel, run]);
});

test('one zero among set and roll is an offset, and two are none', () => {
  expect(offsetAtAngle(trueOffset(0, 16), 90).value).toMatchObject({ travel: 16, run: 0 });
  expect(offsetAtAngle(trueOffset(0, 0), 45).status).toBe('incomplete');
});

test('travel² = offset² + run², and the run gives the angle back', () => {
  fc.assert(
    fc.property(tapeLength, angle, (offset, angleDeg) => {
      const { travel, run } = offsetAtAngle(offset, angleDeg).value;
      expect((offset ** 2 + run ** 2) / travel ** 2).toBeCloseTo(1, 12);
      expect(offsetInRun(offset, run).value.angleDeg).toBe(angleDeg);
    }),
  );
});

test('a run of 0 is 90°, and a run too long for any angle says so', () => {
  expect(offsetInRun(12, 0).value).toMatchObject({ angleDeg: 90, travel: 12 });
  expect(offsetInRun(1, 12000).reason).toContain('Run is too long');
});

test.each([
  [33.7, 30],
  [38, 45],
  [5, 11.25],
  [80, 90],
  [20, 22.5],
])('the stock angle nearest %d° is %d°', (angleDeg, stock) => {
  expect(nearestStockAngle(angleDeg)).toBe(stock);
});

test('the roll angle is measured from plumb', () => {
  expect(rollAngle(12, 16)).toBeCloseTo(53.13, 2);
  expect([rollAngle(12, 0), rollAngle(0, 12)]).toEqual([0, 90]);
});

test('lines in a rack keep their spread through the offset', () => {
  fc.assert(
    fc.property(tapeLength, angle, (spread, angleDeg) => {
      const turn = (angleDeg * Math.PI) / 180;
      expect(rackAdvance(spread, angleDeg) * Math.sin(turn) + spread * Math.cos(turn)).toBeCloseTo(
        spread,
        8,
      );
    }),
  );
});
