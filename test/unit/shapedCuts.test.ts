import * as fc from 'fast-check';

import {
  branchOrdinate,
  holeEdge,
  miter,
  miterOrdinate,
  stationAngles,
  wrapTakeout,
} from '../../src/services/calc';
import { tilesOf } from '../../src/services/print';
import { freshCalculator, NO_PIPE } from '../../src/services/records';
import {
  branchLength,
  branchWrap,
  holeWrap,
  miterWrap,
  solveBranch,
  solveElbow,
  solveMiter,
} from '../../src/services/solvers';
import { INCHES, angle, between } from '../support/arbitraries';

const stations = fc.constantFrom(4, 8, 16, 32);
const { sin, cos, tan, hypot, PI } = Math;

test('every point of a branch cut, measured from the crotch toward the header, lies on both cylinders', () => {
  fc.assert(
    fc.property(
      between(0.8, 24),
      fc.oneof(fc.constant(1), between(0.05, 0.999)),
      between(15, 90),
      stations,
      (headerOd, share, angleDeg, count) => {
        const [R, r, lean] = [headerOd / 2, (headerOd * share) / 2, (angleDeg * PI) / 180];
        // The header lies along x, and the branch rises toward +x, so the crotch is on its +x side.
        const axis = [cos(lean), 0, sin(lean)];
        const toCrotch = [sin(lean), 0, -cos(lean)];
        const saddle = { headerOd, branchDiameter: 2 * r, angleDeg };
        const wrapLine = wrapTakeout(saddle);
        const ordinates = stationAngles(count).map(branchOrdinate(saddle));
        const misses = ordinates.flatMap((ordinate, i) => {
          const round = (2 * PI * i) / count;
          const [x, , z] = axis.map(
            (along, k) => along * (wrapLine - ordinate) + toCrotch[k] * r * cos(round),
          );
          const y = r * sin(round);
          const hole = holeEdge(saddle)(round);
          return [
            hole.along - x,
            R * sin(hole.around / R) - y,
            hypot(y, z) - R,
            hypot(y, x * axis[2] - z * axis[0]) - r,
            Math.min(ordinate, 0),
          ];
        });
        expect([ordinates.length, ordinates[0]]).toEqual([count, 0]);
        expect(Math.max(...misses.map(Math.abs))).toBeLessThan(1e-9);
      },
    ),
  );
});

test('every point of a miter lies in the one plane that halves its share of the turn', () => {
  fc.assert(
    fc.property(
      between(0.8, 24),
      angle,
      fc.integer({ min: 1, max: 6 }),
      stations,
      (od, turnDeg, welds, count) => {
        const { value } = miter({ od, turnDeg, welds, radius: 1000 });
        const tilt = (turnDeg * PI) / 180 / welds / 2;
        const misses = stationAngles(count)
          .map(miterOrdinate(value))
          .map(
            (along, i) =>
              along * cos(tilt) + (od / 2) * (cos((2 * PI * i) / count) - 1) * sin(tilt),
          );
        expect(Math.max(...misses.map(Math.abs))).toBeLessThan(1e-9);
        if (welds > 1)
          expect(value.pieces.middle.short).toBeCloseTo(2 * (1000 - od / 2) * tan(tilt), 9);
      },
    ),
  );
});

test('a radius too tight to build is refused with the reason', () => {
  expect(miter({ od: 6.625, turnDeg: 90, welds: 2, radius: 3 }).reason).toContain(
    'cuts would cross',
  );
  expect(miter({ od: 6.625, turnDeg: 90, welds: 6, radius: 3.35 }).reason).toContain(
    'no pipe is left',
  );
  expect(miter({ od: 6.625, turnDeg: 90, welds: 1, radius: 3 }).status).toBe('ok');
});

const header = (size, family = 'butt-weld') => ({ ...NO_PIPE, family, size });

test.each([
  [{ branchSize: '6' }, header('4'), 'larger than its header'],
  [{ branchSize: '4', schedule: '160' }, header('3'), 'larger than its header'],
  [{ branchSize: '22', schedule: '40' }, header('24'), 'no wall listed'],
  [
    { branchSize: '2', schedule: 'measured', wallFor: 'butt-weld 2', inputs: { wall: 2 } },
    header('4'),
    'less than half',
  ],
  [{ branchSize: '2', angleDeg: 14 }, header('4'), 'from 15° to 90°'],
  [{ branchSize: '2' }, header('4', 'press'), 'No diameter is listed for press'],
])('a branch of %j on %j is refused', (state, pipe, cause) => {
  expect(solveBranch({ ...freshCalculator('branch', 45), ...state }, pipe).reason).toContain(cause);
});

test.each([
  ['inside', 3.068],
  ['outside', 3.5],
])('a 3″ branch laid out on its %s diameter is %d across', (laidOutOn, diameter) => {
  const { value } = solveBranch(
    { ...freshCalculator('branch', 45), branchSize: '3', laidOutOn },
    header('4'),
  );
  expect(value.branchDiameter).toBeCloseTo(diameter, 9);
});

test('only a butt-weld elbow can be cut', () => {
  expect(solveElbow(freshCalculator('elbow', 30), header('2', 'pvc-dwv')).reason).toContain(
    'butt-weld',
  );
});

const branchOf = (size, pipe, more = {}) => {
  const fresh = freshCalculator('branch', 45);
  return solveBranch(
    { ...fresh, branchSize: size, ...more, inputs: { ...fresh.inputs, ...more.inputs } },
    pipe,
  );
};

test('a branch gives its takeout, its true depth, and its length less the root gap', () => {
  const { value } = branchOf('3', { ...header('4'), rootGap: 1 / 8 }, { inputs: { length: 24 } });
  expect(value.takeout).toBeCloseTo(4.716, 3);
  expect(branchLength(value)).toBeCloseTo(24 - 4.716 - 0.177 + 3.069, 2);
  expect(Math.round(16 * branchOf('12', header('12'), { stations: 4 }).value.depth) / 16).toBe(
    12.875,
  );
});

test('the hole for 8″ on 12″ reaches 109.5 mm each way', () => {
  const { around } = holeWrap(branchOf('8', header('12'), { angleDeg: 90 }).value, INCHES);
  expect(around(PI / 2) * 25.4).toBeCloseTo(109.5, 1);
});

test('a measured wall holds for its own pipe only', () => {
  const measured = { schedule: 'measured', wallFor: 'copper 1', inputs: { wall: 0.05 } };
  expect(branchOf('1', header('2', 'copper'), measured).value.branchDiameter).toBeCloseTo(1.025, 9);
  expect([
    branchOf('2', header('2', 'copper'), measured),
    branchOf('1', header('2'), measured),
  ]).toEqual(Array(2).fill({ status: 'incomplete' }));
});

test('a miter’s marks give its radius, and its pieces less the root gap', () => {
  const { value } = solveMiter(
    { ...freshCalculator('miter', 90), welds: 2 },
    { ...header('6'), rootGap: 1 / 8 },
  );
  expect(miterWrap(value, INCHES).facts.slice(0, 3)).toEqual([
    '2 welds · cut angle 22.5° · radius 9″ · 1/8″ gap',
    '2 ends: 5-1/16″ long, 3-11/16″ center, 2-5/16″ short',
    '1 middle: 10-1/16″ long, 7-5/16″ center, 4-9/16″ short',
  ]);
});

test('a template leaves out pages of scrap, and stands upright where that takes fewer', () => {
  const { tiles } = tilesOf(
    branchWrap(branchOf('24', header('24'), { angleDeg: 30 }).value, INCHES),
    'letter',
  );
  const [rows, columns] = ['row', 'column'].map(
    (key) => new Set(tiles.map((tile) => tile[key])).size,
  );
  expect(tiles.length).toBeLessThan(rows * columns * 0.9);
  expect(
    tilesOf(branchWrap(branchOf('1-1/2', header('4'), { angleDeg: 15 }).value, INCHES), 'letter'),
  ).toMatchObject({ turned: false, tiles: [{}] });
});
