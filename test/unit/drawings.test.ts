import * as fc from 'fast-check';

import {
  answerOf,
  cutElbow,
  cutLength,
  findDrop,
  jumpOver,
  miter,
  offsetAtAngle,
  STATION_COUNTS,
  trueOffset,
} from '../../src/services/calc';
import { fitEnd, FITTING_CODES, STEEL_PIPES } from '../../src/services/catalog';
import * as drawing from '../../src/services/drawing';
import { NO_PIPE } from '../../src/services/records';
import { branchWrap, holeWrap } from '../../src/services/solvers';
import { SIZE } from '../../src/services/theme';
import { angle, between, display, INCHES, tapeLength } from '../support/arbitraries';
import { labelFaults } from '../support/labelFaults';
import { NONSENSE } from '../support/nonsense';
import { stackOf } from '../support/parts';
import { anySpool, work } from '../support/spools';

const from = (...parts) => {
  const make = parts.pop();
  return fc.tuple(...parts).map((values) => make(...values));
};
const orZero = fc.oneof(fc.constant(0), tapeLength);
const offset = from(tapeLength, angle, (inches, angleDeg) => offsetAtAngle(inches, angleDeg).value);
const steel = fc.constantFrom(...STEEL_PIPES);
const fitting = fc.option(
  fc
    .constantFrom(...FITTING_CODES, 'WN150 globe:150 WN150 REDUCER::8 TEE')
    .map((words) => fitEnd(stackOf(words), { pipe: { ...NO_PIPE, size: '4' }, saved: [] }).parts),
  { nil: undefined },
);
const branch = from(steel, steel, between(15, 90), (a, b, angleDeg) => {
  const [small, large] = a.od < b.od ? [a, b] : [b, a];
  return {
    header: large,
    toWrapLine: {},
    headerOd: large.od,
    pipe: small,
    branchOd: small.od,
    branchDiameter: small.od,
    angleDeg,
    laidOutOn: 'outside',
  };
});

const fitUp = fc.record({ joint: fc.constantFrom('butt-weld', 'socket', 'threaded', 'grooved') });
const turn = fc.record({ falls: fc.boolean(), left: fc.boolean() });
const stations = fc.constantFrom(...STATION_COUNTS);

const DRAWINGS = {
  rolling: from(orZero, orZero, angle, fitUp, turn, display, (set, roll, angleDeg, ...rest) => {
    const job = answerOf(offsetAtAngle(trueOffset(set, roll), angleDeg));
    return drawing.drawRolling(job && { ...job, set, roll }, ...rest);
  }),
  simple: from(fc.option(offset), fitUp, turn, display, drawing.drawSimple),
  rack: from(
    offset,
    tapeLength.map((spread) => [2, 4, 6].map((od, i) => ({ od, across: i * spread }))),
    fitUp.map(({ joint }) => joint),
    turn,
    display,
    drawing.drawRack,
  ),
  jump: from(
    fc.record({
      height: tapeLength,
      width: tapeLength,
      clearance: between(0, 9),
      round: fc.boolean(),
    }),
    steel,
    angle,
    fitUp,
    display,
    (obstacle, { od }, angleDeg, ...rest) =>
      drawing.drawJump(
        jumpOver(obstacle, od, angleDeg, { takeout: od, gap: 0 }).value,
        obstacle.round,
        ...rest,
      ),
  ),
  hole: from(branch, display, (job, shown) => drawing.drawHoleGuide(holeWrap(job, shown), 16)),
  grade: from(
    orZero,
    between(0, 12),
    fc.constantFrom('inPerFt', 'ratio'),
    display,
    (run, inPerFt, unit, shown) => drawing.drawGrade(answerOf(findDrop(run, inPerFt)), unit, shown),
  ),
  cut: from(orZero, orZero, orZero, fitting, fitting, display, (length, a, b, endA, endB, shown) =>
    drawing.drawCut(
      answerOf(cutLength(length + a + b, { takeout: a, gap: 0 }, { takeout: b, gap: 0 })),
      [endA, endB],
      shown,
    ),
  ),
  elbow: from(steel, between(0.75, 1.8), angle, display, ({ od }, ratio, angleDeg, shown) =>
    drawing.drawElbow(cutElbow({ od, radius: od * ratio, angleDeg }), shown),
  ),
  miter: from(
    steel,
    angle,
    fc.integer({ min: 1, max: 6 }),
    tapeLength,
    display,
    ({ od }, turnDeg, welds, radius, shown) =>
      drawing.drawMiter(answerOf(miter({ od, turnDeg, welds, radius })), 16, shown),
  ),
  spool: from(anySpool, fc.nat(3), display, (spool, corner, shown) =>
    drawing.drawSpool(work(spool), corner, shown),
  ),
  branch: from(fc.option(branch), stations, display, drawing.drawBranch),
  wrap: from(branch, display, (job, shown) => drawing.drawWrapGuide(branchWrap(job, shown), 32)),
};

const frame = fc.oneof(
  fc.constant({ width: 300, height: SIZE.diagram }),
  fc.record({
    width: fc.integer({ min: 300, max: 760 }),
    height: fc.integer({ min: SIZE.diagram, max: 420 }),
  }),
);

test.each(Object.entries(DRAWINGS))(
  'in the %s drawing each label is beside what it names, and touches nothing',
  (_name, draws) => {
    fc.assert(
      fc.property(draws, frame, (draw, size) => {
        const { labels, strokes, description } = draw(size);
        expect(labelFaults({ labels, strokes }, size)).toEqual([]);
        expect([description, ...labels.map(({ text }) => text)].join(' ')).not.toMatch(NONSENSE);
      }),
      { numRuns: 100 },
    );
  },
);

const WELDED = { joint: 'butt-weld' };
const words = ({ labels }) => labels.map(({ letter, text }) => letter ?? text.split(' ')[0]);

test('an everyday offset has all its names, whichever way it is turned', () => {
  const roomy = fc.record({
    width: fc.integer({ min: 340, max: 440 }),
    height: fc.integer({ min: 170, max: 320 }),
  });
  fc.assert(
    fc.property(
      between(8, 24),
      between(8, 24),
      fc.constantFrom(22.5, 30, 45, 60),
      turn,
      roomy,
      (set, roll, angleDeg, way, size) => {
        const job = { ...offsetAtAngle(trueOffset(set, roll), angleDeg).value, set, roll };
        expect(words(drawing.drawRolling(job, WELDED, way, INCHES)(size))).toEqual(
          expect.arrayContaining(['T', 'R', 'O', 'Set', 'Roll']),
        );
        expect(words(drawing.drawSimple(job, WELDED, way, INCHES)(size))).toEqual(
          expect.arrayContaining(['T', 'R', 'O']),
        );
      },
    ),
  );
});

test('Simple draws travel at the true angle', () => {
  const { strokes } = drawing.drawSimple(
    offsetAtAngle(10, 22.5).value,
    WELDED,
    {},
    INCHES,
  )({ width: 360, height: 200 });
  const [[ax, ay], [bx, by]] = strokes.find(
    ({ tone, width }) => tone === 'travel' && width === 2,
  ).points;
  expect(Math.atan2(ay - by, bx - ax)).toBeCloseTo(Math.PI / 8);
});

test('an iso’s figure lies nearer its own leg than any other', () => {
  fc.assert(
    fc.property(DRAWINGS.spool, between(SIZE.diagram, 300), (draw, height) => {
      const { labels, targets } = draw({ width: 320, height });
      for (const { letter, box } of labels.filter((label) => label.letter)) {
        const middle = [box.x + box.width / 2, box.y + box.height / 2];
        expect(drawing.nearest(targets, middle, Infinity).id).toBe(Number(letter));
      }
    }),
  );
});
