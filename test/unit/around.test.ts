import * as fc from 'fast-check';

import { backToBackAngle, cutLength, jumpOver, radians } from '../../src/services/calc';
import { RACK } from '../../src/services/calculators';
import { FRESH_RECORDS, freshCalculator, NO_PIPE } from '../../src/services/records';
import { between } from '../support/arbitraries';

const { cos, hypot, max, sin, tan } = Math;

test('a jump-over keeps its clearance, bends included, and its top can be cut', () => {
  const obstacle = fc.record({
    height: between(1, 60),
    width: between(0.5, 60),
    clearance: between(0, 6),
    round: fc.boolean(),
  });
  const elbow = fc.record({
    takeout: between(0.1, 18),
    gap: fc.constantFrom(0, 1 / 8),
    depth: fc.constantFrom(0, 1.5),
  });
  fc.assert(
    fc.property(obstacle, between(0.6, 13), between(10, 90), elbow, (thing, od, angleDeg, end) => {
      const { offset, run, top, start, travel } = jumpOver(thing, od, angleDeg, end).value;
      fc.pre(cutLength(travel, end, end).status === 'ok');
      const [angle, half] = [radians(angleDeg), thing.width / 2];
      const radius = end.takeout / tan(angle / 2);
      // The center line's near half, with the obstacle's middle at x = 0. A square one has no bottom.
      const first = -start - (thing.round ? 0 : half);
      const points = Array.from({ length: 41 }, (_, i) => i / 40).flatMap((share) => {
        const [along, turned] = [end.takeout + (travel - 2 * end.takeout) * share, angle * share];
        return [
          [first - end.takeout + radius * sin(turned), radius * (1 - cos(turned))],
          [first + along * cos(angle), along * sin(angle)],
          [first + run + end.takeout - radius * sin(turned), offset - radius * (1 - cos(turned))],
          [(first + run + end.takeout) * share, offset],
        ];
      });
      const gapTo = ([x, y]) =>
        thing.round
          ? hypot(x, y - thing.height + half) - half
          : hypot(max(0, -x - half), max(0, y - thing.height));
      expect(first + run).toBeCloseTo(-top / 2, 9);
      expect(Math.min(...points.map(gapTo)) - od / 2).toBeCloseTo(thing.clearance, 7);
      expect(cutLength(top, end, end).status).toBe('ok');
    }),
    { numRuns: 300 },
  );
});

test('two elbows back to back make their offset, up to two whole 90s', () => {
  fc.assert(
    fc.property(
      between(0.1, 80),
      between(1, 36),
      fc.constantFrom(0, 1 / 8),
      (offset, radius, gap) => {
        const angle = backToBackAngle(offset, radius, gap);
        if (offset > 2 * radius + gap) expect(angle).toBeNull();
        else
          expect(2 * radius * (1 - cos(radians(angle))) + gap * sin(radians(angle))).toBeCloseTo(
            offset,
            7,
          );
      },
    ),
  );
});

function rack(inputs, sizes = ['4', '6']) {
  const fresh = freshCalculator('rack', 45);
  return {
    ...FRESH_RECORDS,
    pipe: { ...NO_PIPE, size: '2', rootGap: 1 / 8 },
    rack: { ...fresh, sizes, inputs: { ...fresh.inputs, offset: 18, spread: 10, ...inputs } },
  };
}

test('a rack’s lines start and end level, each cut for its own elbows', () => {
  expect(
    RACK.pieces(rack({ leadIn: 24, leadOut: 30, spread3: 12 })).map(({ length }) => length),
  ).toEqual([22.4375, 22.5, 28.5, 20.1875, 25.5, 23.25, 17.6875, 29.25, 17]);
});

test('lines that would touch, or a lead too short, list nothing', () => {
  expect(RACK.worked(rack({ spread: 5.5625 })).touching).toBe(
    'Lines 2 and 3 would touch. Their spread must be over 5-9/16″',
  );
  expect([rack({ spread: 5 }), rack({ leadOut: 10 })].flatMap(RACK.pieces)).toEqual([]);
});
