// Worked examples that others have printed. Each tolerance covers its source's own rounding.
import {
  branchOrdinate,
  stationAngles,
  cutElbow,
  cutLength,
  findDrop,
  findGrade,
  findRun,
  flipRatio,
  fromPercent,
  miter,
  offsetAtAngle,
  offsetInRun,
  toPercent,
  trueOffset,
} from '../../src/services/calc';
import { tableTakeout } from '../../src/services/catalog';

const offset = (inches, angleDeg) => offsetAtAngle(inches, angleDeg).value;
const cut = (travel, a, b) =>
  cutLength(travel, { takeout: a, gap: 0 }, { takeout: b, gap: 0 }).value;
const factory45 = (size) => ({ takeout: tableTakeout({ family: 'butt-weld', size }, 'LR45') });
const graded = ({ value }) => ({
  ...value,
  oneIn: flipRatio(value.inPerFt),
  percent: toPercent(value.inPerFt),
});
const saddle = (headerOd, branchDiameter, angleDeg) =>
  stationAngles(16).map(branchOrdinate({ headerOd, branchDiameter, angleDeg }));
function mitered(turnDeg, welds) {
  const { pieces, ...rest } = miter({ od: 273, radius: 381, turnDeg, welds }).value;
  return { ...rest, end: pieces?.end.center, middle: pieces?.middle.center };
}

test.each([
  ['Elements of Plumbing, at chestofbooks.com', offset(12, 45), { travel: 16.92 }, 0.051],
  ['forum.heatinghelp.com, discussion 91798', offset(12, 45), { travel: 17 }, 1 / 32],
  ['Modern Plumbing (2010), figure 4-16', offset(10, 45), { run: 10 }, 1e-6],
  ['plumbinghelp.com, rolling offset', offset(14.42, 45), { travel: 20.39, run: 14.42 }, 0.009],
  ['ehow.co.uk, conduit offset', offset(10, 30), { travel: 20 }, 1e-6],
  ['hunker.com, rolling offset', { offset: trueOffset(8, 12) }, { offset: 14.42 }, 0.005],
  [
    'fabricatorguide.com, unknown angle',
    offsetInRun(800, 100).value,
    { travel: 806.2, angleDeg: 82.8 },
    0.1,
  ],
  ['forum.heatinghelp.com, cut length', cut(offset(12, 45).travel, 1, 1), { length: 14.92 }, 0.051],
  ['weldingweb.com, thread 6744, cut length', cut(70, 6, 0), { length: 64 }, 1e-6],
  ['answers.com, cut length', cut(120, 1, 1), { length: 118 }, 1e-6],
  ['weldingweb.com, thread 6744, 6″ 45', factory45('6'), { takeout: 3.75 }, 1e-6],
  ['AWS forum, topic 12383, 8″ 45', factory45('8'), { takeout: 5 }, 1e-6],
  ['weldingweb.com, thread 6744, 12″ 45', factory45('12'), { takeout: 7.5 }, 1e-6],
  [
    'Math To Build On (1993), cut elbow',
    cutElbow({ radius: 3, od: 2, angleDeg: 45 }),
    { outerArc: 3.1416, innerArc: 1.5708 },
    5e-5,
  ],
  [
    'Math To Build On (1993), whole elbow',
    cutElbow({ radius: 3, od: 2, angleDeg: 90 }),
    { outerArc: 6.2832, innerArc: 3.1416 },
    5e-5,
  ],
  [
    'fabricatorguide.com, 60° elbow',
    cutElbow({ radius: 304.8, od: 219.8, angleDeg: 60 }),
    { innerArc: 204.1, centerArc: 319.2, outerArc: 434.3 },
    0.1,
  ],
  ['pipingengineer.org, miter', mitered(90, 4), { middle: 151.6, end: 75.8, cutback: 27.15 }, 0.05],
  ['piping-designer.com, miter', mitered(90, 3), { cutAngleDeg: 15 }, 1e-6],
  ['fitterkipurijankari.com, Y branch', mitered(45, 1), { cutback: 56 }, 1],
  ['fitterkipurijankari.com, equal tee', saddle(273, 263, 90), { 2: 36.56, 4: 99.89 }, 0.011],
  [
    'fitterkipurijankari.com, lateral',
    saddle(114, 88, 45),
    { 1: 6.94, 3: 51.26, 4: 73.36, 5: 84.94, 6: 88.18, 7: 88.24, 8: 88, 14: 25.95 },
    0.011,
  ],
  ['tekneka.co.uk, drainage falls', graded(findGrade(24000, 300)), { oneIn: 80 }, 1e-6],
  ['ukseptictanks.co.uk, levels', graded(findDrop(20000, flipRatio(40))), { drop: 500 }, 1e-6],
  ['wayground.com, 1 in 40', graded(findDrop(8000, flipRatio(40))), { drop: 200 }, 1e-6],
  ['wayground.com, 1 in 60', graded(findDrop(1000, flipRatio(60))), { drop: 16.6 }, 0.1],
  [
    'RMIT plumbing toolbox, 2%',
    graded(findDrop(50000, fromPercent(2))),
    { drop: 1000, oneIn: 50 },
    1e-6,
  ],
  ['RMIT plumbing toolbox, 1 in 60', graded(findDrop(1, flipRatio(60))), { percent: 1.65 }, 0.025],
  ['gardenweb.com, drain slope', graded(findRun(21, 0.25)), { run: 1008 }, 1e-6],
  [
    'Davison, Michigan sewer ordinance, 0.75%',
    graded(findDrop(96, fromPercent(0.75))),
    { drop: 0.72 },
    1e-6,
  ],
  ['Davison, Michigan sewer ordinance, 1/4 in/ft', graded(findDrop(96, 0.25)), { drop: 2 }, 1e-6],
])('%s', (_source, ours, published, tolerance) => {
  for (const [figure, value] of Object.entries(published)) {
    expect(Math.abs(ours[figure] - value)).toBeLessThanOrEqual(tolerance);
  }
});
