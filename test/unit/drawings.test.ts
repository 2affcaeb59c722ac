import * as fc from 'fast-check';

import {
  answerOf,
  cutElbow,
  cutLength,
  findDrop,
  miter,
  offsetAtAngle,
  trueOffset,
} from '../../src/services/calc';
import { fitEnd, FITTING_CODES, STEEL_PIPES } from '../../src/services/catalog';
import * as drawing from '../../src/services/drawing';
import { NO_PIPE } from '../../src/services/records';
import { branchWrap } from '../../src/services/solvers';
import { SIZE } from '../../src/services/theme';
import { angle, between, display, tapeLength } from '../support/arbitraries';
import { NONSENSE } from '../support/nonsense';
import { stackOf } from '../support/parts';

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
const branch = from(steel, steel, between(30, 90), (a, b, angleDeg) => {
  const [small, large] = a.od < b.od ? [a, b] : [b, a];
  return {
    headerSize: large.size,
    headerOd: large.od,
    branchSize: small.size,
    branchOd: small.od,
    branchDiameter: small.od,
    angleDeg,
    laidOutOn: 'outside',
  };
});

const DRAWINGS = {
  rolling: from(orZero, orZero, angle, display, (set, roll, angleDeg, shown) => {
    const job = answerOf(offsetAtAngle(trueOffset(set, roll), angleDeg));
    return drawing.drawRolling(job && { ...job, set, roll }, shown);
  }),
  simple: from(fc.option(offset), display, drawing.drawSimple),
  rack: from(offset, tapeLength, display, drawing.drawRack),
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
      drawing.drawMiter(answerOf(miter({ od, turnDeg, welds, radius })), shown),
  ),
  branch: from(fc.option(branch), display, drawing.drawBranch),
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
  'the %s drawing keeps its labels inside the frame and apart',
  (_name, draws) => {
    fc.assert(
      fc.property(draws, frame, (draw, { width, height }) => {
        const { labels, strokes, description } = draw({ width, height });
        const inside = ([x, y]) => x >= 0 && y >= 0 && x <= width + 1e-6 && y <= height + 1e-6;
        const apart = (a, b) =>
          a.x + a.width <= b.x ||
          b.x + b.width <= a.x ||
          a.y + a.height <= b.y ||
          b.y + b.height <= a.y;
        const misplaced = labels.filter(
          ({ box }, i) =>
            !inside([box.x, box.y]) ||
            !inside([box.x + box.width, box.y + box.height]) ||
            !labels.slice(i + 1).every((other) => apart(box, other.box)),
        );
        const needed = (placed) =>
          placed.filter(({ optional, badge }) => !optional && !badge).map(({ text }) => text);

        expect(misplaced).toEqual([]);
        expect(needed(labels)).toEqual(needed(draw({ width: 2000, height: 2000 }).labels));
        expect(strokes.flatMap(({ points }) => points).filter((point) => !inside(point))).toEqual(
          [],
        );
        expect([description, ...labels.map(({ text }) => text)].join(' ')).not.toMatch(NONSENSE);
      }),
      { numRuns: 300 },
    );
  },
);
