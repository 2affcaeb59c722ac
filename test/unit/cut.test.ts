import * as fc from 'fast-check';

import { cutLength, formatLength, offsetAtAngle, writeEquation } from '../../src/services/calc';
import { between, INCHES, MM, tapeLength } from '../support/arbitraries';

const cut = (travel, a, b, gap = 0) => cutLength(travel, { takeout: a, gap }, { takeout: b, gap });

test.each([
  [4, 3, 3],
  [offsetAtAngle(3, 30).value.travel, 3, 3],
  [4.4, 1.1, 3.3],
  [6.03, 3, 3],
])('travel %d less %d and %d leaves no pipe', (travel, a, b) => {
  expect(cut(travel, a, b).reason).toBe('Takeouts exceed travel');
});

test('an empty takeout is not taken as 0', () => {
  expect(cutLength(40, { takeout: 3, gap: 0 }, null).status).toBe('incomplete');
});

test.each([
  [[42.5, 3, 3], INCHES, '42-1/2 − 3 − 3 = 36-1/2″'],
  [[28.2843, 1.375, 1.375, 1 / 8], INCHES, '28-5/16 − 1-3/8 − 1-3/8 − 1/8 − 1/8 = 25-5/16″'],
  [[24, 3, 3, 3 / 32], INCHES, '24 − 3 − 3 − 3/32 − 3/32 = 17-13/16″'],
  [[10.02, 1.04, 1.04], INCHES, '10.02 − 1.04 − 1.04 ≈ 7-15/16″'],
  [[707.107 / 25.4, 1.375, 1.375, 3 / 25.4], MM, '707 − 35 − 35 − 3 − 3 = 631 mm'],
])('%j is written out', (terms, display, equation) => {
  expect(writeEquation(cut(...terms).value, display)).toBe(equation);
});

test('every equation adds up as printed', () => {
  const valueOf = (term) =>
    term
      .split('-')
      .map((part) => part.split('/').map(Number))
      .reduce((sum, [top, bottom = 1]) => sum + top / bottom, 0);
  const takeout = fc.oneof(
    between(0, 9),
    fc.nat(150).map((count) => count / 16),
  );
  const gap = fc.constantFrom(0, 1 / 16, 3 / 32, 0.1, 3 / 25.4);
  fc.assert(
    fc.property(
      fc.oneof(tapeLength, between(0, 500)),
      takeout,
      takeout,
      gap,
      fc.constantFrom(INCHES, MM),
      (extra, a, b, eachGap, display) => {
        const [terms, sign, answer] = writeEquation(
          cut(20 + extra, a, b, eachGap).value,
          display,
        ).split(/ ([=≈]) /);
        const sum = terms
          .split(' − ')
          .map(valueOf)
          .reduce((rest, term) => rest - term);
        if (sign === '=') expect(sum).toBe(valueOf(answer.replace(/″| mm/, '')));
        else expect(formatLength(display === MM ? sum / 25.4 : sum, display)).toBe(answer);
      },
    ),
  );
});
